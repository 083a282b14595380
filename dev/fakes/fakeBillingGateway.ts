import { SECOND_MS } from '@nordet/core/time/durations';
import axios from 'axios';

import type { BillingGateway, Entitlement, Product } from '../../services/billing/billingGateway';
import {
  storeStateSchema,
  TEST_PRODUCTS,
  TEST_STORE_PATH,
  type StoreState,
} from '../controls/storeControls';

const APPROVAL_POLL_INTERVAL_MS = 5 * SECOND_MS;

function listEntitlements({ purchases }: StoreState): Entitlement[] {
  return purchases
    .filter(({ status }) => status === 'active' || status === 'grace')
    .map(({ token, isFinished }) => ({
      transactionId: token,
      receipt: { store: 'app-store', token },
      isFinished,
    }));
}

/** A store formats its prices for the device's locale. */
function localizePrice(product: Product): Product {
  const displayPrice = (product.priceMicros / 1e6).toLocaleString(undefined, {
    style: 'currency',
    currency: 'CAD',
    currencyDisplay: 'narrowSymbol',
  });
  return { ...product, displayPrice };
}

/** Buys from the test store of the dev server at `apiUrl`. */
export function createFakeBillingGateway(apiUrl: string): BillingGateway {
  const client = axios.create({ baseURL: apiUrl + TEST_STORE_PATH });
  let hasPendingPurchase = false;

  async function fetchState(): Promise<StoreState> {
    const state = storeStateSchema.parse((await client.get('')).data);
    hasPendingPurchase = state.purchases.at(-1)?.status === 'pending';
    return state;
  }

  return {
    async getProducts() {
      if (!(await fetchState()).arePricesAvailable) {
        throw new Error('The test store has arePricesAvailable=false');
      }
      return TEST_PRODUCTS.map(localizePrice);
    },
    async purchase(plan, purchaserId) {
      await client.post('/purchases', { plan, purchaserId });
      const state = await fetchState();
      if (state.purchaseOutcome === 'failed') {
        throw new Error('The test store has purchaseOutcome="failed"');
      }
      return state.purchaseOutcome === 'purchased'
        ? { status: 'completed', entitlements: listEntitlements(state).slice(-1) }
        : { status: state.purchaseOutcome };
    },
    restore: async () => ({
      status: 'completed',
      entitlements: listEntitlements(await fetchState()),
    }),
    getEntitlements: async () => listEntitlements(await fetchState()),
    async finishPurchase({ transactionId }) {
      await client.post(`/purchases/${transactionId}/finish`);
    },
    onEntitlement(listener) {
      const timer = setInterval(() => hasPendingPurchase && listener(), APPROVAL_POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
