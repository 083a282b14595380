import { listHistoryDays, type HistoryDay } from '@nordet/core/history/historyDays';
import { placeHistorySchema } from '@nordet/core/history/placeHistory';
import { useMemo } from 'react';

import { defineResource, SLOW_REFETCH_INTERVAL_MS } from '../feeds/resources';
import type { FeedResult } from '../feeds/useFeed';
import { useProFeed } from '../feeds/useProFeed';
import type { SelectablePlace } from '../places/usePlaceSelection';

/** Returns the 30 local days up to `fetchedAt`, so cached data never describes a later day. */
export function usePlaceHistory({ id, timeZone }: SelectablePlace): FeedResult<HistoryDay[]> {
  const resource = useMemo(
    () =>
      defineResource(
        'warnings',
        `/places/${id}/history`,
        placeHistorySchema,
        SLOW_REFETCH_INTERVAL_MS,
      ),
    [id],
  );
  const feed = useProFeed(resource);
  const { data, fetchedAt } = feed;
  const days = useMemo(
    () => (data && fetchedAt ? listHistoryDays(data, timeZone, Date.parse(fetchedAt)) : null),
    [data, fetchedAt, timeZone],
  );
  return { ...feed, data: days };
}
