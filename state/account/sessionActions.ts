import type { CodeSubmission } from '@nordet/core/account/signIn';
import { NO_SUBSCRIPTION } from '@nordet/core/billing/subscription';

import { requestAccountDeletion, verifyCode } from '../../services/account/accountRequests';
import { createSessionApi } from '../../services/api/sessionApi';
import type { Runtime } from '../runtime/runtime';

/** A language or profile chosen on this phone replaces the account's. */
export async function signIn(runtime: Runtime, submission: CodeSubmission): Promise<void> {
  const { token, user } = await verifyCode(runtime.api, submission);
  const { language, interestProfile } = runtime.settingsStore.getState();
  await runtime.accountStore.getState().startSession({
    token,
    account: { user, quietHours: null, morningBrief: null, subscription: NO_SUBSCRIPTION },
    pendingChanges: {
      ...(language !== 'system' && { locale: language }),
      ...(interestProfile !== null && { interestProfile }),
    },
  });
  void runtime.syncStore.getState().requestSync();
}

/** Works offline: the server learns of it at the next successful sync. */
export async function signOut({ accountStore, syncStore }: Runtime): Promise<void> {
  await accountStore.getState().endSession('sign-out');
  void syncStore.getState().requestSync();
}

/** Rejects and changes nothing unless the server confirms. The places stay on the phone. */
export async function deleteAccount({ api, accountStore, placesStore }: Runtime): Promise<void> {
  const { session, endSession } = accountStore.getState();
  if (session === null) {
    throw new Error('deleteAccount requires a session');
  }
  await requestAccountDeletion(createSessionApi(api, session.token));
  await endSession('deletion');
  await placesStore
    .getState()
    .updateList(({ places }) => ({ places, userId: null, pendingEdits: [] }))
    .catch((error) => console.warn('Failed to clear place_sync', error));
}
