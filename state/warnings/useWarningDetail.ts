import type { Coordinates } from '@nordet/core/geo/coordinates';
import { warningSchema, type Warning } from '@nordet/core/warnings/warning';
import { selectWarningFeed } from '@nordet/core/warnings/warningDetail';
import { getWarningAvailability, type WarningStatus } from '@nordet/core/warnings/warningStatus';
import { useMemo } from 'react';

import { defineResource, WARNINGS } from '../feeds/resources';
import { useFeed } from '../feeds/useFeed';
import { useNowMs } from '../time/useNow';

export interface WarningDetail extends Omit<WarningStatus, 'warnings'> {
  warning: Warning | null;
  isNotFound: boolean;
}

/** Reads alert `id`. Until it loads, and offline, the response for `point` supplies it. */
export function useWarningDetail(id: string, point: Coordinates | null): WarningDetail {
  const resource = useMemo(
    () => defineResource('warnings', `/warnings/${encodeURIComponent(id)}`, warningSchema),
    [id],
  );
  const nowMs = useNowMs();
  const detailFeed = useFeed(resource);
  const feed = selectWarningFeed(id, detailFeed, useFeed(WARNINGS, point), nowMs);
  return {
    status: getWarningAvailability(feed, nowMs),
    checkedAt: feed.fetchedAt,
    warning: feed.data,
    isNotFound: detailFeed.isNotFound,
  };
}
