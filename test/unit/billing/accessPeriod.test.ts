import {
  getAccessEndMs,
  getNextCheckMs,
  getOutageAccessEndMs,
  type SubscriptionPeriod,
} from '@nordet/core/billing/accessPeriod';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nordet/core/time/durations';
import { expect, it } from 'vitest';

const EXPIRY_MS = 100 * DAY_MS;
const RENEWING: SubscriptionPeriod = { status: 'active', expiresAtMs: EXPIRY_MS, willRenew: true };
const CANCELLED: SubscriptionPeriod = { ...RENEWING, willRenew: false };
const EXPIRED: SubscriptionPeriod = { ...RENEWING, status: 'expired' };

it('keeps a renewing subscription for 3 days past its expiry', () => {
  expect(getAccessEndMs(RENEWING)).toBe(EXPIRY_MS + 3 * DAY_MS);
});

it('ends a cancelled subscription at its expiry, even during an outage', () => {
  expect(getOutageAccessEndMs(CANCELLED, EXPIRY_MS + DAY_MS)).toBe(EXPIRY_MS);
});

it('gives an expired subscription no access during an outage', () => {
  expect(getOutageAccessEndMs(EXPIRED, EXPIRY_MS + DAY_MS)).toBeNull();
});

it.each([
  { timing: 'daily', nowMs: 0, expectedMs: DAY_MS },
  { timing: 'at its expiry', nowMs: EXPIRY_MS - HOUR_MS, expectedMs: EXPIRY_MS },
  {
    timing: 'every 5 minutes once overdue',
    nowMs: EXPIRY_MS,
    expectedMs: EXPIRY_MS + 5 * MINUTE_MS,
  },
])('checks a renewing subscription $timing', ({ nowMs, expectedMs }) => {
  expect(getNextCheckMs(RENEWING, nowMs)).toBe(expectedMs);
});

it('stops checking 60 days after the expiry', () => {
  expect(getNextCheckMs(EXPIRED, EXPIRY_MS + 60 * DAY_MS)).toBeNull();
});
