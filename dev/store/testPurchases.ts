import { randomUUID } from 'node:crypto';

import type { Plan } from '@nordet/core/billing/products';
import { DAY_MS } from '@nordet/core/time/durations';

import type { Queryable } from '../../server/database/connection';
import type { PurchaseRequest, StoreEvent, TestPurchase } from '../controls/storeControls';

const PLAN_DURATIONS_MS: Record<Plan, number> = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };
const GRACE_DURATION_MS = 16 * DAY_MS;

export function createPendingPurchase(request: PurchaseRequest, nowMs: number): TestPurchase {
  return {
    ...request,
    token: randomUUID(),
    status: 'pending',
    expiresAtMs: nowMs,
    willRenew: true,
    isFinished: false,
  };
}

export function applyStoreEvent(
  purchase: TestPurchase,
  event: StoreEvent,
  nowMs: number,
): TestPurchase {
  switch (event) {
    case 'approve':
    case 'renew': {
      const startMs = purchase.status === 'active' ? Math.max(purchase.expiresAtMs, nowMs) : nowMs;
      const expiresAtMs = startMs + PLAN_DURATIONS_MS[purchase.plan];
      return { ...purchase, status: 'active', expiresAtMs, willRenew: true };
    }
    case 'cancel':
      return { ...purchase, willRenew: false };
    case 'grace':
      return {
        ...purchase,
        status: 'grace',
        expiresAtMs: nowMs + GRACE_DURATION_MS,
        willRenew: true,
      };
    case 'lapse':
    case 'refund':
      return { ...purchase, status: 'expired', expiresAtMs: nowMs, willRenew: false };
  }
}

/** Rebuilds the verified purchases of earlier runs, so that the controls outlive a restart. */
export async function loadTestPurchases(database: Queryable): Promise<TestPurchase[]> {
  const { rows } = await database.query<TestPurchase>(
    `SELECT original_transaction_id AS token, user_id AS "purchaserId", plan, status,
            date_part('epoch', expires_at) * 1000 AS "expiresAtMs", will_renew AS "willRenew",
            true AS "isFinished"
     FROM subscriptions
     ORDER BY checked_at`,
  );
  return rows;
}
