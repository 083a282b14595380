import { getAqhiAdvice } from '@nordet/core/aqhi/aqhiAdvice';
import { aqhiReadingSchema } from '@nordet/core/aqhi/aqhiReading';
import { DAY_MS, HOUR_MS } from '@nordet/core/time/durations';
import { expect, it } from 'vitest';

import { MONTREAL, OTTAWA } from '../../builders/points';
import {
  buildAqhiForecastFeature,
  buildAqhiObservationFeature,
} from '../../builders/provider/aqhiFeature';
import { TEST_NOW } from '../../support/fakeClock';
import { createTestServer, type TestServer } from '../../support/testServer';

const OBSERVATIONS = 'aqhi-observations-realtime';
const FORECASTS = 'aqhi-forecasts-realtime';
const SUBURB_OBSERVATION = buildAqhiObservationFeature({
  location_id: 'KANAT',
  coordinates: [-75.9, 45.3],
});

async function pollAqhi(
  { provider, feeds }: TestServer,
  observations: unknown[],
  failedCollection?: string,
) {
  provider.setCollection(OBSERVATIONS, observations);
  provider.setCollection(FORECASTS, [buildAqhiForecastFeature()]);
  if (failedCollection !== undefined) {
    provider.failCollection(failedCollection);
  }
  await feeds.pollFeed('aqhi');
}

async function createAqhiServer(observations: unknown[], failedCollection?: string) {
  const server = await createTestServer();
  await pollAqhi(server, observations, failedCollection);
  return server;
}

async function getAqhi({ api }: TestServer, point = OTTAWA) {
  return (await api.get('/aqhi', { params: point })).data;
}

it('serves the nearest location with advice for its observation', async () => {
  const server = await createAqhiServer([
    SUBURB_OBSERVATION,
    buildAqhiObservationFeature({ aqhi: 8 }),
  ]);

  const reading = aqhiReadingSchema.parse((await getAqhi(server)).data);

  expect(reading).toMatchObject({ zoneId: 'OTTAW', value: 8, forecastMax: 4, ...getAqhiAdvice(8) });
});

it('advises on the forecast where there is no observation', async () => {
  const server = await createAqhiServer([]);

  const { data } = await getAqhi(server);

  expect(data).toMatchObject({ value: null, observedAt: null, ...getAqhiAdvice(4) });
});

it('leaves out forecast periods that have ended', async () => {
  const server = await createAqhiServer([]);

  server.clock.setTime('2027-07-14T10:00:00Z');

  expect((await getAqhi(server)).data).toMatchObject({ forecast: [{ value: 7 }], forecastMax: 7 });
});

it('does not cover a point with no location within 50 km', async () => {
  const server = await createAqhiServer([buildAqhiObservationFeature()]);

  expect(await getAqhi(server, MONTREAL)).toEqual({
    status: 'not-covered',
    fetchedAt: TEST_NOW,
    data: null,
  });
});

it('is unavailable, not uncovered, when the feed has failed', async () => {
  const server = await createAqhiServer([], OBSERVATIONS);

  expect((await getAqhi(server, MONTREAL)).status).toBe('unavailable');
});

it('keeps the last observation of a location that stops reporting', async () => {
  const server = await createAqhiServer([buildAqhiObservationFeature()]);

  server.clock.advanceTime(5 * HOUR_MS);
  await pollAqhi(server, [SUBURB_OBSERVATION]);

  expect((await getAqhi(server)).data).toMatchObject({
    zoneId: 'OTTAW',
    value: 2,
    observedAt: '2027-07-13T20:00:00Z',
  });
});

it('moves to the next location after three days without a report', async () => {
  const server = await createAqhiServer([buildAqhiObservationFeature()]);
  const properties = {
    ...SUBURB_OBSERVATION.properties,
    observation_datetime: '2027-07-16T20:00:00Z',
  };

  server.clock.advanceTime(3 * DAY_MS);
  await pollAqhi(server, [{ ...SUBURB_OBSERVATION, properties }]);

  expect((await getAqhi(server)).data.zoneId).toBe('KANAT');
});

it('serves the old value as stale when observations fail', async () => {
  const server = await createAqhiServer([buildAqhiObservationFeature()]);

  await pollAqhi(server, [], OBSERVATIONS);

  expect(await getAqhi(server)).toMatchObject({ status: 'stale', data: { value: 2 } });
});

it('serves a new observation even when forecasts fail', async () => {
  const server = await createAqhiServer([buildAqhiObservationFeature()]);

  await pollAqhi(server, [buildAqhiObservationFeature({ aqhi: 9 })], FORECASTS);

  expect((await getAqhi(server)).data.value).toBe(9);
});
