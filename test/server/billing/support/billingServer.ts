import { SECOND_MS } from '@nordet/core/time/durations';

import { createAppStoreVerifier } from '../../../../server/billing/stores/appStoreVerifier';
import { createGooglePlayVerifier } from '../../../../server/billing/stores/googlePlayVerifier';
import { combineVerifiers } from '../../../../server/billing/stores/storeVerifier';
import { checkDueSubscriptions } from '../../../../server/billing/subscriptionChecks';
import { serviceAccountSchema } from '../../../../server/credentials/googleServiceAccount';
import { createFakeClock } from '../../../support/fakeClock';
import { signInUser, type SignedInUser } from '../../../support/signInUser';
import { startStubGoogleOAuth } from '../../../support/stubGoogleOAuth';
import { createTestServer } from '../../../support/testServer';
import { startStubAppStore } from './stubAppStore';
import { startStubGooglePlay } from './stubGooglePlay';

export function submitReceipt({ api }: SignedInUser, receipt: object) {
  return api.post('/purchases/restore', receipt);
}

export async function fetchAccount({ api }: SignedInUser) {
  return (await api.get('/account')).data;
}

export async function fetchTier(phone: SignedInUser) {
  return (await fetchAccount(phone)).user.tier;
}

/** Starts the server with the real verifiers on loopback stores, and signs a free user in. */
export async function startBillingServer({ timeoutMs = 30 * SECOND_MS } = {}) {
  const clock = createFakeClock();
  const appStore = await startStubAppStore();
  const oauth = await startStubGoogleOAuth(clock);
  const googlePlay = await startStubGooglePlay(
    (authorization) => authorization === `Bearer access-${oauth.grantedScopes.length}`,
  );
  const serviceAccount = serviceAccountSchema.parse(oauth.serviceAccountJson);
  const receiptVerifier = combineVerifiers(
    createAppStoreVerifier({ ...appStore.options, timeoutMs }),
    createGooglePlayVerifier({ origin: googlePlay.origin, serviceAccount, timeoutMs }, clock),
  );
  const server = await createTestServer({ clock, receiptVerifier });

  return {
    server,
    appStore,
    googlePlay,
    oauth,
    phone: await signInUser(server),
    /** Moves the clock, then runs the checks that have become due. */
    async advanceTime(durationMs: number) {
      clock.advanceTime(durationMs);
      await checkDueSubscriptions(server.context);
    },
  };
}
