import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { getLocalTime } from '../time/timeZone';
import type { TimeSpan } from './rewindSteps';

export interface HourMark {
  timeMs: number;
  /** "YYYY-MM-DD". */
  date: string;
  hour: number;
}

/** Returns each whole local hour of the span. A clock change repeats or skips an hour. */
export function listHourMarks({ startMs, endMs }: TimeSpan, timeZone: string): HourMark[] {
  // Newfoundland's hours start on the half hour of UTC.
  const offsetMs = getLocalTime(startMs, timeZone).utcOffsetMinutes * MINUTE_MS;
  const firstMs = Math.ceil((startMs + offsetMs) / HOUR_MS) * HOUR_MS - offsetMs;
  const marks: HourMark[] = [];
  for (let timeMs = firstMs; timeMs <= endMs; timeMs += HOUR_MS) {
    const { date, hour } = getLocalTime(timeMs, timeZone);
    marks.push({ timeMs, date, hour });
  }
  return marks;
}
