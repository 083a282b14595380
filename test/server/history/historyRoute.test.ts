import { placeHistorySchema } from '@nordet/core/history/placeHistory';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nordet/core/time/durations';
import { describe, expect, it } from 'vitest';

import { OTTAWA } from '../../builders/points';
import { buildAlertFeature } from '../../builders/provider/alertFeature';
import { buildCiffcFeature } from '../../builders/provider/fireFeature';
import { buildSavedPlace } from '../../builders/savedPlace';
import { TEST_NOW } from '../../support/fakeClock';
import { signInProUser } from '../../support/proUser';
import { signInUser, type SignedInUser } from '../../support/signInUser';
import { createTestServer, type TestServer } from '../../support/testServer';
import { createWarningServer } from '../warnings/warningServer';
import { createWildfireServer } from '../wildfires/wildfireServer';

const ENDED_ALERT = buildAlertFeature({
  status_en: 'ended',
  publication_datetime: '2027-07-13T21:30:00.000Z',
});

/** Saves a place in Ottawa and returns the path of its history. */
async function savePlace({ api }: SignedInUser) {
  const place = buildSavedPlace();
  await api.put('/places', { revision: 0, places: [place] });
  return `/places/${place.id}/history`;
}

/** Returns the history of a place that a new Pro user saves now. */
async function fetchHistory(server: TestServer) {
  const user = await signInProUser(server);
  const response = await user.api.get(await savePlace(user));
  return placeHistorySchema.parse(response.data.data);
}

describe('access to history', () => {
  it('refuses a free user', async () => {
    const user = await signInUser(await createTestServer());

    const response = await user.api.get(await savePlace(user));

    expect(response.data.error.code).toBe('PRO_REQUIRED');
  });

  it('answers 404 for a place of another account', async () => {
    const server = await createTestServer();
    const path = await savePlace(await signInProUser(server));
    const { api } = await signInProUser(server);

    expect((await api.get(path)).status).toBe(404);
  });

  it('answers 400 for an id that is not a UUID', async () => {
    const { api } = await signInProUser(await createTestServer());

    expect((await api.get('/places/home/history')).status).toBe(400);
  });
});

describe('warning history', () => {
  it('includes an alert that ended before the place was saved', async () => {
    const server = await createWarningServer();
    await server.pollAlerts([buildAlertFeature()]);
    server.clock.advanceTime(HOUR_MS);
    await server.pollAlerts([ENDED_ALERT]);
    server.clock.advanceTime(20 * DAY_MS);

    const { warnings } = await fetchHistory(server);

    expect(warnings).toMatchObject([
      { event: 'wind warning', startedAt: TEST_NOW, endedAt: '2027-07-13T21:30:00Z' },
    ]);
  });

  it('omits an alert that ended over 30 days ago', async () => {
    const server = await createWarningServer();
    await server.pollAlerts([ENDED_ALERT]);
    server.clock.advanceTime(31 * DAY_MS);

    expect((await fetchHistory(server)).warnings).toEqual([]);
  });

  it('omits an alert whose bounding box contains the place but whose polygon does not', async () => {
    const server = await createWarningServer();
    const { lat, lon } = OTTAWA;
    const corner = [lon - 1, lat - 1];
    const ring = [corner, [lon + 0.5, lat - 1], [lon - 1, lat + 0.5], corner];
    await server.pollAlerts([
      buildAlertFeature({ geometry: { type: 'Polygon', coordinates: [ring] } }),
    ]);

    expect((await fetchHistory(server)).warnings).toEqual([]);
  });

  it('lists an alert once when two of its areas contain the place', async () => {
    const server = await createWarningServer();
    await server.pollAlerts([buildAlertFeature(), buildAlertFeature({ feature_id: 'fea1-2000' })]);

    expect((await fetchHistory(server)).warnings).toMatchObject([{ endedAt: null }]);
  });

  it('keeps the highest colour of an alert that was downgraded', async () => {
    const server = await createWarningServer();
    await server.pollAlerts([buildAlertFeature({ risk_colour_en: 'red' })]);
    await server.pollAlerts([buildAlertFeature({ risk_colour_en: 'yellow' })]);

    expect((await fetchHistory(server)).warnings).toMatchObject([{ severityColour: 'red' }]);
  });
});

describe('wildfire history', () => {
  it('lists the changes of a nearby fire, oldest first', async () => {
    const server = await createWildfireServer();
    await server.pollFires({ ciffc: [buildCiffcFeature({ field_fire_size: 15 })] });
    await server.pollFires({ ciffc: [buildCiffcFeature({ field_fire_size: 900 })] });

    const [fire] = (await fetchHistory(server)).wildfires;

    expect(fire.changes).toMatchObject([
      { kind: 'reported', hectares: 15 },
      { kind: 'updated', hectares: 900 },
    ]);
  });

  it('omits a fire that is just over 100 km away', async () => {
    const server = await createWildfireServer();
    await server.pollFires({ ciffc: [buildCiffcFeature({ field_latitude: OTTAWA.lat + 0.92 })] });

    expect((await fetchHistory(server)).wildfires).toEqual([]);
  });
});

describe('recorded periods', () => {
  it('extend over consecutive polls', async () => {
    const server = await createWarningServer();
    await server.pollAlerts([]);
    server.clock.advanceTime(MINUTE_MS);
    await server.pollAlerts([]);

    expect((await fetchHistory(server)).recordedPeriods).toEqual([
      { feedName: 'warnings', startsAt: TEST_NOW, endsAt: '2027-07-13T20:43:00Z' },
    ]);
  });

  it('exclude an outage', async () => {
    const server = await createWarningServer();
    await server.pollAlerts([]);
    server.clock.advanceTime(10 * MINUTE_MS);
    await server.failPoll();
    server.clock.advanceTime(10 * MINUTE_MS);
    await server.pollAlerts([]);

    expect((await fetchHistory(server)).recordedPeriods).toMatchObject([
      { endsAt: TEST_NOW },
      { startsAt: '2027-07-13T21:02:00Z' },
    ]);
  });
});
