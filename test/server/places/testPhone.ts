import { randomUUID } from 'node:crypto';

import type { PlaceEdit } from '@nordet/core/places/placeEdit';
import { PLACE_LIMITS } from '@nordet/core/places/placeLimits';
import type { SavedPlace } from '@nordet/core/places/savedPlace';
import { vi } from 'vitest';

import { createApiClient, type ApiClient } from '../../../services/api/apiClient';
import { loadPlacesStore } from '../../../state/places/placesStore';
import { syncPlaces } from '../../../state/sync/syncPlaces';
import { createPlacesDatabase } from '../../support/placesDatabase';
import type { SignedInUser } from '../../support/signInUser';
import type { TestServer } from '../../support/testServer';

interface UploadHooks {
  onBeforeUpload?(): Promise<unknown>;
  onAfterUpload?(): Promise<unknown>;
}

export const LOST_RESPONSE_ERROR = new Error('The response to PUT /places was lost');

/** The app's own store, SQLite storage and sync, connected to `server`. */
async function createTestPhone(server: TestServer, places: SavedPlace[] = []) {
  const api = createApiClient({
    baseUrl: server.origin,
    onServerTime: vi.fn(),
    onUnauthorized: vi.fn(),
  });
  const database = await createPlacesDatabase(places);

  async function loadStore() {
    const store = await loadPlacesStore(database);
    store.setState({ placeLimit: PLACE_LIMITS.pro });
    return store;
  }

  let placesStore = await loadStore();
  return {
    getPlaces: () => placesStore.getState().places,
    getNames: () => placesStore.getState().places.map(({ name }) => name),
    editPlaces: (edit: PlaceEdit) => placesStore.getState().editPlaces(edit),
    async restartApp() {
      placesStore = await loadStore();
    },
    syncPlaces({ user, token }: SignedInUser, uploadHooks: UploadHooks = {}) {
      const sessionApi: ApiClient = {
        async sendRequest(request) {
          const hooks = request.method === 'PUT' ? uploadHooks : {};
          await hooks.onBeforeUpload?.();
          const body = await api.sendRequest({ ...request, token });
          await hooks.onAfterUpload?.();
          return body;
        },
      };
      return syncPlaces({ sessionApi, user, placesStore, generateId: randomUUID });
    },
  };
}

export async function createSyncedPhone(
  server: TestServer,
  account: SignedInUser,
  places: SavedPlace[] = [],
) {
  const phone = await createTestPhone(server, places);
  await phone.syncPlaces(account);
  return phone;
}
