import pg from 'pg';
import { afterAll, beforeAll, beforeEach } from 'vitest';

import {
  createDatabase,
  dropDatabase,
  generateDatabaseName,
  getDatabaseUrl,
} from '../../dev/server/databases';

const databaseName = generateDatabaseName('test');

/** Importing this module gives the test file its own database, emptied before each test. */
export const TEST_DATABASE_URL = getDatabaseUrl(databaseName);

/** One statement, so that foreign keys impose no order. TRUNCATE is slower on small tables. */
async function deleteAllRows() {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  const { rows } = await client.query(
    `SELECT string_agg(format('%1$I AS (DELETE FROM %1$I)', tablename), ', ') AS deletions
     FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> 'schema_migrations'`,
  );
  if (rows[0].deletions !== null) {
    await client.query(`WITH ${rows[0].deletions} SELECT`);
  }
  await client.end();
}

beforeAll(async () => {
  await createDatabase(databaseName);
});
beforeEach(deleteAllRows);
afterAll(() => dropDatabase(databaseName));
