import type { Locale } from '../locale/locale';
import type { SeverityColour, Warning } from '../warnings/warning';
import { getWarningTitle } from '../warnings/warningDisplay';

const COLOR_NAMES: Record<Locale, Record<SeverityColour, string>> = {
  en: { yellow: 'yellow', orange: 'orange', red: 'red' },
  fr: { yellow: 'jaune', orange: 'orange', red: 'rouge' },
};

type NamedWarning = Pick<Warning, 'event' | 'eventFr' | 'severityColour'>;

/** Returns a name such as "Tornado warning (red)". The color shows what an upgrade changed. */
export function formatWarningName(warning: NamedWarning, locale: Locale): string {
  const { severityColour } = warning;
  const colorSuffix = severityColour === null ? '' : ` (${COLOR_NAMES[locale][severityColour]})`;
  return `${getWarningTitle(warning, locale)}${colorSuffix}`;
}

export function formatWarningPushTitle(
  warning: NamedWarning,
  placeName: string,
  locale: Locale,
): string {
  return `${formatWarningName(warning, locale)} · ${placeName}`;
}
