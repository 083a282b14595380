import { z } from 'zod';

import type { SqlDatabase } from './sqlDatabase';

/** `PRAGMA user_version` counts the applied entries. Append only: never edit a released entry. */
const MIGRATIONS = [
  `CREATE TABLE cached_responses (
     key TEXT PRIMARY KEY,
     body TEXT NOT NULL
   )`,
  `CREATE TABLE saved_places (
     id TEXT PRIMARY KEY,
     body TEXT NOT NULL
   )`,
  `CREATE TABLE place_sync (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     body TEXT NOT NULL
   )`,
];

const versionRowsSchema = z.tuple([z.object({ user_version: z.number() })]);

export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [{ user_version: appliedCount }] = versionRowsSchema.parse(
    await database.getAllAsync('PRAGMA user_version', []),
  );
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index >= appliedCount) {
      await database.execAsync(`BEGIN; ${statements}; PRAGMA user_version = ${index + 1}; COMMIT`);
    }
  }
}
