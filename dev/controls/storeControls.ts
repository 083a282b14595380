import { planSchema } from '@nordet/core/billing/products';
import { z } from 'zod';

import type { Product } from '../../services/billing/billingGateway';

/** The dev server runs the test store at this path of the API's origin, which a phone can reach. */
export const TEST_STORE_PATH = '/dev/store';

export const TEST_PRODUCTS: Product[] = [
  { plan: 'yearly', displayPrice: '$19.99', priceMicros: 19_990_000 },
  { plan: 'monthly', displayPrice: '$2.99', priceMicros: 2_990_000 },
];

export const storeSettingsSchema = z.object({
  purchaseOutcome: z.enum(['purchased', 'pending', 'cancelled', 'failed']),
  arePricesAvailable: z.boolean(),
  /** False simulates an outage between the server and the store. */
  isVerificationAvailable: z.boolean(),
});
export type StoreSettings = z.infer<typeof storeSettingsSchema>;

export const storeEventSchema = z.enum(['approve', 'renew', 'cancel', 'grace', 'lapse', 'refund']);
export type StoreEvent = z.infer<typeof storeEventSchema>;

export const purchaseRequestSchema = z.object({
  plan: planSchema,
  purchaserId: z.uuid().nullable(),
});
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;

const testPurchaseSchema = purchaseRequestSchema.extend({
  token: z.string(),
  status: z.enum(['pending', 'active', 'grace', 'expired']),
  expiresAtMs: z.number(),
  willRenew: z.boolean(),
  isFinished: z.boolean(),
});
export type TestPurchase = z.infer<typeof testPurchaseSchema>;

/** The test store has one customer. `purchases` is ordered oldest first. */
export const storeStateSchema = storeSettingsSchema.extend({
  purchases: z.array(testPurchaseSchema),
});
export type StoreState = z.infer<typeof storeStateSchema>;

export const INITIAL_STORE_STATE: StoreState = {
  purchaseOutcome: 'purchased',
  arePricesAvailable: true,
  isVerificationAvailable: true,
  purchases: [],
};
