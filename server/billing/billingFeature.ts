import { receiptSchema, type ReceiptResult } from '@nordet/core/billing/receipt';
import { HOUR_MS, MINUTE_MS } from '@nordet/core/time/durations';
import { z } from 'zod';

import { enforceRateLimit, type RateLimit } from '../auth/rateLimit';
import type { FeatureContext } from '../feature';
import { HttpError } from '../http/httpError';
import { parseJsonBody } from '../http/jsonBody';
import { parseInput } from '../http/requestInput';
import { InvalidReceiptError } from './receiptVerifier';
import { checkDueSubscriptions } from './subscriptionChecks';
import { refreshSubscription } from './subscriptionRefresh';
import { findSubscription } from './subscriptionRepository';

/** Each receipt costs a request from the store's quota. */
export const RECEIPT_LIMIT: RateLimit = {
  name: 'receipts per account',
  maxRequestCount: 60,
  windowMs: HOUR_MS,
};

const notificationSchema = z.object({ signedPayload: z.string() });

export function registerBilling(context: FeatureContext): void {
  const { router, tasks, database, clock, logger, authenticate, receiptVerifier } = context;

  function throwHttpError(error: unknown): never {
    if (error instanceof InvalidReceiptError) {
      throw new HttpError(400, 'INVALID_RECEIPT', error.message);
    }
    logger.warn({ reason: String(error) }, 'Purchase verification failed');
    throw new HttpError(503, 'STORE_UNAVAILABLE', 'The purchase cannot be verified now');
  }

  router.post('/purchases/restore', parseJsonBody, async (request, response) => {
    const { id: userId } = (await authenticate(request)).user;
    const receipt = parseInput(receiptSchema, request.body);
    await enforceRateLimit(context, RECEIPT_LIMIT, userId);
    const ownerId = await receiptVerifier
      .identifyPurchase(receipt)
      .then((key) => refreshSubscription(context, key, userId))
      .catch(throwHttpError);

    // Reads the new tier, and answers 401 if the account was deleted during the store query.
    const { user } = await authenticate(request);
    if (ownerId !== userId) {
      throw new HttpError(409, 'PURCHASE_ALREADY_OWNED', 'The purchase belongs to another account');
    }
    const subscription = await findSubscription(database, userId, clock.getTimeMs());
    const result: ReceiptResult = { user, subscription };
    response.json(result);
  });

  // A notification only names the purchase to query, so a repeated or late one is harmless.
  router.post('/purchases/app-store-notifications', parseJsonBody, async (request, response) => {
    const { signedPayload } = parseInput(notificationSchema, request.body);
    const key = await receiptVerifier.identifyNotifiedPurchase(signedPayload).catch(throwHttpError);
    if (key !== null) {
      await refreshSubscription(context, key).catch(throwHttpError);
    }
    response.sendStatus(200);
  });

  tasks.addTask({
    name: 'subscription-checks',
    intervalMs: MINUTE_MS,
    runTask: () => checkDueSubscriptions(context),
  });
}
