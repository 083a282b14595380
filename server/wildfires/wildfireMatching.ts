import { getDistanceKm } from '@nordet/core/geo/coordinates';
import { createPointIndex } from '@nordet/core/geo/pointIndex';
import type { Timestamp } from '@nordet/core/time/timestamp';
import type { Wildfire } from '@nordet/core/wildfires/wildfire';

const MATCH_RADIUS_KM = 1;

export interface TrackedFire extends Wildfire {
  /** The id that `source` uses. `id` is the one first seen, and never changes. */
  sourceFireId: string;
  /** The greatest `updatedAt` that either source has given. */
  newestReportAt: Timestamp;
  /** "unlisted" means that only the other source knows the fire. */
  status: 'active' | 'unlisted' | 'ended';
}

/**
 * Pairs each listed fire with its tracked record, one to one. The two sources give many fires
 * different ids, so the rest are paired with the other source's by agency and position.
 */
export function matchFires(
  listedFires: Wildfire[],
  trackedFires: TrackedFire[],
): Map<Wildfire, TrackedFire> {
  const matches = new Map<Wildfire, TrackedFire>();
  const unmatched = new Set(trackedFires);

  function addMatch(listed: Wildfire | undefined, tracked: TrackedFire): void {
    if (listed !== undefined && !matches.has(listed) && unmatched.has(tracked)) {
      matches.set(listed, tracked);
      unmatched.delete(tracked);
    }
  }

  const listedById = new Map(listedFires.map((fire) => [fire.id, fire]));
  trackedFires.forEach((tracked) => addMatch(listedById.get(tracked.id), tracked));
  trackedFires.forEach((tracked) => addMatch(listedById.get(tracked.sourceFireId), tracked));

  const index = createPointIndex([...unmatched]);
  const candidates = listedFires.flatMap((listed) =>
    index
      .listWithinRadius(listed, MATCH_RADIUS_KM)
      .filter(
        ({ source, agencyCode }) => source !== listed.source && agencyCode === listed.agencyCode,
      )
      .map((tracked) => ({ listed, tracked, distanceKm: getDistanceKm(listed, tracked) })),
  );
  candidates.sort((left, right) => left.distanceKm - right.distanceKm);
  candidates.forEach(({ listed, tracked }) => addMatch(listed, tracked));
  return matches;
}
