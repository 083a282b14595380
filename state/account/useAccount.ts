import {
  applyAccountChanges,
  type Account,
  type AccountChanges,
} from '@nordet/core/account/account';
import type { Tier } from '@nordet/core/account/tier';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import type { ApiClient } from '../../services/api/apiClient';
import { createSessionApi } from '../../services/api/sessionApi';
import { useRuntime } from '../runtime/runtimeContext';
import { selectTier } from './accountStore';

/** Returns the account with this phone's unsent changes, or null when signed out. */
export function useAccount(): Account | null {
  const session = useStore(useRuntime().accountStore, (state) => state.session);
  return useMemo(
    () => session && applyAccountChanges(session.account, session.pendingChanges),
    [session],
  );
}

/** Returns the tier that the server last reported, or "free" when signed out. */
export function useTier(): Tier {
  return useStore(useRuntime().accountStore, selectTier);
}

export function useSessionToken(): string | null {
  return useStore(useRuntime().accountStore, ({ session }) => session?.token ?? null);
}

/** Returns a client for the account's routes, or null when signed out. A 401 signs the user out. */
export function useSessionApi(): ApiClient | null {
  const { api } = useRuntime();
  const token = useSessionToken();
  return useMemo(() => (token === null ? null : createSessionApi(api, token)), [api, token]);
}

export function useIsSessionLost(): boolean {
  return useStore(useRuntime().accountStore, (state) => state.isSessionLost);
}

/** The returned function applies `changes` at once, and rejects only if they cannot be stored. */
export function useAccountChange(): (changes: AccountChanges) => Promise<void> {
  const { accountStore, syncStore } = useRuntime();
  return useCallback(
    (changes) => {
      const storageWrite = accountStore.getState().addPendingChanges(changes);
      void syncStore.getState().requestSync();
      return storageWrite;
    },
    [accountStore, syncStore],
  );
}
