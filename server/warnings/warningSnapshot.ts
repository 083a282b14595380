import type { Coordinates } from '@nordet/core/geo/coordinates';
import { MINUTE_MS } from '@nordet/core/time/durations';
import type { Warning } from '@nordet/core/warnings/warning';
import { LRUCache } from 'lru-cache';

import type { Queryable } from '../database/connection';
import { serializeJson, stringifySharedItems, stringifyWithProperties } from '../http/jsonText';
import type { UnreadableAlert } from './alertParser';
import { createAreaIndex } from './areaIndex';
import { createUnreadablePredicate } from './unreadableCoverage';
import { composeShapes, composeWarnings } from './warningComposition';
import { listWarningRecords, type StoredAlertRecord } from './warningRepository';

const MAX_CACHED_LIST_COUNT = 10_000;
const CACHE_OPTIONS = {
  maxSize: 32_000_000,
  sizeCalculation: (json: Buffer): number => json.length,
};

export type RecordFilter = (record: StoredAlertRecord) => boolean;

/** The active alerts, with responses serialized on first use. */
export interface WarningSnapshot {
  isEmpty: boolean;
  unreadableAlerts: UnreadableAlert[];
  isUnreadableAt(point: Coordinates): boolean;
  listWarningsAt(point: Coordinates, isIncluded: RecordFilter): Warning[];
  serializeWarningsAt(point: Coordinates, isIncluded: RecordFilter): Buffer;
  serializeShapes(isIncluded: RecordFilter): Buffer;
  /** Reads from PostgreSQL, which also has the ended areas. Undefined if the id is unknown. */
  serializeWarning(warningId: string): Promise<Buffer | undefined>;
}

/** Neighboring zones combine the same areas differently, so each outline is stringified once. */
function stringifyWarning({ polygon, areas, ...fields }: Warning): string {
  const coordinates = stringifySharedItems(polygon.coordinates);
  return stringifyWithProperties(fields, {
    polygon: stringifyWithProperties({ type: polygon.type }, { coordinates }),
    areas: stringifySharedItems(areas),
  });
}

export function createWarningSnapshot(
  database: Queryable,
  records: StoredAlertRecord[],
  unreadableAlerts: UnreadableAlert[],
): WarningSnapshot {
  const areaIndex = createAreaIndex(records.map(({ area }) => area.polygon));

  /** Caches by the set of records, since every point of a zone selects the same ones. */
  function createCachedReader<Value extends object>(
    createValue: (selected: StoredAlertRecord[]) => Value,
    options: LRUCache.Options<string, Value, number[]>,
  ): (indexes: number[], isIncluded: RecordFilter) => Value {
    const cache = new LRUCache<string, Value, number[]>({
      ...options,
      memoMethod: (_key, _staleValue, { context: indexes }) =>
        createValue(indexes.map((index) => records[index])),
    });
    return (indexes, isIncluded) => {
      const includedIndexes = indexes.filter((index) => isIncluded(records[index]));
      return cache.memo(includedIndexes.join(), { context: includedIndexes });
    };
  }

  const listWarnings = createCachedReader(composeWarnings, { max: MAX_CACHED_LIST_COUNT });
  const serializeWarnings = createCachedReader(
    (selected) => Buffer.from(`[${composeWarnings(selected).map(stringifyWarning).join()}]`),
    CACHE_OPTIONS,
  );
  const serializeShapes = createCachedReader(
    (selected) => serializeJson(composeShapes(selected)),
    CACHE_OPTIONS,
  );
  const detailCache = new LRUCache<string, Buffer>({
    ...CACHE_OPTIONS,
    ttl: MINUTE_MS,
    ignoreFetchAbort: true,
    async fetchMethod(warningId) {
      const warning = composeWarnings(await listWarningRecords(database, warningId)).at(0);
      return warning && serializeJson(warning);
    },
  });

  return {
    isEmpty: records.length === 0,
    unreadableAlerts,
    isUnreadableAt: createUnreadablePredicate(unreadableAlerts),
    listWarningsAt: (point, isIncluded) => listWarnings(areaIndex.searchCell(point), isIncluded),
    serializeWarningsAt: (point, isIncluded) =>
      serializeWarnings(areaIndex.searchCell(point), isIncluded),
    serializeShapes: (isIncluded) => serializeShapes([...records.keys()], isIncluded),
    serializeWarning: (warningId) => detailCache.fetch(warningId),
  };
}
