import type { Plan } from '@nordet/core/billing/products';
import type { APIRequestContext } from '@playwright/test';
import type { AxiosInstance } from 'axios';

import {
  TEST_STORE_PATH,
  type StoreEvent,
  type StoreSettings,
} from '../../../dev/controls/storeControls';

/** Each control resolves once the server serves its result. The app sees it at its next sync. */
export function createStoreDriver(request: APIRequestContext) {
  function sendStoreRequest(method: string, path: string, data?: object) {
    const url = `${process.env.E2E_API_URL}${TEST_STORE_PATH}${path}`;
    return request.fetch(url, { method, data, failOnStatusCode: true, maxRetries: 1 });
  }

  /** Adds a finished purchase that the server has not seen, and returns its token. */
  async function addPurchase(plan: Plan = 'yearly'): Promise<string> {
    const response = await sendStoreRequest('POST', '/purchases', { plan, purchaserId: null });
    const { token } = (await response.json()).purchases.at(-1);
    await sendStoreRequest('POST', `/purchases/${token}/finish`);
    return token;
  }

  return {
    resetStore: () => sendStoreRequest('DELETE', ''),
    setSettings: (settings: Partial<StoreSettings>) => sendStoreRequest('PATCH', '', settings),
    /** Applies `event` to the latest purchase. */
    applyEvent: (event: StoreEvent) => sendStoreRequest('POST', `/events/${event}`),
    addPurchase,
    /** Makes the account of a signed-in `api` Pro, by a purchase that the server verifies. */
    async purchasePro({ api }: { api: AxiosInstance }, plan?: Plan) {
      await api.post('/purchases/restore', { store: 'app-store', token: await addPurchase(plan) });
    },
  };
}

export type StoreDriver = ReturnType<typeof createStoreDriver>;
