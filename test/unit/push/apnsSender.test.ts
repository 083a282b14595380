import { generateKeyPairSync, verify } from 'node:crypto';

import { MINUTE_MS } from '@nordet/core/time/durations';
import { decodeJwt, decodeProtectedHeader } from 'jose';
import { expect, it } from 'vitest';

import { createApnsSender } from '../../../server/push/apnsSender';
import { buildPushPayload } from '../../builders/pushPayload';
import { createFakeClock, TEST_NOW_MS } from '../../support/fakeClock';
import { startStubPushService } from './stubPushService';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const CREDENTIALS = {
  keyId: 'KEY4567890',
  teamId: 'TEAM567890',
  privateKey,
  topic: 'ca.nordet.app',
};
const DEVICE = { token: 'a1b2c3', platform: 'ios', environment: 'production' } as const;

async function startApns() {
  const service = await startStubPushService(1);
  const clock = createFakeClock();
  const sender = createApnsSender(service.origin, CREDENTIALS, clock);
  return {
    ...service,
    clock,
    sendPush: (payload = buildPushPayload()) => sender.send(DEVICE, payload),
    queueError(statusCode: number, reason: string, timestamp?: number) {
      service.queuedResponses.push({ statusCode, body: { reason, timestamp } });
    },
    listProviderTokens: () => [
      ...new Set(service.requests.map(({ headers }) => `${headers.authorization}`.split(' ')[1])),
    ],
  };
}

it('sends a critical push as a time-sensitive alert with sound', async () => {
  const apns = await startApns();
  const payload = buildPushPayload({ channel: 'critical' });

  await apns.sendPush(payload);

  expect(apns.requests).toMatchObject([
    {
      headers: {
        ':method': 'POST',
        ':path': '/3/device/a1b2c3',
        'apns-topic': 'ca.nordet.app',
        'apns-push-type': 'alert',
        'apns-priority': '10',
        'apns-expiration': String(TEST_NOW_MS / 1000 + 3600),
        'apns-collapse-id': payload.collapseId,
      },
      body: {
        aps: {
          alert: { title: payload.title, body: payload.body },
          sound: 'default',
          'interruption-level': 'time-sensitive',
        },
        body: payload.data,
      },
    },
  ]);
});

it('lets Focus hold back any other push', async () => {
  const apns = await startApns();

  await apns.sendPush(buildPushPayload({ channel: 'warnings' }));

  expect(apns.requests[0].body).toMatchObject({ aps: { 'interruption-level': 'active' } });
});

it('signs the provider token with ES256 in the raw signature format', async () => {
  const apns = await startApns();

  await apns.sendPush();

  const [token] = apns.listProviderTokens();
  const [header, claims, signature] = token.split('.');
  const key = { key: publicKey, dsaEncoding: 'ieee-p1363' } as const;
  expect(decodeProtectedHeader(token)).toEqual({ alg: 'ES256', kid: 'KEY4567890' });
  expect(decodeJwt(token)).toEqual({ iss: 'TEAM567890', iat: TEST_NOW_MS / 1000 });
  expect(
    verify('sha256', Buffer.from(`${header}.${claims}`), key, Buffer.from(signature, 'base64url')),
  ).toBe(true);
});

it('sends concurrent pushes through one session that allows one stream', async () => {
  const apns = await startApns();

  const results = await Promise.all(Array.from({ length: 20 }, () => apns.sendPush()));

  expect(results).toEqual(Array(20).fill({ status: 'sent' }));
  expect(apns.sessions).toHaveLength(1);
});

it.each([
  { ageMinutes: 49, expectedCount: 1 },
  { ageMinutes: 50, expectedCount: 2 },
])('has used $expectedCount provider tokens after $ageMinutes minutes', async (testCase) => {
  const apns = await startApns();
  await Promise.all([apns.sendPush(), apns.sendPush()]);

  apns.clock.advanceTime(testCase.ageMinutes * MINUTE_MS);
  await apns.sendPush();

  expect(apns.listProviderTokens()).toHaveLength(testCase.expectedCount);
});

it('replaces a provider token that APNs reports as expired', async () => {
  const apns = await startApns();
  apns.queueError(403, 'ExpiredProviderToken');
  await apns.sendPush();

  await apns.sendPush();

  expect(apns.listProviderTokens()).toHaveLength(2);
});

it('reports when a token was unregistered', async () => {
  const apns = await startApns();
  apns.queueError(410, 'Unregistered', 1234);

  expect(await apns.sendPush()).toMatchObject({ status: 'unregistered', unregisteredAtMs: 1234 });
});

it('reports a bad token as dead once another send has succeeded', async () => {
  const apns = await startApns();
  await apns.sendPush();
  apns.queueError(400, 'BadDeviceToken');

  expect(await apns.sendPush()).toMatchObject({ status: 'unregistered' });
});

it.each([
  [400, 'BadDeviceToken', 'rejected'],
  [400, 'BadCollapseId', 'rejected'],
  [400, 'BadTopic', 'failed'],
  [400, 'IdleTimeout', 'failed'],
  [403, 'InvalidProviderToken', 'failed'],
  [429, 'TooManyRequests', 'failed'],
  [503, 'Shutdown', 'failed'],
])('reports %i %s as "%s"', async (statusCode, reason, expectedStatus) => {
  const apns = await startApns();
  apns.queueError(statusCode, reason);

  expect(await apns.sendPush()).toMatchObject({ status: expectedStatus });
});

it('rejects when its stream is refused', async () => {
  const apns = await startApns();
  apns.queuedResponses.push('refuse-stream');

  await expect(apns.sendPush()).rejects.toThrow(/stream/i);
});

it('opens a new session after GOAWAY', async () => {
  const apns = await startApns();
  apns.queuedResponses.push({ statusCode: 200, isAfterGoaway: true });
  await apns.sendPush();

  await apns.sendPush();

  expect(apns.sessions).toHaveLength(2);
});

it('keeps a long multibyte text within the payload limit', async () => {
  const apns = await startApns();

  const result = await apns.sendPush(buildPushPayload({ body: 'été ’🌪 '.repeat(2000) }));

  expect(result).toEqual({ status: 'sent' });
});
