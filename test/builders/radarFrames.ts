import type { RadarFrame } from '@nordet/core/radar/radarFrame';
import { MINUTE_MS } from '@nordet/core/time/durations';
import { formatTimestamp } from '@nordet/core/time/timestamp';

/** 4:36 pm in Ottawa. */
const NEWEST_FRAME_MS = Date.parse('2027-07-13T20:36:00Z');

function buildFrame(stepOffset: number): RadarFrame {
  const timeMs = NEWEST_FRAME_MS + stepOffset * 6 * MINUTE_MS;
  return {
    time: formatTimestamp(timeMs),
    kind: stepOffset > 0 ? 'estimated' : 'observed',
    tileTemplate: `http://127.0.0.1/tiles/${timeMs}/{z}/{x}/{y}.png`,
    coverageTileTemplate: 'http://127.0.0.1/coverage/{z}/{x}/{y}.png',
  };
}

export function buildObservedFrames(frameCount = 11): RadarFrame[] {
  return Array.from({ length: frameCount }, (_, index) => buildFrame(index + 1 - frameCount));
}

export function buildEstimatedFrames(frameCount = 11): RadarFrame[] {
  return Array.from({ length: frameCount }, (_, index) => buildFrame(index + 1));
}
