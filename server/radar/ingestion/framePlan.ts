import { HOUR_MS, MINUTE_MS } from '@nordet/core/time/durations';
import type { Timestamp } from '@nordet/core/time/timestamp';

import type { RadarLayerKey } from './layerImage';

/** How far from a frame's time its type and its coverage may have been observed. */
export const MAX_TYPE_OFFSET_MS = HOUR_MS;
const MAX_COVERAGE_OFFSET_MS = 10 * MINUTE_MS;

/** The step of each layer that makes up a frame. Null if the layer has none near enough. */
export interface FramePlan {
  time: Timestamp;
  typeTime: Timestamp | null;
  coverageTime: Timestamp | null;
}

function getOffsetMs(time: Timestamp, otherTime: Timestamp | null): number {
  return otherTime === null ? Infinity : Math.abs(Date.parse(otherTime) - Date.parse(time));
}

export function findNearestTime(
  candidates: Timestamp[],
  time: Timestamp,
  maxOffsetMs: number,
): Timestamp | null {
  const nearestFirst = candidates
    .filter((candidate) => getOffsetMs(time, candidate) <= maxOffsetMs)
    .sort((first, second) => getOffsetMs(time, first) - getOffsetMs(time, second));
  return nearestFirst.at(0) ?? null;
}

/** Returns true if the frame is not stored, or if `plan` improves one layer and worsens none. */
export function isImprovement(plan: FramePlan, storedFrames: FramePlan[]): boolean {
  const stored = storedFrames.find(({ time }) => time === plan.time);
  if (stored === undefined) {
    return true;
  }
  return hasNearerLayer(plan, stored) && !hasNearerLayer(stored, plan);
}

function hasNearerLayer({ time, typeTime, coverageTime }: FramePlan, other: FramePlan): boolean {
  return (
    getOffsetMs(time, typeTime) < getOffsetMs(time, other.typeTime) ||
    getOffsetMs(time, coverageTime) < getOffsetMs(time, other.coverageTime)
  );
}

/** Returns the advertised frames that are missing or can be improved, newest first. */
export function listFramePlans(
  advertisedTimes: Record<RadarLayerKey, Timestamp[]>,
  storedFrames: FramePlan[],
): FramePlan[] {
  return advertisedTimes.rate
    .map((time) => ({
      time,
      typeTime: findNearestTime(advertisedTimes.type, time, MAX_TYPE_OFFSET_MS),
      coverageTime: findNearestTime(advertisedTimes.coverage, time, MAX_COVERAGE_OFFSET_MS),
    }))
    .filter((plan) => isImprovement(plan, storedFrames))
    .reverse();
}
