import type { FeedEnvelope } from '@nordet/core/feeds/envelope';
import type { FeedName } from '@nordet/core/feeds/feedName';
import {
  findFirstRecentEnvelope,
  resolveFeedView,
  retainKnownData,
  type FeedView,
} from '@nordet/core/feeds/feedView';
import { roundCoordinates, type Coordinates } from '@nordet/core/geo/coordinates';
import { SECOND_MS } from '@nordet/core/time/durations';
import {
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod';

import type { ApiClient } from '../../services/api/apiClient';
import { ApiError } from '../../services/api/apiError';
import type { ResponseCache } from '../../services/storage/responseCache';
import { useIsOnline } from '../runtime/lifecycle';
import type { Runtime } from '../runtime/runtime';
import { useRuntime } from '../runtime/runtimeContext';
import { useNowMs } from '../time/useNow';

export const FEED_QUERY_KEY = 'feed';
const RECOVERY_INTERVAL_MS = 10 * SECOND_MS;
const CACHED_DATA_UPDATED_AT = 0;

/** Their data names its own area, community or station, so it stays true at a nearby point. */
const AREA_FEED_NAMES: FeedName[] = ['warnings', 'weather', 'aqhi'];
const NEARBY_RADIUS_KM = 10;

export interface FeedResource<Data> {
  feedName: FeedName;
  path: string;
  envelopeSchema: z.ZodType<FeedEnvelope<Data>>;
  refetchIntervalMs: number;
  /** Defaults to the anonymous client. */
  api?: ApiClient;
}

export interface FeedResult<Data> extends FeedView<Data> {
  isRevalidating: boolean;
  /** True if the last request was answered with HTTP 404. */
  isNotFound: boolean;
}

/** Uses a nearby cell's response where it can, so that moving while offline loses no warning. */
function readCachedEnvelope<Data>(
  responseCache: ResponseCache,
  { feedName, path, envelopeSchema }: FeedResource<Data>,
  point: Coordinates | undefined,
): FeedEnvelope<Data> | undefined {
  if (point === undefined || !AREA_FEED_NAMES.includes(feedName)) {
    return responseCache.readResponse({ path, point }, envelopeSchema);
  }
  return findFirstRecentEnvelope(
    feedName,
    responseCache.listNearbyResponses({ path, point }, NEARBY_RADIUS_KM, envelopeSchema),
  );
}

function buildQueryOptions<Data>(
  { api: anonymousApi, responseCache }: Runtime,
  resource: FeedResource<Data>,
  precisePoint: Coordinates | null | undefined,
): UseQueryOptions<FeedEnvelope<Data>> {
  const { path, envelopeSchema, refetchIntervalMs, api = anonymousApi } = resource;
  const point = precisePoint ? roundCoordinates(precisePoint) : undefined;
  const isEnabled = precisePoint !== null;
  return {
    queryKey: [FEED_QUERY_KEY, path, { point, isEnabled }],
    enabled: isEnabled,
    async queryFn() {
      const request = { path, point };
      const received = await api.sendRequest({ ...request, responseSchema: envelopeSchema });
      const previous =
        received.data === null ? responseCache.readResponse(request, envelopeSchema) : undefined;
      const envelope = retainKnownData(received, previous);
      await responseCache.writeResponse(request, envelope);
      return envelope;
    },
    initialData: () => (isEnabled ? readCachedEnvelope(responseCache, resource, point) : undefined),
    // Cached data is shown at once and always fetched again.
    initialDataUpdatedAt: CACHED_DATA_UPDATED_AT,
    staleTime: refetchIntervalMs / 2,
    refetchInterval: ({ state }) =>
      state.status === 'error' || state.data?.status === 'unavailable'
        ? RECOVERY_INTERVAL_MS
        : refetchIntervalMs,
  };
}

function resolveFeedResult<Data>(
  feedName: FeedName,
  query: UseQueryResult<FeedEnvelope<Data>>,
  { isOnline, nowMs }: { isOnline: boolean; nowMs: number },
): FeedResult<Data> {
  // A query without data returns to "pending" on each refetch, which must not clear its failure.
  const hasOnlyFailed = query.data === undefined && query.errorUpdateCount > 0;
  const hasFailed = !isOnline || query.isError || hasOnlyFailed;
  const view = resolveFeedView({
    feedName,
    envelope: query.data,
    hasFailed,
    isFromCache: query.dataUpdatedAt === CACHED_DATA_UPDATED_AT,
    nowMs,
  });
  const isStaleOnlyByAge = view.status === 'stale' && query.data?.status === 'fresh' && !hasFailed;
  return {
    ...view,
    isRevalidating: isStaleOnlyByAge && query.isFetching,
    isNotFound: query.error instanceof ApiError && query.error.statusCode === 404,
  };
}

/** Reads a feed at `point`. Omit `point` for a national resource; null waits for a point. */
export function useFeed<Data>(
  resource: FeedResource<Data>,
  point?: Coordinates | null,
): FeedResult<Data> {
  const query = useQuery(buildQueryOptions(useRuntime(), resource, point));
  return resolveFeedResult(resource.feedName, query, {
    isOnline: useIsOnline(),
    nowMs: useNowMs(),
  });
}

/** Reads a feed at each of `points`, and returns the results in the same order. */
export function useFeedAtPoints<Data>(
  resource: FeedResource<Data>,
  points: Coordinates[],
): FeedResult<Data>[] {
  const runtime = useRuntime();
  const clientState = { isOnline: useIsOnline(), nowMs: useNowMs() };
  const queries = useQueries({
    queries: points.map((point) => buildQueryOptions(runtime, resource, point)),
  });
  return queries.map((query) => resolveFeedResult(resource.feedName, query, clientState));
}
