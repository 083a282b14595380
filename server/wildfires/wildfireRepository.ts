import { formatTimestamp } from '@nordet/core/time/timestamp';
import type { Wildfire } from '@nordet/core/wildfires/wildfire';

import type { Queryable } from '../database/connection';
import type { WildfireChange } from './wildfireChanges';
import type { TrackedFire } from './wildfireMatching';

type WithDates<Fire, Field extends keyof Fire> = Omit<Fire, Field> & Record<Field, Date>;

const FIRE_COLUMNS = `
  id, lat, lon, hectares, stage, agency_code AS "agencyCode", source, updated_at AS "updatedAt"`;

export async function listActiveFires(database: Queryable): Promise<Wildfire[]> {
  const { rows } = await database.query<WithDates<Wildfire, 'updatedAt'>>(
    `SELECT ${FIRE_COLUMNS}
     FROM wildfires
     WHERE status = 'active'
     ORDER BY id`,
  );
  return rows.map((row) => ({ ...row, updatedAt: formatTimestamp(row.updatedAt) }));
}

export async function listTrackedFires(database: Queryable): Promise<TrackedFire[]> {
  const { rows } = await database.query<WithDates<TrackedFire, 'updatedAt' | 'newestReportAt'>>(
    `SELECT ${FIRE_COLUMNS}, source_fire_id AS "sourceFireId", status,
            newest_report_at AS "newestReportAt"
     FROM wildfires`,
  );
  return rows.map((row) => ({
    ...row,
    updatedAt: formatTimestamp(row.updatedAt),
    newestReportAt: formatTimestamp(row.newestReportAt),
  }));
}

export async function upsertFires(
  database: Queryable,
  fires: TrackedFire[],
  now: Date,
): Promise<void> {
  await database.query(
    `INSERT INTO wildfires (
       id, source, source_fire_id, agency_code, lat, lon, hectares, stage, updated_at, status,
       newest_report_at, first_seen_at, last_seen_at
     )
     SELECT id, source, "sourceFireId", "agencyCode", lat, lon, hectares, stage, "updatedAt",
            status, "newestReportAt", $2, $2
     FROM json_to_recordset($1) AS fire (
       id text, source text, "sourceFireId" text, "agencyCode" text, lat float8, lon float8,
       hectares float8, stage text, "updatedAt" timestamptz, status text,
       "newestReportAt" timestamptz
     )
     ON CONFLICT (id) DO UPDATE
     SET source = excluded.source,
         source_fire_id = excluded.source_fire_id,
         agency_code = excluded.agency_code,
         lat = excluded.lat,
         lon = excluded.lon,
         hectares = excluded.hectares,
         stage = excluded.stage,
         updated_at = excluded.updated_at,
         status = excluded.status,
         newest_report_at = excluded.newest_report_at,
         last_seen_at = excluded.last_seen_at`,
    [JSON.stringify(fires), now],
  );
}

export async function insertFireChanges(
  database: Queryable,
  changes: WildfireChange[],
): Promise<void> {
  await database.query(
    `INSERT INTO wildfire_changes (fire_id, kind, hectares, stage, changed_at)
     SELECT "fireId", kind, hectares, stage, "changedAt"
     FROM json_to_recordset($1)
       AS change ("fireId" text, kind text, hectares float8, stage text, "changedAt" timestamptz)`,
    [JSON.stringify(changes)],
  );
}

export async function deleteFireHistory(database: Queryable, before: Date): Promise<void> {
  await database.query('DELETE FROM wildfires WHERE last_seen_at < $1', [before]);
  await database.query('DELETE FROM wildfire_changes WHERE changed_at < $1', [before]);
}
