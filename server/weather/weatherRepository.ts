import type { Coordinates } from '@nordet/core/geo/coordinates';

import type { Queryable } from '../database/connection';

export interface StoredWeather extends Coordinates {
  updatedAt: Date;
  forecastIssuedAt: Date | null;
  /** The serialized `Weather`. */
  json: Buffer;
}

/**
 * Stores serialized rows. A part that a row lacks keeps its earlier value, with its own times:
 * a forecast until it is replaced, and an observation for one day.
 */
export async function upsertWeather(database: Queryable, rows: string[], now: Date): Promise<void> {
  await database.query(
    `INSERT INTO community_weather AS stored
       (code, lat, lon, updated_at, community, observation, hourly, daily, recent_temps_c,
        sunrise_at, sunset_at)
     SELECT code, lat, lon, least(updated_at, $2), community, observation, hourly, daily,
            recent_temps_c, sunrise_at, sunset_at
     FROM json_populate_recordset(NULL::community_weather, $1)
     ON CONFLICT (code) DO UPDATE
     SET lat = excluded.lat,
         lon = excluded.lon,
         updated_at = excluded.updated_at,
         community = excluded.community,
         observation = CASE
           WHEN excluded.observation IS NOT NULL THEN excluded.observation
           WHEN (stored.observation ->> 'observedAt')::timestamptz > $2 - interval '1 day'
             THEN stored.observation
         END,
         hourly = coalesce(excluded.hourly, stored.hourly),
         daily = coalesce(excluded.daily, stored.daily),
         recent_temps_c = (
           SELECT coalesce(jsonb_object_agg(key, value), '{}')
           FROM jsonb_each(stored.recent_temps_c || excluded.recent_temps_c)
           WHERE key::timestamptz > $2 - interval '1 day'
         ),
         sunrise_at = excluded.sunrise_at,
         sunset_at = excluded.sunset_at`,
    [`[${rows.join(',')}]`, now],
  );
}

/** PostgreSQL serializes each response, so that a reload parses no JSON on the event loop. */
export async function listWeather(database: Queryable): Promise<StoredWeather[]> {
  const { rows } = await database.query<StoredWeather>(
    `SELECT lat, lon, updated_at AS "updatedAt",
            (weather.daily -> 0 ->> 'issuedAt')::timestamptz AS "forecastIssuedAt",
            convert_to(row_to_json(weather)::text, 'UTF8') AS json
     FROM community_weather, LATERAL (
       SELECT community, observation,
              coalesce(hourly, '[]') AS hourly, coalesce(daily, '[]') AS daily,
              recent_temps_c AS "recentTempsC", sunrise_at AS "sunriseAt", sunset_at AS "sunsetAt"
     ) AS weather
     ORDER BY code`,
  );
  return rows;
}

/** Counts from the newest record, so that an outage of the whole feed deletes nothing. */
export async function deleteAbandonedWeather(database: Queryable): Promise<void> {
  await database.query(
    `DELETE FROM community_weather
     WHERE updated_at < (SELECT max(updated_at) FROM community_weather) - interval '30 days'`,
  );
}
