import type { Locale } from '../locale/locale';
import type { StormCell } from './stormCell';

const INTENSITY_NAMES = ['weak', 'moderate', 'strong', 'veryStrong'] as const;
const STORM_TITLES = {
  en: {
    weak: 'Weak storm cell',
    moderate: 'Moderate storm cell',
    strong: 'Strong storm cell',
    veryStrong: 'Very strong storm cell',
  },
  fr: {
    weak: 'Cellule orageuse faible',
    moderate: 'Cellule orageuse modérée',
    strong: 'Cellule orageuse forte',
    veryStrong: 'Cellule orageuse très forte',
  },
};

export function getIntensityName({ intensity }: StormCell): (typeof INTENSITY_NAMES)[number] {
  return INTENSITY_NAMES[intensity - 1] ?? 'veryStrong';
}

export function formatStormTitle(cell: StormCell, locale: Locale): string {
  return STORM_TITLES[locale][getIntensityName(cell)];
}
