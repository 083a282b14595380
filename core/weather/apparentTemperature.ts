import { HOUR_MS } from '../time/durations';
import type { HourlyPeriod, Observation } from './weather';

// The hourly forecast starts after the current hour, so its first row can be 2 hours from the observation.
const MAX_HOUR_DISTANCE_MS = 2 * HOUR_MS;

export interface ApparentTemperature {
  kind: 'windChill' | 'humidex' | 'forecastHumidex';
  value: number;
}

function findNearestHour(hourly: HourlyPeriod[], timeMs: number): HourlyPeriod | undefined {
  function getDistanceMs({ start }: HourlyPeriod): number {
    return Math.abs(Date.parse(start) - timeMs);
  }
  return hourly
    .filter((hour) => getDistanceMs(hour) <= MAX_HOUR_DISTANCE_MS)
    .sort((left, right) => getDistanceMs(left) - getDistanceMs(right))[0];
}

/** Returns the official wind chill or humidex that goes with `observation`. It never computes one. */
export function getApparentTemperature(
  { tempC, windChill, humidex, observedAt }: Observation,
  hourly: HourlyPeriod[],
): ApparentTemperature | null {
  if (windChill !== null && (tempC === null || tempC <= 0)) {
    return { kind: 'windChill', value: windChill };
  }
  if (humidex !== null) {
    return { kind: 'humidex', value: humidex };
  }
  const forecastHumidex = findNearestHour(hourly, Date.parse(observedAt))?.humidex ?? null;
  return forecastHumidex === null ? null : { kind: 'forecastHumidex', value: forecastHumidex };
}
