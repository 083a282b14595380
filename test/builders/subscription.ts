import type { Subscription } from '@nordet/core/billing/subscription';

import type { Entitlement } from '../../services/billing/billingGateway';

/** Builds a yearly App Store subscription that started at TEST_NOW. */
export function buildSubscription(overrides: Partial<Subscription> = {}): Subscription {
  return {
    status: 'active',
    plan: 'yearly',
    store: 'app-store',
    expiresAt: '2028-07-13T20:42:00Z',
    willRenew: true,
    ...overrides,
  };
}

/** Builds a purchase that the server has not verified. */
export function buildEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    transactionId: '2000000123',
    receipt: { store: 'app-store', token: 'signed-transaction' },
    isFinished: false,
    ...overrides,
  };
}
