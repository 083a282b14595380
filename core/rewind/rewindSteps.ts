import { READING_MAX_AGE_MS } from '../feeds/staleness';
import type { RadarFrame } from '../radar/radarFrame';
import { HOUR_MS, MINUTE_MS } from '../time/durations';

/** The frame list. Its tiles are the only URLs below it. */
export const REWIND_PATH = '/radar/rewind';
export const REWIND_DURATION_MS = 48 * HOUR_MS;

/** The provider's usual interval. It spaces the steps of a gap, and never gives a frame's time. */
export const NOMINAL_STEP_MS = 6 * MINUTE_MS;
// Frames up to 10 minutes apart have no gap between them.
const MIN_EMPTY_STEP_MS = 5 * MINUTE_MS;
const PRELOADED_STEP_COUNT = 4;

export interface RewindStep {
  timeMs: number;
  /** Null in a gap. */
  frame: RadarFrame | null;
}

export interface TimeSpan {
  startMs: number;
  endMs: number;
}

/** Returns the steps strictly between `afterMs` and `beforeMs`. */
function listEmptySteps(afterMs: number, beforeMs: number): RewindStep[] {
  const stepCount = Math.floor((beforeMs - afterMs - MIN_EMPTY_STEP_MS) / NOMINAL_STEP_MS);
  return Array.from({ length: Math.max(0, stepCount) }, (_, index) => ({
    timeMs: afterMs + (index + 1) * NOMINAL_STEP_MS,
    frame: null,
  }));
}

/** Returns the last 48 hours, oldest first, with empty steps in gaps. Empty if it has no frame. */
export function buildRewindSteps(frames: RadarFrame[], nowMs: number): RewindStep[] {
  const startMs = nowMs - REWIND_DURATION_MS;
  const steps: RewindStep[] = [];
  for (const frame of frames.filter(({ time }) => Date.parse(time) >= startMs)) {
    const timeMs = Date.parse(frame.time);
    steps.push(...listEmptySteps(steps.at(-1)?.timeMs ?? startMs, timeMs), { timeMs, frame });
  }
  const newestMs = steps.at(-1)?.timeMs ?? nowMs;
  const isOutdated = nowMs - newestMs > READING_MAX_AGE_MS.radar;
  return isOutdated ? [...steps, ...listEmptySteps(newestMs, nowMs)] : steps;
}

/** Returns the index of the item nearest to `timeMs`. */
export function findNearestIndex(items: { timeMs: number }[], timeMs: number): number {
  const offsetsMs = items.map((item) => Math.abs(item.timeMs - timeMs));
  return offsetsMs.indexOf(Math.min(...offsetsMs));
}

export function getTimeSpan(steps: RewindStep[]): TimeSpan {
  return { startMs: steps.at(0)?.timeMs ?? 0, endMs: steps.at(-1)?.timeMs ?? 0 };
}

/** Returns each run of steps that have frames, widened by half a step within the timeline. */
export function listRecordedSpans(steps: RewindStep[]): TimeSpan[] {
  const timeline = getTimeSpan(steps);
  const spans: TimeSpan[] = [];
  let currentSpan: TimeSpan | null = null;
  for (const { timeMs, frame } of steps) {
    const endMs = Math.min(timeline.endMs, timeMs + NOMINAL_STEP_MS / 2);
    if (frame === null) {
      currentSpan = null;
    } else if (currentSpan === null) {
      currentSpan = { startMs: Math.max(timeline.startMs, timeMs - NOMINAL_STEP_MS / 2), endMs };
      spans.push(currentSpan);
    } else {
      currentSpan.endMs = endMs;
    }
  }
  return spans;
}

/** Returns the frames within a few steps of `index`. */
export function selectFrameWindow(steps: RewindStep[], index: number): RadarFrame[] {
  return steps
    .slice(Math.max(0, index - PRELOADED_STEP_COUNT), index + PRELOADED_STEP_COUNT + 1)
    .flatMap(({ frame }) => frame ?? []);
}

/** Playback shows the first step of a gap and skips the rest. Returns null after the last frame. */
export function findNextPlayedIndex(steps: RewindStep[], index: number): number | null {
  const nextFrameIndex = steps.findIndex((step, stepIndex) => stepIndex > index && step.frame);
  if (nextFrameIndex === -1) {
    return null;
  }
  return steps[index]?.frame ? index + 1 : nextFrameIndex;
}
