import type { PlaceEdit } from '@nordet/core/places/placeEdit';
import {
  findPlaceRejection,
  PLACE_LIMITS,
  type PlaceRejection,
} from '@nordet/core/places/placeLimits';
import { recordEdit, type LocalPlaceList } from '@nordet/core/places/placeSync';
import { isPlaceReadOnly } from '@nordet/core/places/readOnlyPlaces';
import { createStore, type StoreApi } from 'zustand';

import { loadLocalPlaceList, saveLocalPlaceList } from '../../services/account/placeSyncStorage';
import type { SqlDatabase } from '../../services/storage/sqlDatabase';

type EditRejection = PlaceRejection | 'read-only';
export type EditResult = 'saved' | 'storage-failed' | EditRejection;

/** The list changes only after the change has been stored. */
export interface PlacesState extends LocalPlaceList {
  placeLimit: number;
  /** Never rejects. */
  editPlaces(edit: PlaceEdit): Promise<EditResult>;
  /** Replaces the list without recording an edit. Rejects if it cannot be stored. */
  updateList(getNewList: (list: LocalPlaceList) => LocalPlaceList): Promise<void>;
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
      set(list);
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
      editPlaces: (edit) => enqueueWrite(() => commitEdit(edit)),
      updateList: (getNewList) => enqueueWrite(() => commitList(getNewList(get()))),
    };
  });
}
