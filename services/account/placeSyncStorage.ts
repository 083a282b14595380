import { placeEditSchema } from '@nordet/core/places/placeEdit';
import type { LocalPlaceList } from '@nordet/core/places/placeSync';
import { z } from 'zod';

import { loadPlaces, savePlaces } from '../storage/placeStorage';
import type { SqlDatabase } from '../storage/sqlDatabase';
import { parseStoredJson } from '../storage/storedJson';

const rowSchema = z.object({ body: z.string() });
const syncStateSchema = z.object({
  userId: z.string().nullable(),
  pendingEdits: z.array(placeEditSchema),
});

/** Without a readable sync state the places belong to no account, so the next sync merges them. */
export async function loadLocalPlaceList(database: SqlDatabase): Promise<LocalPlaceList> {
  const [row] = await database.getAllAsync('SELECT body FROM place_sync', []);
  const syncState = parseStoredJson(rowSchema.safeParse(row).data?.body, syncStateSchema);
  return { places: await loadPlaces(database), userId: null, pendingEdits: [], ...syncState };
}

export function saveLocalPlaceList(
  database: SqlDatabase,
  { places, userId, pendingEdits }: LocalPlaceList,
  previousList: LocalPlaceList,
): Promise<void> {
  return database.withTransactionAsync(async () => {
    await savePlaces(database, places, previousList.places);
    await database.runAsync('INSERT OR REPLACE INTO place_sync (id, body) VALUES (1, ?)', [
      JSON.stringify({ userId, pendingEdits }),
    ]);
  });
}
