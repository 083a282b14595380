import { isInCanada } from '../geo/canada';
import { getDistanceKm, type Coordinates } from '../geo/coordinates';
import type { SavedPlace } from './savedPlace';

export const PLACE_LIMITS = { free: 3, pro: 10 };

const DUPLICATE_DISTANCE_KM = 0.1;

export type PlaceRejection = 'outside-canada' | 'duplicate' | 'limit-reached';

/** Returns the place within 100 m of `point`, or null if there is none. */
export function findDuplicatePlace(places: SavedPlace[], point: Coordinates): SavedPlace | null {
  return places.find((place) => getDistanceKm(place, point) <= DUPLICATE_DISTANCE_KM) ?? null;
}

/** Returns why `point` cannot be added to `places`, or null if it can. */
export function findPlaceRejection(
  places: SavedPlace[],
  point: Coordinates,
  placeLimit: number,
): PlaceRejection | null {
  if (!isInCanada(point)) {
    return 'outside-canada';
  }
  if (findDuplicatePlace(places, point) !== null) {
    return 'duplicate';
  }
  return places.length >= placeLimit ? 'limit-reached' : null;
}
