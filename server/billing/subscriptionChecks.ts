import {
  getAccessEndMs,
  getNextCheckMs,
  getOutageAccessEndMs,
  RECHECK_DELAY_MS,
  type SubscriptionPeriod,
} from '@nordet/core/billing/accessPeriod';
import pLimit from 'p-limit';

import { runInTransaction } from '../database/transaction';
import type { FeatureContext } from '../feature';
import { InvalidReceiptError } from './receiptVerifier';
import { refreshSubscription } from './subscriptionRefresh';
import {
  listDueSubscriptions,
  saveFailedCheck,
  type DueSubscription,
  type FailedCheckResult,
} from './subscriptionRepository';
import { lockUsers, updateTiers } from './tierRepository';

const MAX_CHECK_COUNT = 500;
const CHECK_CONCURRENCY = 8;

function getFailureResult(
  period: SubscriptionPeriod,
  error: unknown,
  nowMs: number,
): FailedCheckResult {
  if (error instanceof InvalidReceiptError) {
    // The store no longer knows the purchase: it keeps the period that was paid for.
    const finalPeriod = { ...period, willRenew: false };
    return {
      checkedAtMs: nowMs,
      willRenew: false,
      accessEndMs: getAccessEndMs(finalPeriod),
      nextCheckMs: getNextCheckMs(finalPeriod, nowMs),
    };
  }
  return {
    checkedAtMs: nowMs,
    willRenew: period.willRenew,
    accessEndMs: getOutageAccessEndMs(period, nowMs),
    nextCheckMs: nowMs + RECHECK_DELAY_MS,
  };
}

async function checkSubscription(
  context: FeatureContext,
  { key, period, userId }: DueSubscription,
): Promise<void> {
  const nowMs = context.clock.getTimeMs();
  try {
    await refreshSubscription(context, key);
  } catch (error) {
    context.logger.warn({ store: key.store, reason: String(error) }, 'Subscription check failed');
    await runInTransaction(context.database, async (client) => {
      await lockUsers(client, [userId]);
      await saveFailedCheck(client, key, getFailureResult(period, error, nowMs));
      await updateTiers(client, [userId]);
    });
  }
}

/** Queries the stores for up to MAX_CHECK_COUNT due subscriptions, the longest overdue first. */
export async function checkDueSubscriptions(context: FeatureContext): Promise<void> {
  const { database, clock } = context;
  const subscriptions = await listDueSubscriptions(database, clock.getTimeMs(), MAX_CHECK_COUNT);
  await pLimit(CHECK_CONCURRENCY).map(subscriptions, (subscription) =>
    checkSubscription(context, subscription),
  );
}
