import express, { Router } from 'express';
import type { StoreApi } from 'zustand/vanilla';

import { refreshSubscription } from '../../server/billing/subscriptionRefresh';
import type { FeatureContext } from '../../server/feature';
import { HttpError } from '../../server/http/httpError';
import { parseInput } from '../../server/http/requestInput';
import {
  INITIAL_STORE_STATE,
  purchaseRequestSchema,
  storeEventSchema,
  storeSettingsSchema,
  type StoreState,
  type TestPurchase,
} from '../controls/storeControls';
import { getPurchaseKey } from './fakeReceiptVerifier';
import { applyStoreEvent, createPendingPurchase } from './testPurchases';

/** The test store's API, for the fake `BillingGateway`, the dev page and the end-to-end tests. */
export function createStoreRoutes(
  store: StoreApi<StoreState>,
  getContext: () => FeatureContext,
): Router {
  function updatePurchase(token: string, changes: Partial<TestPurchase>): void {
    store.setState(({ purchases }) => ({
      purchases: purchases.map((purchase) =>
        purchase.token === token ? { ...purchase, ...changes } : purchase,
      ),
    }));
  }

  const router = Router();
  router.use(express.json());
  router.get('/', (_request, response) => {
    response.set('Cache-Control', 'no-store').json(store.getState());
  });
  router.patch('/', (request, response) => {
    store.setState(parseInput(storeSettingsSchema.partial(), request.body));
    response.sendStatus(204);
  });
  router.delete('/', (_request, response) => {
    store.setState(INITIAL_STORE_STATE);
    response.sendStatus(204);
  });

  router.post('/purchases', (request, response) => {
    const nowMs = getContext().clock.getTimeMs();
    const { purchaseOutcome, purchases } = store.getState();
    const purchase = createPendingPurchase(parseInput(purchaseRequestSchema, request.body), nowMs);
    if (purchaseOutcome === 'purchased') {
      store.setState({ purchases: [...purchases, applyStoreEvent(purchase, 'approve', nowMs)] });
    } else if (purchaseOutcome === 'pending') {
      store.setState({ purchases: [...purchases, purchase] });
    }
    response.json(store.getState());
  });
  router.post('/purchases/:token/finish', (request, response) => {
    updatePurchase(request.params.token, { isFinished: true });
    response.sendStatus(204);
  });

  // Changes the latest purchase, and tells the server as a store's notification would.
  router.post('/events/:event', async (request, response) => {
    const event = parseInput(storeEventSchema, request.params.event);
    const { purchases, isVerificationAvailable } = store.getState();
    const purchase = purchases.at(-1);
    if (purchase === undefined) {
      throw new HttpError(409, 'NO_PURCHASE', `event="${event}" requires a purchase`);
    }
    const context = getContext();
    updatePurchase(purchase.token, applyStoreEvent(purchase, event, context.clock.getTimeMs()));
    if (isVerificationAvailable && purchase.status !== 'pending') {
      await refreshSubscription(context, getPurchaseKey(purchase.token));
    }
    response.sendStatus(204);
  });
  return router;
}
