import { MINUTE_MS } from '../time/durations';
import { getAgeMs, type Timestamp } from '../time/timestamp';
import type { FeedEnvelope, FeedStatus } from './envelope';
import type { FeedName } from './feedName';
import { isFeedStale } from './staleness';

// A fetch further in the future means that the clock was set back, so its age is unknown.
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** A feed as a client must present it now, which can be worse than the server last reported. */
export interface FeedView<Data> extends Omit<FeedEnvelope<Data>, 'status'> {
  status: FeedStatus | 'loading';
  /** True if the data is stale only by age and a request is running, as on return to the app. */
  isRevalidating?: boolean;
}

interface FeedViewInput<Data> {
  feedName: FeedName;
  /** The last response, possibly from the phone's cache. */
  envelope: FeedEnvelope<Data> | undefined;
  /** True if the last request failed or the client is offline. */
  hasFailed: boolean;
  /** True if `envelope` was read from the phone's cache and no response has replaced it. */
  isFromCache: boolean;
  nowMs: number;
}

function isFetchRecent(feedName: FeedName, fetchedAt: Timestamp | null, nowMs: number): boolean {
  return (
    fetchedAt !== null &&
    getAgeMs(fetchedAt, nowMs) >= -MAX_CLOCK_SKEW_MS &&
    !isFeedStale(feedName, fetchedAt, nowMs)
  );
}

export function resolveFeedView<Data>({
  feedName,
  envelope,
  hasFailed,
  isFromCache,
  nowMs,
}: FeedViewInput<Data>): FeedView<Data> {
  if (envelope === undefined) {
    return { status: hasFailed ? 'unavailable' : 'loading', fetchedAt: null, data: null };
  }
  const isOutdated = !isFetchRecent(feedName, envelope.fetchedAt, nowMs);
  // A clock change can give a cached all-clear any age, so only a response confirms one.
  const isUnconfirmed = isFromCache && feedName === 'warnings';
  if (envelope.status === 'fresh' && (hasFailed || isOutdated || isUnconfirmed)) {
    return { ...envelope, status: 'stale' };
  }
  return envelope;
}

/** Keeps the previous data, with its own time, when the server has none. */
export function retainKnownData<Data>(
  received: FeedEnvelope<Data>,
  previous: FeedEnvelope<Data> | undefined,
): FeedEnvelope<Data> {
  if (received.status === 'unavailable' && received.data === null && previous?.data) {
    return { ...previous, status: 'unavailable' };
  }
  return received;
}

/** Returns the first of `envelopes` that was still recent when the newest of them was fetched. */
export function findFirstRecentEnvelope<Data>(
  feedName: FeedName,
  envelopes: FeedEnvelope<Data>[],
): FeedEnvelope<Data> | undefined {
  const fetchTimes = envelopes.flatMap(({ fetchedAt }) => fetchedAt ?? []);
  const newestMs = Math.max(...fetchTimes.map(Date.parse));
  return envelopes.find(({ fetchedAt }) => isFetchRecent(feedName, fetchedAt, newestMs));
}
