import communityRecords from '../data/communities.json';
import { type Coordinates, getDistanceKm } from '../geo/coordinates';
import { createPointIndex, type PointIndex } from '../geo/pointIndex';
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

let pointIndex: PointIndex<Community> | undefined;

/** Returns the community with the city `code`, such as "on-118", or null if there is none. */
export function findCommunity(code: string): Community | null {
  return COMMUNITIES_BY_CODE.get(code) ?? null;
}

/** Returns the community nearest to `point` that satisfies `predicate`, or null if none does. */
export function findNearestCommunity(
  point: Coordinates,
  predicate?: (community: Community) => boolean,
): NearestCommunity | null {
  pointIndex ??= createPointIndex(COMMUNITIES);
  const community = pointIndex.findNearest(point, Infinity, predicate);
  return community ? { community, distanceKm: getDistanceKm(point, community) } : null;
}
