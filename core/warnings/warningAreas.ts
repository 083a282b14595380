import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import type { Coordinates } from '../geo/coordinates';
import { compareSeverity, getColorRank } from './severity';
import type { Warning, WarningArea } from './warning';

export type WarningIdentity = Pick<Warning, 'id' | 'code' | 'type' | 'event' | 'eventFr'>;

/** Sorts active areas first, then by colour, then the most recently issued first. */
function compareAreas(left: WarningArea, right: WarningArea): number {
  return (
    Number(right.status === 'active') - Number(left.status === 'active') ||
    getColorRank(right.severityColour) - getColorRank(left.severityColour) ||
    Date.parse(right.issuedAt) - Date.parse(left.issuedAt)
  );
}

/** Returns the alert as it applies to `areas`, or null if `areas` is empty. */
export function composeWarning(
  { id, code, type, event, eventFr }: WarningIdentity,
  areas: WarningArea[],
): Warning | null {
  const [leadingArea] = [...areas].sort(compareAreas);
  if (leadingArea === undefined) {
    return null;
  }
  const coveredAreas = areas.filter((area) => area.status === leadingArea.status);
  return {
    id,
    code,
    type,
    event,
    eventFr,
    status: leadingArea.status,
    severityColour: leadingArea.severityColour,
    textEn: leadingArea.textEn,
    textFr: leadingArea.textFr,
    issuedAt: leadingArea.issuedAt,
    expiresAt: leadingArea.expiresAt,
    hazardStartsAt: leadingArea.hazardStartsAt,
    hazardEndsAt: leadingArea.hazardEndsAt,
    polygon: {
      type: 'MultiPolygon',
      coordinates: coveredAreas.flatMap((area) => area.polygon.coordinates),
    },
    zoneIds: coveredAreas.flatMap((area) => area.zoneId ?? []),
    areas,
  };
}

export function isPointInArea(
  { lat, lon }: Coordinates,
  { polygon }: Pick<WarningArea, 'polygon'>,
): boolean {
  return booleanPointInPolygon([lon, lat], polygon);
}

/** Returns the alert as it applies at `point`, or null if none of its areas contains `point`. */
export function narrowWarningToPoint(warning: Warning, point: Coordinates): Warning | null {
  const areas = warning.areas.filter((area) => isPointInArea(point, area));
  return composeWarning(warning, areas);
}

/** Returns the alerts that are active at the precise `point`, most severe first. */
export function selectWarningsAtPoint(warnings: Warning[], point: Coordinates): Warning[] {
  return warnings
    .flatMap((warning) => narrowWarningToPoint(warning, point) ?? [])
    .filter((warning) => warning.status === 'active')
    .sort(compareSeverity);
}
