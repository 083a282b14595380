import type { Queryable } from '../database/connection';

export interface ActiveWarning {
  id: string;
  /** False if the last complete poll lacked any of its active areas. */
  isListed: boolean;
}

/** Returns those of `warningIds` that have not ended everywhere. */
export async function listActiveWarnings(
  database: Queryable,
  warningIds: string[],
): Promise<ActiveWarning[]> {
  const { rows } = await database.query<ActiveWarning>(
    `SELECT warning_id AS id, bool_and(missed_poll_count = 0) AS "isListed"
     FROM warning_areas
     WHERE warning_id = ANY($1) AND ended_at IS NULL
     GROUP BY warning_id`,
    [warningIds],
  );
  return rows;
}
