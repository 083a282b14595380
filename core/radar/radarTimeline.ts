import { HOUR_MS, MINUTE_MS } from '../time/durations';
import type { Timestamp } from '../time/timestamp';
import type { RadarFrame } from './radarFrame';

/** The position of "Now" on a timeline that includes the next hour. */
export const NOW_POSITION = 0.5;
// Enough for the observed and the estimated hour, and few enough for a phone's memory.
const MAX_MOUNTED_FRAME_COUNT = 24;

export interface RadarTimeline {
  /** Oldest first: the observed frames, then the estimated ones. */
  frames: RadarFrame[];
  /** The position of each frame, from 0 to 1. */
  positions: number[];
}

/**
 * Spreads the observed frames evenly up to "Now", and places the estimated frames of the next hour
 * by their times. If `estimatedFrames` is null, the observed frames take the whole width.
 */
export function buildTimeline(
  observedFrames: RadarFrame[],
  estimatedFrames: RadarFrame[] | null,
  nowMs: number,
): RadarTimeline {
  const newestPosition = estimatedFrames === null ? 1 : NOW_POSITION;
  const lastIndex = observedFrames.length - 1;
  const observed = observedFrames.map((frame, index) => ({
    frame,
    position: index === lastIndex ? newestPosition : (index / lastIndex) * newestPosition,
  }));
  const estimated = (estimatedFrames ?? [])
    .map((frame) => {
      const leadHours = (Date.parse(frame.time) - nowMs) / HOUR_MS;
      return { frame, position: NOW_POSITION + leadHours * (1 - NOW_POSITION) };
    })
    .filter(({ position }) => position > NOW_POSITION && position <= 1);
  const entries = [...observed, ...estimated];
  return {
    frames: entries.map(({ frame }) => frame),
    positions: entries.map(({ position }) => position),
  };
}

export function getNewestObservedIndex(frames: RadarFrame[]): number {
  return frames.filter((frame) => frame.kind === 'observed').length - 1;
}

/** Returns the minutes from the oldest observed frame to the newest. */
export function getObservedSpanMinutes(frames: RadarFrame[]): number {
  const oldest = frames[0];
  const newest = frames[getNewestObservedIndex(frames)];
  return oldest && newest ? (Date.parse(newest.time) - Date.parse(oldest.time)) / MINUTE_MS : 0;
}

/** Returns the index of the frame at `time`, or of the newest observed frame if there is none. */
export function getFrameIndex(frames: RadarFrame[], time: Timestamp | null): number {
  const index = frames.findIndex((frame) => frame.time === time);
  return index === -1 ? getNewestObservedIndex(frames) : index;
}

/** Returns a bounded window of `frames` around `currentIndex`. */
export function selectMountedFrames(frames: RadarFrame[], currentIndex: number): RadarFrame[] {
  const centeredStart = currentIndex - MAX_MOUNTED_FRAME_COUNT / 2;
  const start = Math.max(0, Math.min(centeredStart, frames.length - MAX_MOUNTED_FRAME_COUNT));
  return frames.slice(start, start + MAX_MOUNTED_FRAME_COUNT);
}
