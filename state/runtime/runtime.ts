import { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import { createApiClient, type ApiClient } from '../../services/api/apiClient';
import { ApiError } from '../../services/api/apiError';
import type { Services } from '../../services/services';
import { migrateDatabase } from '../../services/storage/migrations';
import { loadResponseCache, type ResponseCache } from '../../services/storage/responseCache';
import { loadSettings, type Settings } from '../../services/storage/settingsStorage';
import { loadPlacesStore, type PlacesState } from '../places/placesStore';
import { createClockStore, type ClockState } from '../time/clockStore';

/** The clients and stores that live as long as the app, loaded before its first screen. */
export interface Runtime {
  api: ApiClient;
  queryClient: QueryClient;
  responseCache: ResponseCache;
  clockStore: StoreApi<ClockState>;
  settingsStore: StoreApi<Settings>;
  placesStore: StoreApi<PlacesState>;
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

export async function loadRuntime(services: Services): Promise<Runtime> {
  const [database, settings] = await Promise.all([services.openDatabase(), loadSettings()]);
  await migrateDatabase(database);
  const clockStore = createClockStore();
  return {
    api: createApiClient({
      baseUrl: services.apiUrl,
      onServerTime: clockStore.getState().applyServerTime,
    }),
    queryClient: createQueryClient(),
    responseCache: await loadResponseCache(database),
    clockStore,
    settingsStore: createStore(() => settings),
    placesStore: await loadPlacesStore(database),
  };
}
