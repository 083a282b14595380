import { DAY_MS, MINUTE_MS } from '../time/durations';

/** A renewing subscription stays Pro this long past its expiry, until the store has answered. */
const RENEWAL_MARGIN_MS = 3 * DAY_MS;
export const RECHECK_DELAY_MS = 5 * MINUTE_MS;
/** Both stores stop retrying a failed payment within this time of the expiry. */
const RECOVERY_PERIOD_MS = 60 * DAY_MS;

/** A subscription as its store last reported it. */
export interface SubscriptionPeriod {
  /** "expired" also covers a refund, a pause and a failed payment without grace. */
  status: 'active' | 'grace' | 'expired';
  /** The end of the paid period or of the grace period, or the time of the refund. */
  expiresAtMs: number;
  willRenew: boolean;
}

/** Returns the time at which Pro ends unless the store reports a change, or null if it has ended. */
export function getAccessEndMs({
  status,
  expiresAtMs,
  willRenew,
}: SubscriptionPeriod): number | null {
  if (status === 'expired') {
    return null;
  }
  return willRenew ? expiresAtMs + RENEWAL_MARGIN_MS : expiresAtMs;
}

/** As `getAccessEndMs` while the store is unreachable: a renewal that is due counts as paid. */
export function getOutageAccessEndMs(period: SubscriptionPeriod, nowMs: number): number | null {
  const expiresAtMs = period.willRenew ? Math.max(period.expiresAtMs, nowMs) : period.expiresAtMs;
  return getAccessEndMs({ ...period, expiresAtMs });
}

/** Returns when to query the store again, or null if the subscription can no longer recover. */
export function getNextCheckMs(period: SubscriptionPeriod, nowMs: number): number | null {
  const accessEndMs = getAccessEndMs(period);
  if (accessEndMs !== null && accessEndMs > nowMs) {
    return Math.min(Math.max(period.expiresAtMs, nowMs + RECHECK_DELAY_MS), nowMs + DAY_MS);
  }
  return nowMs < period.expiresAtMs + RECOVERY_PERIOD_MS ? nowMs + DAY_MS : null;
}
