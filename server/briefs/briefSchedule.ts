import type { BriefSettings } from '@nordet/core/brief/briefSettings';
import { HOUR_MS } from '@nordet/core/time/durations';
import { addDays, getLocalTime, resolveLocalTime } from '@nordet/core/time/timeZone';

/** A brief that cannot be delivered within this time is dropped. */
export const MAX_BRIEF_DELAY_MS = 4 * HOUR_MS;

/** Dates are local, as "YYYY-MM-DD". `dueDate` is always after `lastSentDate`. */
export interface BriefSchedule {
  dueDate: string;
  dueAt: Date;
  lastSentDate: string | null;
}

export type ScheduledBrief = BriefSettings & BriefSchedule;

/** Schedules the first date after `lastSentDate` whose time is after `afterMs`. */
export function scheduleNextBrief(
  { time, timezone }: BriefSettings,
  lastSentDate: string | null,
  afterMs: number,
): BriefSchedule {
  const { date } = getLocalTime(afterMs, timezone);
  let dueDate = lastSentDate !== null && lastSentDate >= date ? addDays(lastSentDate, 1) : date;
  let dueAtMs = resolveLocalTime(dueDate, time, timezone);
  if (dueAtMs <= afterMs) {
    dueDate = addDays(dueDate, 1);
    dueAtMs = resolveLocalTime(dueDate, time, timezone);
  }
  return { dueDate, dueAt: new Date(dueAtMs), lastSentDate };
}

/** Returns the schedule after `settings` replace `stored`, which is null for the first ones. */
export function rescheduleBrief(
  settings: BriefSettings,
  stored: ScheduledBrief | null,
  nowMs: number,
): BriefSchedule {
  const today = getLocalTime(nowMs, settings.timezone).date;
  if (stored?.enabled && stored.dueDate <= today) {
    // Today's brief is still pending, so a time that has just passed sends it at once.
    const { dueDate, lastSentDate } = stored;
    const dueAt = new Date(resolveLocalTime(dueDate, settings.time, settings.timezone));
    return { dueDate, dueAt, lastSentDate };
  }
  return scheduleNextBrief(settings, stored?.lastSentDate ?? null, nowMs);
}
