import type { FeedEnvelope, FeedStatus } from './envelope';
import type { FeedName } from './feedName';
import { isFeedStale } from './staleness';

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
  nowMs: number;
}

export function resolveFeedView<Data>({
  feedName,
  envelope,
  hasFailed,
  nowMs,
}: FeedViewInput<Data>): FeedView<Data> {
  if (envelope === undefined) {
    return { status: hasFailed ? 'unavailable' : 'loading', fetchedAt: null, data: null };
  }
  const isOutdated =
    envelope.fetchedAt === null || isFeedStale(feedName, envelope.fetchedAt, nowMs);
  if (envelope.status === 'fresh' && (hasFailed || isOutdated)) {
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
