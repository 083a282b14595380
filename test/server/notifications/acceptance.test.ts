import { MINUTE_MS } from '@nordet/core/time/durations';
import axios from 'axios';
import { expect, it } from 'vitest';

import { HOME } from '../../builders/savedPlace';
import { requestCode, verifyCode } from '../auth/codeRequests';
import {
  createNotificationServer,
  FOG_ADVISORY,
  LOCAL_23_00,
  OVERNIGHT_QUIET_HOURS,
  savePlaces,
  SEND_FAILURE,
  TORNADO_WARNING,
  WIND_WARNING,
  type NotificationServer,
} from './notificationServer';

const DEVICE_TOKEN = 'a1b2c3';

/** Sets an account up through the public API alone, with the code that the SMTP server received. */
async function signInByMail(server: NotificationServer) {
  const { token, user } = (await verifyCode(server, await requestCode(server))).data;
  const api = axios.create({
    baseURL: server.origin,
    headers: { authorization: `Bearer ${token}` },
  });
  await savePlaces({ api }, [HOME]);
  await api.post('/devices', { token: DEVICE_TOKEN, platform: 'ios' });
  await api.put('/quiet-hours', OVERNIGHT_QUIET_HOURS);
  await server.drainLoops();
  return { api, user };
}

it('acceptance check 4: delivers a tornado warning at 23:00 and logs that it overrode quiet hours', async () => {
  const server = await createNotificationServer();
  const { user } = await signInByMail(server);
  server.clock.setTime(LOCAL_23_00);

  await server.publishAlerts([TORNADO_WARNING]);

  expect(server.pushSender.sentPushes).toMatchObject([
    {
      token: DEVICE_TOKEN,
      payload: { title: 'Tornado warning (red) · Home', channel: 'critical' },
    },
  ]);
  expect(await server.listRows('notification_log')).toMatchObject([
    {
      user_id: user.id,
      place_id: HOME.id,
      warning_id: '2001',
      sent_at: new Date(LOCAL_23_00),
      overrode_quiet: true,
    },
  ]);
});

it('acceptance check 5: sends no push for an advisory at 23:00', async () => {
  const server = await createNotificationServer();
  await signInByMail(server);
  server.clock.setTime(LOCAL_23_00);

  await server.publishAlerts([FOG_ADVISORY]);

  expect((await server.getWarnings()).data).toMatchObject([{ type: 'advisory' }]);
  expect(server.listTitles()).toEqual([]);
});

it('acceptance check 11: sends neither queued nor new pushes after the account is deleted', async () => {
  const server = await createNotificationServer();
  const { api } = await signInByMail(server);
  server.pushSender.setResult(DEVICE_TOKEN, SEND_FAILURE);
  await server.publishAlerts([WIND_WARNING]);
  server.pushSender.setResult(DEVICE_TOKEN, { status: 'sent' });

  await api.delete('/account');
  await server.advanceTime(MINUTE_MS);
  await server.publishAlerts([TORNADO_WARNING]);

  expect(server.listTitles()).toEqual([]);
});

it('deletes the devices, queued pushes and log rows with the account', async () => {
  const server = await createNotificationServer();
  const { api } = await signInByMail(server);
  server.pushSender.setResult(DEVICE_TOKEN, SEND_FAILURE);
  await server.publishAlerts([WIND_WARNING]);

  await api.delete('/account');

  const tableNames = ['devices', 'pending_pushes', 'notification_log'];
  expect(await Promise.all(tableNames.map(server.listRows))).toEqual([[], [], []]);
});
