import { generateKeyPairSync } from 'node:crypto';

import {
  APIError,
  AutoRenewStatus,
  Environment,
  Status,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { DAY_MS } from '@nordet/core/time/durations';
import express from 'express';
import { jwtVerify } from 'jose';
import { onTestFinished } from 'vitest';

import { startLoopbackListener } from '../../../../dev/server/loopback';
import { TEST_NOW_MS } from '../../../support/fakeClock';
import { createCertificateAuthority } from './certificateAuthority';

const ISSUER_ID = 'test-issuer';
const APP_APPLE_ID = 1234;

const authority = createCertificateAuthority();
const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** Serves the subscription status API for one monthly subscription, which ends in 30 days. */
export async function startStubAppStore() {
  const transaction: JWSTransactionDecodedPayload = {
    bundleId: 'ca.nordet.app',
    environment: Environment.PRODUCTION,
    originalTransactionId: '2000000123',
    productId: 'ca.nordet.app.pro.monthly',
    expiresDate: TEST_NOW_MS + 30 * DAY_MS,
  };
  const renewal: JWSRenewalInfoDecodedPayload = { autoRenewStatus: AutoRenewStatus.ON };
  const state = { status: Status.ACTIVE, isDown: false, isUnresponsive: false };

  const app = express();
  app.get('/:environment/inApps/v1/subscriptions/:id', async ({ headers, params }, response) => {
    await jwtVerify(String(headers.authorization).replace('Bearer ', ''), apiKey.publicKey, {
      issuer: ISSUER_ID,
      audience: 'appstoreconnect-v1',
    });
    const { environment, originalTransactionId } = transaction;
    if (state.isDown) {
      response.status(500).json({ errorCode: APIError.GENERAL_INTERNAL_RETRYABLE });
    } else if (params.environment !== environment || params.id !== originalTransactionId) {
      response.status(404).json({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND });
    } else if (!state.isUnresponsive) {
      const lastTransaction = {
        originalTransactionId,
        status: state.status,
        signedTransactionInfo: await authority.signPayload(transaction),
        signedRenewalInfo: await authority.signPayload({ environment, ...renewal }),
      };
      response.json({ data: [{ lastTransactions: [lastTransaction] }] });
    }
  });
  const { url, closeListener } = await startLoopbackListener(app, 0);
  onTestFinished(closeListener);

  return {
    state,
    transaction,
    renewal,
    options: {
      productionOrigin: `${url}/Production`,
      sandboxOrigin: `${url}/Sandbox`,
      keyId: 'TESTKEY123',
      issuerId: ISSUER_ID,
      privateKey: apiKey.privateKey,
      appAppleId: APP_APPLE_ID,
      rootCertificate: authority.rootCertificate,
      shouldCheckRevocation: false,
    },
    async signReceipt(overrides: JWSTransactionDecodedPayload = {}, signer = authority) {
      return {
        store: 'app-store',
        token: await signer.signPayload({ ...transaction, ...overrides }),
      };
    },
    async signNotification(notificationType: string, signer = authority) {
      const { bundleId, environment } = transaction;
      const data = {
        bundleId,
        environment,
        appAppleId: environment === Environment.PRODUCTION ? APP_APPLE_ID : undefined,
        signedTransactionInfo:
          notificationType === 'TEST' ? undefined : await signer.signPayload(transaction),
      };
      return { signedPayload: await signer.signPayload({ notificationType, data }) };
    },
  };
}
