import { DAY_MS } from '@nordet/core/time/durations';
import { describe, expect, it } from 'vitest';

import { truncatePushBody } from '../../../server/push/pushText';
import { MONTREAL, OTTAWA, VANCOUVER } from '../../builders/points';
import { buildAlertFeature, buildForecasterFeature } from '../../builders/provider/alertFeature';
import { buildSavedPlace, HOME, WORK } from '../../builders/savedPlace';
import { buildSquare } from '../../builders/warning';
import { signInDevice } from '../../support/signInDevice';
import { signInUser } from '../../support/signInUser';
import {
  buildEndedFeature,
  createNotificationServer,
  savePlaces,
  TORNADO_WARNING,
  WIND_WARNING,
} from './notificationServer';

const HOME_TITLE = 'Wind warning (yellow) · Home';
const DISTANT_PLACES = Array.from({ length: 3 }, () => buildSavedPlace(VANCOUVER));

describe('a new warning', () => {
  it('quotes the issuer in the user’s language and names the place', async () => {
    const server = await createNotificationServer();
    await server.addHomePhone({ locale: 'fr' });

    await server.publishAlerts([WIND_WARNING]);

    expect(server.listPayloads()).toMatchObject([
      {
        title: 'Avertissement de vent (jaune) · Home',
        body: expect.stringContaining('Les rafales atteindront 100 km/h.\n'),
        data: { kind: 'warning', placeId: HOME.id, warningId: '1001' },
        channel: 'warnings',
        expiresAt: '2027-07-13T22:30:00Z',
      },
    ]);
  });

  it('ends a truncated text with its source and issue time', async () => {
    const server = await createNotificationServer();
    await server.addHomePhone();

    await server.publishAlerts([
      buildAlertFeature({
        alert_text_en: 'Strong winds. '.repeat(100),
        publication_datetime: '2027-07-13T20:30:00Z',
      }),
    ]);

    const [{ body }] = server.listPayloads();
    expect(truncatePushBody(body)).toMatch(/…\nOfficial · Issued Jul\s13, 4:30\spm\sEDT$/);
  });

  it('skips a place in a 100 m hole of its polygon', async () => {
    const server = await createNotificationServer();
    await server.addHomePhone();
    const rings = [buildSquare(), buildSquare(OTTAWA, 0.0005)].map(
      (square) => square.coordinates[0][0],
    );

    await server.publishAlerts([
      buildAlertFeature({ geometry: { type: 'MultiPolygon', coordinates: [rings] } }),
    ]);

    expect(server.listTitles()).toEqual([]);
  });

  it('notifies once, at the highest color, where its areas overlap', async () => {
    const server = await createNotificationServer();
    await server.addHomePhone();

    await server.publishAlerts([
      WIND_WARNING,
      buildAlertFeature({ feature_id: 'fea1-2000', risk_colour_en: 'orange' }),
    ]);

    expect(server.listTitles()).toEqual(['Wind warning (orange) · Home']);
  });

  it('sends nothing if it is first seen as ended', async () => {
    const server = await createNotificationServer();
    await server.addHomePhone();

    await server.publishAlerts([buildEndedFeature(WIND_WARNING)]);

    expect(server.listTitles()).toEqual([]);
  });

  it('does not replace the notification of another warning', async () => {
    const server = await createNotificationServer();
    await server.addHomePhone();

    await server.publishAlerts([WIND_WARNING, TORNADO_WARNING]);

    expect(new Set(server.listPayloads().map(({ collapseId }) => collapseId)).size).toBe(2);
  });
});

