import { provinceSchema, type Community } from '@nordet/core/communities/community';
import { findCommunity, findNearestCommunity } from '@nordet/core/communities/communityList';
import { formatTimestamp, type Timestamp } from '@nordet/core/time/timestamp';
import { resolveLocalTime } from '@nordet/core/time/timeZone';
import type { Weather } from '@nordet/core/weather/weather';

import { parseCompleteCollection } from '../feeds/featureCollection';
import { FeedError } from '../feeds/feedError';
import type { WorkerTask } from '../workers/workerPool';
import { cityPageSchema, type CityPage } from './cityPageSchema';
import { convertHour, convertObservation, getEnglishText } from './conditions';
import { convertDailyPeriods } from './dailyPeriods';

export interface CommunityWeather extends Omit<Weather, 'recentTempsC'> {
  /** When the provider last rewrote the record. It is neither an observation nor an issue time. */
  updatedAt: Timestamp | null;
}

export interface ParsedCityPages {
  /** Each is a `community_weather` row serialized as JSON. */
  rows: string[];
  unreadableCount: number;
}

/** The provider adds city codes, so a record can describe a community that is not bundled. */
function resolveCommunity({ id, geometry, properties }: CityPage): Community | null {
  const code = properties.identifier ?? id ?? '';
  const bundledCommunity = findCommunity(code);
  if (bundledCommunity !== null) {
    return bundledCommunity;
  }
  const province = provinceSchema.safeParse(code.slice(0, 2).toUpperCase()).data;
  const nameEn = getEnglishText(properties.name);
  if (province === undefined || nameEn === null || geometry === null) {
    return null;
  }
  const neighbor = findNearestCommunity(geometry, (community) => community.province === province);
  const nameFr = properties.name?.fr ?? nameEn;
  return (
    neighbor && {
      code,
      nameEn,
      nameFr,
      province,
      ...geometry,
      timeZone: neighbor.community.timeZone,
    }
  );
}

function convertForecasts(
  { properties }: CityPage,
  community: Community,
): Pick<Weather, 'hourly' | 'daily'> {
  const { forecastGroup, hourlyForecastGroup } = properties;
  // The hourly group's own time has been seen 4 hours early.
  const issuedAt = forecastGroup?.timestamp?.en ?? hourlyForecastGroup?.timestamp?.en;
  if (issuedAt === undefined) {
    return { hourly: [], daily: [] };
  }
  return {
    hourly: (hourlyForecastGroup?.hourlyForecasts ?? []).map((hour) =>
      convertHour(hour, issuedAt, community.code),
    ),
    daily: convertDailyPeriods(forecastGroup?.forecasts ?? [], issuedAt, community),
  };
}

/** Returns null if `feature` names no community, or has neither an observation nor a forecast. */
export function parseCityPage(feature: unknown): CommunityWeather | null {
  const cityPage = cityPageSchema.safeParse(feature).data;
  const community = cityPage && resolveCommunity(cityPage);
  if (!cityPage || !community) {
    return null;
  }
  const { currentConditions, riseSet, lastUpdated } = cityPage.properties;
  const { hourly, daily } = convertForecasts(cityPage, community);
  if (currentConditions === null && hourly.length === 0 && daily.length === 0) {
    return null;
  }
  return {
    community,
    observation: currentConditions && convertObservation(currentConditions, community.code),
    hourly,
    daily,
    sunriseAt: riseSet?.sunrise?.en ?? null,
    sunsetAt: riseSet?.sunset?.en ?? null,
    updatedAt: lastUpdated,
  };
}

/** The afternoon forecast drops the day's high, so it is kept, dated at noon, with the observations. */
function getRecentTempsC({
  community,
  observation,
  daily,
}: CommunityWeather): Weather['recentTempsC'] {
  const tempsC: Weather['recentTempsC'] = {};
  if (observation !== null && observation.tempC !== null) {
    tempsC[observation.observedAt] = observation.tempC;
  }
  const period = daily.at(0);
  if (period !== undefined && !period.isNight && period.tempC !== null) {
    const noonMs = resolveLocalTime(period.date, '12:00', community.timeZone);
    tempsC[formatTimestamp(noonMs)] = period.tempC;
  }
  return tempsC;
}

function serializeWeatherRow(weather: CommunityWeather): string {
  const { community, hourly, daily } = weather;
  return JSON.stringify({
    code: community.code,
    lat: community.lat,
    lon: community.lon,
    updated_at: weather.updatedAt,
    community,
    observation: weather.observation,
    hourly: hourly.length > 0 ? hourly : null,
    daily: daily.length > 0 ? daily : null,
    recent_temps_c: getRecentTempsC(weather),
    sunrise_at: weather.sunriseAt,
    sunset_at: weather.sunsetAt,
  });
}

/** Parses the national `citypageweather-realtime` collection, which is never validly empty. */
export function parseCityPages(body: Uint8Array): ParsedCityPages {
  const rowsByCode = new Map<string, string>();
  let unreadableCount = 0;
  for (const feature of parseCompleteCollection(body)) {
    const weather = parseCityPage(feature);
    if (weather === null) {
      unreadableCount++;
    } else {
      rowsByCode.set(weather.community.code, serializeWeatherRow(weather));
    }
  }
  if (rowsByCode.size === 0) {
    throw new FeedError(
      `The collection has no readable city page (unreadableCount=${unreadableCount})`,
    );
  }
  return { rows: [...rowsByCode.values()], unreadableCount };
}

export const CITY_PAGES_TASK: WorkerTask<Uint8Array, ParsedCityPages> = {
  moduleUrl: import.meta.url,
  runTask: parseCityPages,
};
