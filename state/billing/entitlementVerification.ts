import type { ApiClient } from '../../services/api/apiClient';
import { hasStatusCode } from '../../services/api/apiError';
import { createSessionApi } from '../../services/api/sessionApi';
import type { BillingGateway, Entitlement } from '../../services/billing/billingGateway';
import { postReceipt } from '../../services/billing/receiptRequest';
import { selectTier } from '../account/accountStore';
import type { Runtime } from '../runtime/runtime';

/** In order of precedence. "unverified" is the only outcome that a retry can change. */
const VERIFICATION_OUTCOMES = [
  'subscribed',
  'unverified',
  'already-owned',
  'refused',
  'not-found',
] as const;
export type VerificationOutcome = (typeof VERIFICATION_OUTCOMES)[number];

async function verifyEntitlement(
  sessionApi: ApiClient,
  billing: BillingGateway,
  entitlement: Entitlement,
): Promise<VerificationOutcome> {
  try {
    const { user } = await postReceipt(sessionApi, entitlement.receipt);
    // The store reports the purchase as unfinished again if this fails.
    await billing.finishPurchase(entitlement).catch(() => undefined);
    return user.tier === 'pro' ? 'subscribed' : 'not-found';
  } catch (error) {
    if (hasStatusCode(error, 409)) {
      return 'already-owned';
    }
    return hasStatusCode(error, 400) ? 'refused' : 'unverified';
  }
}

/** Sends `entitlements` to the server, then syncs the tier that it has set. Never rejects. */
export async function verifyEntitlements(
  { api, accountStore, syncStore }: Runtime,
  billing: BillingGateway,
  entitlements: Entitlement[],
): Promise<VerificationOutcome> {
  const { session } = accountStore.getState();
  if (entitlements.length === 0) {
    return 'not-found';
  }
  if (session === null) {
    return 'unverified';
  }
  const sessionApi = createSessionApi(api, session.token);
  const outcomes = await Promise.all(
    entitlements.map((entitlement) => verifyEntitlement(sessionApi, billing, entitlement)),
  );
  const outcome = VERIFICATION_OUTCOMES.find((name) => outcomes.includes(name)) ?? 'not-found';
  if (outcome !== 'subscribed') {
    return outcome;
  }
  await syncStore.getState().requestSync();
  return selectTier(accountStore.getState()) === 'pro' ? 'subscribed' : 'unverified';
}
