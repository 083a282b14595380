import { weatherSchema } from '@nordet/core/weather/weather';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseCityPage, parseCityPages } from '../../../server/weather/cityPageParser';
import {
  buildCityPage,
  buildCurrentConditions,
  buildForecastHour,
  buildHourlyGroup,
  buildMeasurement,
  buildPair,
} from '../../builders/provider/cityPage';
import { buildCollectionBody } from '../../builders/provider/featureCollection';

function parseObservation(overrides: Record<string, unknown> = {}) {
  const currentConditions = buildCurrentConditions(overrides);
  return parseCityPage(buildCityPage({ currentConditions }))?.observation;
}

function parseHours(hours: unknown[]) {
  return parseCityPage(buildCityPage({ hourlyForecastGroup: buildHourlyGroup(hours) }))?.hourly;
}

it('reads an observation in both languages', () => {
  expect(parseObservation()).toEqual({
    placeKey: 'on-118',
    tempC: 27.4,
    humidex: null,
    windChill: null,
    wind: { speedKmh: 22, gustKmh: 37, direction: 'SW' },
    conditionCode: '00',
    summaryEn: 'Sunny',
    summaryFr: 'Ensoleillé',
    humidityPct: 61,
    pressureKpa: 100.8,
    dewPointC: 19.1,
    visibilityKm: null,
    stationName: 'Ottawa Airport',
    stationNameFr: 'Aéroport d’Ottawa',
    observedAt: '2027-07-13T20:00:00Z',
    official: true,
  });
});

it('reads empty current conditions as no observation', () => {
  expect(parseCityPage(buildCityPage({ currentConditions: {} }))?.observation).toBeNull();
});

it('reads an observation that has no sky condition', () => {
  const observation = parseObservation({ condition: undefined, iconCode: { format: 'gif' } });

  expect(observation).toMatchObject({ tempC: 27.4, conditionCode: null, summaryEn: null });
});

it.each([{ units: buildPair('C') }, buildMeasurement(''), buildMeasurement(null)])(
  'reads the temperature %j as unknown, not as zero',
  (temperature) => {
    expect(parseObservation({ temperature })?.tempC).toBeNull();
  },
);

it.each(['Calm', 'calm', 'Calme'])('reads the wind speed "%s" as calm', (speed) => {
  const observation = parseObservation({ wind: { speed: buildMeasurement(speed) } });

  expect(observation?.wind).toEqual({ speedKmh: 0, gustKmh: null, direction: null });
});

it('discards a leftover gust beside a light wind', () => {
  const wind = { speed: buildMeasurement(5), gust: buildMeasurement(41) };

  expect(parseObservation({ wind })?.wind?.gustKmh).toBeNull();
});

it.each([
  [0.1, null],
  [0, -5],
])('at %d °C reads a wind chill of -5 as %j', (tempC, expected) => {
  const fields = { temperature: buildMeasurement(tempC), windChill: buildMeasurement(-5) };

  expect(parseObservation(fields)?.windChill).toBe(expected);
});

it.each([
  [12, null],
  [28, 35],
])('at %d °C reads a humidex of 35 as %j', (tempC, expected) => {
  const fields = { temperature: buildMeasurement(tempC), humidex: buildMeasurement(35) };

  expect(parseObservation(fields)?.humidex).toBe(expected);
});

it('gives hourly rows the issue time of the daily forecast', () => {
  expect(parseHours([buildForecastHour()])).toMatchObject([{ issuedAt: '2027-07-13T19:30:00Z' }]);
});

it('skips only the hourly row that has no time', () => {
  const hours = parseHours([buildForecastHour({ timestamp: 'soon' }), buildForecastHour()]);

  expect(hours).toMatchObject([{ start: '2027-07-13T21:00:00Z', tempC: 26, popPct: 70 }]);
});

it('describes a community that the bundled list lacks', () => {
  const name = buildPair('New Town', 'Villeneuve');
  const cityPage = buildCityPage({ identifier: 'mb-999', name, coordinates: [-97.5, 50.1] });

  expect(parseCityPage(cityPage)?.community).toEqual({
    code: 'mb-999',
    nameEn: 'New Town',
    nameFr: 'Villeneuve',
    province: 'MB',
    lat: 50.1,
    lon: -97.5,
    timeZone: 'America/Winnipeg',
  });
});

it('reads the other records beside unreadable ones', () => {
  const { rows, unreadableCount } = parseCityPages(
    buildCollectionBody([null, {}, buildCityPage()]),
  );

  expect([rows.length, unreadableCount]).toEqual([1, 2]);
});

it('returns valid weather whatever one field of a record holds', () => {
  const fieldNames = Object.keys(buildCityPage().properties).filter(
    (name) => name !== 'identifier',
  );
  const property = fc.property(fc.constantFrom(...fieldNames), fc.jsonValue(), (name, value) => {
    const weather = parseCityPage(buildCityPage({ [name]: value }));

    expect(weatherSchema.safeParse(weather).error).toBeUndefined();
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});
