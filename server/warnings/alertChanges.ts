import { createHash } from 'node:crypto';

import { bbox } from '@turf/bbox';

import type { WorkerTask } from '../workers/workerPool';
import { simplifyPolygon } from './alertGeometry';
import { parseAlerts, type AlertRecord, type UnreadableAlert } from './alertParser';

/** The provider's collection can be briefly empty or partial while it looks complete. */
const MAX_MISSED_POLL_COUNT = 3;

export interface AreaKey {
  warningId: string;
  areaKey: string;
}

/** What a poll needs to know of a stored area. */
export interface AreaState extends AreaKey {
  contentHash: string;
  isActive: boolean;
  isForecasterPolygon: boolean;
  issuedAt: Date;
  missedPollCount: number;
}

export interface AreaPresence extends AreaKey {
  missedPollCount: number;
  hasEnded: boolean;
}

export interface AlertChanges {
  /** New and modified areas, each a `warning_areas` row serialized as JSON. */
  changedRows: string[];
  /** Active areas that are missing from this poll, or that are back after being missed. */
  presences: AreaPresence[];
  unreadableAlerts: UnreadableAlert[];
}

interface AlertChangesInput {
  body: Uint8Array;
  areaStates: AreaState[];
}

function computeHash(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('base64url');
}

/** A forecaster's polygon has a new feature id on each provider reload, so its shape is its key. */
function getAreaKey({ identity, area }: AlertRecord): AreaKey {
  return { warningId: identity.id, areaKey: area.zoneId ?? computeHash(area.polygon) };
}

function formatKey({ warningId, areaKey }: AreaKey): string {
  return `${warningId}_${areaKey}`;
}

/** Keeps one record for each area: the most recently issued, and the active one in a tie. */
function indexRecords(records: AlertRecord[]): Map<string, AlertRecord> {
  const oldestFirst = records.toSorted(
    ({ area: left }, { area: right }) =>
      Date.parse(left.issuedAt) - Date.parse(right.issuedAt) ||
      Number(left.status === 'active') - Number(right.status === 'active'),
  );
  return new Map(oldestFirst.map((record) => [formatKey(getAreaKey(record)), record]));
}

function isStored(record: AlertRecord, state: AreaState | undefined): boolean {
  const isActive = record.area.status === 'active';
  return state?.isActive === isActive && state.contentHash === computeHash(record);
}

function serializeRow(record: AlertRecord): string {
  const { identity, area } = record;
  const [west, south, east, north] = bbox(area.polygon);
  return JSON.stringify({
    warning_id: identity.id,
    area_key: getAreaKey(record).areaKey,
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
}

/** Returns true if a later bulletin of the same alert has replaced this forecaster's polygon. */
function isRedrawn(state: AreaState, records: AlertRecord[]): boolean {
  return (
    state.isForecasterPolygon &&
    records.some(
      ({ identity, area }) =>
        identity.id === state.warningId &&
        area.zoneId === null &&
        area.status === 'active' &&
        Date.parse(area.issuedAt) > state.issuedAt.getTime(),
    )
  );
}

function countMissedPoll(state: AreaState, records: AlertRecord[]): AreaPresence {
  const missedPollCount = state.missedPollCount + 1;
  const hasEnded = missedPollCount >= MAX_MISSED_POLL_COUNT || isRedrawn(state, records);
  return { warningId: state.warningId, areaKey: state.areaKey, missedPollCount, hasEnded };
}

function resetMissedPolls({ warningId, areaKey }: AreaKey): AreaPresence {
  return { warningId, areaKey, missedPollCount: 0, hasEnded: false };
}

/** Parses a complete poll and compares it with the stored areas. */
export function computeAlertChanges({ body, areaStates }: AlertChangesInput): AlertChanges {
  const { records, unreadableAlerts } = parseAlerts(body);
  const recordsByKey = indexRecords(records);
  const statesByKey = new Map(areaStates.map((state) => [formatKey(state), state]));
  const unreadableIds = new Set(unreadableAlerts.map(({ warningId }) => warningId));

  const changedRows = [...recordsByKey]
    .filter(([key, record]) => !isStored(record, statesByKey.get(key)))
    .map(([, record]) => serializeRow(record));

  const presences: AreaPresence[] = [];
  for (const state of areaStates.filter(({ isActive }) => isActive)) {
    // An alert whose record has become unreadable is still listed, so it must not end.
    const isListed = recordsByKey.has(formatKey(state)) || unreadableIds.has(state.warningId);
    if (!isListed) {
      presences.push(countMissedPoll(state, records));
    } else if (state.missedPollCount > 0) {
      presences.push(resetMissedPolls(state));
    }
  }
  return { changedRows, presences, unreadableAlerts };
}

export const ALERT_CHANGES_TASK: WorkerTask<AlertChangesInput, AlertChanges> = {
  moduleUrl: import.meta.url,
  runTask: computeAlertChanges,
};
