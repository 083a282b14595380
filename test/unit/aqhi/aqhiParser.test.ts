import { expect, it } from 'vitest';

import { parseAqhiForecasts, parseAqhiObservations } from '../../../server/aqhi/aqhiParser';
import {
  buildAqhiForecastFeature,
  buildAqhiObservationFeature,
  buildAqhiPeriod,
} from '../../builders/provider/aqhiFeature';
import { buildCollectionBody } from '../../builders/provider/featureCollection';

function parseObservations(...overrides: Record<string, unknown>[]) {
  const body = buildCollectionBody(overrides.map(buildAqhiObservationFeature));
  return parseAqhiObservations(body).items.map(({ observation }) => observation);
}

function parseForecast(...overrides: Record<string, unknown>[]) {
  const body = buildCollectionBody(overrides.map(buildAqhiForecastFeature));
  return parseAqhiForecasts(body).items[0].forecast;
}

it.each([
  [0.3, 1],
  [3.49, 3],
  [3.5, 4],
  [10.6, 11],
])('rounds an observed %d to %d', (aqhi, value) => {
  expect(parseObservations({ aqhi })).toMatchObject([{ value }]);
});

it('reads a special note in both languages', () => {
  const observations = parseObservations({
    special_notes_en: 'Smoke.',
    special_notes_fr: 'Fumée.',
  });

  expect(observations).toMatchObject([{ specialNoteEn: 'Smoke.', specialNoteFr: 'Fumée.' }]);
});

it('skips only the observation that has no value', () => {
  const observations = parseObservations({ location_id: 'OTHER', aqhi: null }, { aqhi: 5 });

  expect(observations).toMatchObject([{ value: 5 }]);
});

it('rejects a collection in which no record is readable', () => {
  expect(() => parseObservations({ aqhi: 'high' })).toThrow('None of 1 features is readable');
});

it('keeps only the newest forecast of a location', () => {
  const forecast = parseForecast({}, { publication_datetime: '2027-07-13T10:00:00Z' });

  expect(forecast?.issuedAt).toBe('2027-07-13T20:30:00Z');
});

it.each([
  ['issued in the afternoon', '2027-07-13T21:00:00Z'],
  ['amended after local midnight', '2027-07-14T05:30:00Z'],
])('derives local nights and days for a forecast %s', (_description, issuedAt) => {
  expect(parseForecast({ publication_datetime: issuedAt })?.periods).toMatchObject([
    { start: '2027-07-13T22:00:00Z', end: '2027-07-14T10:00:00Z' },
    { start: '2027-07-14T10:00:00Z', end: '2027-07-14T22:00:00Z' },
  ]);
});

it('starts a forecast issued at 05:00 with the same day', () => {
  const forecast = parseForecast({
    publication_datetime: '2027-07-13T09:00:00Z',
    forecast_period: { period_1: buildAqhiPeriod(3) },
  });

  expect(forecast?.periods).toMatchObject([{ start: '2027-07-13T10:00:00Z' }]);
});

it('reads the in-smoke forecast', () => {
  const forecast = parseForecast({ forecast_period: { period_2: buildAqhiPeriod(4, 11) } });

  expect(forecast?.periods).toMatchObject([{ value: 4, valueInSmoke: 11 }]);
});
