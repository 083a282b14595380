import type { Pool, PoolClient } from 'pg';

import { IDLE_TRANSACTION_TIMEOUT_MS, type Queryable } from './connection';

const HEARTBEAT_INTERVAL_MS = IDLE_TRANSACTION_TIMEOUT_MS / 3;

/** Destroys the connection if `action` throws, which rolls back its work and releases its locks. */
export async function runInTransaction<Result>(
  pool: Pool,
  action: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await action(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    client.release(true);
    throw error;
  }
}

/** Waits for the advisory lock `lockName`, and holds it until the transaction of `client` ends. */
export async function acquireTransactionLock(client: Queryable, lockName: string): Promise<void> {
  await client.query('SELECT pg_advisory_xact_lock(hashtext($1))', [lockName]);
}

/** Runs `action` under the advisory lock `lockName`, or skips it if another session holds the lock. */
export function runWithAdvisoryLock(
  pool: Pool,
  lockName: string,
  action: () => Promise<void>,
): Promise<void> {
  return runInTransaction(pool, async (client) => {
    const { rows } = await client.query<{ is_acquired: boolean }>(
      'SELECT pg_try_advisory_xact_lock(hashtext($1)) AS is_acquired',
      [lockName],
    );
    if (rows[0].is_acquired) {
      // `action` may outlast the idle timeout. If a heartbeat fails, COMMIT reports the failure.
      const heartbeatTimer = setInterval(
        () => client.query('SELECT 1').catch(() => undefined),
        HEARTBEAT_INTERVAL_MS,
      );
      await action().finally(() => clearInterval(heartbeatTimer));
    }
  });
}
