import type { Tier } from '../account/tier';
import { revertInterestChange } from '../interests/placeInterests';
import { applyPlaceEdit, type PlaceEdit } from './placeEdit';
import { findDuplicatePlace, PLACE_LIMITS } from './placeLimits';
import { MAX_STORED_PLACE_COUNT } from './placeList';
import { hasSameContent, isReadOnlyChange } from './readOnlyPlaces';
import type { SavedPlace } from './savedPlace';

/** A phone's places, and how they differ from those of an account. */
export interface LocalPlaceList {
  places: SavedPlace[];
  /** The account that `places` last synced with. It outlives a sign-out. */
  userId: string | null;
  /** The edits in `places` that the server has not confirmed, oldest first. */
  pendingEdits: PlaceEdit[];
}

export interface PlaceUpload {
  places: SavedPlace[];
  /** The number of pending edits that `places` accounts for. */
  editCount: number;
  /** Additions past MAX_STORED_PLACE_COUNT. They stay on the phone until there is room. */
  deferredEdits: PlaceEdit[];
}

function createAdditions(places: SavedPlace[]): PlaceEdit[] {
  return places.map((place) => ({ type: 'add', place }));
}

export function recordEdit(
  { places, userId, pendingEdits }: LocalPlaceList,
  edit: PlaceEdit,
): LocalPlaceList {
  return {
    places: applyPlaceEdit(places, edit),
    userId,
    pendingEdits: userId === null ? [] : [...pendingEdits, edit],
  };
}

/** Queues `places` for a different account. They get new ids, since another account may own theirs. */
export function assignToUser(
  places: SavedPlace[],
  userId: string,
  generateId: () => string,
): LocalPlaceList {
  const copies = places.map((place) => ({ ...place, id: generateId(), userId: null }));
  return { places: copies, userId, pendingEdits: createAdditions(copies) };
}

/** Applies `edits` to the account's places, and returns a list that the server accepts. */
export function buildUpload(
  accountPlaces: SavedPlace[],
  edits: PlaceEdit[],
  tier: Tier,
): PlaceUpload {
  const accountPlacesById = new Map(accountPlaces.map((place) => [place.id, place]));
  const editedPlaces = edits.reduce(applyPlaceEdit, accountPlaces);
  const keptPlaces = editedPlaces.filter(({ id }) => accountPlacesById.has(id));
  const newPlaces = editedPlaces.filter((place) => findDuplicatePlace(keptPlaces, place) === null);
  const freeSlotCount = MAX_STORED_PLACE_COUNT - keptPlaces.length;
  const includedPlaces = new Set([...keptPlaces, ...newPlaces.slice(0, freeSlotCount)]);

  function revertRefusedChange(place: SavedPlace): SavedPlace {
    const accountPlace = accountPlacesById.get(place.id);
    if (accountPlace && isReadOnlyChange(accountPlace, place, PLACE_LIMITS[tier])) {
      return { ...accountPlace, sortOrder: place.sortOrder };
    }
    return tier === 'pro' ? place : revertInterestChange(place, accountPlace);
  }

  return {
    places: editedPlaces
      .filter((place) => includedPlaces.has(place))
      .map((place, sortOrder) => revertRefusedChange({ ...place, sortOrder })),
    editCount: edits.length,
    deferredEdits: createAdditions(newPlaces.slice(freeSlotCount)),
  };
}

/** Returns `accountPlaces`, which include `upload`, with the edits that are still pending on top. */
export function confirmUpload(
  local: LocalPlaceList,
  upload: PlaceUpload,
  accountPlaces: SavedPlace[],
): LocalPlaceList {
  const pendingEdits = [...upload.deferredEdits, ...local.pendingEdits.slice(upload.editCount)];
  return {
    places: pendingEdits.reduce(applyPlaceEdit, accountPlaces),
    userId: local.userId,
    pendingEdits,
  };
}

export function isSamePlaceList(left: SavedPlace[], right: SavedPlace[]): boolean {
  return (
    left.length === right.length &&
    left.every(
      (place, index) => place.id === right[index]?.id && hasSameContent(place, right[index]),
    )
  );
}
