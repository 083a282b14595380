import { APPLICATION_ID, GOOGLE_PLAY_PRODUCT_ID } from '@nordet/core/billing/products';
import axios, { type AxiosRequestConfig } from 'axios';

import type { Clock } from '../../clock';
import { createAccessTokenSource } from '../../credentials/googleAccessToken';
import type { ServiceAccount } from '../../credentials/googleServiceAccount';
import { InvalidReceiptError, type ReceiptVerifier } from '../receiptVerifier';
import { parseGooglePlaySubscription } from './googlePlaySubscription';

const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
/** A malformed token, an unknown one, and one that expired over 60 days ago. */
const FINAL_STATUS_CODES = [400, 404, 410];

export interface GooglePlayOptions {
  origin: string;
  serviceAccount: ServiceAccount;
  timeoutMs: number;
}

export type GooglePlayVerifier = Omit<ReceiptVerifier, 'identifyNotifiedPurchase'>;

export function createGooglePlayVerifier(
  { origin, serviceAccount, timeoutMs }: GooglePlayOptions,
  clock: Clock,
): GooglePlayVerifier {
  const accessTokens = createAccessTokenSource(serviceAccount, PUBLISHER_SCOPE, clock);
  const client = axios.create({
    baseURL: `${origin}/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`,
    timeout: timeoutMs,
    validateStatus: null,
  });

  async function sendRequest(request: AxiosRequestConfig): Promise<unknown> {
    const accessToken = await accessTokens.getToken();
    const headers = { authorization: `Bearer ${accessToken}` };
    const { status, data } = await client.request({ ...request, headers });
    if (status === 401) {
      accessTokens.invalidateToken(accessToken);
    }
    if (status >= 300) {
      const message = `Google Play answered status=${status}`;
      const isFinal = FINAL_STATUS_CODES.includes(status);
      throw isFinal ? new InvalidReceiptError(message) : new Error(message);
    }
    return data;
  }

  return {
    // A purchase token is opaque, and one endpoint serves both test and real purchases.
    identifyPurchase: async ({ store, token }) => ({
      store,
      originalTransactionId: token,
      isSandbox: false,
    }),
    async fetchSubscription({ originalTransactionId: token }) {
      const url = `/subscriptionsv2/tokens/${encodeURIComponent(token)}`;
      return parseGooglePlaySubscription(token, await sendRequest({ url }));
    },
    async acknowledgePurchase({ originalTransactionId: token }) {
      const url = `/subscriptions/${GOOGLE_PLAY_PRODUCT_ID}/tokens/${encodeURIComponent(token)}:acknowledge`;
      await sendRequest({ method: 'POST', url, data: {} });
    },
  };
}
