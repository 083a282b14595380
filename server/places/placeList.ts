import type { User } from '@nordet/core/account/user';
import { hasInterestChange } from '@nordet/core/interests/placeInterests';
import { PLACE_LIMITS } from '@nordet/core/places/placeLimits';
import type { PlaceList, PlaceListInput } from '@nordet/core/places/placeList';
import { isPlaceReadOnly, isReadOnlyChange } from '@nordet/core/places/readOnlyPlaces';
import type { SavedPlace } from '@nordet/core/places/savedPlace';
import { formatTimestamp } from '@nordet/core/time/timestamp';

import { createUnauthorizedError } from '../auth/authentication';
import type { Queryable } from '../database/connection';
import { HttpError } from '../http/httpError';
import {
  findDeletedIds,
  findRevision,
  isAnyOwnedByOtherUser,
  listPlaces,
  lockPlaceList,
  savePlaceList,
} from './placeRepository';

export async function loadPlaceList(database: Queryable, user: User): Promise<PlaceList> {
  // The revision is read first: after a concurrent write it is outdated, which only causes a 409.
  const revision = await findRevision(database, user.id);
  const places = await listPlaces(database, user.id);
  // An account deleted between the two reads has no places, and a phone must not sync to that.
  const isDeleted = places.length === 0 && (await findRevision(database, user.id)) === null;
  if (revision === null || isDeleted) {
    throw createUnauthorizedError();
  }
  const placeLimit = PLACE_LIMITS[user.tier];
  return {
    revision,
    places: places.map((place) => ({ ...place, readOnly: isPlaceReadOnly(place, placeLimit) })),
  };
}

/**
 * Replaces the user's list inside the caller's transaction. A refusal is returned before any write,
 * because throwing it would discard the connection.
 */
export async function replacePlaceList(
  client: Queryable,
  user: User,
  input: PlaceListInput,
  nowMs: number,
): Promise<PlaceList | HttpError> {
  await lockPlaceList(client, user.id);
  const stored = await loadPlaceList(client, user);
  if (input.revision !== stored.revision) {
    const message = `revision=${input.revision} is not the current revision=${stored.revision}`;
    return new HttpError(409, 'REVISION_CONFLICT', message);
  }
  const placeIds = input.places.map(({ id }) => id);
  if (await isAnyOwnedByOtherUser(client, user.id, placeIds)) {
    return new HttpError(409, 'PLACE_ID_CONFLICT', 'An id in places belongs to another account');
  }

  const deletedIds = await findDeletedIds(client, user.id, placeIds);
  const storedPlacesById = new Map(stored.places.map((place) => [place.id, place]));
  const places = input.places
    .filter(({ id }) => !deletedIds.has(id))
    .map((place, sortOrder): SavedPlace => {
      const createdAt = storedPlacesById.get(place.id)?.createdAt ?? place.createdAt ?? nowMs;
      return {
        ...place,
        sortOrder,
        userId: user.id,
        createdAt: formatTimestamp(new Date(createdAt)),
      };
    });
  for (const place of places) {
    const storedPlace = storedPlacesById.get(place.id);
    if (storedPlace && isReadOnlyChange(storedPlace, place, PLACE_LIMITS[user.tier])) {
      const message = `The place with id="${place.id}" is read-only for tier="${user.tier}"`;
      return new HttpError(403, 'PRO_REQUIRED', message);
    }
    if (user.tier !== 'pro' && hasInterestChange(place, storedPlace)) {
      const message = `Changing interests or dropOffTime of id="${place.id}" requires tier="pro"`;
      return new HttpError(403, 'PRO_REQUIRED', message);
    }
  }
  await savePlaceList(client, user.id, places, nowMs);
  return loadPlaceList(client, user);
}
