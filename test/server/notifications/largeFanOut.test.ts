import { expect, it, vi } from 'vitest';

import { SCAN_CHUNK_SIZE } from '../../../server/notifications/fanOut';
import { FAN_OUT_LOOP_NAME } from '../../../server/notifications/notificationsFeature';
import { CRITICAL_QUEUE, PUSH_BATCH_SIZE } from '../../../server/push/pushQueue';
import { MONTREAL } from '../../builders/points';
import { buildAlertFeature } from '../../builders/provider/alertFeature';
import { buildSquare } from '../../builders/warning';
import { runPushProcess } from '../../support/pushProcess';
import {
  createNotificationServer,
  TORNADO_WARNING,
  type NotificationServer,
} from './notificationServer';

const USER_COUNT = SCAN_CHUNK_SIZE + 100;
const FATAL_SEND_COUNT = PUSH_BATCH_SIZE + 100;

function listSends({ pushSender }: NotificationServer) {
  return pushSender.sentPushes.map(({ token, payload }) => `${token} ${payload.collapseId}`);
}

it('sends each push once when two servers work at the same time', async () => {
  const servers = [await createNotificationServer(), await createNotificationServer()];
  await servers[0].insertUsers(USER_COUNT);
  await servers[0].pollAlerts([TORNADO_WARNING]);

  await Promise.all(servers.map((server) => server.drainLoops()));

  const sends = servers.flatMap(listSends);
  expect([sends.length, new Set(sends).size]).toEqual([USER_COUNT, USER_COUNT]);
});

it('loses no push and changes no collapse id when a server is killed in a fan-out', async () => {
  const server = await createNotificationServer();
  await server.insertUsers(USER_COUNT);
  await server.pollAlerts([TORNADO_WARNING]);
  const earlierSends = await runPushProcess(server.context.config, FATAL_SEND_COUNT);
  expect(earlierSends).toHaveLength(FATAL_SEND_COUNT);
  // This lock is granted once PostgreSQL has rolled back the killed process's jobs.
  await server.database.query('BEGIN; LOCK pgboss.job; COMMIT');

  await server.drainLoops();

  expect(new Set([...earlierSends, ...listSends(server)]).size).toBe(USER_COUNT);
});

it('does not repeat a notification after a restart', async () => {
  const server = await createNotificationServer();
  await server.addHomePhone();
  await server.publishAlerts([TORNADO_WARNING]);

  const restartedServer = await createNotificationServer();
  await restartedServer.publishAlerts([TORNADO_WARNING]);

  expect(restartedServer.listTitles()).toEqual([]);
});

it('writes no log row if its pushes cannot be queued', async () => {
  const server = await createNotificationServer();
  await server.addHomePhone();
  vi.spyOn(server.context.jobs, 'insertJob').mockRejectedValue(new Error('Connection lost'));

  await expect(server.publishAlerts([TORNADO_WARNING])).rejects.toThrow('Connection lost');

  expect(await server.listRows('notification_log')).toEqual([]);
});

it('sends a tornado warning ahead of a larger fan-out in progress', async () => {
  const server = await createNotificationServer();
  await server.addHomePhone();
  await server.insertUsers(USER_COUNT, MONTREAL);
  const largeWarning = buildAlertFeature({ geometry: buildSquare(MONTREAL) });
  await server.pollAlerts([largeWarning]);
  await server.runStep(FAN_OUT_LOOP_NAME);

  await server.pollAlerts([largeWarning, TORNADO_WARNING]);
  await server.runStep(FAN_OUT_LOOP_NAME);
  await server.runStep(CRITICAL_QUEUE.name);

  expect(server.listTitles()).toEqual(['Tornado warning (red) · Home']);
});
