import type { SavedPlace } from '@nordet/core/places/savedPlace';

import { migrateDatabase } from '../../services/storage/migrations';
import { savePlaces } from '../../services/storage/placeStorage';
import type { SqlDatabase } from '../../services/storage/sqlDatabase';
import { createMemoryDatabase } from './memoryDatabase';

/** Creates a phone database that holds `places`. */
export async function createPlacesDatabase(places: SavedPlace[]) {
  const database = createMemoryDatabase();
  await migrateDatabase(database);
  await savePlaces(database, places, []);
  return database;
}

export function rejectWrites(database: SqlDatabase) {
  return database.execAsync('PRAGMA query_only = ON');
}
