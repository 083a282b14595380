import type { QuietHours } from '@nordet/core/account/quietHours';

import type { Queryable } from '../database/connection';

export async function findQuietHours(
  database: Queryable,
  userId: string,
): Promise<QuietHours | null> {
  const { rows } = await database.query<QuietHours>(
    `SELECT enabled, start_time AS "start", end_time AS "end", timezone
     FROM quiet_hours
     WHERE user_id = $1`,
    [userId],
  );
  return rows.at(0) ?? null;
}

/** Does nothing if the user has just been deleted. */
export async function saveQuietHours(
  database: Queryable,
  userId: string,
  { enabled, start, end, timezone }: QuietHours,
): Promise<void> {
  await database.query(
    `INSERT INTO quiet_hours (user_id, enabled, start_time, end_time, timezone)
     SELECT id, $2, $3, $4, $5 FROM users WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (user_id) DO UPDATE
     SET enabled = $2, start_time = $3, end_time = $4, timezone = $5`,
    [userId, enabled, start, end, timezone],
  );
}
