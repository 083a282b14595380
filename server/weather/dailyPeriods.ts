import type { Community } from '@nordet/core/communities/community';
import type { Timestamp } from '@nordet/core/time/timestamp';
import { addDays, getLocalTime, getWeekdayIndex } from '@nordet/core/time/timeZone';
import type { DailyPeriod, Wind } from '@nordet/core/weather/weather';

import { getPeriodStart } from '../feeds/forecastPeriodTime';
import type { WirePeriod } from './cityPageSchema';
import { convertWind, formatConditionCode, getEnglishText, getFrenchText } from './conditions';

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

type PeriodSlot = Pick<DailyPeriod, 'date' | 'isNight'>;

function findNextWeekday(fromDate: string, weekdayIndex: number): string {
  return addDays(fromDate, (weekdayIndex - getWeekdayIndex(fromDate) + 7) % 7);
}

/** A period has a name such as "Sunday night", and no date. */
function resolveSlot(
  period: WirePeriod,
  previous: PeriodSlot | undefined,
  issueDate: string,
): PeriodSlot {
  const name = period.period?.value?.en?.toLowerCase();
  const isNight =
    name?.includes('night') ?? period.temperatures?.temperature.at(0)?.class?.en === 'low';
  const weekdayIndex = WEEKDAYS.findIndex((weekday) => name?.includes(weekday));
  if (weekdayIndex !== -1) {
    // A forecast amended after midnight still opens with the night of the day before.
    const fromDate = previous?.date ?? addDays(issueDate, -1);
    return { date: findNextWeekday(fromDate, weekdayIndex), isNight };
  }
  if (previous === undefined) {
    return { date: issueDate, isNight };
  }
  return { date: addDays(previous.date, Number(previous.isNight)), isNight: !previous.isNight };
}

/** The collection has no numeric probability for a period; its text has, when one is stated. */
function extractPopPct(textEn: string | null): number | null {
  const matches = [...(textEn ?? '').matchAll(/(\d+) percent chance/g)];
  return matches.length === 0 ? null : Math.max(...matches.map(([, percent]) => Number(percent)));
}

function findTempC({ temperatures }: WirePeriod, isNight: boolean): number | null {
  const candidates = temperatures?.temperature ?? [];
  const expectedClass = isNight ? 'low' : 'high';
  const temperature = candidates.find((item) => item.class?.en === expectedClass);
  return (temperature ?? candidates.at(0))?.value?.en ?? null;
}

function findStrongestWind({ winds }: WirePeriod): Wind | null {
  const candidates = (winds?.periods ?? []).flatMap(
    ({ speed, gust, direction }) =>
      convertWind({ speed, gust, direction: { value: direction } }) ?? [],
  );
  candidates.sort(
    (left, right) => right.speedKmh - left.speedKmh || (right.gustKmh ?? 0) - (left.gustKmh ?? 0),
  );
  return candidates.at(0) ?? null;
}

export function convertDailyPeriods(
  periods: WirePeriod[],
  issuedAt: Timestamp,
  { code, timeZone }: Community,
): DailyPeriod[] {
  const issueDate = getLocalTime(Date.parse(issuedAt), timeZone).date;
  const daily: DailyPeriod[] = [];
  for (const period of periods) {
    const { date, isNight } = resolveSlot(period, daily.at(-1), issueDate);
    const textEn = getEnglishText(period.textSummary);
    daily.push({
      placeKey: code,
      kind: 'daily',
      date,
      isNight,
      start: getPeriodStart(date, isNight, timeZone),
      tempC: findTempC(period, isNight),
      humidex: period.humidex?.calculated?.en ?? null,
      // Kept beside a high above 0 °C, since it can apply to the morning.
      windChill: period.windChill?.calculated?.en ?? null,
      wind: findStrongestWind(period),
      conditionCode: formatConditionCode(period.abbreviatedForecast?.icon?.value),
      summaryEn: getEnglishText(period.abbreviatedForecast?.textSummary),
      summaryFr: getFrenchText(period.abbreviatedForecast?.textSummary),
      textEn,
      textFr: getFrenchText(period.textSummary),
      popPct: extractPopPct(textEn),
      uvIndex: period.uv?.index?.en ?? null,
      issuedAt,
    });
  }
  return daily.filter(({ tempC, textEn }) => tempC !== null || textEn !== null);
}
