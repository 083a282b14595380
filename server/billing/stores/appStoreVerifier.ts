import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { APPLICATION_ID } from '@nordet/core/billing/products';

import { InvalidReceiptError, type PurchaseKey, type ReceiptVerifier } from '../receiptVerifier';
import { AppStoreClient, type AppStoreClientOptions } from './appStoreClient';
import { parseAppStoreSubscription } from './appStoreSubscription';

/** How the production verifier refuses a sandbox transaction and a sandbox notification. */
const SANDBOX_STATUSES = [
  VerificationStatus.INVALID_ENVIRONMENT,
  VerificationStatus.INVALID_APP_IDENTIFIER,
];

export interface AppStoreOptions extends AppStoreClientOptions {
  productionOrigin: string;
  sandboxOrigin: string;
  appAppleId: number;
  rootCertificate: Buffer;
  /** Checks the signing certificates with their issuer's OCSP responder. */
  shouldCheckRevocation: boolean;
}

export type AppStoreVerifier = Omit<ReceiptVerifier, 'acknowledgePurchase'>;

interface EnvironmentClients {
  client: AppStoreClient;
  verifier: SignedDataVerifier;
}

function createClients(
  origin: string,
  environment: Environment,
  options: AppStoreOptions,
): EnvironmentClients {
  return {
    client: new AppStoreClient(origin, environment, options),
    verifier: new SignedDataVerifier(
      [options.rootCertificate],
      options.shouldCheckRevocation,
      environment,
      APPLICATION_ID,
      options.appAppleId,
    ),
  };
}

function throwVerificationError(error: unknown): never {
  if (!(error instanceof VerificationException)) {
    throw error;
  }
  const message = `App Store signature check failed with status=${VerificationStatus[error.status]}`;
  const isRetryable = error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
  throw isRetryable ? new Error(message) : new InvalidReceiptError(message);
}

export function createAppStoreVerifier(options: AppStoreOptions): AppStoreVerifier {
  // The library's other environments skip the signature check.
  const production = createClients(options.productionOrigin, Environment.PRODUCTION, options);
  const sandbox = createClients(options.sandboxOrigin, Environment.SANDBOX, options);

  /** App Review and TestFlight send sandbox purchases to the production server. */
  function verifySignedData<Payload>(
    decodePayload: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload> {
    return decodePayload(production.verifier)
      .catch((error) => {
        if (error instanceof VerificationException && SANDBOX_STATUSES.includes(error.status)) {
          return decodePayload(sandbox.verifier);
        }
        throw error;
      })
      .catch(throwVerificationError);
  }

  async function identifyTransaction(signedTransaction: string): Promise<PurchaseKey> {
    const { originalTransactionId, environment } = await verifySignedData((verifier) =>
      verifier.verifyAndDecodeTransaction(signedTransaction),
    );
    if (originalTransactionId === undefined) {
      throw new InvalidReceiptError('The signed transaction has no originalTransactionId');
    }
    const isSandbox = environment === Environment.SANDBOX;
    return { store: 'app-store', originalTransactionId, isSandbox };
  }

  return {
    identifyPurchase: ({ token }) => identifyTransaction(token),
    async identifyNotifiedPurchase(signedPayload) {
      const { data } = await verifySignedData((verifier) =>
        verifier.verifyAndDecodeNotification(signedPayload),
      );
      return data?.signedTransactionInfo ? identifyTransaction(data.signedTransactionInfo) : null;
    },
    async fetchSubscription(key) {
      const { client, verifier } = key.isSandbox ? sandbox : production;
      const items = await client.fetchLastTransactions(key.originalTransactionId);
      const statusItem = items.find(
        ({ originalTransactionId }) => originalTransactionId === key.originalTransactionId,
      );
      return parseAppStoreSubscription(key, statusItem, verifier);
    },
  };
}
