import { getAqhiAdvice } from '@nordet/core/aqhi/aqhiAdvice';
import type { AqhiReading } from '@nordet/core/aqhi/aqhiReading';
import type { Coordinates } from '@nordet/core/geo/coordinates';
import { createPointIndex } from '@nordet/core/geo/pointIndex';
import { DAY_MS } from '@nordet/core/time/durations';
import { getAgeMs } from '@nordet/core/time/timestamp';

import type { AqhiLocation } from './aqhiLocation';

const COVERAGE_RADIUS_KM = 50;
/** How long the last observation of a location that stopped reporting is served. */
const MAX_OBSERVATION_AGE_MS = 3 * DAY_MS;

export interface AqhiSnapshot {
  /** Returns the reading of the nearest reporting location within 50 km, or null. */
  findReading(point: Coordinates, nowMs: number): AqhiReading | null;
}

/** Returns null if `location` has neither a recent observation nor a period that has not ended. */
function buildReading(location: AqhiLocation, nowMs: number): AqhiReading | null {
  const isObservationRecent =
    location.observation !== null &&
    getAgeMs(location.observation.observedAt, nowMs) <= MAX_OBSERVATION_AGE_MS;
  const observation = isObservationRecent ? location.observation : null;
  const forecast = location.forecast?.periods.filter(({ end }) => Date.parse(end) > nowMs) ?? [];
  const forecastMax = forecast.at(0)?.value ?? null;
  const advisedValue = observation?.value ?? forecastMax;
  if (advisedValue === null) {
    return null;
  }
  return {
    zoneId: location.zoneId,
    locationNameEn: location.nameEn,
    locationNameFr: location.nameFr,
    value: observation?.value ?? null,
    observedAt: observation?.observedAt ?? null,
    specialNoteEn: observation?.specialNoteEn ?? null,
    specialNoteFr: observation?.specialNoteFr ?? null,
    forecast,
    forecastMax,
    forecastIssuedAt: location.forecast && forecast.length > 0 ? location.forecast.issuedAt : null,
    ...getAqhiAdvice(advisedValue),
  };
}

export function createAqhiSnapshot(locations: AqhiLocation[]): AqhiSnapshot {
  const index = createPointIndex(locations);
  return {
    findReading(point, nowMs) {
      for (const location of index.listWithinRadius(point, COVERAGE_RADIUS_KM)) {
        const reading = buildReading(location, nowMs);
        if (reading !== null) {
          return reading;
        }
      }
      return null;
    },
  };
}
