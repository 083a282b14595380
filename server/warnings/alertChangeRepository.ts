import type { Queryable } from '../database/connection';
import type { AreaPresence, AreaState } from './alertChanges';
import type { UnreadableAlert } from './alertParser';
import type { AreaRow } from './areaRows';

/** Returns the collection's areas that are active or that ended after `endedAfter`. */
export async function listAreaStates(database: Queryable, endedAfter: Date): Promise<AreaState[]> {
  const { rows } = await database.query<AreaState>(
    `SELECT warning_id AS "warningId", area_key AS "areaKey", content_hash AS "contentHash",
            ended_at IS NULL AS "isActive", zone_id IS NULL AS "isForecasterPolygon",
            issued_at AS "issuedAt", missed_poll_count AS "missedPollCount"
     FROM warning_areas
     WHERE channel = 'collection' AND (ended_at IS NULL OR ended_at > $1)`,
    [endedAfter],
  );
  return rows;
}

/** Stores serialized rows. An area keeps its `first_seen_at`, and its `ended_at` while ended. */
export async function upsertAreas(database: Queryable, rows: AreaRow[], now: Date): Promise<void> {
  await database.query(
    `INSERT INTO warning_areas AS stored (
       warning_id, area_key, code, type, event_en, event_fr, zone_id, name_en, name_fr,
       severity_colour, text_en, text_fr, issued_at, expires_at, hazard_starts_at, hazard_ends_at,
       polygon, simplified_polygon, bounding_box, content_hash, channel, first_seen_at, ended_at
     )
     SELECT
       warning_id, area_key, code, type, event_en, event_fr, zone_id, name_en, name_fr,
       severity_colour, text_en, text_fr, issued_at, expires_at, hazard_starts_at, hazard_ends_at,
       polygon, simplified_polygon, bounding_box, content_hash, channel, $2::timestamptz,
       CASE WHEN item ->> 'status' = 'ended' THEN least(issued_at, $2) END
     FROM json_array_elements($1) AS item, json_populate_record(NULL::warning_areas, item)
     ON CONFLICT (warning_id, area_key) DO UPDATE
     SET code = excluded.code,
         type = excluded.type,
         event_en = excluded.event_en,
         event_fr = excluded.event_fr,
         name_en = excluded.name_en,
         name_fr = excluded.name_fr,
         severity_colour = excluded.severity_colour,
         previous_colours =
           array_remove(stored.previous_colours, stored.severity_colour) || stored.severity_colour,
         text_en = excluded.text_en,
         text_fr = excluded.text_fr,
         issued_at = excluded.issued_at,
         expires_at = excluded.expires_at,
         hazard_starts_at = excluded.hazard_starts_at,
         hazard_ends_at = excluded.hazard_ends_at,
         polygon = excluded.polygon,
         simplified_polygon = excluded.simplified_polygon,
         bounding_box = excluded.bounding_box,
         content_hash = excluded.content_hash,
         missed_poll_count = 0,
         ended_at = CASE
           WHEN excluded.ended_at IS NOT NULL THEN coalesce(stored.ended_at, excluded.ended_at)
         END`,
    [`[${rows.map(({ json }) => json).join(',')}]`, now],
  );
}

export async function updateAreaPresences(
  database: Queryable,
  presences: AreaPresence[],
  now: Date,
): Promise<void> {
  await database.query(
    `UPDATE warning_areas
     SET missed_poll_count = "missedPollCount",
         ended_at = CASE WHEN "hasEnded" THEN $2 ELSE ended_at END
     FROM json_to_recordset($1)
       AS presence ("warningId" text, "areaKey" text, "missedPollCount" int, "hasEnded" boolean)
     WHERE warning_id = "warningId" AND area_key = "areaKey"`,
    [JSON.stringify(presences), now],
  );
}

export async function replaceUnreadableAlerts(
  database: Queryable,
  alerts: UnreadableAlert[],
): Promise<void> {
  await database.query('DELETE FROM unreadable_alerts');
  await database.query(
    `INSERT INTO unreadable_alerts (warning_id, province, polygon)
     SELECT "warningId", province, polygon
     FROM json_to_recordset($1) AS alert ("warningId" text, province text, polygon json)`,
    [JSON.stringify(alerts)],
  );
}

export async function deleteEndedAreas(database: Queryable, endedBefore: Date): Promise<void> {
  await database.query('DELETE FROM warning_areas WHERE ended_at < $1', [endedBefore]);
}
