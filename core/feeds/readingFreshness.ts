import type { Timestamp } from '../time/timestamp';
import type { FeedView } from './feedView';
import { isReadingStale, type ReadingKind } from './staleness';

/** "latest" is stale by its own age, although the feed is current and holds nothing newer. */
export type ReadingFreshness = 'current' | 'latest' | 'stale';

export type FeedState = Pick<FeedView<unknown>, 'status' | 'isRevalidating'>;

/** A reading from a failed feed is stale at any age, because it may have been superseded. */
export function getReadingFreshness(
  kind: ReadingKind,
  time: Timestamp,
  { status, isRevalidating }: FeedState,
  nowMs: number,
): ReadingFreshness {
  if (isReadingStale(kind, time, nowMs)) {
    return status === 'fresh' ? 'latest' : 'stale';
  }
  return status === 'fresh' || isRevalidating ? 'current' : 'stale';
}
