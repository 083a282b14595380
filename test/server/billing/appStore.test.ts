import { AutoRenewStatus, Environment, Status } from '@apple/app-store-server-library';
import { DAY_MS } from '@nordet/core/time/durations';
import { describe, expect, it } from 'vitest';

import { TEST_NOW_MS } from '../../support/fakeClock';
import { signInUser } from '../../support/signInUser';
import {
  fetchAccount,
  fetchTier,
  startBillingServer,
  submitReceipt,
} from './support/billingServer';
import { createCertificateAuthority } from './support/certificateAuthority';

const NOTIFICATION_PATH = '/purchases/app-store-notifications';

const untrustedAuthority = createCertificateAuthority();

async function startWithSubscriber() {
  const billing = await startBillingServer();
  await submitReceipt(billing.phone, await billing.appStore.signReceipt());
  return billing;
}

describe('a receipt', () => {
  it.each([Environment.PRODUCTION, Environment.SANDBOX])(
    'of the %s environment makes the account Pro',
    async (environment) => {
      const { appStore, phone } = await startBillingServer();
      appStore.transaction.environment = environment;

      const { data } = await submitReceipt(phone, await appStore.signReceipt());

      expect(data).toMatchObject({
        user: { tier: 'pro' },
        subscription: {
          status: 'active',
          plan: 'monthly',
          store: 'app-store',
          expiresAt: '2027-08-12T20:42:00Z',
          willRenew: true,
        },
      });
    },
  );

  it.each([
    { fault: 'an untrusted signer', signer: untrustedAuthority },
    { fault: 'the bundle id of another app', overrides: { bundleId: 'com.example.other' } },
    { fault: 'the Xcode environment', overrides: { environment: Environment.XCODE } },
    { fault: 'an unknown transaction id', overrides: { originalTransactionId: '999' } },
  ])('with $fault is refused', async ({ overrides, signer }) => {
    const { appStore, phone } = await startBillingServer();

    const { data } = await submitReceipt(phone, await appStore.signReceipt(overrides, signer));

    expect(data.error.code).toBe('INVALID_RECEIPT');
  });

  it('that is not a signed transaction is refused', async () => {
    const { phone } = await startBillingServer();

    const { data } = await submitReceipt(phone, { store: 'app-store', token: 'not-a-jws' });

    expect(data.error.code).toBe('INVALID_RECEIPT');
  });

  it('for another product is refused', async () => {
    const { appStore, phone } = await startBillingServer();
    appStore.transaction.productId = 'ca.nordet.app.other';

    const { data } = await submitReceipt(phone, await appStore.signReceipt());

    expect(data.error.code).toBe('INVALID_RECEIPT');
  });

  it('that was signed before a refund leaves the account free', async () => {
    const { appStore, phone } = await startBillingServer();
    const receipt = await appStore.signReceipt();
    appStore.state.status = Status.REVOKED;

    const { data } = await submitReceipt(phone, receipt);

    expect(data.user.tier).toBe('free');
  });

  it('belongs to the account in its appAccountToken', async () => {
    const { server, appStore, phone } = await startBillingServer();
    appStore.transaction.appAccountToken = phone.user.id.toUpperCase();

    await submitReceipt(await signInUser(server), await appStore.signReceipt());

    expect(await fetchTier(phone)).toBe('pro');
  });

  it('is answered with STORE_UNAVAILABLE when the store times out', async () => {
    const { appStore, phone } = await startBillingServer({ timeoutMs: 50 });
    appStore.state.isUnresponsive = true;

    const { data } = await submitReceipt(phone, await appStore.signReceipt());

    expect(data.error.code).toBe('STORE_UNAVAILABLE');
  });

  it('leaves no transaction id in the log of a timeout', async () => {
    const { server, appStore, phone } = await startBillingServer({ timeoutMs: 50 });
    appStore.state.isUnresponsive = true;

    await submitReceipt(phone, await appStore.signReceipt());

    const failureLine = server.logLines.find((line) => line.includes('verification failed'));
    expect(failureLine).not.toContain(appStore.transaction.originalTransactionId);
  });
});

