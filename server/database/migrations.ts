import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies pending migrations. Processes that start together wait for one another. */
export async function applyMigrations(databaseUrl: string, logger: Logger): Promise<void> {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'schema_migrations',
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });
}
