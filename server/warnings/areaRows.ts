import { createHash } from 'node:crypto';

import { bbox } from '@turf/bbox';

import { simplifyPolygon } from './alertGeometry';
import type { AlertRecord } from './alertParser';

export type AlertChannel = 'collection' | 'stream';

export interface AreaKey {
  warningId: string;
  areaKey: string;
}

/** A row of `warning_areas`, serialized as JSON. */
export interface AreaRow {
  warningId: string;
  json: string;
}

export function computeHash(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('base64url');
}

/** A forecaster's polygon has a new feature id on each provider reload, so its shape is its key. */
function getAreaKey({ identity, area }: AlertRecord): AreaKey {
  return { warningId: identity.id, areaKey: area.zoneId ?? computeHash(area.polygon) };
}

export function formatAreaKey({ warningId, areaKey }: AreaKey): string {
  return `${warningId}_${areaKey}`;
}

/** Keeps one record for each area: the most recently issued, and the active one in a tie. */
export function indexRecords(records: AlertRecord[]): Map<string, AlertRecord> {
  const oldestFirst = records.toSorted(
    ({ area: left }, { area: right }) =>
      Date.parse(left.issuedAt) - Date.parse(right.issuedAt) ||
      Number(left.status === 'active') - Number(right.status === 'active'),
  );
  return new Map(oldestFirst.map((record) => [formatAreaKey(getAreaKey(record)), record]));
}

export function serializeAreaRow(record: AlertRecord, channel: AlertChannel): AreaRow {
  const { identity, area } = record;
  const [west, south, east, north] = bbox(area.polygon);
  const { areaKey } = getAreaKey(record);
  const json = JSON.stringify({
    warning_id: identity.id,
    area_key: channel === 'stream' ? `stream:${areaKey}` : areaKey,
    channel,
    code: identity.code,
    type: identity.type,
    event_en: identity.event,
    event_fr: identity.eventFr,
    zone_id: area.zoneId,
    name_en: area.nameEn,
    name_fr: area.nameFr,
    status: area.status,
    severity_colour: area.severityColour,
    text_en: area.textEn,
    text_fr: area.textFr,
    issued_at: area.issuedAt,
    expires_at: area.expiresAt,
    hazard_starts_at: area.hazardStartsAt,
    hazard_ends_at: area.hazardEndsAt,
    polygon: area.polygon,
    simplified_polygon: simplifyPolygon(area.polygon),
    bounding_box: `(${west},${south}),(${east},${north})`,
    content_hash: computeHash(record),
  });
  return { warningId: identity.id, json };
}
