import type { Queryable } from '../database/connection';

export interface DeferredCheck {
  userId: string;
  dueAt: Date;
}

/**
 * Deletes up to `maxCount` immediate checks, and as many that are due by `dueBy` unless it is null.
 * Returns their users' ids.
 */
export async function takeUserChecks(
  client: Queryable,
  dueBy: Date | null,
  maxCount: number,
): Promise<string[]> {
  const { rows } = await client.query<{ user_id: string }>(
    `DELETE FROM user_checks
     WHERE id = ANY(ARRAY(
       (SELECT id FROM user_checks WHERE due_at IS NULL LIMIT $2)
       UNION ALL
       (SELECT id FROM user_checks WHERE due_at <= $1 ORDER BY due_at LIMIT $2)
     ))
     RETURNING user_id`,
    [dueBy, maxCount],
  );
  return rows.map((row) => row.user_id);
}

export async function insertDeferredChecks(
  client: Queryable,
  checks: DeferredCheck[],
): Promise<void> {
  await client.query(
    `INSERT INTO user_checks (user_id, due_at)
     SELECT "userId", "dueAt"
     FROM json_to_recordset($1) AS deferred ("userId" uuid, "dueAt" timestamptz),
          LATERAL (SELECT FROM users WHERE id = "userId" FOR KEY SHARE) AS existing_user
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(checks)],
  );
}
