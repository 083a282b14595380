import { FEED_MAX_AGE_MS } from '@nordet/core/feeds/staleness';
import type { RecordedPeriod } from '@nordet/core/history/placeHistory';
import { formatTimestamp } from '@nordet/core/time/timestamp';

import type { Queryable } from '../database/connection';

interface PeriodRow {
  feedName: RecordedPeriod['feedName'];
  startsAt: Date;
  endsAt: Date;
}

/** Extends the feed's current period to `now`, or starts a new one if the feed had gone stale. */
export async function recordCompletePoll(
  database: Queryable,
  feedName: RecordedPeriod['feedName'],
  now: Date,
): Promise<void> {
  const { rowCount } = await database.query(
    `UPDATE recorded_periods
     SET ends_at = greatest(ends_at, $2)
     WHERE feed_name = $1 AND ends_at >= $3`,
    [feedName, now, new Date(now.getTime() - FEED_MAX_AGE_MS[feedName])],
  );
  if (rowCount === 0) {
    await database.query(
      'INSERT INTO recorded_periods (feed_name, starts_at, ends_at) VALUES ($1, $2, $2)',
      [feedName, now],
    );
  }
}

export async function listRecordedPeriods(
  database: Queryable,
  since: Date,
): Promise<RecordedPeriod[]> {
  const { rows } = await database.query<PeriodRow>(
    `SELECT feed_name AS "feedName", starts_at AS "startsAt", ends_at AS "endsAt"
     FROM recorded_periods
     WHERE ends_at >= $1
     ORDER BY starts_at`,
    [since],
  );
  return rows.map(({ feedName, startsAt, endsAt }) => ({
    feedName,
    startsAt: formatTimestamp(startsAt),
    endsAt: formatTimestamp(endsAt),
  }));
}

export async function deletePeriodsBefore(database: Queryable, cutoff: Date): Promise<void> {
  await database.query('DELETE FROM recorded_periods WHERE ends_at < $1', [cutoff]);
}
