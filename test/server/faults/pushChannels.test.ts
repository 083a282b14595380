import { MINUTE_MS } from '@nordet/core/time/durations';
import { afterEach, expect, it, vi } from 'vitest';

import { createNotificationServer, TORNADO_WARNING } from '../notifications/notificationServer';

afterEach(() => void vi.useRealTimers());

function refuseSend() {
  return Promise.reject(new Error('connect ECONNREFUSED'));
}

function hangSend() {
  setImmediate(() => vi.advanceTimersByTime(MINUTE_MS));
  return new Promise<never>(() => undefined);
}

it.each([
  ['refused connections', refuseSend],
  ['hung', hangSend],
])('sends one push after the push service has %s', async (_fault, failSend) => {
  const server = await createNotificationServer();
  await server.addHomePhone();
  await server.pollAlerts([TORNADO_WARNING]);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  vi.spyOn(server.pushSender, 'send').mockImplementationOnce(failSend);
  await server.drainLoops();

  await server.advanceTime(MINUTE_MS);

  expect(server.listTitles()).toEqual(['Tornado warning (red) · Home']);
});
