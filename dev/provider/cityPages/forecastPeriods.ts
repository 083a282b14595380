import type { Community } from '@nordet/core/communities/community';
import { HOUR_MS } from '@nordet/core/time/durations';
import { addDays, getWeekdayIndex, resolveLocalTime } from '@nordet/core/time/timeZone';

import type { ForecastIssue } from '../issueSchedule';
import type { SampleContext } from '../sampleState';
import type { Bilingual } from '../wireFormat';
import {
  createIcon,
  createMeasurement,
  createPair,
  getWindDirection,
  roundForForecast,
} from './cityPageFields';
import { getConditionSummary } from './conditions';
import { getLocalWeather, type LocalWeather } from './localWeather';
import { composePeriodText } from './periodText';

/** Period 0 is the day of the issue, period 1 its night, and so on. */
const PERIOD_INDEXES = Array.from({ length: 13 }, (_, index) => index);
const PERIOD_DURATION_MS = 12 * HOUR_MS;
const SAMPLED_HOURS = [0, 2, 4, 7, 10, 11];

const WEEKDAYS: Bilingual<string[]> = {
  en: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
  fr: ['Dimanche', 'Lundi', 'Mardi', 'Mercredi', 'Jeudi', 'Vendredi', 'Samedi'],
};
const FIRST_PERIOD_NAMES = [
  { en: 'Today', fr: "Aujourd'hui" },
  { en: 'Tonight', fr: 'Ce soir et cette nuit' },
];

function createPeriodNames(issueDate: string, periodIndex: number): object {
  const weekdayIndex = getWeekdayIndex(addDays(issueDate, Math.floor(periodIndex / 2)));
  const isNight = periodIndex % 2 === 1;
  const en = WEEKDAYS.en[weekdayIndex] + (isNight ? ' night' : '');
  const fr = WEEKDAYS.fr[weekdayIndex] + (isNight ? ' soir et nuit' : '');
  return {
    textForecastName: FIRST_PERIOD_NAMES.at(periodIndex) ?? { en, fr },
    value: { en, fr: fr.toLowerCase() },
  };
}

/** Combines the wettest hour's condition and wind with the period's high or low. */
function summarizeHours(hours: LocalWeather[], isNight: boolean): LocalWeather {
  const [wettest] = hours.toSorted((left, right) => right.condition.popPct - left.condition.popPct);
  const coldestFirst = hours.toSorted((left, right) => left.tempC - right.tempC);
  const { tempC, humidex } = coldestFirst[isNight ? 0 : hours.length - 1];
  return roundForForecast({
    ...wettest,
    isNight,
    tempC,
    humidex: isNight ? null : humidex,
    windChill: coldestFirst[0].windChill,
    uvIndex: isNight ? 0 : Math.max(...hours.map(({ uvIndex }) => uvIndex)),
  });
}

function createPeriodFields(weather: LocalWeather): object {
  const { condition, isNight, humidex, windChill, uvIndex } = weather;
  const temperature = {
    ...createMeasurement(weather.tempC, 'C'),
    class: createPair(isNight ? 'low' : 'high'),
  };
  const wind = {
    speed: createMeasurement(weather.windKmh, 'km/h'),
    gust: createMeasurement(weather.gustKmh ?? 0, 'km/h'),
    direction: getWindDirection(weather.windBearingDeg).code,
  };
  return {
    textSummary: composePeriodText(weather),
    abbreviatedForecast: {
      icon: createIcon(condition, isNight),
      textSummary: getConditionSummary(condition, isNight),
    },
    temperatures: { temperature: [temperature] },
    winds: { periods: [wind] },
    // The provider sends these three numbers as strings.
    humidex: humidex === null ? undefined : { calculated: createPair(String(humidex)) },
    windChill: windChill === null ? undefined : { calculated: createPair(String(windChill)) },
    uv: uvIndex === 0 ? undefined : { index: createPair(String(uvIndex)) },
  };
}

export function createForecastPeriods(
  community: Community,
  issue: ForecastIssue,
  context: SampleContext,
): object[] {
  const firstStartMs = resolveLocalTime(issue.date, '06:00', community.timeZone);
  return PERIOD_INDEXES.slice(issue.isLastOfDay ? 1 : 0).map((periodIndex) => {
    const startMs = firstStartMs + periodIndex * PERIOD_DURATION_MS;
    const hours = SAMPLED_HOURS.map((hour) =>
      getLocalWeather(community, { ...context, timeMs: startMs + hour * HOUR_MS }),
    );
    return {
      period: createPeriodNames(issue.date, periodIndex),
      ...createPeriodFields(summarizeHours(hours, periodIndex % 2 === 1)),
    };
  });
}
