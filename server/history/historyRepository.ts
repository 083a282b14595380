import { RADIANS_PER_DEGREE } from '@nordet/core/geo/angles';
import type { Coordinates } from '@nordet/core/geo/coordinates';
import type { MultiPolygon } from '@nordet/core/geo/geometry';
import type { PastWarning, PastWildfire } from '@nordet/core/history/placeHistory';
import type { SeverityColour } from '@nordet/core/warnings/warning';

import type { Queryable } from '../database/connection';

// Slightly less than the true length, so that a box built from it contains the whole circle.
const KM_PER_DEGREE = 105;

const AREA_CANDIDATE_CONDITION = `
  bounding_box && box(point($1, $2)) AND (ended_at IS NULL OR ended_at >= $3)`;

interface HashedPolygon {
  hash: string;
  polygon: MultiPolygon;
}

export interface PastArea extends PastWarning {
  previousColours: (SeverityColour | null)[];
}

/** Returns SQL that formats `expression` as a Timestamp, which is faster than parsing each Date. */
function formatTimestampSql(expression: string): string {
  return `to_char(${expression} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS"Z"')`;
}

/** Returns the distinct alert polygons whose bounding box contains `point`. */
export async function listCandidatePolygons(
  database: Queryable,
  { lat, lon }: Coordinates,
  since: Date,
): Promise<HashedPolygon[]> {
  const { rows } = await database.query<HashedPolygon>(
    `SELECT DISTINCT ON (polygon_hash) polygon_hash AS hash, polygon
     FROM warning_areas
     WHERE ${AREA_CANDIDATE_CONDITION}`,
    [lon, lat, since],
  );
  return rows;
}

/** Returns the alert areas at `point` that have one of `polygonHashes`, oldest first. */
export async function listPastAreas(
  database: Queryable,
  { lat, lon }: Coordinates,
  since: Date,
  polygonHashes: string[],
): Promise<PastArea[]> {
  const { rows } = await database.query<PastArea>(
    `SELECT warning_id AS id, type, event_en AS event, event_fr AS "eventFr",
            severity_colour AS "severityColour", previous_colours AS "previousColours",
            ${formatTimestampSql('least(first_seen_at, issued_at)')} AS "startedAt",
            ${formatTimestampSql('ended_at')} AS "endedAt"
     FROM warning_areas
     WHERE ${AREA_CANDIDATE_CONDITION} AND polygon_hash = ANY($4)
     ORDER BY least(first_seen_at, issued_at), warning_id`,
    [lon, lat, since, polygonHashes],
  );
  return rows;
}

/** Returns the fires in a box that contains the circle of `radiusKm` around `point`. */
export async function listCandidateFires(
  database: Queryable,
  { lat, lon }: Coordinates,
  since: Date,
  radiusKm: number,
): Promise<PastWildfire[]> {
  const latRadiusDeg = radiusKm / KM_PER_DEGREE;
  const lonRadiusDeg = latRadiusDeg / Math.cos(lat * RADIANS_PER_DEGREE);
  const { rows } = await database.query<PastWildfire>(
    `SELECT id, lat, lon, hectares, stage, agency_code AS "agencyCode", source,
            status = 'active' AS "isActive",
            ${formatTimestampSql('updated_at')} AS "updatedAt",
            ${formatTimestampSql('last_seen_at')} AS "lastSeenAt",
            (
              SELECT coalesce(json_agg(change), '[]')
              FROM (
                SELECT kind, hectares, stage, ${formatTimestampSql('changed_at')} AS "changedAt"
                FROM wildfire_changes
                WHERE fire_id = wildfires.id AND changed_at >= $5
                ORDER BY changed_at, id
              ) AS change
            ) AS changes
     FROM wildfires
     WHERE lat BETWEEN $1 AND $2 AND lon BETWEEN $3 AND $4 AND last_seen_at >= $5
     ORDER BY id`,
    [lat - latRadiusDeg, lat + latRadiusDeg, lon - lonRadiusDeg, lon + lonRadiusDeg, since],
  );
  return rows;
}
