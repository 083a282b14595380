import { watchSummarySchema } from '@nordet/core/watch/watchSummary';
import { expect, it } from 'vitest';

import { OTTAWA, SEATTLE } from '../../builders/points';
import { buildAlertFeature } from '../../builders/provider/alertFeature';
import { buildCityPage } from '../../builders/provider/cityPage';
import unavailableSummary from '../../fixtures/watch/summary-unavailable.json';
import { createTestServer, type TestServer } from '../../support/testServer';

async function createWeatherServer() {
  const server = await createTestServer();
  server.provider.setCollection('citypageweather-realtime', [buildCityPage()]);
  await server.feeds.pollFeed('weather');
  return server;
}

function requestSummary({ api }: TestServer, params = {}) {
  return api.get('/watch/summary', { params: { ...OTTAWA, ...params } });
}

it('answers the unavailable fixture before the first poll', async () => {
  const { data } = await requestSummary(await createTestServer());

  expect(data).toEqual(unavailableSummary);
});

it('serves the temperature without a session', async () => {
  const { data } = await requestSummary(await createWeatherServer());

  expect(watchSummarySchema.parse(data).temperature.current.value).toBe('27°');
});

it('counts the alerts at the point', async () => {
  const server = await createTestServer();
  server.provider.setCollection('weather-alerts', [buildAlertFeature()]);
  await server.feeds.pollFeed('warnings');

  const { data } = await requestSummary(server);

  expect(data.alerts.current).toMatchObject({ style: 'alert', value: '1' });
});

it.each([
  [{ timeZone: 'America/Toronto' }, 'Observed 4:00 pm'],
  [{ timeZone: 'America/Toronto', locale: 'fr' }, 'Observé à 16 h 00'],
  [{ timeZone: 'America/Vancouver' }, 'Observed 4:00 pm EDT'],
  [{ timeZone: 'GMT-04:00' }, 'Observed 4:00 pm EDT'],
  [{}, 'Observed 4:00 pm EDT'],
])('formats a time for %j as "%s"', async (params, expected) => {
  const { data } = await requestSummary(await createWeatherServer(), params);

  expect(data.temperature.current.caption.replaceAll('\u00a0', ' ')).toBe(expected);
});

it('rejects an unsupported locale', async () => {
  const { status } = await requestSummary(await createTestServer(), { locale: 'de' });

  expect(status).toBe(400);
});

it('rejects a point outside Canada', async () => {
  const { status } = await requestSummary(await createTestServer(), SEATTLE);

  expect(status).toBe(422);
});