describe('the check at expiry', () => {
  it('follows a renewal', async () => {
    const { appStore, phone, advanceTime } = await startWithSubscriber();
    appStore.transaction.expiresDate = TEST_NOW_MS + 60 * DAY_MS;

    await advanceTime(30 * DAY_MS);

    expect((await fetchAccount(phone)).subscription.expiresAt).toBe('2027-09-11T20:42:00Z');
  });

  it('keeps Pro until the end of the grace period', async () => {
    const { appStore, phone, advanceTime } = await startWithSubscriber();
    appStore.state.status = Status.BILLING_GRACE_PERIOD;
    appStore.renewal.gracePeriodExpiresDate = TEST_NOW_MS + 46 * DAY_MS;

    await advanceTime(40 * DAY_MS);

    expect(await fetchAccount(phone)).toMatchObject({
      user: { tier: 'pro' },
      subscription: { status: 'grace', expiresAt: '2027-08-28T20:42:00Z' },
    });
  });

  it.each(['EXPIRED', 'BILLING_RETRY', 'REVOKED'] as const)(
    'ends Pro on the status %s',
    async (statusName) => {
      const { appStore, phone, advanceTime } = await startWithSubscriber();
      appStore.state.status = Status[statusName];

      await advanceTime(30 * DAY_MS);

      expect(await fetchAccount(phone)).toMatchObject({
        user: { tier: 'free' },
        subscription: { status: 'expired' },
      });
    },
  );

  it('keeps Pro while the store is down', async () => {
    const { appStore, phone, advanceTime } = await startWithSubscriber();
    appStore.state.isDown = true;

    await advanceTime(40 * DAY_MS);

    expect(await fetchTier(phone)).toBe('pro');
  });
});

describe('a server notification', () => {
  it('of a refund ends Pro at once', async () => {
    const { server, appStore, phone } = await startWithSubscriber();
    appStore.state.status = Status.REVOKED;

    await server.api.post(NOTIFICATION_PATH, await appStore.signNotification('REFUND'));

    expect(await fetchTier(phone)).toBe('free');
  });

  it('of a refund of a past period keeps Pro', async () => {
    const { server, appStore, phone } = await startWithSubscriber();

    await server.api.post(NOTIFICATION_PATH, await appStore.signNotification('REFUND'));

    expect(await fetchTier(phone)).toBe('pro');
  });

  it('of a cancellation keeps the paid period', async () => {
    const { server, appStore, phone } = await startWithSubscriber();
    appStore.renewal.autoRenewStatus = AutoRenewStatus.OFF;
    const notification = await appStore.signNotification('DID_CHANGE_RENEWAL_STATUS');

    await server.api.post(NOTIFICATION_PATH, notification);

    expect(await fetchAccount(phone)).toMatchObject({
      user: { proExpiresAt: '2027-08-12T20:42:00Z' },
      subscription: { status: 'active', willRenew: false },
    });
  });

  it.each([Environment.PRODUCTION, Environment.SANDBOX])(
    'of the %s environment completes a purchase that the app never sent',
    async (environment) => {
      const { server, appStore, phone } = await startBillingServer();
      Object.assign(appStore.transaction, { environment, appAccountToken: phone.user.id });

      await server.api.post(NOTIFICATION_PATH, await appStore.signNotification('SUBSCRIBED'));

      expect(await fetchTier(phone)).toBe('pro');
    },
  );

  it('without a transaction is accepted', async () => {
    const { server, appStore } = await startBillingServer();

    const response = await server.api.post(
      NOTIFICATION_PATH,
      await appStore.signNotification('TEST'),
    );

    expect(response.status).toBe(200);
  });

  it('with an untrusted signer is refused', async () => {
    const { server, appStore } = await startBillingServer();
    const notification = await appStore.signNotification('SUBSCRIBED', untrustedAuthority);

    expect((await server.api.post(NOTIFICATION_PATH, notification)).status).toBe(400);
  });

  it('is answered with 503 while the store is down, so that the store sends it again', async () => {
    const { server, appStore } = await startBillingServer();
    appStore.state.isDown = true;
    const notification = await appStore.signNotification('DID_RENEW');

    expect((await server.api.post(NOTIFICATION_PATH, notification)).status).toBe(503);
  });
});
