import { getDistanceKm, type Coordinates } from '@nordet/core/geo/coordinates';
import { createPointIndex } from '@nordet/core/geo/pointIndex';
import { getStormMotion, projectPosition } from '@nordet/core/storms/stormArrival';
import type { StormCell } from '@nordet/core/storms/stormCell';
import { HOUR_MS, MINUTE_MS } from '@nordet/core/time/durations';
import { getAgeMs } from '@nordet/core/time/timestamp';

/** Added to a cell's radius to give the greatest distance from its predicted position. */
const POSITION_TOLERANCE_KM = 5;
const MAX_FRAME_GAP_MS = 20 * MINUTE_MS;
const TRACK_DURATION_MS = HOUR_MS;

interface Match {
  previous: StormCell;
  current: StormCell;
  costKm: number;
}

function predictPosition(cell: StormCell, timeMs: number): Coordinates {
  const motion = getStormMotion(cell);
  return motion ? projectPosition(cell, motion, getAgeMs(cell.time, timeMs)) : cell;
}

/** The cost includes the change of radius, so that the larger part of a split or merge matches. */
function listCandidateMatches(
  previousCells: StormCell[],
  currentCells: StormCell[],
  timeMs: number,
): Match[] {
  const index = createPointIndex(currentCells);
  return previousCells.flatMap((previous) => {
    const predicted = predictPosition(previous, timeMs);
    const candidates = index.listWithinRadius(predicted, previous.radiusKm + POSITION_TOLERANCE_KM);
    return candidates.map((current) => ({
      previous,
      current,
      costKm: getDistanceKm(predicted, current) + Math.abs(current.radiusKm - previous.radiusKm),
    }));
  });
}

function continueTrack({ id, lat, lon, time, track }: StormCell, current: StormCell): StormCell {
  const recentTrack = [...track, { lat, lon, time }].filter(
    (position) => getAgeMs(position.time, Date.parse(current.time)) <= TRACK_DURATION_MS,
  );
  return { ...current, id, track: recentTrack };
}

/** Returns `currentCells`, observed at `timeMs`, with the ids and tracks of those they continue. */
export function linkCells(
  previousCells: StormCell[],
  currentCells: StormCell[],
  timeMs: number,
): StormCell[] {
  const recentCells = previousCells.filter(
    ({ time }) => getAgeMs(time, timeMs) <= MAX_FRAME_GAP_MS,
  );
  const matches = listCandidateMatches(recentCells, currentCells, timeMs);
  matches.sort((first, second) => first.costKm - second.costKm);

  const predecessors = new Map<StormCell, StormCell>();
  const continuedIds = new Set<string>();
  for (const { previous, current } of matches) {
    if (!predecessors.has(current) && !continuedIds.has(previous.id)) {
      predecessors.set(current, previous);
      continuedIds.add(previous.id);
    }
  }
  return currentCells.map((current) => {
    const previous = predecessors.get(current);
    return previous ? continueTrack(previous, current) : current;
  });
}
