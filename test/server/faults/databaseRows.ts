import type { TestServer } from '../../support/testServer';

/** Returns every row of the server's tables and of pg-boss's, as JSON. */
export async function listAllRows({ database }: TestServer) {
  const { rows: tables } = await database.query(
    `SELECT relid::regclass::text AS name FROM pg_stat_user_tables`,
  );
  const queries = tables.map(
    ({ name }) => `SELECT '${name}' AS "tableName", to_json(item)::text AS json FROM ${name} item`,
  );
  const { rows } = await database.query<{ tableName: string; json: string }>(
    `${queries.join(' UNION ALL ')} ORDER BY 1, 2`,
  );
  return rows;
}
