import { AutoRenewStatus, Status, type SignedDataVerifier } from '@apple/app-store-server-library';
import type { SubscriptionPeriod } from '@nordet/core/billing/accessPeriod';
import { APP_STORE_PRODUCT_IDS, planSchema, type Plan } from '@nordet/core/billing/products';
import { z } from 'zod';

import {
  InvalidReceiptError,
  purchaserIdSchema,
  type PurchaseKey,
  type StoreSubscription,
} from '../receiptVerifier';

const statusItemSchema = z.object({
  status: z.enum(Status),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});

const transactionSchema = z.object({
  productId: z.string(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  appAccountToken: purchaserIdSchema,
});

const STATUSES: Record<Status, SubscriptionPeriod['status']> = {
  [Status.ACTIVE]: 'active',
  [Status.BILLING_GRACE_PERIOD]: 'grace',
  [Status.BILLING_RETRY]: 'expired',
  [Status.EXPIRED]: 'expired',
  [Status.REVOKED]: 'expired',
};

function getPlan(productId: string): Plan {
  const plan = planSchema.options.find((option) => APP_STORE_PRODUCT_IDS[option] === productId);
  if (plan === undefined) {
    throw new InvalidReceiptError(`productId="${productId}" is not a Nordet Pro product`);
  }
  return plan;
}

/** Verifies and converts one entry of `lastTransactions` in the subscription status response. */
export async function parseAppStoreSubscription(
  key: PurchaseKey,
  statusItem: unknown,
  verifier: SignedDataVerifier,
): Promise<StoreSubscription> {
  const item = statusItemSchema.parse(statusItem);
  const transaction = transactionSchema.parse(
    await verifier.verifyAndDecodeTransaction(item.signedTransactionInfo),
  );
  const renewal = await verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo);
  const status = STATUSES[item.status];
  // During grace, expiresDate is already past.
  const graceEndMs = status === 'grace' ? renewal.gracePeriodExpiresDate : undefined;
  return {
    ...key,
    status,
    plan: getPlan(transaction.productId),
    expiresAtMs: transaction.revocationDate ?? graceEndMs ?? transaction.expiresDate,
    willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
    purchaserId: transaction.appAccountToken,
    replacedTransactionId: null,
    needsAcknowledgement: false,
  };
}
