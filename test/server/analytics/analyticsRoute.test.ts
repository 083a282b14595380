import { DAY_MS } from '@nordet/core/time/durations';
import { expect, it } from 'vitest';

import { signInUser } from '../../support/signInUser';
import { createTestServer, type TestServer } from '../../support/testServer';

const EVENT = { name: 'purchase_completed', properties: { plan: 'yearly' } };

async function sendConsentedEvent(server: TestServer) {
  const { api } = await signInUser(server);
  await api.patch('/account', { analyticsConsent: true });
  expect((await api.post('/analytics/events', { events: [EVENT] })).status).toBe(204);
  return api;
}

async function listEvents({ database }: TestServer) {
  return (await database.query('SELECT name, properties FROM analytics_events')).rows;
}

it('refuses an event without consent', async () => {
  const { api } = await signInUser(await createTestServer());

  const response = await api.post('/analytics/events', { events: [EVENT] });

  expect(response).toMatchObject({ status: 403, data: { error: { code: 'CONSENT_REQUIRED' } } });
});

it('stores an event with consent', async () => {
  const server = await createTestServer();

  await sendConsentedEvent(server);

  expect(await listEvents(server)).toEqual([EVENT]);
});

it('deletes the events when consent is withdrawn', async () => {
  const server = await createTestServer();
  const api = await sendConsentedEvent(server);

  await api.patch('/account', { analyticsConsent: false });

  expect(await listEvents(server)).toEqual([]);
});

it('deletes only the events older than 90 days', async () => {
  const server = await createTestServer();
  await sendConsentedEvent(server);
  server.clock.advanceTime(DAY_MS);
  await sendConsentedEvent(server);
  server.clock.advanceTime(90 * DAY_MS);

  await server.context.tasks.runTasks();

  expect(await listEvents(server)).toHaveLength(1);
});
