import { PLACE_LIMITS } from '@nordet/core/places/placeLimits';
import { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import { createAnalytics, type Analytics } from '../../services/analytics/analytics';
import { createApiClient, type ApiClient } from '../../services/api/apiClient';
import { ApiError } from '../../services/api/apiError';
import type { Services } from '../../services/services';
import { migrateDatabase } from '../../services/storage/migrations';
import { loadResponseCache, type ResponseCache } from '../../services/storage/responseCache';
import { loadSettings, type Settings } from '../../services/storage/settingsStorage';
import {
  loadAccountStore,
  selectConsentingToken,
  selectTier,
  type AccountState,
} from '../account/accountStore';
import { loadPlacesStore, type PlacesState } from '../places/placesStore';
import { createSyncStore, type SyncState } from '../sync/syncStore';
import { loadClockStore, type ClockState } from '../time/clockStore';

/** The clients and stores that live as long as the app, loaded before its first screen. */
export interface Runtime {
  api: ApiClient;
  analytics: Analytics;
  queryClient: QueryClient;
  responseCache: ResponseCache;
  clockStore: StoreApi<ClockState>;
  settingsStore: StoreApi<Settings>;
  placesStore: StoreApi<PlacesState>;
  /** The selected place's id. It is not stored, so a launch shows the user's own warnings. */
  selectionStore: StoreApi<string | null>;
  accountStore: StoreApi<AccountState>;
  syncStore: StoreApi<SyncState>;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // A request made offline must fail, not wait, so that its screen can say so.
        networkMode: 'always',
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        // The first request after the app resumes often meets a closed socket.
        retry: (failureCount, error) =>
          failureCount === 0 && error instanceof ApiError && error.code === 'NETWORK',
      },
      mutations: { networkMode: 'always' },
    },
  });
}

function bindPlaceLimitToTier(
  placesStore: StoreApi<PlacesState>,
  accountStore: StoreApi<AccountState>,
): void {
  function updatePlaceLimit(accountState: AccountState): void {
    placesStore.setState({ placeLimit: PLACE_LIMITS[selectTier(accountState)] });
  }

  updatePlaceLimit(accountStore.getState());
  accountStore.subscribe(updatePlaceLimit);
}

export async function loadRuntime(services: Services): Promise<Runtime> {
  const [database, settings, accountStore, clockStore] = await Promise.all([
    services.openDatabase(),
    loadSettings(),
    loadAccountStore(services.tokenStore),
    loadClockStore(),
  ]);
  await migrateDatabase(database);
  const placesStore = await loadPlacesStore(database);
  bindPlaceLimitToTier(placesStore, accountStore);
  const api = createApiClient({
    baseUrl: services.apiUrl,
    onServerTime: clockStore.getState().applyServerTime,
    onUnauthorized: accountStore.getState().handleUnauthorized,
  });
  return {
    api,
    analytics: createAnalytics(api, () => selectConsentingToken(accountStore.getState())),
    queryClient: createQueryClient(),
    responseCache: await loadResponseCache(database, () => placesStore.getState().places),
    clockStore,
    settingsStore: createStore(() => settings),
    placesStore,
    selectionStore: createStore<string | null>(() => null),
    accountStore,
    syncStore: createSyncStore({ api, accountStore, placesStore }),
  };
}
