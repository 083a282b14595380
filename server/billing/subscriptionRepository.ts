import type { SubscriptionPeriod } from '@nordet/core/billing/accessPeriod';
import type { Plan, Store } from '@nordet/core/billing/products';
import { NO_SUBSCRIPTION, type Subscription } from '@nordet/core/billing/subscription';
import { formatTimestamp } from '@nordet/core/time/timestamp';

import type { Queryable } from '../database/connection';
import type { PurchaseKey, StoreSubscription } from './receiptVerifier';

interface SubscriptionRow {
  store: Store;
  original_transaction_id: string;
  user_id: string;
  is_sandbox: boolean;
  plan: Plan;
  status: SubscriptionPeriod['status'];
  will_renew: boolean;
  expires_at: Date;
  access_ends_at: Date | null;
}

export interface CheckResult {
  /** The start of the store query. */
  checkedAtMs: number;
  accessEndMs: number | null;
  nextCheckMs: number | null;
}

export type FailedCheckResult = CheckResult & Pick<SubscriptionPeriod, 'willRenew'>;

export interface DueSubscription {
  key: PurchaseKey;
  period: SubscriptionPeriod;
  userId: string;
}

function convertToDate(timeMs: number | null): Date | null {
  return timeMs === null ? null : new Date(timeMs);
}

/** Returns the user's subscription that lasts longest, or else the one that ended last. */
export async function findSubscription(
  database: Queryable,
  userId: string,
  nowMs: number,
): Promise<Subscription> {
  const { rows } = await database.query<SubscriptionRow>(
    `SELECT *
     FROM current_subscriptions
     WHERE user_id = $1
     ORDER BY access_ends_at DESC NULLS LAST, expires_at DESC
     LIMIT 1`,
    [userId],
  );
  const row = rows.at(0);
  if (row === undefined) {
    return NO_SUBSCRIPTION;
  }
  const hasAccess = row.access_ends_at !== null && row.access_ends_at.getTime() > nowMs;
  return {
    status: hasAccess ? row.status : 'expired',
    plan: row.plan,
    expiresAt: formatTimestamp(row.expires_at),
    willRenew: row.will_renew,
    store: row.store,
  };
}

/** Returns the purchase's owner, then the owners of its predecessor and successors. */
export async function listOwnerIds(
  database: Queryable,
  { store, originalTransactionId, replacedTransactionId }: StoreSubscription,
): Promise<string[]> {
  const { rows } = await database.query<Pick<SubscriptionRow, 'user_id'>>(
    `SELECT user_id
     FROM subscriptions
     WHERE store = $1 AND (original_transaction_id IN ($2, $3) OR replaced_transaction_id = $2)
     ORDER BY original_transaction_id = $2 DESC`,
    [store, originalTransactionId, replacedTransactionId],
  );
  return rows.map((row) => row.user_id);
}

/** Keeps a stored row that answers a later query, so a slow response cannot undo a refund. */
export async function saveSubscription(
  database: Queryable,
  userId: string,
  subscription: StoreSubscription,
  { checkedAtMs, accessEndMs, nextCheckMs }: CheckResult,
): Promise<void> {
  await database.query(
    `INSERT INTO subscriptions (
       store, original_transaction_id, user_id, is_sandbox, replaced_transaction_id, plan, status,
       will_renew, expires_at, access_ends_at, checked_at, next_check_at
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     ON CONFLICT (store, original_transaction_id) DO UPDATE
     SET user_id = $3,
         replaced_transaction_id = COALESCE($5, subscriptions.replaced_transaction_id),
         plan = $6, status = $7, will_renew = $8, expires_at = $9,
         access_ends_at = $10, checked_at = $11, next_check_at = $12
     WHERE subscriptions.checked_at <= $11`,
    [
      subscription.store,
      subscription.originalTransactionId,
      userId,
      subscription.isSandbox,
      subscription.replacedTransactionId,
      subscription.plan,
      subscription.status,
      subscription.willRenew,
      new Date(subscription.expiresAtMs),
      convertToDate(accessEndMs),
      new Date(checkedAtMs),
      convertToDate(nextCheckMs),
    ],
  );
}

export async function listDueSubscriptions(
  database: Queryable,
  nowMs: number,
  maxRowCount: number,
): Promise<DueSubscription[]> {
  const { rows } = await database.query<SubscriptionRow>(
    `SELECT *
     FROM current_subscriptions
     WHERE next_check_at <= $1
     ORDER BY next_check_at
     LIMIT $2`,
    [new Date(nowMs), maxRowCount],
  );
  return rows.map((row) => ({
    key: {
      store: row.store,
      originalTransactionId: row.original_transaction_id,
      isSandbox: row.is_sandbox,
    },
    period: {
      status: row.status,
      expiresAtMs: row.expires_at.getTime(),
      willRenew: row.will_renew,
    },
    userId: row.user_id,
  }));
}

/** Does nothing if another query has succeeded meanwhile, since the row is then no longer due. */
export async function saveFailedCheck(
  database: Queryable,
  { store, originalTransactionId }: PurchaseKey,
  { checkedAtMs, accessEndMs, nextCheckMs, willRenew }: FailedCheckResult,
): Promise<void> {
  await database.query(
    `UPDATE subscriptions
     SET access_ends_at = $4, next_check_at = $5, will_renew = $6
     WHERE store = $1 AND original_transaction_id = $2 AND next_check_at <= $3`,
    [
      store,
      originalTransactionId,
      new Date(checkedAtMs),
      convertToDate(accessEndMs),
      convertToDate(nextCheckMs),
      willRenew,
    ],
  );
}
