import type { Timestamp } from '@nordet/core/time/timestamp';

import type { Queryable } from '../database/connection';

interface UnlistedAlert {
  warningId: string;
  announcedAt: Date;
  issuedAt: Timestamp;
  expiresAt: Timestamp | null;
}

/** An alert keeps its first `announcedAt`, and the times of its newest bulletin. */
export async function upsertUnlistedAlert(
  database: Queryable,
  { warningId, announcedAt, issuedAt, expiresAt }: UnlistedAlert,
): Promise<void> {
  await database.query(
    `INSERT INTO unlisted_alerts AS stored (warning_id, announced_at, issued_at, expires_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (warning_id) DO UPDATE
     SET issued_at = excluded.issued_at, expires_at = excluded.expires_at
     WHERE excluded.issued_at >= stored.issued_at`,
    [warningId, announcedAt, issuedAt, expiresAt],
  );
}

export async function deleteUnlistedAlerts(
  database: Queryable,
  { listedIds, issuedBefore }: { listedIds: string[]; issuedBefore: Date },
): Promise<void> {
  await database.query('DELETE FROM unlisted_alerts WHERE warning_id = ANY($1) OR issued_at < $2', [
    listedIds,
    issuedBefore,
  ]);
}

/** Returns the ids of the unlisted alerts that were announced by `announcedBy` and are in effect. */
export async function listOverdueAlertIds(
  database: Queryable,
  { announcedBy, now }: { announcedBy: Date; now: Date },
): Promise<string[]> {
  const { rows } = await database.query<{ warning_id: string }>(
    'SELECT warning_id FROM unlisted_alerts WHERE announced_at <= $1 AND expires_at > $2',
    [announcedBy, now],
  );
  return rows.map((row) => row.warning_id);
}
