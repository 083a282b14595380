import { healthSchema } from '@nordet/core/feeds/health';
import { MINUTE_MS } from '@nordet/core/time/durations';
import { expect, it, vi } from 'vitest';

import { TEST_NOW } from '../../support/fakeClock';
import { createTestServer, type TestServer } from '../../support/testServer';

async function getHealth({ api }: TestServer) {
  const response = await api.get('/health');
  return { statusCode: response.status, ...healthSchema.parse(response.data) };
}

/** Replaces every feed with one whose poll succeeds, and polls it. */
async function createHealthyServer(environment = {}) {
  const server = await createTestServer({ environment });
  for (const name of server.feeds.listFeedNames()) {
    server.feeds.addFeed({
      name,
      pollIntervalMs: MINUTE_MS,
      pollProvider: async () => ({ hasChanged: false }),
      loadSnapshot: async () => undefined,
    });
    await server.feeds.pollFeed(name);
  }
  return server;
}

it('is healthy when the database answers and every feed is fresh', async () => {
  const server = await createHealthyServer();

  expect(await getHealth(server)).toMatchObject({ statusCode: 200, status: 'ok', database: 'ok' });
});

it('is degraded before the first poll', async () => {
  const server = await createTestServer();

  expect(await getHealth(server)).toMatchObject({
    statusCode: 503,
    status: 'degraded',
    feeds: { warnings: { status: 'unavailable', fetchedAt: null, ageSeconds: null } },
  });
});

it('is degraded when one feed exceeds its maximum age', async () => {
  const server = await createHealthyServer();

  server.clock.advanceTime(16 * MINUTE_MS);

  expect(await getHealth(server)).toMatchObject({
    statusCode: 503,
    feeds: { warnings: { status: 'stale', ageSeconds: 960 }, weather: { status: 'fresh' } },
  });
});

it('reports a feed as stale as soon as its provider answers 404', async () => {
  const server = await createTestServer();
  server.provider.setCollection('weather-alerts', []);
  await server.feeds.pollFeed('warnings');

  server.provider.failCollection('weather-alerts', 404);
  await server.feeds.pollFeed('warnings');

  const { feeds } = await getHealth(server);
  expect(feeds.warnings).toMatchObject({ status: 'stale', fetchedAt: TEST_NOW });
});

it('is degraded when the database does not answer', async () => {
  const server = await createHealthyServer();

  vi.spyOn(server.database, 'query').mockRejectedValueOnce(new Error('Connection refused'));

  expect(await getHealth(server)).toMatchObject({ statusCode: 503, database: 'unavailable' });
});

it('lists missing credential groups and stays healthy', async () => {
  const server = await createHealthyServer();

  expect(await getHealth(server)).toMatchObject({
    statusCode: 200,
    missingCredentials: expect.arrayContaining(['apns', 'fcm']),
  });
});

it.each([
  { environment: {}, expectedStatusCode: 200 },
  { environment: { ECCC_AMQP_QUEUE: 'q_anonymous.test' }, expectedStatusCode: 503 },
])(
  'answers $expectedStatusCode for a stale alert stream with $environment',
  async ({ environment, expectedStatusCode }) => {
    const server = await createHealthyServer(environment);

    server.clock.advanceTime(16 * MINUTE_MS);
    await server.feeds.pollFeed('warnings');

    expect((await getHealth(server)).statusCode).toBe(expectedStatusCode);
  },
);
