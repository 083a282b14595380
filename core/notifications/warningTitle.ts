import type { Locale } from '../locale/locale';
import type { SeverityColour, Warning } from '../warnings/warning';
import { getWarningTitle } from '../warnings/warningDisplay';

const COLOR_NAMES: Record<Locale, Record<SeverityColour, string>> = {
  en: { yellow: 'yellow', orange: 'orange', red: 'red' },
  fr: { yellow: 'jaune', orange: 'orange', red: 'rouge' },
};

/** Returns a title such as "Tornado warning (red) · Home". The color shows what an upgrade changed. */
export function formatWarningPushTitle(
  warning: Pick<Warning, 'event' | 'eventFr' | 'severityColour'>,
  placeName: string,
  locale: Locale,
): string {
  const { severityColour } = warning;
  const colorSuffix = severityColour === null ? '' : ` (${COLOR_NAMES[locale][severityColour]})`;
  return `${getWarningTitle(warning, locale)}${colorSuffix} · ${placeName}`;
}
