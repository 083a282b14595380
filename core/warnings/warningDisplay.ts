import { getLocalized, type Locale } from '../locale/locale';
import { capitalizeFirst } from '../locale/textFormat';
import { isCriticalWarning } from './severity';
import type { SeverityColour, Warning, WarningArea } from './warning';

export type WarningTone = SeverityColour | 'statement';

/** Returns the issuer's name for the alert, such as "Severe thunderstorm warning". */
export function getWarningTitle(
  { event, eventFr }: Pick<Warning, 'event' | 'eventFr'>,
  locale: Locale,
): string {
  return capitalizeFirst(locale === 'fr' ? eventFr : event);
}

/** A tsunami warning may have no color, and must not look like a statement. */
export function getWarningTone(
  warning: Pick<Warning, 'type' | 'event' | 'severityColour'>,
): WarningTone {
  return warning.severityColour ?? (isCriticalWarning(warning) ? 'red' : 'statement');
}

/** Returns the active areas, or all areas once the whole alert has ended. */
export function getAffectedAreas({ areas, status }: Warning): WarningArea[] {
  return areas.filter((area) => area.status === status);
}

/** Returns the distinct names of `areas`. A polygon drawn by a forecaster has none. */
export function getAreaNames(areas: WarningArea[], locale: Locale): string[] {
  return [...new Set(areas.flatMap((area) => getLocalized(area, 'name', locale) ?? []))];
}
