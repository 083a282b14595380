import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from './sqlDatabase';

let database: SqlDatabase | undefined;

/**
 * Opens the file once per process, although the app mounts again with each Android activity. There,
 * handles to one file share a connection, which closes when any of them is garbage-collected.
 */
export async function openDeviceDatabase(): Promise<SqlDatabase> {
  database ??= await openDatabaseAsync('nordet.db');
  return database;
}
