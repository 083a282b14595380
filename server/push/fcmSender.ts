import type { PushPayload } from '@nordet/core/notifications/pushPayload';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@nordet/core/time/durations';
import { z } from 'zod';

import type { Clock } from '../clock';
import { createAccessTokenSource } from '../credentials/googleAccessToken';
import type { ServiceAccount } from '../credentials/googleServiceAccount';
import { createHttp2Client, type Http2Response } from './http2Client';
import type { PushSender, SendResult } from './pushSender';
import { truncatePushBody } from './pushText';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
/** FCM allows about 100 concurrent streams in a session. */
const SESSION_COUNT = 10;
const MAX_TTL_MS = 28 * DAY_MS;

const errorDetailSchema = z.object({
  errorCode: z.string().optional(),
  fieldViolations: z.array(z.object({ field: z.string().optional() })).default([]),
});

const errorBodySchema = z
  .object({
    error: z.object({
      status: z.string(),
      message: z.string().default(''),
      details: z.array(errorDetailSchema).default([]),
    }),
  })
  .catch({ error: { status: 'UNKNOWN', message: '', details: [] } });
type FcmError = z.infer<typeof errorBodySchema>['error'];

function createMessage(token: string, payload: PushPayload, nowMs: number): object {
  const { title, data, channel, collapseId: tag, expiresAt } = payload;
  const body = truncatePushBody(payload.body);
  const ttlMs = Math.min(Math.max(Date.parse(expiresAt) - nowMs, 0), MAX_TTL_MS);
  return {
    token,
    notification: { title, body },
    // expo-notifications rebuilds the content from `data` in the foreground and after a tap.
    data: { title, message: body, body: JSON.stringify(data), channelId: channel, tag },
    android: {
      // Doze holds back any lower priority, and every push here is displayed.
      priority: 'high',
      ttl: `${Math.floor(ttlMs / SECOND_MS)}s`,
      notification: {
        channel_id: channel,
        tag,
        // These two apply before Android 8, which has no channels.
        default_sound: true,
        notification_priority: channel === 'critical' ? 'PRIORITY_MAX' : 'PRIORITY_DEFAULT',
      },
    },
  };
}

function getRetryAfterMs({ statusCode, headers }: Http2Response, nowMs: number): number {
  const retryAfter = headers['retry-after'] ?? '';
  const delayMs = /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * SECOND_MS
    : Date.parse(retryAfter) - nowMs;
  const defaultDelayMs = statusCode === 429 ? MINUTE_MS : 10 * SECOND_MS;
  return Number.isNaN(delayMs) ? defaultDelayMs : delayMs;
}

function isTokenError({ message, details }: FcmError): boolean {
  const violations = details.flatMap(({ fieldViolations }) => fieldViolations);
  return (
    violations.some(({ field }) => field === 'message.token') || /registration token/i.test(message)
  );
}

function convertFailure(response: Http2Response, nowMs: number): SendResult {
  const { error } = errorBodySchema.parse(response.body);
  const code = error.details.find(({ errorCode }) => errorCode)?.errorCode ?? error.status;
  const reason = `FCM ${response.statusCode} ${code}`;
  if (code === 'UNREGISTERED') {
    return { status: 'unregistered', reason };
  }
  if (code === 'INVALID_ARGUMENT') {
    return { status: isTokenError(error) ? 'unregistered' : 'rejected', reason };
  }
  return { status: 'failed', reason, retryAfterMs: getRetryAfterMs(response, nowMs) };
}

/** Sends through the FCM HTTP v1 API at `origin`. */
export function createFcmSender(origin: string, account: ServiceAccount, clock: Clock): PushSender {
  const client = createHttp2Client(origin, SESSION_COUNT);
  const accessTokens = createAccessTokenSource(account, MESSAGING_SCOPE, clock);

  async function postMessage(message: object): Promise<Http2Response> {
    const accessToken = await accessTokens.getToken();
    const response = await client.postJson(
      `/v1/projects/${account.project_id}/messages:send`,
      { authorization: `Bearer ${accessToken}` },
      { message },
    );
    if (response.statusCode === 401) {
      accessTokens.invalidateToken(accessToken);
    }
    return response;
  }

  return {
    async send({ token }, payload) {
      const message = createMessage(token, payload, clock.getTimeMs());
      let response = await postMessage(message);
      if (response.statusCode === 401) {
        response = await postMessage(message);
      }
      return response.statusCode === 200
        ? { status: 'sent' }
        : convertFailure(response, clock.getTimeMs());
    },
  };
}
