import type { DateRange } from '@nordet/core/history/historyDays';
import type { WarningEntry } from '@nordet/core/history/historyEntries';
import type { Locale } from '@nordet/core/locale/locale';
import {
  formatDayAndTime,
  formatMonthDay,
  formatRelativeDay,
  formatTime,
  formatWeekday,
  type TimeFormatContext,
} from '@nordet/core/locale/timeFormat';
import type { Timestamp } from '@nordet/core/time/timestamp';
import { addDays, getLocalTime } from '@nordet/core/time/timeZone';

import { TRANSLATORS } from '../../locales/translator';

/** Formats `date` ("YYYY-MM-DD") as "today", "yesterday" or "Saturday, July 10". */
export function formatDayHeading(date: string, timeFormat: TimeFormatContext): string {
  const { locale, nowMs, timeZone } = timeFormat;
  if (date >= addDays(getLocalTime(nowMs, timeZone).date, -1)) {
    return formatRelativeDay(date, timeFormat);
  }
  const separator = locale === 'fr' ? ' ' : ', ';
  return formatWeekday(date, locale, 'long') + separator + formatMonthDay(date, locale, 'long');
}

export function formatDateRange({ firstDate, lastDate }: DateRange, locale: Locale): string {
  const start = formatMonthDay(firstDate, locale, 'short');
  const end = formatMonthDay(lastDate, locale, 'short');
  return start === end ? start : TRANSLATORS[locale]('history.dateRange', { start, end });
}

/** A time names its day unless that is the day that the entry is listed under. */
export function formatWarningPeriod(
  { item, date }: WarningEntry,
  timeFormat: TimeFormatContext,
): string {
  const t = TRANSLATORS[timeFormat.locale];

  function isOnEntryDay(time: Timestamp): boolean {
    return getLocalTime(Date.parse(time), timeFormat.timeZone).date === date;
  }

  function formatBoundary(time: Timestamp): string {
    const timeMs = Date.parse(time);
    return isOnEntryDay(time)
      ? formatTime(timeMs, timeFormat)
      : formatDayAndTime(timeMs, timeFormat);
  }

  const start = formatBoundary(item.startedAt);
  if (item.endedAt === null) {
    return t('history.since', { start });
  }
  const key = isOnEntryDay(item.endedAt) ? 'history.timeRange' : 'history.timeRangeAcrossDays';
  return t(key, { start, end: formatBoundary(item.endedAt) });
}
