import type { Plan } from '@nordet/core/billing/products';
import type { Receipt } from '@nordet/core/billing/receipt';

export interface Product {
  plan: Plan;
  /** The price as the store formats it, such as "$19.99". */
  displayPrice: string;
  /** The price in millionths of the currency's unit. */
  priceMicros: number;
}

/** A paid purchase of the phone's store account. It grants nothing until the server verifies it. */
export interface Entitlement {
  transactionId: string;
  receipt: Receipt;
  /** False until the server has verified the purchase. The store keeps this across launches. */
  isFinished: boolean;
}

export type StoreResult<Item = Entitlement> =
  { status: 'completed'; entitlements: Item[] } | { status: 'pending' | 'cancelled' };

/** Each promise rejects if the store fails or cannot be reached. */
export interface BillingGateway {
  getProducts(): Promise<Product[]>;
  /** Opens the store's payment sheet. The store attaches `userId` to the purchase. */
  purchase(plan: Plan, userId: string): Promise<StoreResult>;
  /** May prompt for the store account's password, so only a user action calls it. */
  restore(): Promise<StoreResult>;
  /** Never prompts. */
  getEntitlements(): Promise<Entitlement[]>;
  finishPurchase(entitlement: Entitlement): Promise<void>;
  /** Reports a change outside `purchase`, such as an approved payment. Returns the unsubscriber. */
  onEntitlement(listener: () => void): () => void;
}
