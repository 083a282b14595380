import { HOUR_MS } from '../time/durations';
import { addDays, getLocalTime, resolveLocalTime } from '../time/timeZone';
import type { DailyPeriod, HourlyPeriod } from './weather';

/** A date's daytime period and the night that follows it. Either can be missing. */
export interface ForecastDay {
  date: string;
  /** The daytime period, or the night if there is none. */
  leadingPeriod: DailyPeriod;
  periods: DailyPeriod[];
  highC: number | null;
  lowC: number | null;
}

export interface TemperatureRange {
  minC: number;
  maxC: number;
}

/** Returns the hours that have not ended. */
export function selectUpcomingHours(hourly: HourlyPeriod[], nowMs: number): HourlyPeriod[] {
  return hourly.filter(({ start }) => Date.parse(start) + HOUR_MS > nowMs);
}

function getPeriodEndMs({ date, isNight }: DailyPeriod, timeZone: string): number {
  return isNight
    ? resolveLocalTime(addDays(date, 1), '06:00', timeZone)
    : resolveLocalTime(date, '18:00', timeZone);
}

function buildForecastDay(leadingPeriod: DailyPeriod, daily: DailyPeriod[]): ForecastDay {
  const periods = daily.filter(({ date }) => date === leadingPeriod.date);
  return {
    date: leadingPeriod.date,
    leadingPeriod,
    periods,
    highC: periods.find(({ isNight }) => !isNight)?.tempC ?? null,
    lowC: periods.find(({ isNight }) => isNight)?.tempC ?? null,
  };
}

/** Groups the periods that have not ended by date. */
export function groupUpcomingDays(
  daily: DailyPeriod[],
  timeZone: string,
  nowMs: number,
): ForecastDay[] {
  const upcoming = daily.filter((period) => getPeriodEndMs(period, timeZone) > nowMs);
  return upcoming
    .filter(({ date }, index) => date !== upcoming[index - 1]?.date)
    .map((leadingPeriod) => buildForecastDay(leadingPeriod, upcoming));
}

/** Returns the extremes of `periods`, at least 1 °C apart so that a scale can divide by the span. */
export function getTemperatureRange(periods: { tempC: number | null }[]): TemperatureRange {
  const temperatures = periods.flatMap(({ tempC }) => tempC ?? []);
  const minC = temperatures.length > 0 ? Math.min(...temperatures) : 0;
  return { minC, maxC: Math.max(minC + 1, ...temperatures) };
}

/** Returns the position of `tempC` in the range, from 0 at `minC` to 1 at `maxC`. */
export function getRangeFraction(tempC: number, { minC, maxC }: TemperatureRange): number {
  return (tempC - minC) / (maxC - minC);
}

/** Names an unfinished period relative to `nowMs`. Returns null from tomorrow on. */
export function getRelativePeriod(
  { date, isNight }: Pick<DailyPeriod, 'date' | 'isNight'>,
  timeZone: string,
  nowMs: number,
): 'overnight' | 'today' | 'tonight' | null {
  const today = getLocalTime(nowMs, timeZone).date;
  if (date === today) {
    return isNight ? 'tonight' : 'today';
  }
  return date < today ? 'overnight' : null;
}
