import type { Queryable } from '../database/connection';
import type { AqhiLocation } from './aqhiLocation';

/** A null `observation` or `forecast` keeps the stored one. */
export async function upsertAqhiLocations(
  database: Queryable,
  locations: AqhiLocation[],
): Promise<void> {
  await database.query(
    `INSERT INTO aqhi_locations AS stored (zone_id, name_en, name_fr, lat, lon, observation, forecast)
     SELECT "zoneId", "nameEn", "nameFr", lat, lon, observation, forecast
     FROM json_to_recordset($1) AS location (
       "zoneId" text, "nameEn" text, "nameFr" text, lat float8, lon float8,
       observation jsonb, forecast jsonb
     )
     ON CONFLICT (zone_id) DO UPDATE
     SET name_en = excluded.name_en,
         name_fr = excluded.name_fr,
         lat = excluded.lat,
         lon = excluded.lon,
         observation = coalesce(excluded.observation, stored.observation),
         forecast = coalesce(excluded.forecast, stored.forecast)`,
    [JSON.stringify(locations)],
  );
}

export async function listAqhiLocations(database: Queryable): Promise<AqhiLocation[]> {
  const { rows } = await database.query<AqhiLocation>(
    `SELECT zone_id AS "zoneId", name_en AS "nameEn", name_fr AS "nameFr", lat, lon,
            observation, forecast
     FROM aqhi_locations
     ORDER BY zone_id`,
  );
  return rows;
}

/** Deletes the locations whose last observation and last forecast are both before `cutoff`. */
export async function deleteLocationsBefore(database: Queryable, cutoff: Date): Promise<void> {
  await database.query(
    `DELETE FROM aqhi_locations
     WHERE greatest(observation ->> 'observedAt', forecast ->> 'issuedAt')::timestamptz < $1`,
    [cutoff],
  );
}
