import type { FeedView } from '@nordet/core/feeds/feedView';
import { roundCoordinates, type Coordinates } from '@nordet/core/geo/coordinates';
import { summarizePlace, type PlaceSummary } from '@nordet/core/places/placeSummary';

import { useTier } from '../account/useAccount';
import { AQHI, WARNINGS, WEATHER, WILDFIRES } from '../feeds/resources';
import { useFeedAtPoints, type FeedResource } from '../feeds/useFeed';
import { useSetting } from '../settings/useSetting';
import { useNowMs } from '../time/useNow';
import { useSavedPlaces } from './useSavedPlaces';

const LOADING_FEED: FeedView<never> = { status: 'loading', fetchedAt: null, data: null };

function getCellKey(point: Coordinates): string {
  const { lat, lon } = roundCoordinates(point);
  return `${lat},${lon}`;
}

/** Points in one cell share a query, because `useQueries` does not support duplicate keys. */
function useFeedLookup<Data>(
  resource: FeedResource<Data>,
  points: Coordinates[],
): (point: Coordinates) => FeedView<Data> {
  const pointsByCell = new Map(points.map((point) => [getCellKey(point), point]));
  const cellKeys = [...pointsByCell.keys()];
  const feeds = useFeedAtPoints(resource, [...pointsByCell.values()]);
  return (point) => feeds[cellKeys.indexOf(getCellKey(point))] ?? LOADING_FEED;
}

export function usePlaceSummaries(): PlaceSummary[] {
  const { places } = useSavedPlaces();
  const [profile] = useSetting('interestProfile');
  const tier = useTier();
  const nowMs = useNowMs();
  const getWarnings = useFeedLookup(WARNINGS, places);
  const getWeather = useFeedLookup(WEATHER, places);
  const getAqhi = useFeedLookup(AQHI, places);
  const getWildfires = useFeedLookup(WILDFIRES, places);
  return places.map((place) => {
    const feeds = {
      warnings: getWarnings(place),
      weather: getWeather(place),
      aqhi: getAqhi(place),
      wildfires: getWildfires(place),
    };
    return summarizePlace(place, feeds, { profile, tier }, nowMs);
  });
}
