import { getCompassPoint, type Located } from '@nordet/core/geo/bearing';
import type { Locale } from '@nordet/core/locale/locale';
import { MISSING_VALUE, formatNumber } from '@nordet/core/locale/numberFormat';
import { getStormMotion, type StormArrival } from '@nordet/core/storms/stormArrival';
import type { StormCell } from '@nordet/core/storms/stormCell';

import { TRANSLATORS } from '../../locales/translator';

// Hail inflates a radar's rate, so a higher figure is not rainfall.
const MAX_SHOWN_RATE_MM_PER_HOUR = 100;
const MIN_SHOWN_HECTARES = 0.1;
const MIN_WHOLE_HECTARES = 10;

/** Formats as "42 km west". */
export function formatPosition(
  { distanceKm, bearingDeg }: Located<unknown>,
  locale: Locale,
): string {
  const t = TRANSLATORS[locale];
  if (distanceKm < 1) {
    return t('hazards.underOneKm');
  }
  return t('hazards.position', {
    distance: formatNumber(distanceKm, locale),
    direction: t(`hazards.directions.${getCompassPoint(bearingDeg)}`),
  });
}

export function formatStormMotion(cell: StormCell, locale: Locale): string {
  const t = TRANSLATORS[locale];
  const motion = getStormMotion(cell);
  if (motion === null) {
    return MISSING_VALUE;
  }
  return t('hazards.storm.motion', {
    heading: t(`hazards.headings.${getCompassPoint(motion.directionDeg)}`),
    speed: formatNumber(motion.speedKmh, locale),
  });
}

export function formatPeakRate({ peakRateMmPerHour }: StormCell, locale: Locale): string {
  const t = TRANSLATORS[locale];
  return peakRateMmPerHour > MAX_SHOWN_RATE_MM_PER_HOUR
    ? t('hazards.storm.rateAbove', { rate: MAX_SHOWN_RATE_MM_PER_HOUR })
    : t('hazards.storm.rate', { rate: formatNumber(peakRateMmPerHour, locale) });
}

export function formatStormArrival(arrival: StormArrival, locale: Locale): string {
  const t = TRANSLATORS[locale];
  return arrival.status === 'approaching'
    ? t('hazards.storm.arrival.approaching', { minutes: arrival.leadMinutes })
    : t(`hazards.storm.arrival.${arrival.status}`);
}

export function formatFireSize(hectares: number | null, locale: Locale): string {
  const t = TRANSLATORS[locale];
  if (hectares === null) {
    return MISSING_VALUE;
  }
  if (hectares < MIN_SHOWN_HECTARES) {
    const size = formatNumber(MIN_SHOWN_HECTARES, locale, 1);
    return t('hazards.wildfire.belowHectares', { size });
  }
  const fractionDigits = hectares < MIN_WHOLE_HECTARES ? 1 : 0;
  return t('hazards.wildfire.hectares', { size: formatNumber(hectares, locale, fractionDigits) });
}
