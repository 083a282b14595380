import { SECOND_MS } from '@nordet/core/time/durations';
import { useEffect, useMemo, useState } from 'react';

export const TILE_RETRY_INTERVAL_MS = 15 * SECOND_MS;

/** Keyed by tile template. */
type FailureRecords = Record<string, FailureRecord>;

interface FailureRecord {
  status: 'failed' | 'retrying' | 'recovered';
  retryCount: number;
}

export interface TileFailures {
  /** Stays true until a retry has run for a whole interval without an error. */
  hasFailed(tileTemplate: string): boolean;
  getRetryCount(tileTemplate: string): number;
  reportFailure(tileTemplate: string): void;
}

function recordFailure(records: FailureRecords, tileTemplate: string): FailureRecords {
  const { status, retryCount = 0 } = records[tileTemplate] ?? {};
  return status === 'failed'
    ? records
    : { ...records, [tileTemplate]: { status: 'failed', retryCount } };
}

function advanceRecord({ status, retryCount }: FailureRecord): FailureRecord {
  return status === 'failed'
    ? { status: 'retrying', retryCount: retryCount + 1 }
    : { status: 'recovered', retryCount };
}

function advanceRecords(records: FailureRecords): FailureRecords {
  return Object.fromEntries(
    Object.entries(records).map(([tileTemplate, record]) => [tileTemplate, advanceRecord(record)]),
  );
}

/** Tracks the tile sets that the map failed to load, and retries them while `isActive`. */
export function useTileFailures(isActive: boolean): TileFailures {
  const [records, setRecords] = useState<FailureRecords>({});
  const hasFailures = Object.values(records).some(({ status }) => status !== 'recovered');

  useEffect(() => {
    if (!isActive || !hasFailures) {
      return undefined;
    }
    const timer = setInterval(() => setRecords(advanceRecords), TILE_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, hasFailures]);

  return useMemo(
    () => ({
      hasFailed: (tileTemplate) => (records[tileTemplate]?.status ?? 'recovered') !== 'recovered',
      getRetryCount: (tileTemplate) => records[tileTemplate]?.retryCount ?? 0,
      reportFailure: (tileTemplate) =>
        setRecords((current) => recordFailure(current, tileTemplate)),
    }),
    [records],
  );
}
