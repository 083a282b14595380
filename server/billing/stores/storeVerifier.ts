import type { Store } from '@nordet/core/billing/products';
import { SECOND_MS } from '@nordet/core/time/durations';

import type { Clock } from '../../clock';
import type { Config } from '../../config';
import type { ReceiptVerifier } from '../receiptVerifier';
import { createAppStoreVerifier, type AppStoreVerifier } from './appStoreVerifier';
import { createGooglePlayVerifier, type GooglePlayVerifier } from './googlePlayVerifier';

/** Shorter than the app's request timeout, so that the app receives STORE_UNAVAILABLE. */
const STORE_TIMEOUT_MS = 8 * SECOND_MS;

function requireVerifier<Verifier>(verifier: Verifier | null, store: Store): Verifier {
  if (verifier === null) {
    throw new Error(`The credential group of store="${store}" is not configured`);
  }
  return verifier;
}

/** Sends each call to its store's verifier. A call rejects if that verifier is null. */
export function combineVerifiers(
  appStore: AppStoreVerifier | null,
  googlePlay: GooglePlayVerifier | null,
): ReceiptVerifier {
  function getVerifier(store: Store): AppStoreVerifier | GooglePlayVerifier {
    return requireVerifier(store === 'app-store' ? appStore : googlePlay, store);
  }

  return {
    identifyPurchase: async (receipt) => getVerifier(receipt.store).identifyPurchase(receipt),
    fetchSubscription: async (key) => getVerifier(key.store).fetchSubscription(key),
    identifyNotifiedPurchase: async (signedPayload) =>
      requireVerifier(appStore, 'app-store').identifyNotifiedPurchase(signedPayload),
    acknowledgePurchase: async (key) =>
      requireVerifier(googlePlay, 'google-play').acknowledgePurchase(key),
  };
}

function configureAppStore(config: Config): AppStoreVerifier | null {
  const {
    APP_STORE_KEY_ID: keyId,
    APP_STORE_ISSUER_ID: issuerId,
    APP_STORE_PRIVATE_KEY: privateKey,
    APP_STORE_APP_ID: appAppleId,
    APP_STORE_ROOT_CERTIFICATE: rootCertificate,
  } = config;
  if (!keyId || !issuerId || !privateKey || !appAppleId || !rootCertificate) {
    return null;
  }
  return createAppStoreVerifier({
    productionOrigin: 'https://api.storekit.apple.com',
    sandboxOrigin: 'https://api.storekit-sandbox.apple.com',
    shouldCheckRevocation: true,
    timeoutMs: STORE_TIMEOUT_MS,
    keyId,
    issuerId,
    privateKey,
    appAppleId,
    rootCertificate,
  });
}

function configureGooglePlay(config: Config, clock: Clock): GooglePlayVerifier | null {
  const serviceAccount = config.GOOGLE_PLAY_SERVICE_ACCOUNT;
  if (serviceAccount === undefined) {
    return null;
  }
  const origin = 'https://androidpublisher.googleapis.com';
  return createGooglePlayVerifier({ origin, serviceAccount, timeoutMs: STORE_TIMEOUT_MS }, clock);
}

/** Verifies with the App Store and Google Play, for each credential group that `config` has. */
export function createStoreVerifier(config: Config, clock: Clock): ReceiptVerifier {
  return combineVerifiers(configureAppStore(config), configureGooglePlay(config, clock));
}
