import { DAY_MS, HOUR_MS } from '@nordet/core/time/durations';
import { weatherSchema } from '@nordet/core/weather/weather';
import { expect, it } from 'vitest';

import { OTTAWA, SEATTLE } from '../../builders/points';
import {
  buildCityPage,
  buildForecastGroup,
  buildForecastPeriod,
} from '../../builders/provider/cityPage';
import { TEST_NOW } from '../../support/fakeClock';
import { createTestServer, type TestServer } from '../../support/testServer';

const GATINEAU_PAGE = buildCityPage({ identifier: 'qc-126' });
const MONTREAL_PAGE = buildCityPage({ identifier: 'qc-147' });

async function pollCityPages({ provider, feeds }: TestServer, features: unknown[]) {
  provider.setCollection('citypageweather-realtime', features);
  await feeds.pollFeed('weather');
}

async function createWeatherServer(features: unknown[]) {
  const server = await createTestServer();
  await pollCityPages(server, features);
  return server;
}

async function getWeather({ api }: TestServer, point = OTTAWA) {
  return (await api.get('/weather', { params: point })).data;
}

it('has no data before the first poll', async () => {
  const server = await createTestServer();

  expect(await getWeather(server)).toEqual({ status: 'unavailable', fetchedAt: null, data: null });
});

it('serves the weather of the nearest community', async () => {
  const server = await createWeatherServer([GATINEAU_PAGE, buildCityPage()]);

  const weather = weatherSchema.parse((await getWeather(server)).data);

  expect(weather).toMatchObject({
    community: { code: 'on-118' },
    observation: { summaryFr: 'Ensoleillé' },
    hourly: [{ tempC: 26 }],
    daily: [{ tempC: 17 }, { tempC: 29 }],
    sunriseAt: '2027-07-13T09:27:00Z',
  });
});

it.each([
  ['is absent', MONTREAL_PAGE],
  ['is no longer updated', buildCityPage({ lastUpdated: '2027-07-13T10:00:00Z' })],
  ['has no forecast', buildCityPage({ forecastGroup: {}, hourlyForecastGroup: {} })],
])('falls back to a neighbouring community when the nearest %s', async (_description, cityPage) => {
  const server = await createWeatherServer([GATINEAU_PAGE, cityPage]);

  expect((await getWeather(server)).data.community.code).toBe('qc-126');
});

it.each([
  ['hours', '2027-07-13T10:00:00Z', 'on-118'],
  ['days', '2027-07-09T10:00:00Z', 'qc-147'],
])(
  'with no neighbour and a record that is %s late (%s), serves %s',
  async (_unit, lastUpdated, code) => {
    const server = await createWeatherServer([MONTREAL_PAGE, buildCityPage({ lastUpdated })]);

    expect((await getWeather(server)).data.community.code).toBe(code);
  },
);

it.each([
  ['its observation', { currentConditions: {} }],
  ['its forecasts', { forecastGroup: 'error', hourlyForecastGroup: null }],
  ['everything', { currentConditions: {}, forecastGroup: {}, hourlyForecastGroup: {} }],
])('keeps the earlier data of a record that loses %s', async (_description, overrides) => {
  const server = await createWeatherServer([buildCityPage()]);
  const earlier = await getWeather(server);

  await pollCityPages(server, [GATINEAU_PAGE, buildCityPage(overrides)]);

  expect(await getWeather(server)).toEqual(earlier);
});

it('drops an observation that has been missing for more than a day', async () => {
  const server = await createWeatherServer([buildCityPage()]);

  server.clock.advanceTime(DAY_MS);
  await pollCityPages(server, [buildCityPage({ currentConditions: {} })]);

  expect((await getWeather(server)).data.observation).toBeNull();
});

it('treats an empty collection as a failed fetch', async () => {
  const server = await createWeatherServer([buildCityPage()]);

  server.clock.advanceTime(HOUR_MS);
  await pollCityPages(server, []);

  expect(await getWeather(server)).toMatchObject({
    status: 'stale',
    fetchedAt: TEST_NOW,
    data: { observation: { tempC: 27.4 } },
  });
});

it('serves what another process has stored', async () => {
  const pollingServer = await createWeatherServer([buildCityPage()]);
  const otherServer = await createTestServer();

  await otherServer.feeds.runTick();

  expect(await getWeather(otherServer)).toEqual(await getWeather(pollingServer));
});

it('refuses a point outside Canada', async () => {
  const server = await createTestServer();

  expect(await getWeather(server, SEATTLE)).toMatchObject({ error: { code: 'OUTSIDE_CANADA' } });
});

it('keeps the observation and the day’s high after they leave the feed', async () => {
  const forecastGroup = buildForecastGroup([buildForecastPeriod('Tuesday')]);
  const server = await createWeatherServer([buildCityPage({ forecastGroup })]);

  await pollCityPages(server, [buildCityPage({ currentConditions: undefined })]);

  expect((await getWeather(server)).data.recentTempsC).toEqual({
    '2027-07-13T16:00:00Z': 29,
    '2027-07-13T20:00:00Z': 27.4,
  });
});

it('drops a recent temperature after a day', async () => {
  const server = await createWeatherServer([buildCityPage()]);
  server.clock.advanceTime(DAY_MS);

  await pollCityPages(server, [buildCityPage()]);

  expect((await getWeather(server)).data.recentTempsC).toEqual({});
});
