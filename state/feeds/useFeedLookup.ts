import type { FeedView } from '@nordet/core/feeds/feedView';
import { roundCoordinates, type Coordinates } from '@nordet/core/geo/coordinates';

import { useFeedAtPoints, type FeedResource } from './useFeed';

const LOADING_FEED: FeedView<never> = { status: 'loading', fetchedAt: null, data: null };

function getCellKey(point: Coordinates): string {
  const { lat, lon } = roundCoordinates(point);
  return `${lat},${lon}`;
}

/** Points in one cell share a query, because `useQueries` does not support duplicate keys. */
export function useFeedLookup<Data>(
  resource: FeedResource<Data>,
  points: Coordinates[],
): (point: Coordinates) => FeedView<Data> {
  const pointsByCell = new Map(points.map((point) => [getCellKey(point), point]));
  const cellKeys = [...pointsByCell.keys()];
  const feeds = useFeedAtPoints(resource, [...pointsByCell.values()]);
  return (point) => feeds[cellKeys.indexOf(getCellKey(point))] ?? LOADING_FEED;
}
