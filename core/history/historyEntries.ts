import type { Timestamp } from '../time/timestamp';
import { getLocalTime } from '../time/timeZone';
import type { FireChange, PastWarning, PastWildfire, PlaceHistory } from './placeHistory';

interface DatedEntry {
  /** The local day ("YYYY-MM-DD") that the entry is listed under. */
  date: string;
  time: Timestamp;
}

export interface WarningEntry extends DatedEntry {
  kind: 'warning';
  item: PastWarning;
}

/** A fire's size and stage at the end of one day. */
export interface WildfireEntry extends DatedEntry, Pick<FireChange, 'hectares' | 'stage'> {
  kind: 'wildfire';
  item: PastWildfire;
  changeKind: FireChange['kind'] | 'unchanged';
}

export type HistoryEntry = WarningEntry | WildfireEntry;

export interface HistoryRange {
  firstDate: string;
  lastDate: string;
  timeZone: string;
}

/** A time just ahead of the phone's clock counts as `lastDate`. */
function getLocalDate(time: Timestamp, { lastDate, timeZone }: HistoryRange): string {
  const { date } = getLocalTime(Date.parse(time), timeZone);
  return date > lastDate ? lastDate : date;
}

/** An alert that was already in effect at the start of `range` is listed under its first day. */
function listWarningEntries(item: PastWarning, range: HistoryRange): WarningEntry[] {
  if (item.endedAt !== null && getLocalDate(item.endedAt, range) < range.firstDate) {
    return [];
  }
  const startDate = getLocalDate(item.startedAt, range);
  const date = startDate < range.firstDate ? range.firstDate : startDate;
  return [{ kind: 'warning', item, date, time: item.startedAt }];
}

/** Returns one entry for each day with a change, or one for the fire's last listing if none has. */
function listWildfireEntries(item: PastWildfire, range: HistoryRange): WildfireEntry[] {
  const entriesByDate = new Map<string, WildfireEntry>();

  function addEntry(
    changeKind: WildfireEntry['changeKind'],
    time: Timestamp,
    { hectares, stage }: FireChange | PastWildfire,
  ): void {
    const date = getLocalDate(time, range);
    if (date < range.firstDate) {
      return;
    }
    const isNew = changeKind === 'updated' && entriesByDate.get(date)?.changeKind === 'reported';
    const report = { hectares, stage, changeKind: isNew ? 'reported' : changeKind } as const;
    entriesByDate.set(date, { kind: 'wildfire', item, date, time, ...report });
  }

  item.changes.forEach((change) => addEntry(change.kind, change.changedAt, change));
  if (entriesByDate.size === 0) {
    addEntry('unchanged', item.lastSeenAt, item);
  }
  return [...entriesByDate.values()];
}

/** Returns the entries within `range`, newest first. */
export function listHistoryEntries(history: PlaceHistory, range: HistoryRange): HistoryEntry[] {
  return [
    ...history.warnings.flatMap((warning) => listWarningEntries(warning, range)),
    ...history.wildfires.flatMap((wildfire) => listWildfireEntries(wildfire, range)),
  ].sort((left, right) => Date.parse(right.time) - Date.parse(left.time));
}
