import { HOUR_MS, SECOND_MS } from '@nordet/core/time/durations';

import type { FeatureContext } from '../feature';
import { HttpError } from '../http/httpError';
import { hashWithSecret } from './hashing';
import { decrementCounter, incrementCounter } from './rateLimitRepository';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowMs: number;
}

/** Shared by the routes that change an account's data. */
export const ACCOUNT_WRITE_LIMIT: RateLimit = {
  name: 'writes per account',
  maxRequestCount: 600,
  windowMs: HOUR_MS,
};

/** Counts a request by `subject`, such as a user id, across processes. Answers 429 past `limit`. */
export async function enforceRateLimit(
  { database, config, clock }: FeatureContext,
  { name, maxRequestCount, windowMs }: RateLimit,
  subject: string,
): Promise<void> {
  const nowMs = clock.getTimeMs();
  const key = { name, subjectHash: hashWithSecret(config, subject) };
  const { requestCount, expiresAt } = await incrementCounter(database, key, nowMs, windowMs);
  if (requestCount > maxRequestCount) {
    const message = `The limit "${name}" allows ${maxRequestCount} requests in ${windowMs / SECOND_MS} s`;
    const retryAfterSeconds = Math.ceil((expiresAt.getTime() - nowMs) / SECOND_MS);
    throw new HttpError(429, 'RATE_LIMITED', message, { 'Retry-After': String(retryAfterSeconds) });
  }
}

/** Reverts one `enforceRateLimit` call, for a request that the server failed to serve. */
export async function refundRateLimit(
  { database, config }: FeatureContext,
  { name }: RateLimit,
  subject: string,
): Promise<void> {
  await decrementCounter(database, { name, subjectHash: hashWithSecret(config, subject) });
}
