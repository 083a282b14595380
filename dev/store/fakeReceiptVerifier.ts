import {
  InvalidReceiptError,
  type PurchaseKey,
  type ReceiptVerifier,
} from '../../server/billing/receiptVerifier';
import { INITIAL_STORE_STATE, type StoreState } from '../controls/storeControls';

export function getPurchaseKey(token: string): PurchaseKey {
  return { store: 'app-store', originalTransactionId: token, isSandbox: true };
}

/** Answers from the test store's state. By default, that store has no purchases. */
export function createFakeReceiptVerifier(
  getState: () => StoreState = () => INITIAL_STORE_STATE,
): ReceiptVerifier {
  return {
    identifyPurchase: async ({ token }) => getPurchaseKey(token),
    identifyNotifiedPurchase: async (token) => getPurchaseKey(token),
    acknowledgePurchase: async () => undefined,
    async fetchSubscription(key) {
      const { isVerificationAvailable, purchases } = getState();
      if (!isVerificationAvailable) {
        throw new Error('The test store has isVerificationAvailable=false');
      }
      const purchase = purchases.find(({ token }) => token === key.originalTransactionId);
      if (purchase === undefined || purchase.status === 'pending') {
        throw new InvalidReceiptError('The test store has no paid purchase with this token');
      }
      const { plan, status, expiresAtMs, willRenew, purchaserId } = purchase;
      return {
        ...key,
        plan,
        status,
        expiresAtMs,
        willRenew,
        purchaserId,
        replacedTransactionId: null,
        needsAcknowledgement: false,
      };
    },
  };
}
