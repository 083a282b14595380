import { HOUR_MS, MINUTE_MS } from '@nordet/core/time/durations';
import { expect, it } from 'vitest';

import { MONTREAL, OTTAWA, VANCOUVER } from '../../builders/points';
import { buildAlertFeature } from '../../builders/provider/alertFeature';
import { TEST_NOW } from '../../support/fakeClock';
import { createWarningServer } from './warningServer';

const TORONTO = { lat: 43.65, lon: -79.38 };
/** In Quebec, but nearer to Ottawa's forecast point than to Gatineau's. */
const HULL = { lat: 45.43, lon: -75.72 };
const UNDATED_FEATURE = buildAlertFeature({ alertId: '1002', publication_datetime: 'today' });

it('has no data before the first poll', async () => {
  const server = await createWarningServer();

  expect(await server.getWarnings()).toEqual({
    status: 'unavailable',
    fetchedAt: null,
    data: null,
  });
});

it.each([
  ['empty', ''],
  ['truncated', '{"type":"FeatureCollection","features":[{"id"'],
  ['an error page', '<html>Service unavailable</html>'],
  ['partial', '{"features":[],"numberMatched":4}'],
])(
  'is unavailable with the last known warnings when the body is %s',
  async (_description, body) => {
    const server = await createWarningServer();
    await server.pollAlerts([buildAlertFeature()]);
    server.clock.advanceTime(MINUTE_MS);

    server.provider.setHandler('/collections/weather-alerts/items', (_request, response) => {
      response.send(body);
    });
    await server.feeds.pollFeed('warnings');

    expect(await server.getWarnings()).toMatchObject({
      status: 'unavailable',
      fetchedAt: TEST_NOW,
      data: [{ id: '1001' }],
    });
  },
);

it('is unavailable when the last poll is more than 15 minutes old', async () => {
  const server = await createWarningServer();
  await server.pollAlerts([]);

  server.clock.advanceTime(15 * MINUTE_MS + 1);

  expect((await server.getWarnings()).status).toBe('unavailable');
});

it('while unavailable, keeps only warnings whose bulletin or hazard has not passed', async () => {
  const server = await createWarningServer();
  const ongoing = { alertId: '1002', event_end_datetime: '2027-07-14T12:00:00Z' };
  await server.pollAlerts([buildAlertFeature(), buildAlertFeature(ongoing)]);

  server.clock.advanceTime(3 * HOUR_MS);

  expect((await server.getWarnings()).data).toMatchObject([{ id: '1002' }]);
});

it.each([
  ['its area', UNDATED_FEATURE, ['unavailable', 'fresh', 'fresh', 'fresh']],
  [
    'its province',
    buildAlertFeature({ geometry: null }),
    ['unavailable', 'unavailable', 'fresh', 'fresh'],
  ],
  ['every point', null, ['unavailable', 'unavailable', 'unavailable', 'unavailable']],
])('makes %s unavailable for an unreadable record', async (_scope, feature, expectedStatuses) => {
  const server = await createWarningServer();
  await server.pollAlerts([feature]);

  const envelopes = await Promise.all(
    [OTTAWA, TORONTO, MONTREAL, VANCOUVER].map(server.getWarnings),
  );

  expect(envelopes.map(({ status }) => status)).toEqual(expectedStatuses);
});

it('makes a province unavailable up to its border', async () => {
  const server = await createWarningServer();
  await server.pollAlerts([buildAlertFeature({ geometry: null, province: 'QC' })]);

  expect((await server.getWarnings(HULL)).status).toBe('unavailable');
});

it('serves the readable warnings beside an unreadable record', async () => {
  const server = await createWarningServer();
  await server.pollAlerts([UNDATED_FEATURE, buildAlertFeature()]);

  expect((await server.getWarnings()).data).toMatchObject([{ id: '1001' }]);
});

it('makes the national map unavailable for an unreadable record', async () => {
  const server = await createWarningServer();
  await server.pollAlerts([UNDATED_FEATURE]);

  expect((await server.getBody('/warnings/map')).status).toBe('unavailable');
});

it('logs the alert id of an unreadable record', async () => {
  const server = await createWarningServer();
  await server.pollAlerts([UNDATED_FEATURE]);

  expect(server.logLines).toContainEqual(expect.stringMatching(/"1002".*unreadable/));
});

it('recovers when the unreadable record leaves the feed', async () => {
  const server = await createWarningServer();
  await server.pollAlerts([UNDATED_FEATURE]);

  await server.pollAlerts([]);

  expect((await server.getWarnings()).status).toBe('fresh');
});
