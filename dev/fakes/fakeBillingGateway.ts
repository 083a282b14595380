import type { BillingGateway } from '../../services/billing/billingGateway';

export function createFakeBillingGateway(): BillingGateway {
  return {
    getProducts: async () => [
      { plan: 'yearly', displayPrice: '$19.99', priceMicros: 19_990_000 },
      { plan: 'monthly', displayPrice: '$2.99', priceMicros: 2_990_000 },
    ],
  };
}
