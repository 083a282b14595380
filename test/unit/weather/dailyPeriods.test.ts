import { expect, it } from 'vitest';

import { parseCityPage } from '../../../server/weather/cityPageParser';
import {
  buildCityPage,
  buildForecastGroup,
  buildForecastPeriod,
  buildMeasurement,
  buildPair,
} from '../../builders/provider/cityPage';

function parsePeriods(periods: unknown[], issuedAt?: string, identifier = 'on-118') {
  const forecastGroup = buildForecastGroup(periods, issuedAt);
  return parseCityPage(buildCityPage({ identifier, forecastGroup }))?.daily ?? [];
}

function parseDates(names: string[], issuedAt?: string) {
  const periods = names.map((name) => buildForecastPeriod(name));
  return parsePeriods(periods, issuedAt).map(({ date }) => date);
}

function parseDay(overrides: Record<string, unknown>) {
  return parsePeriods([buildForecastPeriod('Wednesday', overrides)])[0];
}

it('opens an evening forecast with a night and its low', () => {
  expect(parsePeriods([buildForecastPeriod('Tuesday night')])).toMatchObject([
    { isNight: true, tempC: 17, start: '2027-07-13T22:00:00Z' },
  ]);
});

it.each([
  ['before local midnight', '2027-07-14T03:50:00Z'],
  ['after local midnight', '2027-07-14T04:10:00Z'],
])('dates the periods of a forecast amended %s', (_description, issuedAt) => {
  const dates = parseDates(['Tuesday night', 'Wednesday', 'Wednesday night'], issuedAt);

  expect(dates).toEqual(['2027-07-13', '2027-07-14', '2027-07-14']);
});

it('dates the seventh day in the following week', () => {
  const dates = parseDates(['Tuesday', 'Friday', 'Monday']);

  expect(dates).toEqual(['2027-07-13', '2027-07-16', '2027-07-19']);
});

it('dates a period with an unknown name after the one before it', () => {
  expect(parseDates(['Tuesday night', 'Holiday'])).toEqual(['2027-07-13', '2027-07-14']);
});

it('keeps the dates of the periods after an unreadable one', () => {
  const periods = parsePeriods([null, buildForecastPeriod('Wednesday night')]);

  expect(periods).toMatchObject([{ date: '2027-07-14', isNight: true }]);
});

it('starts a winter day in Vancouver at 06:00 UTC-7', () => {
  const [day] = parsePeriods([buildForecastPeriod('Friday')], '2027-01-08T12:00:00Z', 'bc-74');

  expect(day.start).toBe('2027-01-08T13:00:00Z');
});

it.each([
  ['30 percent chance of drizzle then 70 percent chance of showers.', 70],
  ['Rain. Amount 20 mm.', null],
])('reads the probability in "%s" as %j', (text, expected) => {
  expect(parseDay({ textSummary: buildPair(text) }).popPct).toBe(expected);
});

it('reads a wind chill that is sent as text', () => {
  expect(parseDay({ windChill: { calculated: buildPair('-11') } }).windChill).toBe(-11);
});

it('takes the strongest wind of a period', () => {
  const periods = [
    { speed: buildMeasurement(10), gust: buildMeasurement(0), direction: buildPair('N') },
    { speed: buildMeasurement(30), gust: buildMeasurement(50), direction: buildPair('W', 'O') },
  ];

  expect(parseDay({ winds: { periods } }).wind).toEqual({
    speedKmh: 30,
    gustKmh: 50,
    direction: 'W',
  });
});
