import type { Community } from '@nordet/core/communities/community';
import { HOUR_MS } from '@nordet/core/time/durations';
import { formatTimestamp } from '@nordet/core/time/timestamp';
import { addDays, resolveLocalTime } from '@nordet/core/time/timeZone';
import type { DailyPeriod, HourlyPeriod, Observation, Weather } from '@nordet/core/weather/weather';

const TEST_DATE = '2027-07-13';
const ISSUED_AT = '2027-07-13T19:30:00Z';
const FIRST_HOUR_START = '2027-07-13T21:00:00Z';

const MILD_CONDITIONS = {
  placeKey: 'on-118',
  tempC: 22,
  humidex: null,
  windChill: null,
  wind: { speedKmh: 10, gustKmh: null, direction: 'SW' },
  conditionCode: '03',
  summaryEn: 'Mostly cloudy',
  summaryFr: 'Généralement nuageux',
};
const MILD_FORECAST = { ...MILD_CONDITIONS, popPct: null, uvIndex: null, issuedAt: ISSUED_AT };

export function buildCommunity(overrides: Partial<Community> = {}): Community {
  return {
    code: 'on-118',
    nameEn: 'Ottawa (Kanata - Orléans)',
    nameFr: 'Ottawa (Kanata - Orléans)',
    province: 'ON',
    lat: 45.4,
    lon: -75.7,
    timeZone: 'America/Toronto',
    ...overrides,
  };
}

export function buildObservation(overrides: Partial<Observation> = {}): Observation {
  return {
    ...MILD_CONDITIONS,
    tempC: 27,
    humidityPct: 71,
    pressureKpa: 100.4,
    dewPointC: null,
    visibilityKm: null,
    stationName: 'Ottawa Airport',
    stationNameFr: 'Aéroport d’Ottawa',
    observedAt: '2027-07-13T20:00:00Z',
    official: true,
    ...overrides,
  };
}

export function buildHourlyPeriod(overrides: Partial<HourlyPeriod> = {}): HourlyPeriod {
  return { ...MILD_FORECAST, kind: 'hourly', start: FIRST_HOUR_START, ...overrides };
}

/** Builds 24 mild hours from 5 pm in Ottawa. `overridesByIndex` changes single hours. */
export function buildHourlyPeriods(
  overridesByIndex: Record<number, Partial<HourlyPeriod>> = {},
): HourlyPeriod[] {
  return Array.from({ length: 24 }, (_, index) =>
    buildHourlyPeriod({
      start: formatTimestamp(Date.parse(FIRST_HOUR_START) + index * HOUR_MS),
      ...overridesByIndex[index],
    }),
  );
}

/** Derives `start` from `date` and `isNight`, in Ottawa's zone. */
export function buildDailyPeriod(overrides: Partial<DailyPeriod> = {}): DailyPeriod {
  const { date = TEST_DATE, isNight = false } = overrides;
  return {
    ...MILD_FORECAST,
    kind: 'daily',
    date,
    isNight,
    start: formatTimestamp(resolveLocalTime(date, isNight ? '18:00' : '06:00', 'America/Toronto')),
    tempC: isNight ? 16 : 28,
    textEn: isNight ? 'Cloudy periods. Low 16.' : 'Mainly cloudy. High 28.',
    textFr: isNight ? 'Passages nuageux. Minimum 16.' : 'Généralement nuageux. Maximum 28.',
    ...overrides,
  };
}

/** Builds the 13 day and night periods of a week that starts on the test date. */
export function buildDailyPeriods(): DailyPeriod[] {
  return Array.from({ length: 13 }, (_, index) =>
    buildDailyPeriod({ date: addDays(TEST_DATE, Math.floor(index / 2)), isNight: index % 2 === 1 }),
  );
}

export function buildWeather(overrides: Partial<Weather> = {}): Weather {
  return {
    community: buildCommunity(),
    observation: buildObservation(),
    hourly: buildHourlyPeriods(),
    daily: buildDailyPeriods(),
    recentTempsC: {},
    sunriseAt: '2027-07-13T09:27:00Z',
    sunsetAt: '2027-07-14T00:50:00Z',
    ...overrides,
  };
}
