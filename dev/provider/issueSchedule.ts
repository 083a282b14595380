import { addDays, getLocalTime, resolveLocalTime } from '@nordet/core/time/timeZone';

export interface ForecastIssue {
  /** The local date, "YYYY-MM-DD". */
  date: string;
  issuedAtMs: number;
  /** The last issue of a day opens with the night. */
  isLastOfDay: boolean;
}

/** Returns the latest issue at `nowMs` of a daily schedule of ascending `localTimes` ("HH:mm"). */
export function getLatestIssue(
  localTimes: string[],
  timeZone: string,
  nowMs: number,
): ForecastIssue {
  const now = getLocalTime(nowMs, timeZone);
  const lastTime = localTimes[localTimes.length - 1];
  const timeToday = localTimes.findLast((time) => time <= now.time);
  const date = timeToday ? now.date : addDays(now.date, -1);
  const time = timeToday ?? lastTime;
  return {
    date,
    issuedAtMs: resolveLocalTime(date, time, timeZone),
    isLastOfDay: time === lastTime,
  };
}
