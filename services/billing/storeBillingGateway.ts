import { requireNativeModule } from 'expo';

import type { BillingGateway } from './billingGateway';

export const storeBillingGateway: BillingGateway = {
  getProducts: async () => requireNativeModule<BillingGateway>('StoreBilling').getProducts(),
};
