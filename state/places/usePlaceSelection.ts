import type { Coordinates } from '@nordet/core/geo/coordinates';
import type { Locale } from '@nordet/core/locale/locale';
import {
  getPlaceCommunity,
  getPlaceName,
  getShortCommunityName,
} from '@nordet/core/places/placeCommunity';
import type { SavedPlace } from '@nordet/core/places/savedPlace';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useCurrentLocation } from '../location/useCurrentLocation';
import { useRuntime } from '../runtime/runtimeContext';
import { useLocale } from '../settings/preferences';
import { useSavedPlace, useSavedPlaces } from './useSavedPlaces';

export const CURRENT_LOCATION_ID = 'current-location';

/** The current location or a saved place. */
export interface SelectablePlace {
  id: string;
  name: string;
  /** Precise. The API client rounds it. */
  point: Coordinates;
  timeZone: string;
  isCurrentLocation: boolean;
}

export interface PlaceSelection {
  /** The current location first, if it is known and in Canada, then the saved places. */
  places: SelectablePlace[];
  /** Null if there is no place yet; `useCurrentLocation` tells why. */
  selectedPlace: SelectablePlace | null;
  selectPlace(id: string): void;
}

function describeCurrentLocation(point: Coordinates, locale: Locale): SelectablePlace {
  const community = getPlaceCommunity(point);
  return {
    id: CURRENT_LOCATION_ID,
    name: getShortCommunityName(community, locale),
    point,
    timeZone: community.timeZone,
    isCurrentLocation: true,
  };
}

export function describeSavedPlace(place: SavedPlace, locale: Locale): SelectablePlace {
  return {
    id: place.id,
    name: getPlaceName(place, locale),
    point: { lat: place.lat, lon: place.lon },
    timeZone: getPlaceCommunity(place).timeZone,
    isCurrentLocation: false,
  };
}

/** The place that Today and Forecast both show. */
export function usePlaceSelection(): PlaceSelection {
  const { point, status } = useCurrentLocation();
  const { places: savedPlaces } = useSavedPlaces();
  const locale = useLocale();
  const { selectionStore } = useRuntime();
  const requestedId = useStore(selectionStore);
  const selectedId = useSavedPlace(requestedId)?.id ?? requestedId;
  const places = useMemo(
    () => [
      ...(point ? [describeCurrentLocation(point, locale)] : []),
      ...savedPlaces.map((place) => describeSavedPlace(place, locale)),
    ],
    [point, savedPlaces, locale],
  );
  // Defaulting to a saved place before the first fix would jump to the current location after it.
  const defaultPlace = status === 'loading' ? null : (places[0] ?? null);
  const selectedPlace = places.find(({ id }) => id === selectedId) ?? defaultPlace;
  return { places, selectedPlace, selectPlace: selectionStore.setState };
}
