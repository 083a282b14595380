import { MINUTE_MS } from '@nordet/core/time/durations';
import { formatTimestamp } from '@nordet/core/time/timestamp';

/** A summer afternoon: Tuesday, 4:42 pm in Ottawa. Builders place their times around it. */
export const TEST_NOW = '2027-07-13T20:42:00Z';
export const TEST_NOW_MS = Date.parse(TEST_NOW);

/** Returns the timestamp that is `offsetMinutes` after TEST_NOW. */
export function formatTestTime(offsetMinutes: number) {
  return formatTimestamp(TEST_NOW_MS + offsetMinutes * MINUTE_MS);
}

export function createFakeClock(timestamp = TEST_NOW) {
  let timeMs = Date.parse(timestamp);
  return {
    getTimeMs: () => timeMs,
    advanceTime(durationMs: number) {
      timeMs += durationMs;
    },
    setTime(newTimestamp: string) {
      timeMs = Date.parse(newTimestamp);
    },
  };
}

export type FakeClock = ReturnType<typeof createFakeClock>;
