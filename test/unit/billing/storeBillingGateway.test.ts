import { expect, it, vi } from 'vitest';

import {
  createStoreBillingGateway,
  type StoreBillingModule,
} from '../../../services/billing/storeBillingGateway';
import { buildEntitlement } from '../../builders/subscription';

const PRICE = { displayPrice: '19,99 $', priceMicros: 19_990_000 };

function createNativeModule(overrides: Partial<StoreBillingModule> = {}): StoreBillingModule {
  const entitlements = [{ transactionId: '1', token: 'token-1', isFinished: false }];
  return {
    getOffers: async () => [],
    purchase: vi.fn().mockResolvedValue({ status: 'completed', entitlements }),
    restore: async () => ({ status: 'completed', entitlements }),
    getEntitlements: async () => entitlements,
    addListener: vi.fn(),
    ...overrides,
  };
}

it.each([
  { store: 'app-store', ids: { productId: 'ca.nordet.app.pro.yearly' } },
  { store: 'google-play', ids: { productId: 'nordet_pro', basePlanId: 'yearly' } },
] as const)('lists only the known plans of $store', async ({ store, ids }) => {
  const unknownOffer = { ...PRICE, productId: 'nordet_pro', basePlanId: 'weekly' };
  const getOffers = async () => [unknownOffer, { ...PRICE, ...ids }];
  const gateway = createStoreBillingGateway(createNativeModule({ getOffers }), store);

  expect(await gateway.getProducts()).toEqual([{ plan: 'yearly', ...PRICE }]);
});

it.each([
  { store: 'app-store', productId: 'ca.nordet.app.pro.monthly' },
  { store: 'google-play', productId: 'nordet_pro' },
] as const)('buys $productId from $store', async ({ store, productId }) => {
  const nativeModule = createNativeModule();

  await createStoreBillingGateway(nativeModule, store).purchase('monthly', 'user-1');

  expect(nativeModule.purchase).toHaveBeenCalledWith(productId, 'monthly', 'user-1');
});

it('names the store in each receipt', async () => {
  const gateway = createStoreBillingGateway(createNativeModule(), 'google-play');

  expect(await gateway.restore()).toMatchObject({
    entitlements: [{ receipt: { store: 'google-play', token: 'token-1' } }],
  });
});

it('finishes an App Store transaction by its id', async () => {
  const finishTransaction = vi.fn();
  const gateway = createStoreBillingGateway(createNativeModule({ finishTransaction }), 'app-store');

  await gateway.finishPurchase(buildEntitlement({ transactionId: '42' }));

  expect(finishTransaction).toHaveBeenCalledWith('42');
});
