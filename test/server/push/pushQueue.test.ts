import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@nordet/core/time/durations';
import { expect, it, vi } from 'vitest';

import { runInTransaction } from '../../../server/database/transaction';
import { STANDARD_QUEUE } from '../../../server/push/pushQueue';
import { buildPushPayload } from '../../builders/pushPayload';
import { TEST_NOW_MS } from '../../support/fakeClock';
import { signInDevice } from '../../support/signInDevice';
import { createTestServer } from '../../support/testServer';

const FAILURE = { status: 'failed', reason: 'APNs 503 Shutdown' } as const;
const DEAD_TOKEN = { status: 'unregistered', reason: 'APNs 410 Unregistered' } as const;

async function createQueueServer() {
  const server = await createTestServer();
  const { pushQueue, loops } = server.context;
  const phone = await signInDevice(server);

  function enqueuePush(payload = buildPushPayload()) {
    return runInTransaction(server.database, (client) =>
      pushQueue.enqueuePushes(client, [{ userId: phone.user.id, payload }]),
    );
  }

  async function advanceTime(durationMs: number) {
    server.clock.advanceTime(durationMs);
    await loops.drainLoops();
  }

  async function countRows(tableName: string) {
    return (await server.database.query(`SELECT FROM ${tableName}`)).rowCount;
  }

  const sendSpy = vi.spyOn(server.pushSender, 'send');
  return { ...server, ...loops, phone, sendSpy, enqueuePush, advanceTime, countRows };
}

it('sends a payload to every device of its user and to no other', async () => {
  const server = await createQueueServer();
  const secondPhone = await signInDevice(server, { email: server.phone.user.email });
  await signInDevice(server);

  await server.enqueuePush();
  await server.drainLoops();

  expect(server.pushSender.sentPushes.map(({ token }) => token).sort()).toEqual(
    [server.phone.deviceToken, secondPhone.deviceToken].sort(),
  );
});

it('retries only the device whose send failed', async () => {
  const server = await createQueueServer();
  const secondPhone = await signInDevice(server, { email: server.phone.user.email });
  server.pushSender.setResult(secondPhone.deviceToken, FAILURE);
  await server.enqueuePush();
  await server.drainLoops();

  server.pushSender.setResult(secondPhone.deviceToken, { status: 'sent' });
  await server.advanceTime(MINUTE_MS);

  expect(server.pushSender.sentPushes).toMatchObject([
    { token: server.phone.deviceToken },
    { token: secondPhone.deviceToken },
  ]);
});

it('doubles the delay after a second failure', async () => {
  const server = await createQueueServer();
  server.sendSpy.mockRejectedValue(new Error('Connection reset'));
  await server.enqueuePush();

  const attemptCounts = [];
  for (let stepIndex = 0; stepIndex < 4; stepIndex++) {
    await server.advanceTime(6 * SECOND_MS);
    attemptCounts.push(server.sendSpy.mock.calls.length);
  }

  expect(attemptCounts).toEqual([1, 2, 2, 3]);
});

it('waits for the delay that the service asks for', async () => {
  const server = await createQueueServer();
  server.sendSpy.mockResolvedValue({ ...FAILURE, retryAfterMs: MINUTE_MS });
  await server.enqueuePush();
  await server.drainLoops();

  await server.advanceTime(MINUTE_MS - 1);

  expect(server.sendSpy).toHaveBeenCalledOnce();
});

it('stops retrying when the payload expires', async () => {
  const server = await createQueueServer();
  server.sendSpy.mockResolvedValue(FAILURE);
  await server.enqueuePush();
  await server.drainLoops();

  await server.advanceTime(HOUR_MS);

  expect(await server.countRows('pending_pushes')).toBe(0);
});

it('does not retry a rejected push', async () => {
  const server = await createQueueServer();
  server.sendSpy.mockResolvedValue({ status: 'rejected', reason: 'APNs 413 PayloadTooLarge' });

  await server.enqueuePush();
  await server.drainLoops();

  expect(await server.countRows('pending_pushes')).toBe(0);
});

it('logs a failure without the token', async () => {
  const server = await createQueueServer();
  server.sendSpy.mockResolvedValue(FAILURE);

  await server.enqueuePush();
  await server.drainLoops();

  expect(server.logLines.join()).toContain(FAILURE.reason);
  expect(server.logLines.join()).not.toContain(server.phone.deviceToken);
});

it('deletes a dead token', async () => {
  const server = await createQueueServer();
  server.sendSpy.mockResolvedValue(DEAD_TOKEN);

  await server.enqueuePush();
  await server.drainLoops();

  expect(await server.countRows('devices')).toBe(0);
});

it('keeps a token that was registered again after it died', async () => {
  const server = await createQueueServer();
  server.sendSpy.mockResolvedValue({ ...DEAD_TOKEN, unregisteredAtMs: TEST_NOW_MS - 1 });

  await server.enqueuePush();
  await server.drainLoops();

  expect(await server.countRows('devices')).toBe(1);
});

it('retries the push of a token that was registered again after it died', async () => {
  const server = await createQueueServer();
  server.sendSpy.mockResolvedValueOnce({ ...DEAD_TOKEN, unregisteredAtMs: TEST_NOW_MS - 1 });
  await server.enqueuePush();
  await server.drainLoops();

  await server.advanceTime(MINUTE_MS);

  expect(server.pushSender.sentPushes).toHaveLength(1);
});

it('sends a retry to the rotated token', async () => {
  const server = await createQueueServer();
  server.pushSender.setResult(server.phone.deviceToken, FAILURE);
  await server.enqueuePush();
  await server.drainLoops();

  await server.phone.api.post('/devices', { token: 'rotated', platform: 'ios' });
  await server.advanceTime(MINUTE_MS);

  expect(server.pushSender.sentPushes).toMatchObject([{ token: 'rotated' }]);
});

it('runs the next job after one whose handler throws', async () => {
  const server = await createQueueServer();
  server.context.pushQueue.setValidator('test', () => Promise.reject(new Error('Query failed')));
  await server.enqueuePush(buildPushPayload({ data: { kind: 'test' } }));
  await server.enqueuePush();
  await expect(server.runStep(STANDARD_QUEUE.name)).rejects.toThrow('Query failed');
  server.context.pushQueue.setValidator('test', async () => ['cancel']);

  await server.drainLoops();

  expect(server.pushSender.sentPushes).toMatchObject([{ payload: { data: { kind: 'brief' } } }]);
});
