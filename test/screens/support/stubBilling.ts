import { TEST_PRODUCTS } from '../../../dev/controls/storeControls';
import type { BillingGateway } from '../../../services/billing/billingGateway';

/** A store with the test prices and no purchases, whose payment sheet is cancelled. */
export function createStubBillingGateway(): jest.Mocked<BillingGateway> {
  return {
    getProducts: jest.fn().mockResolvedValue(TEST_PRODUCTS),
    purchase: jest.fn().mockResolvedValue({ status: 'cancelled' }),
    restore: jest.fn().mockResolvedValue({ status: 'completed', entitlements: [] }),
    getEntitlements: jest.fn().mockResolvedValue([]),
    finishPurchase: jest.fn().mockResolvedValue(undefined),
    onEntitlement: jest.fn().mockReturnValue(jest.fn()),
  };
}
