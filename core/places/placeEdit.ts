import { z } from 'zod';

import { savedPlaceSchema, type SavedPlace } from './savedPlace';

/** The fields are unwrapped from their defaults, so that an absent field stays unchanged. */
const placeChangesSchema = z
  .object({
    name: savedPlaceSchema.shape.name,
    interests: savedPlaceSchema.shape.interests.unwrap(),
    dropOffTime: savedPlaceSchema.shape.dropOffTime.unwrap(),
    notify: savedPlaceSchema.shape.notify.unwrap(),
  })
  .partial();
export type PlaceChanges = z.infer<typeof placeChangesSchema>;

/** One change to the list, as plain data that can be stored and applied to a newer list. */
export const placeEditSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('add'), place: savedPlaceSchema, index: z.int().optional() }),
  z.object({ type: z.literal('remove'), id: z.string() }),
  z.object({ type: z.literal('move'), id: z.string(), index: z.int() }),
  z.object({ type: z.literal('update'), id: z.string(), changes: placeChangesSchema }),
]);
export type PlaceEdit = z.infer<typeof placeEditSchema>;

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
