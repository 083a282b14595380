import { expect, it } from 'vitest';

import { INITIAL_STORE_STATE, type StoreEvent } from '../../../dev/controls/storeControls';
import { createFakeReceiptVerifier } from '../../../dev/store/fakeReceiptVerifier';
import { applyStoreEvent, createPendingPurchase } from '../../../dev/store/testPurchases';
import { VANCOUVER } from '../../builders/points';
import { buildSavedPlace, HOME } from '../../builders/savedPlace';
import { TEST_NOW_MS } from '../../support/fakeClock';
import { signInDevice } from '../../support/signInDevice';
import {
  createNotificationServer,
  savePlaces,
  WIND_WARNING,
} from '../notifications/notificationServer';

const DISTANT_PLACES = Array.from({ length: 3 }, () => buildSavedPlace(VANCOUVER));

/** Starts a server with a subscriber whose fourth place is HOME. */
async function startWithFourPlaces() {
  let purchase = createPendingPurchase({ plan: 'monthly', purchaserId: null }, TEST_NOW_MS);
  const server = await createNotificationServer({
    receiptVerifier: createFakeReceiptVerifier(() => ({
      ...INITIAL_STORE_STATE,
      purchases: [purchase],
    })),
  });
  const phone = await signInDevice(server);

  async function applyEvent(event: StoreEvent) {
    purchase = applyStoreEvent(purchase, event, TEST_NOW_MS);
    await phone.api.post('/purchases/restore', { store: 'app-store', token: purchase.token });
  }

  await applyEvent('approve');
  await savePlaces(phone, [...DISTANT_PLACES, HOME]);
  return { server, phone, applyEvent };
}

it('notifies a fourth place during grace', async () => {
  const { server, applyEvent } = await startWithFourPlaces();
  await applyEvent('grace');

  await server.publishAlerts([WIND_WARNING]);

  expect(server.listTitles()).toHaveLength(1);
});

it('does not notify a fourth place after a lapse', async () => {
  const { server, applyEvent } = await startWithFourPlaces();
  await applyEvent('lapse');

  await server.publishAlerts([WIND_WARNING]);

  expect(server.listTitles()).toEqual([]);
});

it('notifies a lapsed place again after a renewal', async () => {
  const { server, applyEvent } = await startWithFourPlaces();
  await applyEvent('lapse');
  await applyEvent('renew');

  await server.publishAlerts([WIND_WARNING]);

  expect(server.listTitles()).toHaveLength(1);
});

it('notifies a lapsed place again once the list is trimmed', async () => {
  const { server, phone, applyEvent } = await startWithFourPlaces();
  await applyEvent('lapse');
  await savePlaces(phone, [...DISTANT_PLACES.slice(1), HOME]);

  await server.publishAlerts([WIND_WARNING]);

  expect(server.listTitles()).toHaveLength(1);
});
