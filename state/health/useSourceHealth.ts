import { feedNameSchema, type FeedName } from '@nordet/core/feeds/feedName';
import { healthSchema, type Health } from '@nordet/core/feeds/health';
import { isFeedStale } from '@nordet/core/feeds/staleness';
import { MINUTE_MS } from '@nordet/core/time/durations';
import type { Timestamp } from '@nordet/core/time/timestamp';
import { useQuery } from '@tanstack/react-query';

import { useIsOnline } from '../runtime/lifecycle';
import { useRuntime } from '../runtime/runtimeContext';
import { useNowMs } from '../time/useNow';

const DEGRADED_STATUS_CODE = 503;

export interface SourceState {
  feedName: FeedName;
  status: 'fresh' | 'stale' | 'unavailable';
  fetchedAt: Timestamp | null;
}

export interface SourceHealth {
  status: 'loading' | 'offline' | 'unreachable' | 'degraded' | 'ok';
  /** Empty unless `status` is "degraded" or "ok". */
  sources: SourceState[];
}

function getSourceState(feedName: FeedName, health: Health, nowMs: number): SourceState {
  const feed = health.feeds[feedName];
  if (!feed?.fetchedAt || feed.status === 'unavailable') {
    return { feedName, status: 'unavailable', fetchedAt: feed?.fetchedAt ?? null };
  }
  const isFresh = feed.status === 'fresh' && !isFeedStale(feedName, feed.fetchedAt, nowMs);
  return { feedName, status: isFresh ? 'fresh' : 'stale', fetchedAt: feed.fetchedAt };
}

export function useSourceHealth(): SourceHealth {
  const { api } = useRuntime();
  const isOnline = useIsOnline();
  const nowMs = useNowMs();
  const {
    data: health,
    errorUpdatedAt,
    dataUpdatedAt,
  } = useQuery({
    queryKey: ['health'],
    queryFn: () =>
      api.sendRequest({
        path: '/health',
        responseSchema: healthSchema,
        acceptedErrorStatus: DEGRADED_STATUS_CODE,
      }),
    refetchInterval: MINUTE_MS,
  });
  if (!isOnline) {
    return { status: 'offline', sources: [] };
  }
  if (errorUpdatedAt > dataUpdatedAt) {
    return { status: 'unreachable', sources: [] };
  }
  if (health === undefined) {
    return { status: 'loading', sources: [] };
  }
  const sources = feedNameSchema.options.map((feedName) => getSourceState(feedName, health, nowMs));
  return { status: sources.every(({ status }) => status === 'fresh') ? 'ok' : 'degraded', sources };
}
