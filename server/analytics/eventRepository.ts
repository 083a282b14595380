import type { AnalyticsEvent } from '@nordet/core/account/analyticsEvent';

import type { Queryable } from '../database/connection';

/** Returns false without consent. The row lock keeps a concurrent withdrawal from missing them. */
export async function insertConsentedEvents(
  database: Queryable,
  userId: string,
  events: AnalyticsEvent[],
  nowMs: number,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `INSERT INTO analytics_events (user_id, name, properties, received_at)
     SELECT users.id, event.name, event.properties, $3
     FROM users, jsonb_to_recordset($2) AS event (name text, properties jsonb)
     WHERE users.id = $1 AND users.analytics_consent
     FOR SHARE OF users`,
    [userId, JSON.stringify(events), new Date(nowMs)],
  );
  return rowCount === events.length;
}

export async function deleteUserEvents(database: Queryable, userId: string): Promise<void> {
  await database.query('DELETE FROM analytics_events WHERE user_id = $1', [userId]);
}

export async function deleteEventsBefore(database: Queryable, cutoffMs: number): Promise<void> {
  await database.query('DELETE FROM analytics_events WHERE received_at < $1', [new Date(cutoffMs)]);
}

/** Deletes all but the user's newest `retainedCount` events. */
export async function deleteOldestEvents(
  database: Queryable,
  userId: string,
  retainedCount: number,
): Promise<void> {
  await database.query(
    `DELETE FROM analytics_events
     WHERE id IN (
       SELECT id FROM analytics_events WHERE user_id = $1 ORDER BY received_at DESC OFFSET $2
     )`,
    [userId, retainedCount],
  );
}
