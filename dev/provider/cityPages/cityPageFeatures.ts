import type { Community } from '@nordet/core/communities/community';
import { COMMUNITIES } from '@nordet/core/communities/communityList';
import { HOUR_MS } from '@nordet/core/time/durations';
import { formatTimestamp } from '@nordet/core/time/timestamp';
import { getLocalTime } from '@nordet/core/time/timeZone';
import type { Feature } from 'geojson';

import { getLatestIssue } from '../issueSchedule';
import type { SampleContext } from '../sampleState';
import { createPointFeature, floorToStep } from '../wireFormat';
import {
  createIcon,
  createMeasurement,
  createPair,
  getWindDirection,
  roundForForecast,
} from './cityPageFields';
import { CONDITIONS, getConditionSummary } from './conditions';
import { createForecastPeriods } from './forecastPeriods';
import { getLocalWeather, type LocalWeather } from './localWeather';
import { getSunTimes } from './solarPosition';

const ISSUE_TIMES = ['05:00', '11:00', '15:30'];
const HOURLY_ROW_COUNT = 24;
const CLEAR_VISIBILITY_KM = 24.1;
const CALM_SPEED = { value: { en: 'Calm', fr: 'Calme' } };

/** Like many automatic stations, these report no sky condition. */
const COMMUNITIES_WITHOUT_CONDITION = ['Baker Lake', 'Banff', 'Kemptville'];
/** A station reports the sky, never a chance. */
const FORECAST_ONLY_CONDITIONS = [
  CONDITIONS.chanceOfShowers,
  CONDITIONS.chanceOfFlurries,
  CONDITIONS.thunderstorms,
];

function createObservedSky({ nameEn }: Community, { condition, isNight }: LocalWeather): object {
  if (COMMUNITIES_WITHOUT_CONDITION.includes(nameEn)) {
    return { iconCode: { format: 'gif' } };
  }
  const observed = FORECAST_ONLY_CONDITIONS.includes(condition)
    ? CONDITIONS.mostlyCloudy
    : condition;
  return {
    iconCode: createIcon(observed, isNight),
    condition: getConditionSummary(observed, isNight),
    visibility: createMeasurement(observed.visibilityKm ?? CLEAR_VISIBILITY_KM, 'km'),
  };
}

/** Has no humidex, because the provider's JSON never does. */
function createObservation(community: Community, context: SampleContext): object {
  const weather = getLocalWeather(community, context);
  return {
    ...createObservedSky(community, weather),
    timestamp: createPair(formatTimestamp(context.timeMs)),
    station: { value: { en: community.nameEn, fr: community.nameFr } },
    temperature: createMeasurement(weather.tempC, 'C'),
    dewpoint: createMeasurement(weather.dewpointC, 'C'),
    relativeHumidity: createMeasurement(weather.humidityPct, '%'),
    pressure: createMeasurement(weather.pressureKpa, 'kPa'),
    windChill: createMeasurement(weather.windChill),
    wind: createWind(weather),
  };
}

function createWind({ windKmh, gustKmh, windBearingDeg }: LocalWeather): object {
  if (windKmh === 0) {
    return { speed: CALM_SPEED };
  }
  return {
    speed: createMeasurement(windKmh, 'km/h'),
    gust: createMeasurement(gustKmh, 'km/h'),
    direction: { value: getWindDirection(windBearingDeg).code },
  };
}

function createHourlyRow(community: Community, context: SampleContext): object {
  const weather = roundForForecast(getLocalWeather(community, context));
  return {
    timestamp: formatTimestamp(context.timeMs),
    condition: getConditionSummary(weather.condition, weather.isNight),
    iconCode: createIcon(weather.condition, weather.isNight),
    temperature: createMeasurement(weather.tempC, 'C'),
    lop: createMeasurement(weather.condition.popPct, '%'),
    humidex: createMeasurement(weather.humidex),
    windChill: createMeasurement(weather.windChill),
    uv: weather.uvIndex === 0 ? undefined : { index: createMeasurement(weather.uvIndex) },
    wind: createWind(weather),
  };
}

function createRiseSet(community: Community, { scenarioName, timeMs }: SampleContext): object {
  const times = getSunTimes(community, getLocalTime(timeMs, community.timeZone).date, scenarioName);
  if (times === null) {
    return {};
  }
  return {
    sunrise: createPair(formatTimestamp(times.sunriseMs)),
    sunset: createPair(formatTimestamp(times.sunsetMs)),
  };
}

function createCityPage(community: Community, context: SampleContext): Feature {
  const observedAtMs = floorToStep(context.timeMs, HOUR_MS);
  const issue = getLatestIssue(ISSUE_TIMES, community.timeZone, context.timeMs);
  const timestamp = createPair(formatTimestamp(issue.issuedAtMs));
  const hourlyForecasts = Array.from({ length: HOURLY_ROW_COUNT }, (_, index) =>
    createHourlyRow(community, { ...context, timeMs: observedAtMs + (index + 1) * HOUR_MS }),
  );
  return createPointFeature(community.code, community, {
    identifier: community.code,
    name: { en: community.nameEn, fr: community.nameFr },
    lastUpdated: formatTimestamp(Math.max(observedAtMs, issue.issuedAtMs)),
    currentConditions: createObservation(community, { ...context, timeMs: observedAtMs }),
    forecastGroup: { timestamp, forecasts: createForecastPeriods(community, issue, context) },
    hourlyForecastGroup: { timestamp, hourlyForecasts },
    warnings: [],
    riseSet: createRiseSet(community, context),
  });
}

export function listCityPages(context: SampleContext): Feature[] {
  return COMMUNITIES.map((community) => createCityPage(community, context));
}
