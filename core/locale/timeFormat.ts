import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import { addDays, getLocalTime, getWeekdayIndex } from '../time/timeZone';
import type { Locale } from './locale';
import { TIME_WORDS } from './timeWords';
import { getZoneLabel } from './zoneLabel';

export interface TimeFormatContext {
  locale: Locale;
  nowMs: number;
  /** The zone of the place that the time belongs to. */
  timeZone: string;
  /** The reader's zone. Times name their zone when its UTC offset differs from this one's. */
  deviceTimeZone: string;
}

type ZoneContext = Omit<TimeFormatContext, 'nowMs'>;

type NameLength = 'short' | 'long';

function joinWithoutBreaks(...parts: (string | number)[]): string {
  return parts.join('\u00a0');
}

function formatTwelveHourTime(hour: number, minuteSuffix: string): string {
  return joinWithoutBreaks(`${hour % 12 || 12}${minuteSuffix}`, hour < 12 ? 'am' : 'pm');
}

/** Formats `hour` (0 to 23) as "4 pm" or "16 h". */
export function formatHour(hour: number, locale: Locale): string {
  return locale === 'fr' ? joinWithoutBreaks(hour, 'h') : formatTwelveHourTime(hour, '');
}

/** Formats `time` ("HH:mm") as "4:30 pm" or "16 h 30". */
export function formatClockTime(time: string, locale: Locale): string {
  const hour = Number(time.slice(0, 2));
  const minute = time.slice(3, 5);
  return locale === 'fr'
    ? joinWithoutBreaks(hour, 'h', minute)
    : formatTwelveHourTime(hour, `:${minute}`);
}

/** Formats `date` ("YYYY-MM-DD") as "Saturday" or "samedi". */
export function formatWeekday(date: string, locale: Locale, length: NameLength): string {
  return TIME_WORDS[locale].weekdays[length][getWeekdayIndex(date)] ?? date;
}

/** Formats `date` ("YYYY-MM-DD") as "July 12" or "12 juillet". */
export function formatMonthDay(date: string, locale: Locale, length: NameLength): string {
  const month = TIME_WORDS[locale].months[length][Number(date.slice(5, 7)) - 1] ?? date;
  const day = Number(date.slice(8, 10));
  return locale === 'fr'
    ? joinWithoutBreaks(day === 1 ? '1er' : day, month)
    : joinWithoutBreaks(month, day);
}

/** Formats `date` ("YYYY-MM-DD") as "today", "yesterday", "tomorrow" or "Jul 12". */
export function formatRelativeDay(date: string, context: TimeFormatContext): string {
  const today = getLocalTime(context.nowMs, context.timeZone).date;
  const words = TIME_WORDS[context.locale];
  const wordsByDate = {
    [addDays(today, -1)]: words.yesterday,
    [today]: words.today,
    [addDays(today, 1)]: words.tomorrow,
  };
  return wordsByDate[date] ?? formatMonthDay(date, context.locale, 'short');
}

/** Formats as "4:30 pm", or "3:30 pm CST" when the reader is in another zone. */
export function formatTime(timeMs: number, context: ZoneContext): string {
  const { locale, timeZone, deviceTimeZone } = context;
  const localTime = getLocalTime(timeMs, timeZone);
  const clockTime = formatClockTime(localTime.time, locale);
  if (localTime.utcOffsetMinutes === getLocalTime(timeMs, deviceTimeZone).utcOffsetMinutes) {
    return clockTime;
  }
  return joinWithoutBreaks(clockTime, getZoneLabel(timeMs, timeZone, locale));
}

/** Formats as "today, 4:30 pm" or "Jul 12, 4:30 pm". */
export function formatDayAndTime(timeMs: number, context: TimeFormatContext): string {
  const { date } = getLocalTime(timeMs, context.timeZone);
  return `${formatRelativeDay(date, context)}, ${formatTime(timeMs, context)}`;
}

/** Formats as "Jul 12, 4:30 pm", for text that can be read on a later day. */
export function formatDateAndTime(timeMs: number, context: ZoneContext): string {
  const { date } = getLocalTime(timeMs, context.timeZone);
  return `${formatMonthDay(date, context.locale, 'short')}, ${formatTime(timeMs, context)}`;
}

export function isToday(timeMs: number, { nowMs, timeZone }: TimeFormatContext): boolean {
  return getLocalTime(timeMs, timeZone).date === getLocalTime(nowMs, timeZone).date;
}

/** Formats as "4:30 pm" today and adds the day otherwise, so an old time cannot pass for today's. */
export function formatRecentTime(timeMs: number, context: TimeFormatContext): string {
  return isToday(timeMs, context) ? formatTime(timeMs, context) : formatDayAndTime(timeMs, context);
}

/** As `formatRecentTime`, to follow a verb: "Issued 4:30 pm", "Émis hier à 16 h 30". */
export function formatTimePhrase(timeMs: number, context: TimeFormatContext): string {
  if (context.locale === 'en') {
    return formatRecentTime(timeMs, context);
  }
  const time = `à ${formatTime(timeMs, context)}`;
  if (isToday(timeMs, context)) {
    return time;
  }
  const day = formatRelativeDay(getLocalTime(timeMs, context.timeZone).date, context);
  const isCalendarDate = /^\d/.test(day);
  return isCalendarDate ? `le ${day} ${time}` : `${day} ${time}`;
}

/** Formats as "45 min", "2 h" or "3 days", rounding down. */
export function formatDuration(durationMs: number, locale: Locale): string {
  if (durationMs < 2 * HOUR_MS) {
    return joinWithoutBreaks(Math.max(0, Math.floor(durationMs / MINUTE_MS)), 'min');
  }
  if (durationMs < 2 * DAY_MS) {
    return joinWithoutBreaks(Math.floor(durationMs / HOUR_MS), 'h');
  }
  return joinWithoutBreaks(Math.floor(durationMs / DAY_MS), TIME_WORDS[locale].days);
}
