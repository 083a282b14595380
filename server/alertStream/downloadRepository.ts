import type { Queryable } from '../database/connection';

export interface Download {
  path: string;
  announcedAt: Date;
  /** Includes the running attempt. */
  attemptCount: number;
}

export async function insertDownload(database: Queryable, path: string, now: Date): Promise<void> {
  await database.query(
    `INSERT INTO cap_downloads (path, announced_at, due_at)
     VALUES ($1, $2, $2)
     ON CONFLICT (path) DO NOTHING`,
    [path, now],
  );
}

/** Leases a due download. The newest goes first, so that a backlog delays no current alert. */
export async function claimDownload(
  database: Queryable,
  { now, leaseEndsAt }: { now: Date; leaseEndsAt: Date },
): Promise<Download | null> {
  const { rows } = await database.query<Download>(
    `UPDATE cap_downloads
     SET due_at = $2, attempt_count = attempt_count + 1
     WHERE id = (
       SELECT id
       FROM cap_downloads
       WHERE due_at <= $1
       ORDER BY attempt_count, id DESC
       LIMIT 1
       FOR UPDATE SKIP LOCKED
     )
     RETURNING path, announced_at AS "announcedAt", attempt_count AS "attemptCount"`,
    [now, leaseEndsAt],
  );
  return rows[0] ?? null;
}

export async function rescheduleDownload(
  database: Queryable,
  path: string,
  dueAt: Date,
): Promise<void> {
  await database.query('UPDATE cap_downloads SET due_at = $2 WHERE path = $1', [path, dueAt]);
}

export async function deleteDownload(database: Queryable, path: string): Promise<void> {
  await database.query('DELETE FROM cap_downloads WHERE path = $1', [path]);
}

export async function hasPendingDownload(
  database: Queryable,
  announcedBefore: Date,
): Promise<boolean> {
  const { rows } = await database.query(
    'SELECT FROM cap_downloads WHERE announced_at < $1 LIMIT 1',
    [announcedBefore],
  );
  return rows.length > 0;
}
