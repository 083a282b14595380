import type { Queryable } from '../database/connection';
import type { AlertChannel } from './areaRows';

/** Returns the newest stored issue time of each of `warningIds` that has a row of `channels`. */
export async function listIssueTimes(
  database: Queryable,
  warningIds: string[],
  channels: AlertChannel[],
): Promise<{ warningId: string; issuedAt: Date }[]> {
  const { rows } = await database.query<{ warningId: string; issuedAt: Date }>(
    `SELECT warning_id AS "warningId", max(issued_at) AS "issuedAt"
     FROM warning_areas
     WHERE warning_id = ANY($1) AND channel = ANY($2)
     GROUP BY warning_id`,
    [warningIds, channels],
  );
  return rows;
}

/** Ends the active areas that `channels` hold for `warningIds`, and returns their count. */
export async function endAreas(
  database: Queryable,
  { warningIds, channels }: { warningIds: string[]; channels: AlertChannel[] },
  now: Date,
): Promise<number> {
  const { rowCount } = await database.query(
    `UPDATE warning_areas
     SET ended_at = $3
     WHERE warning_id = ANY($1) AND channel = ANY($2) AND ended_at IS NULL`,
    [warningIds, channels, now],
  );
  return rowCount ?? 0;
}

/** Ends the stream's areas whose bulletin and hazard are both over, and returns their count. */
export async function endLapsedStreamAreas(database: Queryable, now: Date): Promise<number> {
  const { rowCount } = await database.query(
    `UPDATE warning_areas
     SET ended_at = greatest(expires_at, hazard_ends_at)
     WHERE channel = 'stream' AND ended_at IS NULL AND greatest(expires_at, hazard_ends_at) <= $1`,
    [now],
  );
  return rowCount ?? 0;
}
