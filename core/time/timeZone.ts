// Canadian zone rules changed in 2026, and Intl in Node 20 and on older phones is an hour wrong.
// All zone arithmetic therefore goes through this module and its bundled rules.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';

import { DAY_MS, MINUTE_MS } from './durations';

export interface LocalTime {
  /** "YYYY-MM-DD". */
  date: string;
  /** "HH:mm". */
  time: string;
  hour: number;
  minute: number;
  /** Minutes east of UTC. */
  utcOffsetMinutes: number;
}

export function isKnownTimeZone(timeZone: string): boolean {
  return moment.tz.zone(timeZone) !== null;
}

function getZoneRules(timeZone: string): moment.MomentZone {
  const rules = moment.tz.zone(timeZone);
  if (rules === null) {
    throw new RangeError(`timeZone="${timeZone}" is not an IANA time zone`);
  }
  return rules;
}

export function getLocalTime(timeMs: number, timeZone: string): LocalTime {
  const utcOffsetMinutes = -getZoneRules(timeZone).utcOffset(timeMs);
  const shifted = new Date(timeMs + utcOffsetMinutes * MINUTE_MS);
  const isoText = shifted.toISOString();
  return {
    date: isoText.slice(0, 10),
    time: isoText.slice(11, 16),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
    utcOffsetMinutes,
  };
}

/** Returns the IANA abbreviation in effect at `timeMs`, such as "EDT". */
export function getZoneAbbreviation(timeMs: number, timeZone: string): string {
  return getZoneRules(timeZone).abbr(timeMs);
}

/**
 * Returns the instant of `date` ("YYYY-MM-DD") and `time` ("HH:mm") in `timeZone`. A time skipped
 * by a clock change moves forward; a repeated time resolves to its first occurrence.
 */
export function resolveLocalTime(date: string, time: string, timeZone: string): number {
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  return wallClockMs + getZoneRules(timeZone).parse(wallClockMs) * MINUTE_MS;
}

/** Adds `dayCount` calendar days to `date` ("YYYY-MM-DD"). */
export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the weekday of `date` ("YYYY-MM-DD"), from 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(date: string): number {
  return new Date(date).getUTCDay();
}
