import { DAY_MS, MINUTE_MS } from '@nordet/core/time/durations';
import { expect, it } from 'vitest';

import { pollAlerts } from '../../../server/warnings/alertPoller';
import { MONTREAL } from '../../builders/points';
import { buildAlertFeature, buildForecasterFeature } from '../../builders/provider/alertFeature';
import { buildSquare } from '../../builders/warning';
import { TEST_NOW } from '../../support/fakeClock';
import { createWarningServer } from './warningServer';

async function createWarnedServer(feature = buildAlertFeature()) {
  const server = await createWarningServer();
  await server.pollAlerts([feature]);
  return server;
}

it('ends a warning at once when the issuer ends it', async () => {
  const server = await createWarnedServer();

  await server.pollAlerts([buildAlertFeature({ status_en: 'ended' })]);

  expect((await server.getWarnings()).data).toEqual([]);
});

it('keeps a warning that is missing from two polls', async () => {
  const server = await createWarnedServer();

  await server.pollAlerts([], 2);

  expect((await server.getWarnings()).data).toHaveLength(1);
});

it('ends a warning that is missing from three polls, across a restart', async () => {
  const server = await createWarnedServer();
  await server.pollAlerts([], 2);
  const restartedServer = await createWarningServer();

  await restartedServer.pollAlerts([]);

  expect((await restartedServer.getWarnings()).data).toEqual([]);
});

it('does not count a failed poll as a missed one', async () => {
  const server = await createWarnedServer();

  await server.failPoll();
  await server.pollAlerts([], 2);

  expect((await server.getWarnings()).data).toHaveLength(1);
});

it('restarts the count of missed polls when the warning reappears', async () => {
  const server = await createWarnedServer();
  await server.pollAlerts([], 2);
  await server.pollAlerts([buildAlertFeature()]);

  await server.pollAlerts([], 2);

  expect((await server.getWarnings()).data).toHaveLength(1);
});

it('reactivates a warning that returns after it was ended for being missing', async () => {
  const server = await createWarnedServer();
  await server.pollAlerts([], 3);

  await server.pollAlerts([buildAlertFeature()]);

  expect((await server.getWarnings()).data).toHaveLength(1);
});

it('does not end a warning whose record has become unreadable', async () => {
  const server = await createWarnedServer();

  await server.pollAlerts([buildAlertFeature({ geometry: null })], 3);

  expect((await server.getWarnings()).data).toHaveLength(1);
});

it('keeps serving an expired warning that a fresh feed lists as active', async () => {
  const server = await createWarnedServer();

  server.clock.advanceTime(DAY_MS);
  await server.pollAlerts([buildAlertFeature()]);

  expect((await server.getWarnings()).data).toHaveLength(1);
});

it('serves the updated text of a warning that was already read by its id', async () => {
  const server = await createWarnedServer();
  await server.getBody('/warnings/1001');

  await server.pollAlerts([buildAlertFeature({ alert_text_en: 'Updated.' })]);

  expect((await server.getBody('/warnings/1001')).data.textEn).toBe('Updated.');
});

it('reports no change when a forecaster’s polygon only has a new feature id', async () => {
  const server = await createWarnedServer(buildForecasterFeature());

  server.provider.setCollection('weather-alerts', [buildForecasterFeature()]);

  expect(await pollAlerts(server.context)).toMatchObject({ hasChanged: false });
});

it('ends a forecaster’s polygon at once when a later bulletin redraws it', async () => {
  const server = await createWarnedServer(buildForecasterFeature());
  const redrawn = { geometry: buildSquare(MONTREAL), publication_datetime: '2027-07-13T20:41:00Z' };

  await server.pollAlerts([buildForecasterFeature(redrawn)]);

  expect((await server.getBody('/warnings/1001')).data.polygon).toEqual(redrawn.geometry);
});

it.each(['issued', 'ended'])('does not rewrite an unchanged %s area', async (status) => {
  const server = await createWarnedServer(buildAlertFeature({ status_en: status }));
  const rowVersionQuery = 'SELECT xmin FROM warning_areas';
  const [rowVersion] = (await server.database.query(rowVersionQuery)).rows;

  await server.feeds.pollFeed('warnings');

  expect((await server.database.query(rowVersionQuery)).rows).toEqual([rowVersion]);
});

it('records when an area was first seen and ended, searchable by position', async () => {
  const server = await createWarnedServer();
  server.clock.advanceTime(18 * MINUTE_MS);
  await server.pollAlerts([buildAlertFeature({ alert_text_en: 'Updated.' })]);
  await server.pollAlerts([], 3);

  const { rows } = await server.database.query(
    'SELECT first_seen_at, ended_at FROM warning_areas WHERE bounding_box && box(point(-75.7, 45.4))',
  );

  expect(rows).toEqual([
    { first_seen_at: new Date(TEST_NOW), ended_at: new Date('2027-07-13T21:00:00Z') },
  ]);
});

it.each([
  [29, 200],
  [31, 404],
])('answers for a warning that ended %d days ago with %d', async (dayCount, expectedStatus) => {
  const server = await createWarnedServer(buildAlertFeature({ status_en: 'ended' }));

  server.clock.advanceTime(dayCount * DAY_MS);
  await server.pollAlerts([]);

  expect((await server.api.get('/warnings/1001')).status).toBe(expectedStatus);
});
