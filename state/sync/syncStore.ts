import type { Account, AccountChanges } from '@nordet/core/account/account';
import { applyQuietHoursChanges } from '@nordet/core/account/quietHours';
import { applyBriefChanges } from '@nordet/core/brief/briefSettings';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import {
  fetchAccount,
  patchAccount,
  putBriefSettings,
  putQuietHours,
  revokeSession,
} from '../../services/account/accountRequests';
import type { ApiClient } from '../../services/api/apiClient';
import { hasStatusCode } from '../../services/api/apiError';
import { createSessionApi } from '../../services/api/sessionApi';
import type { AccountState } from '../account/accountStore';
import type { PlacesState } from '../places/placesStore';
import { syncPlaces } from './syncPlaces';

export interface SyncState {
  isSyncing: boolean;
  /** The result of the last finished sync. */
  hasFailed: boolean;
  /** Never rejects. Resolves after a sync that started no earlier than the call. */
  requestSync(): Promise<void>;
}

interface SyncOptions {
  api: ApiClient;
  accountStore: StoreApi<AccountState>;
  placesStore: StoreApi<PlacesState>;
}

async function revokeSignedOutSessions({ api, accountStore }: SyncOptions): Promise<void> {
  const { signedOutTokens, removeSignedOutToken } = accountStore.getState();
  for (const token of signedOutTokens) {
    try {
      await revokeSession(createSessionApi(api, token));
    } catch (error) {
      if (!hasStatusCode(error, 401)) {
        throw error;
      }
    }
    await removeSignedOutToken(token);
  }
}

async function exchangeAccount(
  sessionApi: ApiClient,
  { quietHours: quietHoursChanges, morningBrief: briefChanges, ...userChanges }: AccountChanges,
): Promise<Account> {
  const hasUserChanges = Object.keys(userChanges).length > 0;
  const account = hasUserChanges
    ? await patchAccount(sessionApi, userChanges)
    : await fetchAccount(sessionApi);
  let { quietHours, morningBrief } = account;
  if (quietHoursChanges !== undefined) {
    quietHours = await putQuietHours(
      sessionApi,
      applyQuietHoursChanges(quietHours, quietHoursChanges),
    );
  }
  // After a lapse the server refuses this change, so it is dropped.
  if (briefChanges !== undefined && account.user.tier === 'pro') {
    morningBrief = await putBriefSettings(
      sessionApi,
      applyBriefChanges(morningBrief, briefChanges),
    );
  }
  return { ...account, quietHours, morningBrief };
}

async function syncSession({ api, accountStore, placesStore }: SyncOptions): Promise<void> {
  const { session, confirmSync } = accountStore.getState();
  if (session === null) {
    return;
  }
  const sessionApi = createSessionApi(api, session.token);
  const account = await exchangeAccount(sessionApi, session.pendingChanges);
  await confirmSync(session, account);
  await syncPlaces({ sessionApi, user: account.user, placesStore, generateId: randomUUID });
}

export function createSyncStore(options: SyncOptions): StoreApi<SyncState> {
  let lastSync = Promise.resolve();
  let isSyncQueued = false;

  return createStore<SyncState>((set) => {
    async function runSync(): Promise<void> {
      isSyncQueued = false;
      set({ isSyncing: true });
      const results = await Promise.allSettled([
        revokeSignedOutSessions(options),
        syncSession(options),
      ]);
      set({ isSyncing: false, hasFailed: results.some(({ status }) => status === 'rejected') });
    }

    return {
      // Every launch syncs, and the first screen renders before that starts.
      isSyncing: true,
      hasFailed: false,
      requestSync() {
        if (!isSyncQueued) {
          isSyncQueued = true;
          lastSync = lastSync.then(runSync);
        }
        return lastSync;
      },
    };
  });
}
