import { RADIANS_PER_DEGREE } from '@nordet/core/geo/angles';
import type { Coordinates } from '@nordet/core/geo/coordinates';
import { DAY_MS } from '@nordet/core/time/durations';

import type { ScenarioName } from '../../controls/weatherControls';
import type { SampleContext } from '../sampleState';

/** The sun follows the scenario's season, whatever the date. */
const DECLINATIONS_RAD: Record<ScenarioName, number> = {
  summer: 22 * RADIANS_PER_DEGREE,
  winter: -21 * RADIANS_PER_DEGREE,
};

/** Returns the angle in radians through which the Earth has turned since solar noon at `lon`. */
export function getHourAngleRad(lon: number, timeMs: number): number {
  return 2 * Math.PI * ((timeMs % DAY_MS) / DAY_MS - 0.5) + lon * RADIANS_PER_DEGREE;
}

/** Returns the sine of the sun's elevation, which is negative at night. */
export function getElevationSine({ lat, lon }: Coordinates, context: SampleContext): number {
  const latRad = lat * RADIANS_PER_DEGREE;
  const declinationRad = DECLINATIONS_RAD[context.scenarioName];
  return (
    Math.sin(latRad) * Math.sin(declinationRad) +
    Math.cos(latRad) * Math.cos(declinationRad) * Math.cos(getHourAngleRad(lon, context.timeMs))
  );
}

/** Returns null if the sun does not rise or does not set on `date` ("YYYY-MM-DD"). */
export function getSunTimes(
  { lat, lon }: Coordinates,
  date: string,
  scenarioName: ScenarioName,
): { sunriseMs: number; sunsetMs: number } | null {
  const sunsetCosine =
    -Math.tan(lat * RADIANS_PER_DEGREE) * Math.tan(DECLINATIONS_RAD[scenarioName]);
  if (Math.abs(sunsetCosine) >= 1) {
    return null;
  }
  const noonMs = Date.parse(date) + (0.5 - lon / 360) * DAY_MS;
  const halfDaylightMs = (Math.acos(sunsetCosine) / (2 * Math.PI)) * DAY_MS;
  return { sunriseMs: noonMs - halfDaylightMs, sunsetMs: noonMs + halfDaylightMs };
}
