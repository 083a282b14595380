import type { User } from '@nordet/core/account/user';
import {
  assignToUser,
  buildUpload,
  confirmUpload,
  isSamePlaceList,
} from '@nordet/core/places/placeSync';
import type { StoreApi } from 'zustand';

import { fetchPlaces, putPlaces } from '../../services/account/accountRequests';
import type { ApiClient } from '../../services/api/apiClient';
import { hasStatusCode } from '../../services/api/apiError';
import type { PlacesState } from '../places/placesStore';

const MAX_ATTEMPT_COUNT = 3;

interface PlaceSyncOptions {
  sessionApi: ApiClient;
  user: User;
  placesStore: StoreApi<PlacesState>;
  generateId(): string;
}

async function exchangePlaces({ sessionApi, user, placesStore }: PlaceSyncOptions): Promise<void> {
  const stored = await fetchPlaces(sessionApi);
  const { pendingEdits, updateList } = placesStore.getState();
  const upload = buildUpload(stored.places, pendingEdits, user.tier);
  const { places } = isSamePlaceList(stored.places, upload.places)
    ? stored
    : await putPlaces(sessionApi, { revision: stored.revision, places: upload.places });
  await updateList((local) => confirmUpload(local, upload, places));
}

/** Sends the pending edits and takes the account's places. Calls must not overlap. */
export async function syncPlaces(options: PlaceSyncOptions): Promise<void> {
  const { user, placesStore, generateId } = options;
  const { userId, updateList } = placesStore.getState();
  if (userId !== user.id) {
    await updateList(({ places }) => assignToUser(places, user.id, generateId));
  }
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await exchangePlaces(options);
    } catch (error) {
      // A 409 means that another phone wrote between the two requests.
      if (!hasStatusCode(error, 409) || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}
