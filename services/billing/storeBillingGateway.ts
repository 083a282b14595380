import {
  APP_STORE_PRODUCT_IDS,
  GOOGLE_PLAY_PRODUCT_ID,
  planSchema,
  type Plan,
  type Store,
} from '@nordet/core/billing/products';

import type { BillingGateway, Entitlement, Product, StoreResult } from './billingGateway';

/** Only Google Play sets `basePlanId`. */
type NativeOffer = Omit<Product, 'plan'> & { productId: string; basePlanId?: string };
type NativeEntitlement = Omit<Entitlement, 'receipt'> & { token: string };

/** The native module of modules/store-billing. */
export interface StoreBillingModule {
  getOffers(productIds: string[]): Promise<NativeOffer[]>;
  purchase(
    productId: string,
    basePlanId: string,
    userId: string,
  ): Promise<StoreResult<NativeEntitlement>>;
  restore(): Promise<StoreResult<NativeEntitlement>>;
  getEntitlements(): Promise<NativeEntitlement[]>;
  /** iOS only: the server acknowledges a Google Play purchase. */
  finishTransaction?(transactionId: string): Promise<void>;
  addListener(eventName: 'onEntitlement', listener: () => void): { remove(): void };
}

export function createStoreBillingGateway(
  nativeModule: StoreBillingModule,
  store: Store,
): BillingGateway {
  function getProductId(plan: Plan): string {
    return store === 'app-store' ? APP_STORE_PRODUCT_IDS[plan] : GOOGLE_PLAY_PRODUCT_ID;
  }

  function findPlan({ productId, basePlanId }: NativeOffer): Plan | undefined {
    return planSchema.options.find((plan) =>
      store === 'app-store' ? getProductId(plan) === productId : plan === basePlanId,
    );
  }

  function convertEntitlement({ token, ...fields }: NativeEntitlement): Entitlement {
    return { ...fields, receipt: { store, token } };
  }

  function convertResult(result: StoreResult<NativeEntitlement>): StoreResult {
    return result.status === 'completed'
      ? { status: 'completed', entitlements: result.entitlements.map(convertEntitlement) }
      : result;
  }

  return {
    async getProducts() {
      const productIds = new Set(planSchema.options.map(getProductId));
      const offers = await nativeModule.getOffers([...productIds]);
      return offers.flatMap((offer) => {
        const plan = findPlan(offer);
        return plan
          ? [{ plan, displayPrice: offer.displayPrice, priceMicros: offer.priceMicros }]
          : [];
      });
    },
    purchase: async (plan, userId) =>
      convertResult(await nativeModule.purchase(getProductId(plan), plan, userId)),
    restore: async () => convertResult(await nativeModule.restore()),
    getEntitlements: async () => (await nativeModule.getEntitlements()).map(convertEntitlement),
    finishPurchase: async ({ transactionId }) => nativeModule.finishTransaction?.(transactionId),
    onEntitlement(listener) {
      const subscription = nativeModule.addListener('onEntitlement', listener);
      return () => subscription.remove();
    },
  };
}
