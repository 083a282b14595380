import { isReadingStale } from '../feeds/staleness';
import { RADIANS_PER_DEGREE } from '../geo/angles';
import { getBearingDeg, getDestination } from '../geo/bearing';
import { getDistanceKm, type Coordinates } from '../geo/coordinates';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { getAgeMs } from '../time/timestamp';
import type { StormCell } from './stormCell';

// Below this speed, a cell's direction is tracking noise.
const MIN_SPEED_KMH = 5;
// The path widens with distance, for an error of 10° in the direction.
const PATH_SPREAD = Math.tan(10 * RADIANS_PER_DEGREE);
// Few cells last longer.
const MAX_LEAD_MINUTES = 90;
const ROUNDING_STEP_MINUTES = 5;

export interface StormMotion {
  directionDeg: number;
  speedKmh: number;
}

export type StormArrival =
  | { status: 'approaching'; leadMinutes: number }
  /** "distant" is heading for the point, but too far away for an arrival time. */
  | {
      status:
        'overhead' | 'distant' | 'passing' | 'receding' | 'stationary' | 'unknown' | 'outdated';
    };

/** Returns null if the motion is unknown or too slow to have a direction. */
export function getStormMotion({ motionDeg, speedKmh }: StormCell): StormMotion | null {
  if (motionDeg === null || speedKmh === null || speedKmh < MIN_SPEED_KMH) {
    return null;
  }
  return { directionDeg: motionDeg, speedKmh };
}

export function projectPosition(
  origin: Coordinates,
  { directionDeg, speedKmh }: StormMotion,
  durationMs: number,
): Coordinates {
  return getDestination(origin, (speedKmh * durationMs) / HOUR_MS, directionDeg);
}

export function selectCurrentCells(cells: StormCell[], nowMs: number): StormCell[] {
  return cells.filter((cell) => !isReadingStale('radar', cell.time, nowMs));
}

/** Estimates when the edge of `cell` reaches `point`, allowing for the age of the radar. */
export function estimateArrival(cell: StormCell, point: Coordinates, nowMs: number): StormArrival {
  if (isReadingStale('radar', cell.time, nowMs)) {
    return { status: 'outdated' };
  }
  const motion = getStormMotion(cell);
  const center = motion ? projectPosition(cell, motion, getAgeMs(cell.time, nowMs)) : cell;
  const distanceKm = getDistanceKm(center, point);
  if (distanceKm <= cell.radiusKm) {
    return { status: 'overhead' };
  }
  if (motion === null) {
    const isStationary = cell.speedKmh !== null && cell.speedKmh < MIN_SPEED_KMH;
    return { status: isStationary ? 'stationary' : 'unknown' };
  }

  const angleRad = (getBearingDeg(center, point) - motion.directionDeg) * RADIANS_PER_DEGREE;
  const alongTrackKm = distanceKm * Math.cos(angleRad);
  const crossTrackKm = Math.abs(distanceKm * Math.sin(angleRad));
  if (alongTrackKm <= 0) {
    return { status: 'receding' };
  }
  if (crossTrackKm > cell.radiusKm + alongTrackKm * PATH_SPREAD) {
    return { status: 'passing' };
  }
  const exactLeadMinutes = (((distanceKm - cell.radiusKm) / motion.speedKmh) * HOUR_MS) / MINUTE_MS;
  if (exactLeadMinutes > MAX_LEAD_MINUTES) {
    return { status: 'distant' };
  }
  // Rounding down never promises more time than there is.
  const stepMinutes = exactLeadMinutes < ROUNDING_STEP_MINUTES ? 1 : ROUNDING_STEP_MINUTES;
  return {
    status: 'approaching',
    leadMinutes: Math.max(1, Math.floor(exactLeadMinutes / stepMinutes) * stepMinutes),
  };
}
