import type { WorkerTask } from '../workers/workerPool';
import { parseAlerts, type AlertRecord, type UnreadableAlert } from './alertParser';
import {
  computeHash,
  formatAreaKey,
  indexRecords,
  serializeAreaRow,
  type AreaKey,
  type AreaRow,
} from './areaRows';

/** The provider's collection can be briefly empty or partial while it looks complete. */
const MAX_MISSED_POLL_COUNT = 3;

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
  /** New and modified areas. */
  changedRows: AreaRow[];
  /** The newest issue time of each listed alert. */
  issueTimesMsById: Map<string, number>;
  /** Active areas that are missing from this poll, or that are back after being missed. */
  presences: AreaPresence[];
  unreadableAlerts: UnreadableAlert[];
}

interface AlertChangesInput {
  body: Uint8Array;
  areaStates: AreaState[];
}

function isStored(record: AlertRecord, state: AreaState | undefined): boolean {
  const isActive = record.area.status === 'active';
  return state?.isActive === isActive && state.contentHash === computeHash(record);
}

/** Returns true if a later bulletin of the same alert has replaced this forecaster's polygon. */
function isRedrawn(state: AreaState, drawingTimesMsById: Map<string, number>): boolean {
  const drawnAtMs = drawingTimesMsById.get(state.warningId) ?? 0;
  return state.isForecasterPolygon && drawnAtMs > state.issuedAt.getTime();
}

function countMissedPoll(state: AreaState, drawingTimesMsById: Map<string, number>): AreaPresence {
  const missedPollCount = state.missedPollCount + 1;
  const hasEnded = missedPollCount >= MAX_MISSED_POLL_COUNT || isRedrawn(state, drawingTimesMsById);
  return { warningId: state.warningId, areaKey: state.areaKey, missedPollCount, hasEnded };
}

function resetMissedPolls({ warningId, areaKey }: AreaKey): AreaPresence {
  return { warningId, areaKey, missedPollCount: 0, hasEnded: false };
}

function indexIssueTimes(records: AlertRecord[]): Map<string, number> {
  const issueTimesMsById = new Map<string, number>();
  for (const { identity, area } of records) {
    const newestMs = Math.max(Date.parse(area.issuedAt), issueTimesMsById.get(identity.id) ?? 0);
    issueTimesMsById.set(identity.id, newestMs);
  }
  return issueTimesMsById;
}

/** Parses a complete poll and compares it with the stored areas. */
export function computeAlertChanges({ body, areaStates }: AlertChangesInput): AlertChanges {
  const { records, unreadableAlerts } = parseAlerts(body);
  const recordsByKey = indexRecords(records);
  const statesByKey = new Map(areaStates.map((state) => [formatAreaKey(state), state]));
  const unreadableIds = new Set(unreadableAlerts.map(({ warningId }) => warningId));

  const changedRows = [...recordsByKey]
    .filter(([key, record]) => !isStored(record, statesByKey.get(key)))
    .map(([, record]) => serializeAreaRow(record, 'collection'));

  const drawingTimesMsById = indexIssueTimes(
    records.filter(({ area }) => area.zoneId === null && area.status === 'active'),
  );
  const presences: AreaPresence[] = [];
  for (const state of areaStates.filter(({ isActive }) => isActive)) {
    // An alert whose record has become unreadable is still listed, so it must not end.
    const isListed = recordsByKey.has(formatAreaKey(state)) || unreadableIds.has(state.warningId);
    if (!isListed) {
      presences.push(countMissedPoll(state, drawingTimesMsById));
    } else if (state.missedPollCount > 0) {
      presences.push(resetMissedPolls(state));
    }
  }
  return { changedRows, presences, unreadableAlerts, issueTimesMsById: indexIssueTimes(records) };
}

export const ALERT_CHANGES_TASK: WorkerTask<AlertChangesInput, AlertChanges> = {
  moduleUrl: import.meta.url,
  runTask: computeAlertChanges,
};
