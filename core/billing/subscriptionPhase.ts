import type { Subscription } from './subscription';

export type SubscriptionPhase = 'none' | 'renewing' | 'renewalDue' | 'ending' | 'grace' | 'expired';

/** Says what the subscription's `expiresAt` means to its user. */
export function getSubscriptionPhase(
  { status, expiresAt, willRenew }: Subscription,
  nowMs: number,
): SubscriptionPhase {
  if (status !== 'active') {
    return status;
  }
  if (!willRenew) {
    return 'ending';
  }
  return expiresAt !== null && Date.parse(expiresAt) > nowMs ? 'renewing' : 'renewalDue';
}
