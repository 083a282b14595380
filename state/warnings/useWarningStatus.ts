import type { Coordinates } from '@nordet/core/geo/coordinates';
import {
  getWarningAvailability,
  resolveWarningStatus,
  type PlaceWarningStatus,
  type WarningStatus,
} from '@nordet/core/warnings/warningStatus';

import { WARNING_SHAPES, WARNINGS } from '../feeds/resources';
import { useFeed } from '../feeds/useFeed';
import { useNowMs } from '../time/useNow';

export function useWarningStatus(point: Coordinates): PlaceWarningStatus {
  return resolveWarningStatus(useFeed(WARNINGS, point), point, useNowMs());
}

/** Returns the state of the national feed, for screens that have no place to check. */
export function useNationalWarningStatus(): Omit<WarningStatus, 'warnings'> {
  const feed = useFeed(WARNING_SHAPES);
  return { status: getWarningAvailability(feed, useNowMs()), checkedAt: feed.fetchedAt };
}
