import type { Pool, PoolClient } from 'pg';

import type { Queryable } from './connection';

/** Destroys the connection if `action` throws, which rolls back its work and releases its locks. */
async function runWithClient<Result>(
  pool: Pool,
  action: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    const result = await action(client);
    client.release();
    return result;
  } catch (error) {
    client.release(true);
    throw error;
  }
}

export function runInTransaction<Result>(
  pool: Pool,
  action: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  return runWithClient(pool, async (client) => {
    await client.query('BEGIN');
    const result = await action(client);
    await client.query('COMMIT');
    return result;
  });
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
  return runWithClient(pool, async (client) => {
    const { rows } = await client.query<{ is_acquired: boolean }>(
      'SELECT pg_try_advisory_lock(hashtext($1)) AS is_acquired',
      [lockName],
    );
    if (rows[0].is_acquired) {
      await action();
      await client.query('SELECT pg_advisory_unlock(hashtext($1))', [lockName]);
    }
  });
}
