import { summarizePlace, type PlaceSummary } from '@nordet/core/places/placeSummary';

import { useTier } from '../account/useAccount';
import { AQHI, WARNINGS, WEATHER, WILDFIRES } from '../feeds/resources';
import { useFeedLookup } from '../feeds/useFeedLookup';
import { useSetting } from '../settings/useSetting';
import { useNowMs } from '../time/useNow';
import { useSavedPlaces } from './useSavedPlaces';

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
