import { HOUR_MS, MINUTE_MS } from '@nordet/core/time/durations';
import { describe, expect, it } from 'vitest';

import { buildAlertFeature } from '../../builders/provider/alertFeature';
import { HOME } from '../../builders/savedPlace';
import {
  buildEndedFeature,
  createNotificationServer,
  FOG_ADVISORY,
  LOCAL_23_00,
  OVERNIGHT_QUIET_HOURS,
  savePlaces,
  SEND_FAILURE,
  WIND_WARNING,
  type NotificationServer,
} from './notificationServer';

type Phone = Awaited<ReturnType<NotificationServer['addHomePhone']>>;

describe('an advisory issued in quiet hours', () => {
  async function deferAdvisory() {
    const server = await createNotificationServer();
    const phone = await server.addHomePhone();
    await phone.api.put('/quiet-hours', OVERNIGHT_QUIET_HOURS);
    server.clock.setTime(LOCAL_23_00);
    await server.publishAlerts([FOG_ADVISORY]);
    return { ...server, phone };
  }

  it('is sent when they end, and no earlier', async () => {
    const server = await deferAdvisory();
    await server.advanceTime(8 * HOUR_MS - 1);
    expect(server.listTitles()).toEqual([]);

    await server.advanceTime(1);

    expect(server.listTitles()).toEqual(['Fog advisory (yellow) · Home']);
  });

  it('is never sent if it ends first', async () => {
    const server = await deferAdvisory();

    await server.publishAlerts([buildEndedFeature(FOG_ADVISORY)]);
    await server.advanceTime(8 * HOUR_MS);

    expect(server.listTitles()).toEqual([]);
  });

  it('is sent at once when the user turns them off', async () => {
    const server = await deferAdvisory();

    await server.phone.api.put('/quiet-hours', { ...OVERNIGHT_QUIET_HOURS, enabled: false });
    await server.drainLoops();

    expect(server.listTitles()).toHaveLength(1);
  });

  it('waits for the new end when the user extends them', async () => {
    const server = await deferAdvisory();
    await server.phone.api.put('/quiet-hours', { ...OVERNIGHT_QUIET_HOURS, end: '09:00' });
    await server.advanceTime(8 * HOUR_MS);
    expect(server.listTitles()).toEqual([]);

    await server.advanceTime(2 * HOUR_MS);

    expect(server.listTitles()).toHaveLength(1);
  });
});

describe('a warning whose send failed', () => {
  async function failFirstSend() {
    const server = await createNotificationServer();
    const phone = await server.addHomePhone();
    server.pushSender.setResult(phone.deviceToken, SEND_FAILURE);
    await server.publishAlerts([WIND_WARNING]);
    server.pushSender.setResult(phone.deviceToken, { status: 'sent' });
    return { ...server, phone };
  }

  it('is retried past its first bulletin’s expiry while it is active', async () => {
    const server = await failFirstSend();

    await server.advanceTime(3 * HOUR_MS);

    expect(server.listTitles()).toHaveLength(1);
  });

  it('is retried with an expiry in the future, so that an offline phone still gets it', async () => {
    const server = await failFirstSend();

    await server.advanceTime(3 * HOUR_MS);

    const [{ expiresAt }] = server.listPayloads();
    expect(Date.parse(expiresAt)).toBeGreaterThan(server.clock.getTimeMs());
  });

  it('is retried when its place is turned off and on again', async () => {
    const server = await failFirstSend();
    await savePlaces(server.phone, [{ ...HOME, notify: false }]);
    await server.advanceTime(MINUTE_MS);
    expect(server.listTitles()).toEqual([]);

    await savePlaces(server.phone, [HOME]);
    await server.advanceTime(MINUTE_MS);

    expect(server.listTitles()).toHaveLength(1);
  });

  it('is not retried after it ends', async () => {
    const server = await failFirstSend();

    await server.publishAlerts([buildEndedFeature(WIND_WARNING)]);
    await server.advanceTime(MINUTE_MS);

    expect(server.listTitles()).toEqual([]);
  });

  it('is retried after it vanishes from the feed and returns', async () => {
    const server = await failFirstSend();
    await server.pollAlerts([], 3);
    await server.advanceTime(MINUTE_MS);

    await server.publishAlerts([WIND_WARNING]);
    await server.advanceTime(2 * MINUTE_MS);

    expect(server.listTitles()).toHaveLength(1);
  });

  it('is not retried after its place is deleted', async () => {
    const server = await failFirstSend();

    await savePlaces(server.phone, []);
    await server.advanceTime(MINUTE_MS);

    expect(server.listTitles()).toEqual([]);
  });

  it('does not replace the notification of its upgrade', async () => {
    const server = await failFirstSend();

    await server.publishAlerts([buildAlertFeature({ risk_colour_en: 'red' })]);
    await server.advanceTime(MINUTE_MS);

    expect(server.listTitles()).toEqual(['Wind warning (red) · Home']);
  });

  it('waits through quiet hours that begin before the retry', async () => {
    const server = await failFirstSend();
    await server.phone.api.put('/quiet-hours', OVERNIGHT_QUIET_HOURS);
    await server.advanceTime(6 * HOUR_MS);
    expect(server.listTitles()).toEqual([]);

    await server.advanceTime(9 * HOUR_MS);

    expect(server.listTitles()).toHaveLength(1);
  });
});

describe.each([
  {
    cause: 'a failed send',
    async blockPush(server: NotificationServer, { deviceToken }: Phone) {
      server.pushSender.setResult(deviceToken, SEND_FAILURE);
      await server.publishAlerts([WIND_WARNING]);
      server.pushSender.setResult(deviceToken, { status: 'sent' });
    },
  },
  {
    cause: 'quiet hours',
    async blockPush(server: NotificationServer, { api }: Phone) {
      await api.put('/quiet-hours', { ...OVERNIGHT_QUIET_HOURS, start: '16:00', end: '19:00' });
      await server.publishAlerts([WIND_WARNING]);
    },
  },
])('a warning delayed by $cause that lapses while the feed is down', ({ blockPush }) => {
  async function lapseDuringOutage() {
    const server = await createNotificationServer();
    await blockPush(server, await server.addHomePhone());
    await server.failPoll();
    await server.advanceTime(3 * HOUR_MS);
    return server;
  }

  it('is sent if the recovered feed still lists it', async () => {
    const server = await lapseDuringOutage();

    await server.publishAlerts([WIND_WARNING]);
    await server.advanceTime(MINUTE_MS);

    expect(server.listTitles()).toHaveLength(1);
  });

  it('is not sent if the recovered feed no longer lists it', async () => {
    const server = await lapseDuringOutage();

    await server.publishAlerts([]);
    await server.advanceTime(MINUTE_MS);

    expect(server.listTitles()).toEqual([]);
  });
});
