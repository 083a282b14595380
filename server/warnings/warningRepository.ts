import type { Coordinates } from '@nordet/core/geo/coordinates';
import type { MultiPolygon } from '@nordet/core/geo/geometry';
import { formatTimestamp } from '@nordet/core/time/timestamp';
import type { SeverityColour, WarningType } from '@nordet/core/warnings/warning';

import type { Queryable } from '../database/connection';
import type { AlertRecord, UnreadableAlert } from './alertParser';

export interface StoredAlertRecord extends AlertRecord {
  simplifiedPolygon: MultiPolygon;
}

interface StoredAreaRow {
  warning_id: string;
  code: string;
  type: WarningType;
  event_en: string;
  event_fr: string;
  zone_id: string | null;
  name_en: string | null;
  name_fr: string | null;
  severity_colour: SeverityColour | null;
  text_en: string;
  text_fr: string;
  issued_at: Date;
  expires_at: Date;
  hazard_starts_at: Date | null;
  hazard_ends_at: Date | null;
  polygon: MultiPolygon;
  simplified_polygon: MultiPolygon;
  ended_at: Date | null;
}

const AREA_COLUMNS = `
  warning_id, code, type, event_en, event_fr, zone_id, name_en, name_fr, severity_colour,
  text_en, text_fr, issued_at, expires_at, hazard_starts_at, hazard_ends_at,
  polygon, simplified_polygon, ended_at`;

function convertRow(row: StoredAreaRow): StoredAlertRecord {
  return {
    identity: {
      id: row.warning_id,
      code: row.code,
      type: row.type,
      event: row.event_en,
      eventFr: row.event_fr,
    },
    area: {
      zoneId: row.zone_id,
      nameEn: row.name_en,
      nameFr: row.name_fr,
      status: row.ended_at === null ? 'active' : 'ended',
      severityColour: row.severity_colour,
      textEn: row.text_en,
      textFr: row.text_fr,
      issuedAt: formatTimestamp(row.issued_at),
      expiresAt: formatTimestamp(row.expires_at),
      hazardStartsAt: row.hazard_starts_at && formatTimestamp(row.hazard_starts_at),
      hazardEndsAt: row.hazard_ends_at && formatTimestamp(row.hazard_ends_at),
      polygon: row.polygon,
    },
    simplifiedPolygon: row.simplified_polygon,
  };
}

export async function listActiveRecords(database: Queryable): Promise<StoredAlertRecord[]> {
  const { rows } = await database.query<StoredAreaRow>(
    `SELECT ${AREA_COLUMNS}
     FROM warning_areas
     WHERE ended_at IS NULL
     ORDER BY warning_id, name_en, area_key`,
  );
  return rows.map(convertRow);
}

/** Returns the active areas whose bounding box holds any of `points`. Null `warningIds` means all. */
export async function listActiveRecordsNear(
  database: Queryable,
  points: Coordinates[],
  warningIds: string[] | null,
): Promise<StoredAlertRecord[]> {
  const { rows } = await database.query<StoredAreaRow>(
    `SELECT ${AREA_COLUMNS}
     FROM warning_areas
     WHERE ended_at IS NULL
       AND ($1::text[] IS NULL OR warning_id = ANY($1))
       AND bounding_box @> ANY($2::point[])`,
    [warningIds, points.map(({ lat, lon }) => `(${lon},${lat})`)],
  );
  return rows.map(convertRow);
}

/** Returns every area of the alert `warningId`, ended ones too. */
export async function listWarningRecords(
  database: Queryable,
  warningId: string,
): Promise<StoredAlertRecord[]> {
  const { rows } = await database.query<StoredAreaRow>(
    `SELECT ${AREA_COLUMNS}
     FROM warning_areas
     WHERE warning_id = $1
     ORDER BY name_en, area_key`,
    [warningId],
  );
  return rows.map(convertRow);
}

export async function listUnreadableAlerts(database: Queryable): Promise<UnreadableAlert[]> {
  const { rows } = await database.query<UnreadableAlert>(
    'SELECT warning_id AS "warningId", province, polygon FROM unreadable_alerts ORDER BY id',
  );
  return rows;
}
