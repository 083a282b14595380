import { expect, it } from 'vitest';

import { enforceRateLimit } from '../../../server/auth/rateLimit';
import { RECEIPT_LIMIT } from '../../../server/billing/billingFeature';
import { combineVerifiers } from '../../../server/billing/stores/storeVerifier';
import { signInUser } from '../../support/signInUser';
import { createTestServer } from '../../support/testServer';
import {
  fetchAccount,
  fetchTier,
  startBillingServer,
  submitReceipt,
} from './support/billingServer';

const UNKNOWN_RECEIPT = { store: 'google-play', token: 'unknown-token' };

it('requires a session', async () => {
  const { api } = await createTestServer();

  expect((await api.post('/purchases/restore', UNKNOWN_RECEIPT)).status).toBe(401);
});

it.each([
  { fault: 'an unknown store', changes: { store: 'other' } },
  { fault: 'a path segment as its token', changes: { token: '..' } },
  { fault: 'an oversized token', changes: { token: 'a'.repeat(16_385) } },
])('refuses a receipt with $fault', async ({ changes }) => {
  const phone = await signInUser(await createTestServer());

  const { data } = await submitReceipt(phone, { ...UNKNOWN_RECEIPT, ...changes });

  expect(data.error.code).toBe('INVALID_INPUT');
});

it('answers STORE_UNAVAILABLE without the credentials of the store', async () => {
  const server = await createTestServer({ receiptVerifier: combineVerifiers(null, null) });

  const { data } = await submitReceipt(await signInUser(server), UNKNOWN_RECEIPT);

  expect(data.error.code).toBe('STORE_UNAVAILABLE');
});

it('limits the receipts of one account', async () => {
  const server = await createTestServer();
  const phone = await signInUser(server);
  for (let index = 0; index < RECEIPT_LIMIT.maxRequestCount; index += 1) {
    await enforceRateLimit(server.context, RECEIPT_LIMIT, phone.user.id);
  }

  expect((await submitReceipt(phone, UNKNOWN_RECEIPT)).status).toBe(429);
});

it('refuses a purchase that belongs to another account', async () => {
  const { server, googlePlay, phone } = await startBillingServer();
  const receipt = googlePlay.setPurchase();
  await submitReceipt(phone, receipt);

  const { data } = await submitReceipt(await signInUser(server), receipt);

  expect(data.error.code).toBe('PURCHASE_ALREADY_OWNED');
});

it('gives a purchase to only one of two accounts that submit it together', async () => {
  const { server, googlePlay, phone } = await startBillingServer();
  const phones = [phone, await signInUser(server)];
  const receipt = googlePlay.setPurchase();

  await Promise.all(phones.map((submitter) => submitReceipt(submitter, receipt)));

  expect((await Promise.all(phones.map(fetchTier))).sort()).toEqual(['free', 'pro']);
});

it('lets another account restore the purchase of a deleted account', async () => {
  const { server, googlePlay, phone } = await startBillingServer();
  const externalAccountIdentifiers = { obfuscatedExternalAccountId: phone.user.id };
  const receipt = googlePlay.setPurchase({ externalAccountIdentifiers });
  await submitReceipt(phone, receipt);
  await phone.api.delete('/account');

  const { data } = await submitReceipt(await signInUser(server), receipt);

  expect(data.user.tier).toBe('pro');
});

it('keeps Pro from one store when a purchase in the other has expired', async () => {
  const { appStore, googlePlay, phone } = await startBillingServer();
  await submitReceipt(phone, await appStore.signReceipt());

  await submitReceipt(phone, googlePlay.setPurchase({ state: 'EXPIRED' }));

  expect(await fetchAccount(phone)).toMatchObject({
    user: { tier: 'pro' },
    subscription: { store: 'app-store' },
  });
});
