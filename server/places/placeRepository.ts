import type { SavedPlace } from '@nordet/core/places/savedPlace';
import { formatTimestamp } from '@nordet/core/time/timestamp';

import type { Queryable } from '../database/connection';

export const MAX_TOMBSTONE_COUNT = 1000;

type PlaceRow = Omit<SavedPlace, 'createdAt'> & { userId: string; createdAt: Date };

/** Returns null for a deleted user. */
export async function findRevision(database: Queryable, userId: string): Promise<number | null> {
  const { rows } = await database.query<{ places_revision: number }>(
    'SELECT places_revision FROM users WHERE id = $1',
    [userId],
  );
  return rows.at(0)?.places_revision ?? null;
}

/** Blocks other writers of the user's list until the transaction ends. */
export async function lockPlaceList(client: Queryable, userId: string): Promise<void> {
  await client.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
}

export async function listPlacesByUser(
  database: Queryable,
  userIds: string[],
): Promise<Map<string, SavedPlace[]>> {
  const { rows } = await database.query<PlaceRow>(
    `SELECT id, user_id AS "userId", name, community_code AS "communityCode", lat, lon,
            sort_order AS "sortOrder", interests, drop_off_time AS "dropOffTime", notify,
            created_at AS "createdAt"
     FROM saved_places
     WHERE user_id = ANY($1)
     ORDER BY sort_order`,
    [userIds],
  );
  const placesByUser = new Map<string, SavedPlace[]>(userIds.map((userId) => [userId, []]));
  for (const row of rows) {
    placesByUser.get(row.userId)?.push({ ...row, createdAt: formatTimestamp(row.createdAt) });
  }
  return placesByUser;
}

export async function listPlaces(database: Queryable, userId: string): Promise<SavedPlace[]> {
  return (await listPlacesByUser(database, [userId])).get(userId) ?? [];
}

export async function isAnyOwnedByOtherUser(
  database: Queryable,
  userId: string,
  placeIds: string[],
): Promise<boolean> {
  const { rows } = await database.query(
    'SELECT FROM saved_places WHERE id = ANY($2) AND user_id <> $1',
    [userId, placeIds],
  );
  return rows.length > 0;
}

/** Returns those of `placeIds` that the user has deleted. */
export async function findDeletedIds(
  database: Queryable,
  userId: string,
  placeIds: string[],
): Promise<Set<string>> {
  const { rows } = await database.query<{ place_id: string }>(
    'SELECT place_id FROM deleted_places WHERE user_id = $1 AND place_id = ANY($2)',
    [userId, placeIds],
  );
  return new Set(rows.map((row) => row.place_id));
}

/** Makes `places` the user's list, with a tombstone for each omitted place, at a new revision. */
export async function savePlaceList(
  client: Queryable,
  userId: string,
  places: SavedPlace[],
  nowMs: number,
): Promise<void> {
  await client.query(
    `WITH removed AS (
       DELETE FROM saved_places WHERE user_id = $1 AND id <> ALL($2) RETURNING id
     ), oldest_tombstones AS (
       DELETE FROM deleted_places
       WHERE user_id = $1 AND place_id IN (
         SELECT place_id FROM deleted_places WHERE user_id = $1
         ORDER BY deleted_at DESC OFFSET $4 - (SELECT count(*) FROM removed)
       )
     )
     INSERT INTO deleted_places (user_id, place_id, deleted_at)
     SELECT $1, id, $3 FROM removed`,
    [userId, places.map(({ id }) => id), new Date(nowMs), MAX_TOMBSTONE_COUNT],
  );
  await client.query(
    `INSERT INTO saved_places AS stored (
       id, user_id, name, community_code, lat, lon, sort_order, interests, drop_off_time, notify,
       created_at, updated_at
     )
     SELECT id, $1, name, "communityCode", lat, lon, "sortOrder", interests, "dropOffTime", notify,
            "createdAt", $3
     FROM json_to_recordset($2) AS place (
       id uuid, name text, "communityCode" text, lat float8, lon float8, "sortOrder" smallint,
       interests text[], "dropOffTime" text, notify boolean, "createdAt" timestamptz
     )
     ON CONFLICT (id) DO UPDATE
     SET (name, community_code, lat, lon, sort_order, interests, drop_off_time, notify, updated_at) = (
       excluded.name, excluded.community_code, excluded.lat, excluded.lon, excluded.sort_order,
       excluded.interests, excluded.drop_off_time, excluded.notify, excluded.updated_at
     )
     WHERE stored.user_id = $1
       AND to_jsonb(stored) - 'updated_at' <> to_jsonb(excluded) - 'updated_at'`,
    [userId, JSON.stringify(places), new Date(nowMs)],
  );
  await client.query('UPDATE users SET places_revision = places_revision + 1 WHERE id = $1', [
    userId,
  ]);
}

export async function deleteTombstonesBefore(database: Queryable, cutoffMs: number): Promise<void> {
  await database.query('DELETE FROM deleted_places WHERE deleted_at < $1', [new Date(cutoffMs)]);
}
