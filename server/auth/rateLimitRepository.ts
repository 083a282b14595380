import type { Queryable } from '../database/connection';

interface CounterKey {
  subjectHash: Buffer;
  name: string;
}

interface Counter {
  requestCount: number;
  expiresAt: Date;
}

/** Starts a new window of `windowMs` if the counter is absent or expired. */
export async function incrementCounter(
  database: Queryable,
  { subjectHash, name }: CounterKey,
  nowMs: number,
  windowMs: number,
): Promise<Counter> {
  const { rows } = await database.query<Counter>(
    `INSERT INTO rate_limits AS counter (subject_hash, name, request_count, expires_at)
     VALUES ($1, $2, 1, $4)
     ON CONFLICT (subject_hash, name) DO UPDATE
     SET request_count = CASE WHEN counter.expires_at > $3 THEN counter.request_count + 1 ELSE 1 END,
         expires_at = CASE WHEN counter.expires_at > $3 THEN counter.expires_at ELSE $4 END
     RETURNING request_count AS "requestCount", expires_at AS "expiresAt"`,
    [subjectHash, name, new Date(nowMs), new Date(nowMs + windowMs)],
  );
  return rows[0];
}

export async function decrementCounter(
  database: Queryable,
  { subjectHash, name }: CounterKey,
): Promise<void> {
  await database.query(
    `UPDATE rate_limits
     SET request_count = request_count - 1
     WHERE subject_hash = $1 AND name = $2 AND request_count > 0`,
    [subjectHash, name],
  );
}

export async function deleteCounters(database: Queryable, subjectHash: Buffer): Promise<void> {
  await database.query('DELETE FROM rate_limits WHERE subject_hash = $1', [subjectHash]);
}

export async function deleteExpiredCounters(database: Queryable, nowMs: number): Promise<void> {
  await database.query('DELETE FROM rate_limits WHERE expires_at <= $1', [new Date(nowMs)]);
}
