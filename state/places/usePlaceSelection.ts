import { findNearestCommunity } from '@nordet/core/communities/communityList';
import type { Coordinates } from '@nordet/core/geo/coordinates';
import { getLocalized, type Locale } from '@nordet/core/locale/locale';
import { useMemo } from 'react';

import { useDeviceLocation } from '../location/useDeviceLocation';
import { useLocale } from '../settings/preferences';
import { useSetting } from '../settings/useSetting';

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
  /** Null if there is no place yet; `useDeviceLocation` tells why. */
  selectedPlace: SelectablePlace | null;
  selectPlace(id: string): void;
}

function describeCurrentLocation(point: Coordinates | null, locale: Locale): SelectablePlace[] {
  const community = point && findNearestCommunity(point)?.community;
  if (!point || !community) {
    return [];
  }
  const name = getLocalized(community, 'name', locale);
  return [
    { id: CURRENT_LOCATION_ID, name, point, timeZone: community.timeZone, isCurrentLocation: true },
  ];
}

/** The place that Today and Forecast both show. */
export function usePlaceSelection(): PlaceSelection {
  const { point } = useDeviceLocation();
  const locale = useLocale();
  const [selectedId, selectPlace] = useSetting('selectedPlaceId');
  const places = useMemo(() => describeCurrentLocation(point, locale), [point, locale]);
  const selectedPlace = places.find(({ id }) => id === selectedId) ?? places[0] ?? null;
  return { places, selectedPlace, selectPlace };
}
