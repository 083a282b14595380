import { savedPlaceSchema, type SavedPlace } from '@nordet/core/places/savedPlace';
import { z } from 'zod';

import type { SqlDatabase } from './sqlDatabase';
import { parseStoredJson } from './storedJson';

const rowSchema = z.object({ body: z.string() });

/** Returns the places in order. A corrupt row is skipped and left in the table. */
export async function loadPlaces(database: SqlDatabase): Promise<SavedPlace[]> {
  const rows = await database.getAllAsync('SELECT body FROM saved_places ORDER BY rowid', []);
  return rows
    .flatMap((row) => parseStoredJson(rowSchema.safeParse(row).data?.body, savedPlaceSchema) ?? [])
    .sort((left, right) => left.sortOrder - right.sortOrder);
}

/** Replaces `previousPlaces` with `places`. Call it in a transaction. */
export async function savePlaces(
  database: SqlDatabase,
  places: SavedPlace[],
  previousPlaces: SavedPlace[],
): Promise<void> {
  await database.runAsync(
    `INSERT OR REPLACE INTO saved_places (id, body)
     SELECT value ->> 'id', value FROM json_each(?)`,
    [JSON.stringify(places)],
  );
  const removedPlaces = previousPlaces.filter(({ id }) => !places.some((place) => place.id === id));
  for (const { id } of removedPlaces) {
    await database.runAsync('DELETE FROM saved_places WHERE id = ?', [id]);
  }
}
