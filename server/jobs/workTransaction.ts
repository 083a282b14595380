import type { Pool } from 'pg';

import type { Queryable } from '../database/connection';
import { runInTransaction } from '../database/transaction';

/**
 * Runs a transaction that claims work. PostgreSQL rolls it back after 45 s without a query, which
 * releases the work of a host that failed without closing its connections.
 */
export function runWorkTransaction<Result>(
  database: Pool,
  action: (client: Queryable) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(database, async (client) => {
    await client.query(`SET LOCAL idle_in_transaction_session_timeout = '45s'`);
    return action(client);
  });
}