describe('an update', () => {
  it('sends nothing when the text changes and the polygon is redrawn', async () => {
    const server = await createNotificationServer();
    await server.addHomePhone();
    await server.publishAlerts([buildForecasterFeature()]);

    await server.publishAlerts([
      buildForecasterFeature({ alert_text_en: 'Edited.', geometry: buildSquare(OTTAWA, 0.3) }),
    ]);

    expect(server.listTitles()).toEqual([HOME_TITLE]);
  });

  it('replaces the first notification when the color rises', async () => {
    const server = await createNotificationServer();
    await server.addHomePhone();
    await server.publishAlerts([WIND_WARNING]);
    const [{ collapseId }] = server.listPayloads();

    await server.publishAlerts([buildAlertFeature({ risk_colour_en: 'red' })]);

    expect(server.listPayloads().slice(1)).toMatchObject([
      { title: 'Wind warning (red) · Home', collapseId },
    ]);
  });

  it('notifies again when the type rises', async () => {
    const server = await createNotificationServer();
    await server.addHomePhone();
    await server.publishAlerts([buildAlertFeature({ alert_type: 'advisory' })]);

    await server.publishAlerts([WIND_WARNING]);

    expect(server.listTitles()).toHaveLength(2);
  });

  it('notifies only the places of an added area', async () => {
    const server = await createNotificationServer();
    await savePlaces(await signInDevice(server), [HOME, WORK]);
    await server.publishAlerts([WIND_WARNING]);

    await server.publishAlerts([
      WIND_WARNING,
      buildAlertFeature({ feature_id: 'fea1-2000', geometry: buildSquare(MONTREAL) }),
    ]);

    expect(server.listTitles()).toEqual([HOME_TITLE, 'Wind warning (yellow) · Work']);
  });
});

describe('a place inside an active warning', () => {
  async function createServerWithPlaces(places: (typeof HOME)[]) {
    const server = await createNotificationServer();
    await server.publishAlerts([WIND_WARNING]);
    const phone = await signInDevice(server);
    await server.drainLoops();
    await savePlaces(phone, places);
    await server.drainLoops();
    return { ...server, phone };
  }

  it('is notified when it is saved', async () => {
    const server = await createServerWithPlaces([HOME]);

    expect(server.listTitles()).toEqual([HOME_TITLE]);
  });

  it.each([
    { state: 'turned off', places: [{ ...HOME, notify: false }] },
    { state: 'read-only', places: [...DISTANT_PLACES, HOME] },
  ])('is notified only once it is no longer $state', async ({ places }) => {
    const server = await createServerWithPlaces(places);
    expect(server.listTitles()).toEqual([]);

    await savePlaces(server.phone, [HOME]);
    await server.drainLoops();

    expect(server.listTitles()).toEqual([HOME_TITLE]);
  });

  it('is notified when Pro raises the limit above it', async () => {
    const server = await createServerWithPlaces([...DISTANT_PLACES, HOME]);

    await server.database.query(`UPDATE users SET pro_expires_at = '2028-01-01'`);
    await server.drainLoops();

    expect(server.listTitles()).toEqual([HOME_TITLE]);
  });

  it('is notified when its first device registers', async () => {
    const server = await createNotificationServer();
    const phone = await signInUser(server);
    await savePlaces(phone, [HOME]);
    await server.publishAlerts([WIND_WARNING]);

    await phone.api.post('/devices', { token: 'late', platform: 'android' });
    await server.drainLoops();

    expect(server.listTitles()).toEqual([HOME_TITLE]);
  });

  it('is not notified if the warning lapsed while the feed was down', async () => {
    const server = await createNotificationServer();
    await server.publishAlerts([WIND_WARNING]);
    await server.failPoll();
    server.clock.advanceTime(DAY_MS);

    await server.addHomePhone();

    expect(server.listTitles()).toEqual([]);
  });
});

it('keeps log rows past 30 days only for warnings that are still active', async () => {
  const server = await createNotificationServer();
  await server.addHomePhone();
  await server.publishAlerts([WIND_WARNING, TORNADO_WARNING]);
  await server.publishAlerts([WIND_WARNING, buildEndedFeature(TORNADO_WARNING)]);

  server.clock.advanceTime(31 * DAY_MS);
  await server.context.tasks.runTasks();

  expect(await server.listRows('notification_log')).toMatchObject([{ warning_id: '1001' }]);
});
