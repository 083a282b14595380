import { DAY_MS, MINUTE_MS } from '@nordet/core/time/durations';
import { describe, expect, it } from 'vitest';

import { TEST_NOW_MS } from '../../support/fakeClock';
import { signInUser } from '../../support/signInUser';
import {
  fetchAccount,
  fetchTier,
  startBillingServer,
  submitReceipt,
} from './support/billingServer';
import { PLAY_TOKEN } from './support/stubGooglePlay';

async function startWithSubscriber() {
  const billing = await startBillingServer();
  await submitReceipt(billing.phone, billing.googlePlay.setPurchase());
  return billing;
}

describe('a purchase token', () => {
  it.each([
    { state: 'ACTIVE', tier: 'pro', status: 'active' },
    { state: 'CANCELED', tier: 'pro', status: 'active' },
    { state: 'IN_GRACE_PERIOD', tier: 'pro', status: 'grace' },
    { state: 'ON_HOLD', tier: 'free', status: 'expired' },
    { state: 'PAUSED', tier: 'free', status: 'expired' },
    { state: 'EXPIRED', tier: 'free', status: 'expired' },
  ])('in the state $state gives the tier $tier', async ({ state, tier, status }) => {
    const { googlePlay, phone } = await startBillingServer();

    const { data } = await submitReceipt(phone, googlePlay.setPurchase({ state }));

    expect(data).toMatchObject({ user: { tier }, subscription: { status } });
  });

  it.each([
    { fault: 'a pending payment', fields: { state: 'PENDING' } },
    { fault: 'another product', fields: { productId: 'other_product' } },
  ])('for $fault is refused', async ({ fields }) => {
    const { googlePlay, phone } = await startBillingServer();

    const { data } = await submitReceipt(phone, googlePlay.setPurchase(fields));

    expect(data.error.code).toBe('INVALID_RECEIPT');
  });

  it.each([
    { statusCode: 404, expectedCode: 'INVALID_RECEIPT' },
    { statusCode: 403, expectedCode: 'STORE_UNAVAILABLE' },
    { statusCode: 503, expectedCode: 'STORE_UNAVAILABLE' },
  ])(
    'gets $expectedCode when the store answers $statusCode',
    async ({ statusCode, expectedCode }) => {
      const { googlePlay, phone } = await startBillingServer();
      googlePlay.state.queryStatusCode = statusCode;

      const { data } = await submitReceipt(phone, googlePlay.setPurchase());

      expect(data.error.code).toBe(expectedCode);
    },
  );

  it('is queried with the publisher scope', async () => {
    const { oauth } = await startWithSubscriber();

    expect(oauth.grantedScopes).toEqual(['https://www.googleapis.com/auth/androidpublisher']);
  });
});

describe('the acknowledgement', () => {
  it('is sent once', async () => {
    const { googlePlay, phone } = await startWithSubscriber();

    await submitReceipt(phone, googlePlay.setPurchase());

    expect(googlePlay.acknowledgedTokens).toEqual([PLAY_TOKEN]);
  });

  it('is retried a minute after a failure', async () => {
    const { googlePlay, phone, advanceTime } = await startBillingServer();
    googlePlay.state.acknowledgementStatusCode = 503;
    await submitReceipt(phone, googlePlay.setPurchase());
    googlePlay.state.acknowledgementStatusCode = 204;

    await advanceTime(MINUTE_MS);

    expect(googlePlay.acknowledgedTokens).toEqual([PLAY_TOKEN]);
  });
});

describe('a later check', () => {
  it('follows a renewal', async () => {
    const { googlePlay, phone, advanceTime } = await startWithSubscriber();
    googlePlay.setPurchase({ expiresAtMs: TEST_NOW_MS + 60 * DAY_MS });

    await advanceTime(30 * DAY_MS);

    expect((await fetchAccount(phone)).subscription.expiresAt).toBe('2027-09-11T20:42:00Z');
  });

  it('ends Pro within a day of a refund', async () => {
    const { googlePlay, phone, advanceTime } = await startWithSubscriber();
    googlePlay.setPurchase({ state: 'EXPIRED', expiresAtMs: TEST_NOW_MS });

    await advanceTime(DAY_MS);

    expect(await fetchTier(phone)).toBe('free');
  });

  it('restores Pro when a payment on hold recovers', async () => {
    const { googlePlay, phone, advanceTime } = await startBillingServer();
    await submitReceipt(
      phone,
      googlePlay.setPurchase({ state: 'ON_HOLD', expiresAtMs: TEST_NOW_MS }),
    );
    googlePlay.setPurchase();

    await advanceTime(DAY_MS);

    expect(await fetchTier(phone)).toBe('pro');
  });

  it('keeps Pro while the store is down', async () => {
    const { googlePlay, phone, advanceTime } = await startWithSubscriber();
    googlePlay.state.queryStatusCode = 503;

    await advanceTime(40 * DAY_MS);

    expect(await fetchTier(phone)).toBe('pro');
  });

  it('keeps the paid period of a token that the store no longer knows', async () => {
    const { googlePlay, phone, advanceTime } = await startWithSubscriber();
    googlePlay.state.queryStatusCode = 404;

    await advanceTime(DAY_MS);

    expect((await fetchAccount(phone)).user.proExpiresAt).toBe('2027-08-12T20:42:00Z');
  });

  it('does not renew an unknown token during a later outage', async () => {
    const { googlePlay, phone, advanceTime } = await startWithSubscriber();
    googlePlay.state.queryStatusCode = 404;
    await advanceTime(30 * DAY_MS);
    googlePlay.state.queryStatusCode = 503;

    await advanceTime(DAY_MS);

    expect(await fetchTier(phone)).toBe('free');
  });
});

describe('a new token', () => {
  it('retires the token that it replaces', async () => {
    const { googlePlay, phone } = await startWithSubscriber();
    const fields = { state: 'EXPIRED', linkedPurchaseToken: PLAY_TOKEN };
    await submitReceipt(phone, googlePlay.setPurchase(fields, 'new-token'));

    const { data } = await submitReceipt(phone, googlePlay.setPurchase());

    expect(data.user.tier).toBe('free');
  });

  it('from a sign-up in the Play Store belongs to the owner of the expired token', async () => {
    const { server, googlePlay, phone } = await startBillingServer();
    await submitReceipt(phone, googlePlay.setPurchase({ state: 'EXPIRED' }));
    const fields = { outOfAppPurchaseContext: { expiredPurchaseToken: PLAY_TOKEN } };

    await submitReceipt(await signInUser(server), googlePlay.setPurchase(fields, 'new-token'));

    expect(await fetchTier(phone)).toBe('pro');
  });
});
