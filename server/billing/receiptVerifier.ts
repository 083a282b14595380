import type { SubscriptionPeriod } from '@nordet/core/billing/accessPeriod';
import type { Plan, Store } from '@nordet/core/billing/products';
import type { Receipt } from '@nordet/core/billing/receipt';
import { z } from 'zod';

/** Identifies a purchase across its renewals. */
export interface PurchaseKey {
  store: Store;
  /** On Google Play, the purchase token. */
  originalTransactionId: string;
  isSandbox: boolean;
}

export interface StoreSubscription extends PurchaseKey, SubscriptionPeriod {
  plan: Plan;
  /** The user id that the app attached to the purchase. Null for one made outside the app. */
  purchaserId: string | null;
  replacedTransactionId: string | null;
  needsAcknowledgement: boolean;
}

export const purchaserIdSchema = z.uuid().toLowerCase().nullable().catch(null);

/** A final refusal. Any other rejection of a `ReceiptVerifier` means that the store did not answer. */
export class InvalidReceiptError extends Error {}

export interface ReceiptVerifier {
  identifyPurchase(receipt: Receipt): Promise<PurchaseKey>;
  /** Verifies an App Store server notification. Returns null if it concerns no purchase. */
  identifyNotifiedPurchase(signedPayload: string): Promise<PurchaseKey | null>;
  /** Queries the store for the purchase's current state. */
  fetchSubscription(key: PurchaseKey): Promise<StoreSubscription>;
  /** Google Play refunds a purchase that is not acknowledged within 3 days. */
  acknowledgePurchase(key: PurchaseKey): Promise<void>;
}
