import type { KeyObject } from 'node:crypto';

import type { PushPayload } from '@nordet/core/notifications/pushPayload';
import { MINUTE_MS, SECOND_MS } from '@nordet/core/time/durations';
import { SignJWT } from 'jose';
import { z } from 'zod';

import type { Clock } from '../clock';
import { createTokenSource, type TokenSource } from '../credentials/tokenSource';
import { createHttp2Client, type Http2Response } from './http2Client';
import type { PushSender, SendResult } from './pushSender';
import { truncatePushBody } from './pushText';

/** APNs refuses a provider token that is replaced within 20 minutes or is older than 60. */
const PROVIDER_TOKEN_LIFETIME_MS = 50 * MINUTE_MS;

/** A wrong environment or topic causes these too. */
const BAD_TOKEN_REASONS = ['BadDeviceToken', 'DeviceTokenNotForTopic'];
const BAD_TOPIC_REASONS = ['BadTopic', 'MissingTopic', 'TopicDisallowed'];
const BAD_SESSION_REASONS = ['IdleTimeout', 'UnrelatedKeyIdInToken'];

const errorBodySchema = z
  .object({ reason: z.string(), timestamp: z.number().optional() })
  .catch({ reason: 'Unknown' });

export interface ApnsCredentials {
  keyId: string;
  teamId: string;
  privateKey: KeyObject;
  /** The app's bundle id. */
  topic: string;
}

function createProviderTokenSource(credentials: ApnsCredentials, clock: Clock): TokenSource {
  return createTokenSource(clock, async () => {
    const nowMs = clock.getTimeMs();
    const token = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: credentials.keyId })
      .setIssuer(credentials.teamId)
      .setIssuedAt(new Date(nowMs))
      .sign(credentials.privateKey);
    return { token, refreshAtMs: nowMs + PROVIDER_TOKEN_LIFETIME_MS };
  });
}

function createHeaders(payload: PushPayload, topic: string): Record<string, string> {
  return {
    'apns-topic': topic,
    'apns-push-type': 'alert',
    'apns-priority': '10',
    'apns-expiration': String(Math.floor(Date.parse(payload.expiresAt) / SECOND_MS)),
    'apns-collapse-id': payload.collapseId,
  };
}

function createBody({ title, body, data, channel }: PushPayload): object {
  return {
    aps: {
      alert: { title, body: truncatePushBody(body) },
      sound: 'default',
      'interruption-level': channel === 'critical' ? 'time-sensitive' : 'active',
      'thread-id': channel,
    },
    // expo-notifications reads custom data only from this key.
    body: data,
  };
}

/** Sends through the APNs environment at `origin`. */
export function createApnsSender(
  origin: string,
  credentials: ApnsCredentials,
  clock: Clock,
): PushSender {
  const client = createHttp2Client(origin, 1);
  const providerTokens = createProviderTokenSource(credentials, clock);
  let hasSucceeded = false;

  function handleFailure({ statusCode, body }: Http2Response, providerToken: string): SendResult {
    const error = errorBodySchema.parse(body);
    const reason = `APNs ${statusCode} ${error.reason}`;
    if (statusCode === 410) {
      return { status: 'unregistered', reason, unregisteredAtMs: error.timestamp };
    }
    if (BAD_TOKEN_REASONS.includes(error.reason)) {
      // Only a success shows that the token is at fault, and not the configuration.
      return { status: hasSucceeded ? 'unregistered' : 'rejected', reason };
    }
    if (statusCode >= 500 || BAD_SESSION_REASONS.includes(error.reason)) {
      client.closeSessions();
      return { status: 'failed', reason };
    }
    if (error.reason === 'ExpiredProviderToken') {
      providerTokens.invalidateToken(providerToken);
    }
    // Configuration errors are retried, so that pushes go out once the operator corrects them.
    const isRetryable = [403, 429].includes(statusCode) || BAD_TOPIC_REASONS.includes(error.reason);
    return { status: isRetryable ? 'failed' : 'rejected', reason };
  }

  return {
    async send({ token }, payload) {
      const providerToken = await providerTokens.getToken();
      const response = await client.postJson(
        `/3/device/${token}`,
        { ...createHeaders(payload, credentials.topic), authorization: `bearer ${providerToken}` },
        createBody(payload),
      );
      if (response.statusCode !== 200) {
        return handleFailure(response, providerToken);
      }
      hasSucceeded = true;
      return { status: 'sent' };
    },
  };
}
