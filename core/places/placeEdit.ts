import type { SavedPlace } from './savedPlace';

export type PlaceChanges = Partial<
  Pick<SavedPlace, 'name' | 'interests' | 'dropOffTime' | 'notify'>
>;

/** One change to the list, as plain data that can be stored and applied to a newer list. */
export type PlaceEdit =
  | { type: 'add'; place: SavedPlace; index?: number }
  | { type: 'remove'; id: string }
  | { type: 'move'; id: string; index: number }
  | { type: 'update'; id: string; changes: PlaceChanges };

function insertPlace(places: SavedPlace[], place: SavedPlace, index = places.length): SavedPlace[] {
  return [...places.slice(0, index), place, ...places.slice(index)];
}

function removePlace(places: SavedPlace[], id: string): SavedPlace[] {
  return places.filter((place) => place.id !== id);
}

function getEditedPlaces(places: SavedPlace[], edit: PlaceEdit): SavedPlace[] {
  switch (edit.type) {
    case 'add':
      return places.some(({ id }) => id === edit.place.id)
        ? places
        : insertPlace(places, edit.place, edit.index);
    case 'remove':
      return removePlace(places, edit.id);
    case 'move': {
      const place = places.find(({ id }) => id === edit.id);
      return place ? insertPlace(removePlace(places, edit.id), place, edit.index) : places;
    }
    case 'update':
      return places.map((place) => (place.id === edit.id ? { ...place, ...edit.changes } : place));
  }
}

/**
 * Returns `places` after `edit`, with `sortOrder` renumbered from 0. It is idempotent, and an edit
 * whose `id` is not in `places` changes nothing.
 */
export function applyPlaceEdit(places: SavedPlace[], edit: PlaceEdit): SavedPlace[] {
  return getEditedPlaces(places, edit).map((place, sortOrder) => ({ ...place, sortOrder }));
}
