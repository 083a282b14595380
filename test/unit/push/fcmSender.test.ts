import { expect, it } from 'vitest';

import { serviceAccountSchema } from '../../../server/credentials/googleServiceAccount';
import { createFcmSender } from '../../../server/push/fcmSender';
import { buildPushPayload } from '../../builders/pushPayload';
import { createFakeClock } from '../../support/fakeClock';
import { startStubGoogleOAuth } from '../../support/stubGoogleOAuth';
import { startStubPushService } from './stubPushService';

const DEVICE = { token: 'fcm:a1b2c3', platform: 'android', environment: 'production' } as const;
const FCM_ERROR_TYPE = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';

async function startFcm() {
  const service = await startStubPushService();
  const clock = createFakeClock();
  const oauth = await startStubGoogleOAuth(clock);
  const account = serviceAccountSchema.parse(oauth.serviceAccountJson);
  const sender = createFcmSender(service.origin, account, clock);
  return {
    ...service,
    oauth,
    sendPush: (payload = buildPushPayload()) => sender.send(DEVICE, payload),
    queueError(statusCode: number, status: string, details: object[] = []) {
      service.queuedResponses.push({ statusCode, body: { error: { status, details } } });
    },
  };
}

it('sends a critical push at high priority, as a notification and as data', async () => {
  const fcm = await startFcm();

  await fcm.sendPush(
    buildPushPayload({ title: 'T', body: 'B', channel: 'critical', collapseId: 'C' }),
  );

  expect(fcm.requests).toMatchObject([
    {
      headers: {
        ':path': '/v1/projects/nordet-test/messages:send',
        authorization: 'Bearer access-1',
      },
      body: {
        message: {
          token: DEVICE.token,
          notification: { title: 'T', body: 'B' },
          data: {
            title: 'T',
            message: 'B',
            body: '{"kind":"brief"}',
            channelId: 'critical',
            tag: 'C',
          },
          android: {
            priority: 'high',
            ttl: '3600s',
            notification: { channel_id: 'critical', tag: 'C', default_sound: true },
          },
        },
      },
    },
  ]);
});

it('requests one access token for concurrent sends', async () => {
  const fcm = await startFcm();

  await Promise.all([fcm.sendPush(), fcm.sendPush(), fcm.sendPush()]);

  expect(fcm.oauth.grantedScopes).toEqual(['https://www.googleapis.com/auth/firebase.messaging']);
});

it('sends again with a new access token after a 401', async () => {
  const fcm = await startFcm();
  fcm.queueError(401, 'UNAUTHENTICATED');

  await fcm.sendPush();

  expect(fcm.requests[1].headers.authorization).toBe('Bearer access-2');
});

it('recovers after the token endpoint refuses a grant', async () => {
  const fcm = await startFcm();
  fcm.oauth.refuseNextGrant();
  await expect(fcm.sendPush()).rejects.toThrow('400');

  expect(await fcm.sendPush()).toEqual({ status: 'sent' });
});

it.each([
  [
    'an unregistered token',
    'unregistered',
    404,
    'NOT_FOUND',
    [{ '@type': FCM_ERROR_TYPE, errorCode: 'UNREGISTERED' }],
  ],
  ['a wrong project', 'failed', 404, 'NOT_FOUND', []],
  [
    'a malformed token',
    'unregistered',
    400,
    'INVALID_ARGUMENT',
    [{ fieldViolations: [{ field: 'message.token' }] }],
  ],
  [
    'a malformed payload',
    'rejected',
    400,
    'INVALID_ARGUMENT',
    [{ fieldViolations: [{ field: 'message.data' }] }],
  ],
  ['a missing permission', 'failed', 403, 'PERMISSION_DENIED', []],
])('reports %s as "%s"', async (_title, expectedStatus, statusCode, status, details) => {
  const fcm = await startFcm();
  fcm.queueError(statusCode, status, details);

  expect(await fcm.sendPush()).toMatchObject({ status: expectedStatus });
});

it.each([
  [30_000, { statusCode: 429, headers: { 'retry-after': '30' } }],
  [120_000, { statusCode: 503, headers: { 'retry-after': 'Tue, 13 Jul 2027 20:44:00 GMT' } }],
  [60_000, { statusCode: 429 }],
  [10_000, { statusCode: 502, body: '<html>Bad Gateway</html>' }],
])('asks for a retry after %i ms for %j', async (retryAfterMs, response) => {
  const fcm = await startFcm();
  fcm.queuedResponses.push(response);

  expect(await fcm.sendPush()).toMatchObject({ status: 'failed', retryAfterMs });
});

it('keeps a long text of escaped characters within the payload limit', async () => {
  const fcm = await startFcm();

  const result = await fcm.sendPush(
    buildPushPayload({ title: '’'.repeat(150), body: '"'.repeat(9000) }),
  );

  expect(result).toEqual({ status: 'sent' });
});
