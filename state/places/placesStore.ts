import type { PlaceEdit } from '@nordet/core/places/placeEdit';
import {
  findDuplicatePlace,
  findPlaceRejection,
  PLACE_LIMITS,
  type PlaceRejection,
} from '@nordet/core/places/placeLimits';
import { recordEdit, type LocalPlaceList } from '@nordet/core/places/placeSync';
import { isPlaceReadOnly } from '@nordet/core/places/readOnlyPlaces';
import type { SavedPlace } from '@nordet/core/places/savedPlace';
import { createStore, type StoreApi } from 'zustand';

import { loadLocalPlaceList, saveLocalPlaceList } from '../../services/account/placeSyncStorage';
import type { SqlDatabase } from '../../services/storage/sqlDatabase';

type EditRejection = PlaceRejection | 'read-only';
export type EditResult = 'saved' | 'storage-failed' | EditRejection;

/** The list changes only after the change has been stored. */
export interface PlacesState extends LocalPlaceList {
  placeLimit: number;
  /** The places whose ids have left the list since launch. */
  removedPlaces: SavedPlace[];
  /** Never rejects. */
  editPlaces(edit: PlaceEdit): Promise<EditResult>;
  /** Replaces the list without recording an edit. Rejects if it cannot be stored. */
  updateList(getNewList: (list: LocalPlaceList) => LocalPlaceList): Promise<void>;
}

/** Also accepts a former id: a first sync, a merge and Undo each save a place under a new one. */
export function selectPlaceById(
  { places, removedPlaces }: PlacesState,
  id: string | null | undefined,
): SavedPlace | null {
  const currentPlace = places.find((place) => place.id === id);
  const removedPlace = removedPlaces.find((place) => place.id === id);
  return currentPlace ?? (removedPlace ? findDuplicatePlace(places, removedPlace) : null);
}

function findEditRejection(
  { places, placeLimit }: PlacesState,
  edit: PlaceEdit,
): EditRejection | null {
  if (edit.type === 'add') {
    // Only Undo passes an `index`, and it must also restore a place to a list past its limit.
    return findPlaceRejection(places, edit.place, edit.index === undefined ? placeLimit : Infinity);
  }
  const isReadOnly = places.some(
    (place) => place.id === edit.id && isPlaceReadOnly(place, placeLimit),
  );
  return edit.type === 'update' && isReadOnly ? 'read-only' : null;
}

export async function loadPlacesStore(database: SqlDatabase): Promise<StoreApi<PlacesState>> {
  const storedList = await loadLocalPlaceList(database);
  let previousWrite: Promise<unknown> = Promise.resolve();

  /** Writes run in sequence, so that each sees the result of the previous one. */
  function enqueueWrite<Result>(runWrite: () => Promise<Result>): Promise<Result> {
    const result = previousWrite.then(runWrite, runWrite);
    previousWrite = result;
    return result;
  }

  return createStore<PlacesState>((set, get) => {
    async function commitList(list: LocalPlaceList): Promise<void> {
      await saveLocalPlaceList(database, list, get());
      const { places, removedPlaces } = get();
      const keptIds = new Set(list.places.map(({ id }) => id));
      set({
        ...list,
        removedPlaces: [...removedPlaces, ...places.filter(({ id }) => !keptIds.has(id))],
      });
    }

    async function commitEdit(edit: PlaceEdit): Promise<EditResult> {
      const rejection = findEditRejection(get(), edit);
      if (rejection !== null) {
        return rejection;
      }
      try {
        await commitList(recordEdit(get(), edit));
      } catch {
        return 'storage-failed';
      }
      return 'saved';
    }

    return {
      ...storedList,
      placeLimit: PLACE_LIMITS.free,
      removedPlaces: [],
      editPlaces: (edit) => enqueueWrite(() => commitEdit(edit)),
      updateList: (getNewList) => enqueueWrite(() => commitList(getNewList(get()))),
    };
  });
}
