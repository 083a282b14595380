import type { WarningLevel } from '@nordet/core/notifications/delivery';

import type { Queryable } from '../database/connection';
import type { PlaceWarningKey } from './recipientRepository';

export interface NotificationLog extends PlaceWarningKey, WarningLevel {
  userId: string;
  upgradeCount: number;
  overrodeQuiet: boolean;
}

export async function insertLogs(
  client: Queryable,
  logs: NotificationLog[],
  nowMs: number,
): Promise<void> {
  await client.query(
    `INSERT INTO notification_log (
       place_id, warning_id, upgrade_count, user_id, type, severity_colour, overrode_quiet, sent_at
     )
     SELECT "placeId", "warningId", "upgradeCount", "userId", type, "severityColour",
            "overrodeQuiet", $2
     FROM json_to_recordset($1) AS log (
            "placeId" uuid, "warningId" text, "upgradeCount" smallint, "userId" uuid, type text,
            "severityColour" text, "overrodeQuiet" boolean
          ),
          -- This omits a user who has just been deleted.
          LATERAL (SELECT FROM users WHERE id = "userId" FOR KEY SHARE) AS existing_user`,
    [JSON.stringify(logs), new Date(nowMs)],
  );
}

/** Keeps the rows of a warning that is still active, since they prevent a second notification. */
export async function deleteLogsBefore(database: Queryable, cutoffMs: number): Promise<void> {
  await database.query(
    `DELETE FROM notification_log
     WHERE sent_at < $1
       AND warning_id NOT IN (SELECT warning_id FROM warning_areas WHERE ended_at IS NULL)`,
    [new Date(cutoffMs)],
  );
}
