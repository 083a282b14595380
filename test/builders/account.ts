import type { Account } from '@nordet/core/account/account';
import type { User } from '@nordet/core/account/user';
import { NO_SUBSCRIPTION } from '@nordet/core/billing/subscription';

import { TEST_NOW } from '../support/fakeClock';

/** Builds a free English account. */
export function buildAccount(
  userOverrides: Partial<User> = {},
  overrides: Partial<Account> = {},
): Account {
  return {
    user: {
      id: '5f0c2c0e-7a55-4a0b-9d0e-1b7c3e6f8a21',
      email: 'marie@example.com',
      locale: 'en',
      tier: 'free',
      proExpiresAt: null,
      interestProfile: null,
      analyticsConsent: false,
      createdAt: TEST_NOW,
      ...userOverrides,
    },
    quietHours: null,
    morningBrief: null,
    subscription: NO_SUBSCRIPTION,
    ...overrides,
  };
}
