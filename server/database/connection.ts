import { SECOND_MS } from '@nordet/core/time/durations';
import pg from 'pg';
import type { Logger } from 'pino';

import { StartupError } from '../startupError';

/** A pool, or a client inside a transaction. */
export type Queryable = Pick<pg.Pool, 'query'>;

// Each running poll holds one connection for its advisory lock and needs another for its queries.
// Each running step of a work loop holds one.
const MAX_CONNECTION_COUNT = 30;
const STATEMENT_TIMEOUT_MS = 60 * SECOND_MS;
/** The client's own limit, for a database that does not even report the statement timeout. */
export const QUERY_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 5 * SECOND_MS;
/** Releases the locks and the work of a host that failed without closing its connections. */
export const IDLE_TRANSACTION_TIMEOUT_MS = 45 * SECOND_MS;

export function createConnectionError(databaseUrl: string, cause: unknown): StartupError {
  const { host, port, database } = new pg.Client(databaseUrl);
  // A refused connection to a name with several addresses is an AggregateError with no message.
  const reason = cause instanceof AggregateError ? cause.errors[0] : cause;
  return new StartupError(
    `Cannot connect to PostgreSQL at ${host}:${port}/${database} (${reason}). Start it or set DATABASE_URL.`,
  );
}

export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: 10 * SECOND_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // A lost connection emits "error", which ends the process unless it has a listener. The pool
  // only listens to idle clients.
  function logConnectionLoss(error: Error): void {
    logger.warn({ reason: error.message }, 'PostgreSQL connection lost');
  }
  pool.on('error', logConnectionLoss);
  pool.on('connect', (client) => client.on('error', logConnectionLoss));

  try {
    await pool.query('SELECT 1');
  } catch (error) {
    await pool.end();
    throw createConnectionError(databaseUrl, error);
  }
  return pool;
}
