import { getAccessEndMs, getNextCheckMs } from '@nordet/core/billing/accessPeriod';
import { MINUTE_MS } from '@nordet/core/time/durations';

import type { Queryable } from '../database/connection';
import { acquireTransactionLock, runInTransaction } from '../database/transaction';
import type { FeatureContext } from '../feature';
import type { PurchaseKey, StoreSubscription } from './receiptVerifier';
import { listOwnerIds, saveSubscription } from './subscriptionRepository';
import { lockUsers, updateTiers } from './tierRepository';

const ACKNOWLEDGEMENT_RETRY_DELAY_MS = MINUTE_MS;

async function assignSubscription(
  client: Queryable,
  subscription: StoreSubscription,
  requesterId: string | null,
  checkedAtMs: number,
): Promise<string | null> {
  await acquireTransactionLock(client, `purchase:${subscription.originalTransactionId}`);
  const previousOwnerIds = await listOwnerIds(client, subscription);
  const candidateIds = [subscription.purchaserId, ...previousOwnerIds, requesterId].filter(
    (userId) => userId !== null,
  );
  const existingIds = await lockUsers(client, candidateIds);
  const ownerId = candidateIds.find((userId) => existingIds.includes(userId));
  if (ownerId === undefined) {
    return null;
  }
  await saveSubscription(client, ownerId, subscription, {
    checkedAtMs,
    accessEndMs: getAccessEndMs(subscription),
    nextCheckMs: subscription.needsAcknowledgement
      ? checkedAtMs + ACKNOWLEDGEMENT_RETRY_DELAY_MS
      : getNextCheckMs(subscription, checkedAtMs),
  });
  await updateTiers(client, [ownerId, ...previousOwnerIds]);
  return ownerId;
}

/**
 * Queries the store, saves its answer and updates the tier. Returns the id of the owner, which is
 * the first that exists of the purchaser, the previous owner and `requesterId`, or else null.
 */
export async function refreshSubscription(
  { database, clock, logger, receiptVerifier }: FeatureContext,
  key: PurchaseKey,
  requesterId: string | null = null,
): Promise<string | null> {
  const checkedAtMs = clock.getTimeMs();
  const subscription = await receiptVerifier.fetchSubscription(key);
  const ownerId = await runInTransaction(database, (client) =>
    assignSubscription(client, subscription, requesterId, checkedAtMs),
  );
  if (ownerId !== null && subscription.needsAcknowledgement) {
    // The saved next_check_at retries a failure.
    await receiptVerifier.acknowledgePurchase(key).catch((error) => {
      logger.warn({ store: key.store, reason: String(error) }, 'Purchase acknowledgement failed');
    });
  }
  return ownerId;
}
