import type { Locale } from '../locale/locale';
import { capitalizeFirst } from '../locale/textFormat';
import type { SeverityColour, Warning } from './warning';

export type WarningTone = SeverityColour | 'statement';

/** Returns the issuer's name for the alert, such as "Severe thunderstorm warning". */
export function getWarningTitle(
  { event, eventFr }: Pick<Warning, 'event' | 'eventFr'>,
  locale: Locale,
): string {
  return capitalizeFirst(locale === 'fr' ? eventFr : event);
}

export function getWarningTone({ severityColour }: Pick<Warning, 'severityColour'>): WarningTone {
  return severityColour ?? 'statement';
}
