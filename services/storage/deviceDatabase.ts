import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from './sqlDatabase';

export function openDeviceDatabase(): Promise<SqlDatabase> {
  return openDatabaseAsync('nordet.db');
}
