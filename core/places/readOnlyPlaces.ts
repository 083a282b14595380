import type { SavedPlace } from './savedPlace';

export function isPlaceReadOnly({ sortOrder }: SavedPlace, placeLimit: number): boolean {
  return sortOrder >= placeLimit;
}

function serializeContent(place: SavedPlace): string {
  const { name, communityCode, lat, lon, interests, dropOffTime, notify } = place;
  return JSON.stringify([name, communityCode, lat, lon, interests, dropOffTime, notify]);
}

/** Compares the fields that the user chooses, except the place's index. */
export function hasSameContent(left: SavedPlace, right: SavedPlace): boolean {
  return serializeContent(left) === serializeContent(right);
}

/** A read-only place may be moved or deleted. It may be edited only once it is within the limit. */
export function isReadOnlyChange(
  storedPlace: SavedPlace,
  editedPlace: SavedPlace,
  placeLimit: number,
): boolean {
  return (
    isPlaceReadOnly(storedPlace, placeLimit) &&
    isPlaceReadOnly(editedPlace, placeLimit) &&
    !hasSameContent(storedPlace, editedPlace)
  );
}
