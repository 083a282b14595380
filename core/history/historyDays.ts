import { FEED_MAX_AGE_MS } from '../feeds/staleness';
import { addDays, getLocalTime, resolveLocalTime } from '../time/timeZone';
import { getColorRank } from '../warnings/severity';
import { getWarningTone, type WarningTone } from '../warnings/warningDisplay';
import { listHistoryEntries, type HistoryEntry } from './historyEntries';
import {
  HISTORY_DAY_COUNT,
  recordedPeriodSchema,
  type PastWarning,
  type PlaceHistory,
  type RecordedPeriod,
} from './placeHistory';

export interface HistoryDay {
  /** "YYYY-MM-DD" in the place's time zone. */
  date: string;
  /** Newest first. */
  entries: HistoryEntry[];
  /** The tone of the most severe alert in effect at any time of the day. Null if none is known. */
  tone: WarningTone | null;
  /** False if the server missed part of the day, which then cannot be shown as quiet. */
  isFullyRecorded: boolean;
}

/** Inclusive. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

function isFullyRecorded(periods: RecordedPeriod[], startMs: number, endMs: number): boolean {
  return recordedPeriodSchema.shape.feedName.options.every((name) =>
    periods.some(
      ({ feedName, startsAt, endsAt }) =>
        feedName === name &&
        Date.parse(startsAt) <= startMs &&
        Date.parse(endsAt) + FEED_MAX_AGE_MS[name] >= endMs,
    ),
  );
}

function findPeakTone(warnings: PastWarning[], startMs: number, endMs: number): WarningTone | null {
  const [peakWarning] = warnings
    .filter(({ startedAt }) => Date.parse(startedAt) < endMs)
    .filter(({ endedAt }) => endedAt === null || Date.parse(endedAt) >= startMs)
    .sort((left, right) => getColorRank(right.severityColour) - getColorRank(left.severityColour));
  return peakWarning ? getWarningTone(peakWarning) : null;
}

/** Returns the last HISTORY_DAY_COUNT local days, oldest first and ending with today. */
export function listHistoryDays(
  history: PlaceHistory,
  timeZone: string,
  nowMs: number,
): HistoryDay[] {
  const lastDate = getLocalTime(nowMs, timeZone).date;
  const firstDate = addDays(lastDate, 1 - HISTORY_DAY_COUNT);
  const entries = listHistoryEntries(history, { firstDate, lastDate, timeZone });
  return Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => {
    const date = addDays(firstDate, index);
    const startMs = resolveLocalTime(date, '00:00', timeZone);
    const endMs = resolveLocalTime(addDays(date, 1), '00:00', timeZone);
    return {
      date,
      entries: entries.filter((entry) => entry.date === date),
      tone: findPeakTone(history.warnings, startMs, endMs),
      isFullyRecorded: isFullyRecorded(history.recordedPeriods, startMs, Math.min(endMs, nowMs)),
    };
  });
}

/** Counts the distinct alerts or fires in `days`. */
export function countItems(days: HistoryDay[], kind: HistoryEntry['kind']): number {
  const entries = days.flatMap((day) => day.entries).filter((entry) => entry.kind === kind);
  return new Set(entries.map(({ item }) => item.id)).size;
}

/** Returns each run of consecutive days that are not fully recorded, oldest first. */
export function listUnrecordedRanges(days: HistoryDay[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const { date } of days.filter((day) => !day.isFullyRecorded)) {
    const lastRange = ranges.at(-1);
    if (lastRange?.lastDate === addDays(date, -1)) {
      lastRange.lastDate = date;
    } else {
      ranges.push({ firstDate: date, lastDate: date });
    }
  }
  return ranges;
}
