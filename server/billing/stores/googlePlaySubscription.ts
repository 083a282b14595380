import type { SubscriptionPeriod } from '@nordet/core/billing/accessPeriod';
import { GOOGLE_PLAY_PRODUCT_ID, planSchema } from '@nordet/core/billing/products';
import { z } from 'zod';

import { InvalidReceiptError, purchaserIdSchema, type StoreSubscription } from '../receiptVerifier';

const STATUSES: Partial<Record<string, SubscriptionPeriod['status'] | 'unpaid'>> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  // A cancelled subscription keeps access until its expiryTime.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_ON_HOLD: 'expired',
  SUBSCRIPTION_STATE_PAUSED: 'expired',
  SUBSCRIPTION_STATE_EXPIRED: 'expired',
  SUBSCRIPTION_STATE_PENDING: 'unpaid',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'unpaid',
};

const accountIdentifiersSchema = z.object({ obfuscatedExternalAccountId: purchaserIdSchema });

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: accountIdentifiersSchema.optional(),
  /** Present from a new sign-up in the Play Store until its acknowledgement. */
  outOfAppPurchaseContext: z
    .object({
      expiredPurchaseToken: z.string().optional(),
      expiredExternalAccountIdentifiers: accountIdentifiersSchema.optional(),
    })
    .default({}),
  lineItems: z.array(z.looseObject({ productId: z.string() })),
});

const paidLineItemSchema = z.object({
  expiryTime: z.iso.datetime({ offset: true }),
  offerDetails: z.object({ basePlanId: planSchema }),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
});

/** Converts the response of `purchases.subscriptionsv2.get`. */
export function parseGooglePlaySubscription(
  purchaseToken: string,
  body: unknown,
): StoreSubscription {
  const purchase = purchaseSchema.parse(body);
  const { subscriptionState, outOfAppPurchaseContext: previous } = purchase;
  const status = STATUSES[subscriptionState];
  if (status === undefined) {
    throw new Error(`Google Play returned an unknown subscriptionState="${subscriptionState}"`);
  }
  if (status === 'unpaid') {
    throw new InvalidReceiptError(`The purchase is unpaid: subscriptionState=${subscriptionState}`);
  }
  const lineItem = purchase.lineItems.find(({ productId }) => productId === GOOGLE_PLAY_PRODUCT_ID);
  if (lineItem === undefined) {
    throw new InvalidReceiptError(`No line item has productId="${GOOGLE_PLAY_PRODUCT_ID}"`);
  }

  const { expiryTime, offerDetails, autoRenewingPlan } = paidLineItemSchema.parse(lineItem);
  const account = purchase.externalAccountIdentifiers ?? previous.expiredExternalAccountIdentifiers;
  return {
    store: 'google-play',
    originalTransactionId: purchaseToken,
    isSandbox: purchase.testPurchase !== undefined,
    status,
    plan: offerDetails.basePlanId,
    expiresAtMs: Date.parse(expiryTime),
    willRenew: autoRenewingPlan?.autoRenewEnabled ?? false,
    purchaserId: account?.obfuscatedExternalAccountId ?? null,
    replacedTransactionId: purchase.linkedPurchaseToken ?? previous.expiredPurchaseToken ?? null,
    needsAcknowledgement:
      status !== 'expired' && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}
