import { applyPlaceEdit, type PlaceEdit } from '@nordet/core/places/placeEdit';
import {
  findPlaceRejection,
  PLACE_LIMITS,
  type PlaceRejection,
} from '@nordet/core/places/placeLimits';
import type { SavedPlace } from '@nordet/core/places/savedPlace';
import { createStore, type StoreApi } from 'zustand';

import { loadPlaces, savePlaces } from '../../services/storage/placeStorage';
import type { SqlDatabase } from '../../services/storage/sqlDatabase';

export type EditResult = 'saved' | 'storage-failed' | PlaceRejection;

export interface PlacesState {
  places: SavedPlace[];
  placeLimit: number;
  /** Never rejects. `places` changes only after the edit has been stored. */
  editPlaces(edit: PlaceEdit): Promise<EditResult>;
}

export async function loadPlacesStore(database: SqlDatabase): Promise<StoreApi<PlacesState>> {
  const storedPlaces = await loadPlaces(database);
  let previousEdit: Promise<unknown> = Promise.resolve();

  return createStore<PlacesState>((set, get) => {
    async function commitEdit(edit: PlaceEdit): Promise<EditResult> {
      const { places, placeLimit } = get();
      const rejection =
        edit.type === 'add' ? findPlaceRejection(places, edit.place, placeLimit) : null;
      if (rejection !== null) {
        return rejection;
      }
      const editedPlaces = applyPlaceEdit(places, edit);
      try {
        await savePlaces(database, editedPlaces, places);
      } catch {
        return 'storage-failed';
      }
      set({ places: editedPlaces });
      return 'saved';
    }

    return {
      places: storedPlaces,
      placeLimit: PLACE_LIMITS.free,
      editPlaces(edit) {
        // Edits run in sequence, so that each sees the result of the previous one.
        const result = previousEdit.then(() => commitEdit(edit));
        previousEdit = result;
        return result;
      },
    };
  });
}
