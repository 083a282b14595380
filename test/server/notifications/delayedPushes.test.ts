import { HOUR_MS, MINUTE_MS } from '@nordet/core/time/durations';
import { describe, expect, it } from 'vitest';

import { buildAlertFeature } from '../../builders/provider/alertFeature';
import {
  buildEndedFeature,
  createNotificationServer,
  FOG_ADVISORY,
  LOCAL_23_00,
  OVERNIGHT_QUIET_HOURS,
  savePlaces,
  SEND_FAILURE,
  WIND_WARNING,
} from './notificationServer';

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

  it('is not retried after it ends', async () => {
    const server = await failFirstSend();

    await server.publishAlerts([buildEndedFeature(WIND_WARNING)]);
    await server.advanceTime(MINUTE_MS);

    expect(server.listTitles()).toEqual([]);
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
