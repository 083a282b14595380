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

async function truncateTables() {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  const { rows } = await client.query(
    `SELECT string_agg(quote_ident(tablename), ', ') AS table_names
     FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> 'schema_migrations'`,
  );
  if (rows[0].table_names !== null) {
    await client.query(`TRUNCATE ${rows[0].table_names}`);
  }
  await client.end();
}

beforeAll(async () => {
  await createDatabase(databaseName);
});
beforeEach(truncateTables);
afterAll(() => dropDatabase(databaseName));
