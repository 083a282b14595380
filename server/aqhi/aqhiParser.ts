import type { AqhiForecastPeriod } from '@nordet/core/aqhi/aqhiReading';
import { findNearestCommunity } from '@nordet/core/communities/communityList';
import type { Timestamp } from '@nordet/core/time/timestamp';
import { addDays, getLocalTime } from '@nordet/core/time/timeZone';
import { z } from 'zod';

import {
  parseCompleteCollection,
  parseFeatures,
  type ParsedFeatures,
} from '../feeds/featureCollection';
import { getPeriodStart } from '../feeds/forecastPeriodTime';
import {
  allowInvalid,
  wireNumberSchema,
  wirePointSchema,
  wireTextSchema,
  wireTimestampSchema,
} from '../feeds/wireFields';
import type { WorkerTask } from '../workers/workerPool';
import type { AqhiLocation } from './aqhiLocation';

/** The scale has no upper end, but a value such as 999 is not a measurement. */
const MAX_VALUE = 500;

/** Observations are decimals. The index is published as a whole number from 1. */
const valueSchema = wireNumberSchema
  .pipe(z.number().min(0).max(MAX_VALUE))
  .transform((value) => Math.max(1, Math.round(value)));

const locationSchema = z.object({
  location_id: wireTextSchema,
  location_name_en: wireTextSchema,
  location_name_fr: allowInvalid(wireTextSchema),
});

const observationFeatureSchema = z.object({
  geometry: wirePointSchema,
  properties: locationSchema.extend({
    observation_datetime: wireTimestampSchema,
    aqhi: valueSchema,
    special_notes_en: allowInvalid(wireTextSchema),
    special_notes_fr: allowInvalid(wireTextSchema),
  }),
});
type ObservationFeature = z.infer<typeof observationFeatureSchema>;

const periodSchema = z.object({
  forecast_period_en: wireTextSchema,
  forecast_period_fr: allowInvalid(wireTextSchema),
  aqhi: valueSchema,
  aqhi_insmoke: allowInvalid(valueSchema),
});

const forecastFeatureSchema = z.object({
  geometry: wirePointSchema,
  properties: locationSchema.extend({
    publication_datetime: wireTimestampSchema,
    forecast_period: z.record(z.string(), allowInvalid(periodSchema)),
  }),
});
type ForecastFeature = z.infer<typeof forecastFeatureSchema>;

/** `period_1` is the day of the issue, `period_2` its night, `period_3` the next day, and so on. */
const PERIOD_NUMBERS = [1, 2, 3, 4, 5, 6];

function convertLocation({
  geometry,
  properties,
}: ObservationFeature | ForecastFeature): AqhiLocation {
  return {
    ...geometry,
    zoneId: properties.location_id,
    nameEn: properties.location_name_en,
    nameFr: properties.location_name_fr ?? properties.location_name_en,
    observation: null,
    forecast: null,
  };
}

function convertObservation(feature: ObservationFeature): AqhiLocation {
  const { properties } = feature;
  const observation = {
    value: properties.aqhi,
    observedAt: properties.observation_datetime,
    specialNoteEn: properties.special_notes_en ?? properties.special_notes_fr,
    specialNoteFr: properties.special_notes_fr ?? properties.special_notes_en,
  };
  return { ...convertLocation(feature), observation };
}

function convertPeriods({ properties }: ForecastFeature, timeZone: string): AqhiForecastPeriod[] {
  const issueTime = getLocalTime(Date.parse(properties.publication_datetime), timeZone);
  // An evening forecast amended after midnight keeps the numbering of the day before.
  const isOvernight = !('period_1' in properties.forecast_period) && issueTime.hour < 6;
  const firstDate = isOvernight ? addDays(issueTime.date, -1) : issueTime.date;

  function getStart(periodNumber: number): Timestamp {
    const date = addDays(firstDate, Math.floor((periodNumber - 1) / 2));
    return getPeriodStart(date, periodNumber % 2 === 0, timeZone);
  }

  return PERIOD_NUMBERS.flatMap((periodNumber) => {
    const period = properties.forecast_period[`period_${periodNumber}`];
    if (!period) {
      return [];
    }
    return {
      nameEn: period.forecast_period_en,
      nameFr: period.forecast_period_fr ?? period.forecast_period_en,
      start: getStart(periodNumber),
      end: getStart(periodNumber + 1),
      value: period.aqhi,
      valueInSmoke: period.aqhi_insmoke,
    };
  });
}

function convertForecast(feature: ForecastFeature): AqhiLocation {
  const nearest = findNearestCommunity(feature.geometry);
  const forecast = nearest && {
    issuedAt: feature.properties.publication_datetime,
    periods: convertPeriods(feature, nearest.community.timeZone),
  };
  return { ...convertLocation(feature), forecast };
}

/** Superseded records stay in both collections. */
function selectNewest<Feature extends ObservationFeature | ForecastFeature>(
  features: Feature[],
  getTime: (feature: Feature) => Timestamp,
): Feature[] {
  const oldestFirst = features.toSorted(
    (left, right) => Date.parse(getTime(left)) - Date.parse(getTime(right)),
  );
  return [...new Map(oldestFirst.map((item) => [item.properties.location_id, item])).values()];
}

export function parseAqhiObservations(body: Uint8Array): ParsedFeatures<AqhiLocation> {
  const parsed = parseFeatures(parseCompleteCollection(body), observationFeatureSchema);
  const newest = selectNewest(parsed.items, ({ properties }) => properties.observation_datetime);
  return { ...parsed, items: newest.map(convertObservation) };
}

export function parseAqhiForecasts(body: Uint8Array): ParsedFeatures<AqhiLocation> {
  const parsed = parseFeatures(parseCompleteCollection(body), forecastFeatureSchema);
  const newest = selectNewest(parsed.items, ({ properties }) => properties.publication_datetime);
  return { ...parsed, items: newest.map(convertForecast) };
}

export type AqhiParseTask = WorkerTask<Uint8Array, ParsedFeatures<AqhiLocation>>;

export const AQHI_OBSERVATIONS_TASK: AqhiParseTask = {
  moduleUrl: import.meta.url,
  runTask: parseAqhiObservations,
};

export const AQHI_FORECASTS_TASK: AqhiParseTask = {
  moduleUrl: import.meta.url,
  runTask: parseAqhiForecasts,
};
