import { randomUUID } from 'node:crypto';

import pg from 'pg';

import { createConnectionError } from '../../server/database/connection';

const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://nordet:nordet@127.0.0.1:5432/nordet_dev';

export const DEV_DATABASE_NAME = new pg.Client(DEV_DATABASE_URL).database ?? 'nordet_dev';

const DUPLICATE_DATABASE_CODE = '42P04';

/** Returns the URL of `databaseName` on the dev PostgreSQL server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function generateDatabaseName(purpose: 'test' | 'e2e' | 'benchmark'): string {
  return `nordet_${purpose}_${randomUUID().replaceAll('-', '')}`;
}

async function runMaintenanceStatement(statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    throw createConnectionError(DEV_DATABASE_URL, error);
  }
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates `databaseName` unless it exists, and returns its URL. */
export async function createDatabase(databaseName: string): Promise<string> {
  try {
    await runMaintenanceStatement(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === DUPLICATE_DATABASE_CODE)) {
      throw error;
    }
  }
  return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  // WITH (FORCE) fails while autovacuum runs, because only a superuser may terminate its worker.
  await runMaintenanceStatement(
    `SELECT pg_terminate_backend(pid)
     FROM pg_stat_activity
     WHERE datname = ${pg.escapeLiteral(databaseName)} AND usename = current_user`,
  );
  await runMaintenanceStatement(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)}`);
}
