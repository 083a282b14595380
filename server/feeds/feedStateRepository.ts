import type { FeedName } from '@nordet/core/feeds/feedName';

import type { Queryable } from '../database/connection';

export interface StoredFeedState {
  attemptedAt: Date;
  fetchedAt: Date | null;
  hasFailed: boolean;
  revision: number;
  /** True if the last poll has recorded no outcome: it is running, or it was interrupted. */
  isPolling: boolean;
}

export interface PollOutcome {
  attemptedAt: Date;
  hasFailed: boolean;
  hasChanged: boolean;
}

export async function findFeedState(
  database: Queryable,
  name: FeedName,
): Promise<StoredFeedState | null> {
  const { rows } = await database.query<StoredFeedState>(
    `SELECT attempted_at AS "attemptedAt", fetched_at AS "fetchedAt",
            has_failed AS "hasFailed", revision, is_polling AS "isPolling"
     FROM feed_states
     WHERE name = $1`,
    [name],
  );
  return rows[0] ?? null;
}

export async function recordPollStart(database: Queryable, name: FeedName): Promise<void> {
  await database.query('UPDATE feed_states SET is_polling = true WHERE name = $1', [name]);
}

export async function recordPollOutcome(
  database: Queryable,
  name: FeedName,
  { attemptedAt, hasFailed, hasChanged }: PollOutcome,
): Promise<void> {
  await database.query(
    `INSERT INTO feed_states (name, attempted_at, fetched_at, has_failed, revision)
     VALUES ($1, $2, $3, $4, 1)
     ON CONFLICT (name) DO UPDATE
     SET attempted_at = excluded.attempted_at,
         fetched_at = coalesce(excluded.fetched_at, feed_states.fetched_at),
         has_failed = excluded.has_failed,
       is_polling = false,
         revision = feed_states.revision + $5`,
    [name, attemptedAt, hasFailed ? null : attemptedAt, hasFailed, Number(hasChanged)],
  );
}

/** Makes every process reload its snapshot of `name`, after a change made outside a poll. */
export async function incrementFeedRevision(database: Queryable, name: FeedName): Promise<void> {
  await database.query('UPDATE feed_states SET revision = revision + 1 WHERE name = $1', [name]);
}
