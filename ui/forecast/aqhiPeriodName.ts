import type { AqhiForecastPeriod } from '@nordet/core/aqhi/aqhiReading';
import { formatWeekday, type TimeFormatContext } from '@nordet/core/locale/timeFormat';
import { getLocalTime } from '@nordet/core/time/timeZone';
import { getRelativePeriod } from '@nordet/core/weather/upcomingPeriods';

import type { Translator } from '../../locales/translator';

const NOON_HOUR = 12;

/** Formats as "tonight" or "Friday night". The issuer's own names go out of date at midnight. */
export function formatAqhiPeriodName(
  { start }: AqhiForecastPeriod,
  t: Translator,
  { nowMs, timeZone, locale }: TimeFormatContext,
): string {
  const { date, hour } = getLocalTime(Date.parse(start), timeZone);
  const isNight = hour >= NOON_HOUR;
  const relativePeriod = getRelativePeriod({ date, isNight }, timeZone, nowMs);
  if (relativePeriod !== null) {
    return t(`forecast.periods.${relativePeriod}`);
  }
  const weekday = formatWeekday(date, locale, 'long');
  return isNight ? t('forecast.periods.weekdayNight', { weekday }) : weekday;
}
