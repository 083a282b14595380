import type { QuietHours } from '@nordet/core/account/quietHours';
import type { Coordinates } from '@nordet/core/geo/coordinates';
import type { Locale } from '@nordet/core/locale/locale';
import type { WarningLevel } from '@nordet/core/notifications/delivery';
import { PLACE_LIMITS } from '@nordet/core/places/placeLimits';
import type { PlaceDraft } from '@nordet/core/places/savedPlace';

import type { Queryable } from '../database/connection';

export interface PlacePosition extends Coordinates {
  id: string;
}

export interface PlaceWarningKey {
  placeId: string;
  warningId: string;
}

export interface Recipient extends PlaceWarningKey {
  userId: string;
  place: PlaceDraft;
  locale: Locale;
  quietHours: QuietHours | null;
  /** The level of each earlier notification of this warning for this place. */
  notifiedLevels: WarningLevel[];
}

export async function listPositionsById(
  database: Queryable,
  placeIds: string[],
): Promise<PlacePosition[]> {
  const { rows } = await database.query<PlacePosition>(
    'SELECT id, lat, lon FROM saved_places WHERE id = ANY($1)',
    [placeIds],
  );
  return rows;
}

export async function listPositionsByUser(
  database: Queryable,
  userIds: string[],
): Promise<PlacePosition[]> {
  const { rows } = await database.query<PlacePosition>(
    'SELECT id, lat, lon FROM saved_places WHERE user_id = ANY($1)',
    [userIds],
  );
  return rows;
}

/** Omits a place that has `notify` off or is read-only, and one whose user has no device. */
export async function listRecipients(
  database: Queryable,
  keys: PlaceWarningKey[],
  nowMs: number,
): Promise<Recipient[]> {
  const { rows } = await database.query<Recipient>(
    `SELECT place.id AS "placeId", match.warning_id AS "warningId", users.id AS "userId",
            users.locale,
            json_build_object(
              'name', name, 'communityCode', community_code, 'lat', lat, 'lon', lon
            ) AS place,
            (SELECT json_build_object(
               'enabled', enabled, 'start', start_time, 'end', end_time, 'timezone', timezone
             )
             FROM quiet_hours WHERE user_id = users.id) AS "quietHours",
            (SELECT coalesce(
               json_agg(json_build_object('type', type, 'severityColour', severity_colour)), '[]'
             )
             FROM notification_log AS log
             WHERE log.place_id = place.id AND log.warning_id = match.warning_id) AS "notifiedLevels"
     FROM unnest($1::uuid[], $2::text[]) AS match (place_id, warning_id)
     JOIN saved_places AS place ON place.id = match.place_id
     JOIN users ON users.id = place.user_id
     JOIN LATERAL (SELECT FROM devices WHERE user_id = users.id LIMIT 1) AS device ON true
     WHERE place.notify
       AND place.sort_order < CASE WHEN users.pro_expires_at > $3 THEN $4::int ELSE $5::int END`,
    [
      keys.map(({ placeId }) => placeId),
      keys.map(({ warningId }) => warningId),
      new Date(nowMs),
      PLACE_LIMITS.pro,
      PLACE_LIMITS.free,
    ],
  );
  return rows;
}
