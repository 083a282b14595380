import type { Province } from '@nordet/core/communities/community';
import { findNearestCommunity } from '@nordet/core/communities/communityList';
import type { Coordinates } from '@nordet/core/geo/coordinates';

import type { UnreadableAlert } from './alertParser';
import { createAreaIndex } from './areaIndex';

const BORDER_MARGIN_KM = 10;

/**
 * The server has no provincial boundaries, so this errs toward true: a point may be in any
 * province that has a community at most twice as far as the nearest one, plus BORDER_MARGIN_KM.
 */
function isPossiblyInProvinces(point: Coordinates, provinces: Set<Province | null>): boolean {
  const nearest = findNearestCommunity(point);
  const nearestInProvinces = findNearestCommunity(point, ({ province }) => provinces.has(province));
  return (
    nearest !== null &&
    nearestInProvinces !== null &&
    nearestInProvinces.distanceKm <= 2 * nearest.distanceKm + BORDER_MARGIN_KM
  );
}

/**
 * Returns a predicate for the points that an unreadable alert may affect: those in its polygon,
 * or in its province if it has no polygon, or all points if it has neither.
 */
export function createUnreadablePredicate(
  alerts: UnreadableAlert[],
): (point: Coordinates) => boolean {
  const areaIndex = createAreaIndex(alerts.flatMap(({ polygon }) => polygon ?? []));
  const provinces = new Set(
    alerts.filter(({ polygon }) => polygon === null).map(({ province }) => province),
  );
  return (point) =>
    provinces.has(null) ||
    areaIndex.searchCell(point).length > 0 ||
    (provinces.size > 0 && isPossiblyInProvinces(point, provinces));
}
