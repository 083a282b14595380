import type { FeedView } from '../feeds/feedView';
import { isFeedStale } from '../feeds/staleness';
import type { Coordinates } from '../geo/coordinates';
import type { Timestamp } from '../time/timestamp';
import type { Warning } from './warning';
import { selectWarningsAtPoint } from './warningAreas';

export type WarningAvailability = 'loading' | 'unavailable' | 'available';

export interface WarningStatus {
  /** An empty `warnings` list is an all-clear only when this is "available". */
  status: WarningAvailability;
  /** Most severe first. Unless `status` is "available", these are the last known ones. */
  warnings: Warning[];
  /** The last complete fetch from the provider. */
  checkedAt: Timestamp | null;
}

export interface PlaceWarningStatus extends WarningStatus {
  /** True if `status` is "available" for every hazard except tsunamis. */
  areTsunamiAlertsUnavailable: boolean;
}

export function getWarningAvailability(
  { status, fetchedAt, data, isRevalidating }: FeedView<unknown>,
  nowMs: number,
): WarningAvailability {
  if (status === 'loading' || isRevalidating) {
    return 'loading';
  }
  const isRecent = fetchedAt !== null && !isFeedStale('warnings', fetchedAt, nowMs);
  return status === 'fresh' && isRecent && data !== null ? 'available' : 'unavailable';
}

type WarningEndTimes = Pick<Warning, 'expiresAt' | 'hazardEndsAt'>;

/** Returns the later of the bulletin's expiry and the end of its hazard. */
export function getWarningLapseMs({ expiresAt, hazardEndsAt }: WarningEndTimes): number {
  return Math.max(Date.parse(expiresAt), Date.parse(hazardEndsAt ?? expiresAt));
}

export function hasWarningLapsed(warning: WarningEndTimes, nowMs: number): boolean {
  return nowMs >= getWarningLapseMs(warning);
}

/** Returns what is known about the alerts at the precise `point`. */
export function resolveWarningStatus(
  feed: FeedView<Warning[]>,
  point: Coordinates,
  nowMs: number,
): PlaceWarningStatus {
  const status = getWarningAvailability(feed, nowMs);
  const warnings = selectWarningsAtPoint(feed.data ?? [], point).filter(
    (warning) => status === 'available' || !hasWarningLapsed(warning, nowMs),
  );
  const { unavailableHazards = [] } = feed;
  return {
    status,
    warnings,
    checkedAt: feed.fetchedAt,
    areTsunamiAlertsUnavailable: status === 'available' && unavailableHazards.includes('tsunami'),
  };
}
