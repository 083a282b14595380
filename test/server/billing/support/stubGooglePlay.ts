import { DAY_MS } from '@nordet/core/time/durations';
import express from 'express';
import { onTestFinished } from 'vitest';

import { startLoopbackListener } from '../../../../dev/server/loopback';
import { TEST_NOW_MS } from '../../../support/fakeClock';

const BASE_PATH = '/androidpublisher/v3/applications/ca.nordet.app/purchases';

export const PLAY_TOKEN = 'play-token.AO-J1';

interface PurchaseFields {
  state?: string;
  plan?: string;
  productId?: string;
  expiresAtMs?: number;
  linkedPurchaseToken?: string;
  externalAccountIdentifiers?: object;
  outOfAppPurchaseContext?: object;
}

function buildPurchase({
  state = 'ACTIVE',
  plan = 'monthly',
  productId = 'nordet_pro',
  expiresAtMs = TEST_NOW_MS + 30 * DAY_MS,
  ...otherFields
}: PurchaseFields) {
  const lineItem = {
    productId,
    expiryTime: state === 'PENDING' ? undefined : new Date(expiresAtMs).toISOString(),
    offerDetails: { basePlanId: plan },
    // Google's JSON omits a boolean that is false.
    autoRenewingPlan: ['CANCELED', 'EXPIRED'].includes(state) ? {} : { autoRenewEnabled: true },
  };
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems: [lineItem],
    ...otherFields,
  };
}

/** Serves the purchases API to requests whose Authorization header `isAuthorized` accepts. */
export async function startStubGooglePlay(isAuthorized: (authorization?: string) => boolean) {
  const purchasesByToken = new Map<string, object>();
  const acknowledgedTokens: string[] = [];
  const state = { queryStatusCode: 200, acknowledgementStatusCode: 204 };

  const app = express();
  app.use(({ headers }, response, next) =>
    isAuthorized(headers.authorization) ? next() : response.sendStatus(401),
  );
  app.get(`${BASE_PATH}/subscriptionsv2/tokens/:token`, ({ params: { token } }, response) => {
    const purchase = purchasesByToken.get(token);
    const acknowledgement = acknowledgedTokens.includes(token) ? 'ACKNOWLEDGED' : 'PENDING';
    response
      .status(purchase ? state.queryStatusCode : 404)
      .json({ ...purchase, acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledgement}` });
  });
  app.post(
    new RegExp(`^${BASE_PATH}/subscriptions/nordet_pro/tokens/(.+):acknowledge$`),
    ({ params }, response) => {
      if (state.acknowledgementStatusCode === 204) {
        acknowledgedTokens.push(params[0]);
      }
      response.sendStatus(state.acknowledgementStatusCode);
    },
  );
  const { url, closeListener } = await startLoopbackListener(app, 0);
  onTestFinished(closeListener);

  return {
    origin: url,
    state,
    acknowledgedTokens,
    /** Adds or replaces a purchase, by default a monthly one that ends in 30 days. Returns its receipt. */
    setPurchase(fields: PurchaseFields = {}, token = PLAY_TOKEN) {
      purchasesByToken.set(token, buildPurchase(fields));
      return { store: 'google-play', token };
    },
  };
}
