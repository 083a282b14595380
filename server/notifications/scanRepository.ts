import type { Warning } from '@nordet/core/warnings/warning';

import type { Queryable } from '../database/connection';
import type { AreaKey } from '../warnings/areaRows';
import type { PlacePosition } from './recipientRepository';

const MIN_UUID = '00000000-0000-0000-0000-000000000000';

export interface AreaScan
  extends AreaKey, Pick<Warning, 'code' | 'type' | 'event' | 'severityColour'> {
  west: number;
  south: number;
  east: number;
  north: number;
  lastPlace: PlacePosition | null;
}

/** Starts a scan of each area that is new, active again, upgraded or reshaped. */
export async function synchronizeScans(client: Queryable): Promise<void> {
  await client.query(
    `WITH ended_scans AS (
       DELETE FROM area_scans
       WHERE (warning_id, area_key) NOT IN (
         SELECT warning_id, area_key FROM warning_areas WHERE ended_at IS NULL
       )
     )
     INSERT INTO area_scans AS stored (warning_id, area_key, content_hash, match_hash)
     SELECT warning_id, area_key, area.content_hash, md5(concat(code, type, severity_colour, polygon))
     FROM warning_areas AS area
     LEFT JOIN area_scans AS scan USING (warning_id, area_key)
     WHERE ended_at IS NULL AND scan.content_hash IS DISTINCT FROM area.content_hash
     ON CONFLICT (warning_id, area_key) DO UPDATE
     SET content_hash = excluded.content_hash,
         match_hash = excluded.match_hash,
         last_place = CASE WHEN stored.match_hash = excluded.match_hash THEN stored.last_place END,
         is_complete = stored.is_complete AND stored.match_hash = excluded.match_hash`,
  );
}

export async function listPendingScans(client: Queryable): Promise<AreaScan[]> {
  // PostgreSQL stores a box's upper right corner at index 0.
  const { rows } = await client.query<AreaScan>(
    `SELECT warning_id AS "warningId", area_key AS "areaKey", last_place AS "lastPlace",
            code, type, event_en AS event, severity_colour AS "severityColour",
            (bounding_box[1])[0] AS west, (bounding_box[1])[1] AS south,
            (bounding_box[0])[0] AS east, (bounding_box[0])[1] AS north
     FROM area_scans
     JOIN warning_areas USING (warning_id, area_key)
     WHERE NOT is_complete
     ORDER BY scanned_count, first_seen_at`,
  );
  return rows;
}

/** Returns the next `maxCount` places in the scan's bounding box. */
export async function listNextPlaces(
  client: Queryable,
  { west, south, east, north, lastPlace }: AreaScan,
  maxCount: number,
): Promise<PlacePosition[]> {
  const { lat, lon, id } = lastPlace ?? { lat: south, lon: west, id: MIN_UUID };
  const { rows } = await client.query<PlacePosition>(
    `SELECT id, lat, lon
     FROM saved_places
     WHERE (lat, lon, id) > ($1, $2, $3) AND lat <= $4 AND lon BETWEEN $5 AND $6
     ORDER BY lat, lon, id
     LIMIT $7`,
    [lat, lon, id, north, west, east, maxCount],
  );
  return rows;
}

export async function advanceScan(
  client: Queryable,
  { warningId, areaKey }: AreaKey,
  { places, isComplete }: { places: PlacePosition[]; isComplete: boolean },
): Promise<void> {
  await client.query(
    `UPDATE area_scans
     SET last_place = $3, scanned_count = scanned_count + $4, is_complete = $5
     WHERE warning_id = $1 AND area_key = $2`,
    [warningId, areaKey, places.at(-1), places.length, isComplete],
  );
}
