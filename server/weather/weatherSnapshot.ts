import type { Coordinates } from '@nordet/core/geo/coordinates';
import { createPointIndex } from '@nordet/core/geo/pointIndex';
import { DAY_MS, HOUR_MS } from '@nordet/core/time/durations';

import type { StoredWeather } from './weatherRepository';

// Lags are measured from the newest record, so an outage of the whole feed moves no one's forecast.
/** The provider rewrites each record at least hourly. */
const MAX_UPDATE_LAG_MS = 3 * HOUR_MS;
/** The longest routine gap between forecasts is about 13 hours. */
const MAX_FORECAST_LAG_MS = 30 * HOUR_MS;
const ABANDONED_LAG_MS = 2 * DAY_MS;
/** Beyond this distance, a community's own delayed weather is of more use than a neighbor's. */
const FALLBACK_RADIUS_KM = 100;

export interface WeatherSnapshot {
  /** Returns the serialized weather of the nearest community that has usable data. */
  findWeatherJson(point: Coordinates): Buffer | null;
}

export function createWeatherSnapshot(records: StoredWeather[]): WeatherSnapshot {
  const newestUpdateMs = Math.max(...records.map(({ updatedAt }) => updatedAt.getTime()));

  function isWithinLag(time: Date | null, maxLagMs: number): boolean {
    return time !== null && newestUpdateMs - time.getTime() <= maxLagMs;
  }

  function isCurrent({ updatedAt, forecastIssuedAt }: StoredWeather): boolean {
    return (
      isWithinLag(updatedAt, MAX_UPDATE_LAG_MS) &&
      isWithinLag(forecastIssuedAt, MAX_FORECAST_LAG_MS)
    );
  }

  const currentIndex = createPointIndex(records.filter(isCurrent));
  const index = createPointIndex(
    records.filter(({ updatedAt }) => isWithinLag(updatedAt, ABANDONED_LAG_MS)),
  );
  return {
    findWeatherJson(point) {
      const record =
        currentIndex.findNearest(point, FALLBACK_RADIUS_KM) ?? index.findNearest(point, Infinity);
      return record?.json ?? null;
    },
  };
}
