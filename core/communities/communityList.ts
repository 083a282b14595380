import { around } from 'geokdbush';
import KDBush from 'kdbush';

import communityRecords from '../data/communities.json';
import { type Coordinates, getDistanceKm } from '../geo/coordinates';
import { type Community, provinceSchema } from './community';

export interface NearestCommunity {
  community: Community;
  distanceKm: number;
}

export const COMMUNITIES: readonly Community[] = communityRecords.map((record) => ({
  ...record,
  province: provinceSchema.parse(record.province),
}));

const COMMUNITIES_BY_CODE = new Map(COMMUNITIES.map((community) => [community.code, community]));

let positionIndex: KDBush | undefined;

function buildPositionIndex(): KDBush {
  const index = new KDBush(COMMUNITIES.length);
  for (const { lat, lon } of COMMUNITIES) {
    index.add(lon, lat);
  }
  return index.finish();
}

/** Returns the community with the city `code`, such as "on-118", or null if there is none. */
export function findCommunity(code: string): Community | null {
  return COMMUNITIES_BY_CODE.get(code) ?? null;
}

/** Returns the community nearest to `point` that satisfies `predicate`, or null if none does. */
export function findNearestCommunity(
  point: Coordinates,
  predicate: (community: Community) => boolean = () => true,
): NearestCommunity | null {
  positionIndex ??= buildPositionIndex();
  const [community] = around(positionIndex, point.lon, point.lat, 1, Infinity, (index) => {
    const candidate = COMMUNITIES[index];
    return candidate !== undefined && predicate(candidate);
  }).map((index) => COMMUNITIES[index]);
  return community ? { community, distanceKm: getDistanceKm(point, community) } : null;
}
