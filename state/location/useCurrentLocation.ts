import { isInCanada } from '@nordet/core/geo/canada';
import type { Coordinates } from '@nordet/core/geo/coordinates';
import { MINUTE_MS } from '@nordet/core/time/durations';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { MAX_FIX_AGE_MS, type LocationService } from '../../services/location/locationService';
import { useServices } from '../runtime/runtimeContext';

export type LocationState =
  | { status: 'ready'; point: Coordinates }
  | {
      status: 'loading' | 'undetermined' | 'denied' | 'unavailable' | 'outside-canada';
      point: null;
    };

export type CurrentLocation = LocationState & {
  /** Asks for permission if it is undetermined, then reads the position again. */
  requestLocation(): Promise<void>;
};

const QUERY_KEY = ['currentLocation'];
const LOADING_STATE: LocationState = { status: 'loading', point: null };

async function readLocation(location: LocationService): Promise<LocationState> {
  try {
    const permission = await location.getPermission();
    if (permission !== 'granted') {
      return { status: permission, point: null };
    }
    const point = await location.getPosition();
    return isInCanada(point)
      ? { status: 'ready', point }
      : { status: 'outside-canada', point: null };
  } catch {
    return { status: 'unavailable', point: null };
  }
}

export function useCurrentLocation(): CurrentLocation {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const { data = LOADING_STATE } = useQuery({
    queryKey: QUERY_KEY,
    queryFn() {
      const updatedAtMs = queryClient.getQueryState(QUERY_KEY)?.dataUpdatedAt;
      if (updatedAtMs && Date.now() - updatedAtMs > MAX_FIX_AGE_MS) {
        queryClient.setQueryData(QUERY_KEY, LOADING_STATE);
      }
      return readLocation(location);
    },
    staleTime: MINUTE_MS,
    refetchInterval: MINUTE_MS,
  });

  async function requestLocation(): Promise<void> {
    await location.requestPermission();
    // A first fix takes seconds. A reset shows "loading" meanwhile, where a refetch would not.
    await queryClient.resetQueries({ queryKey: QUERY_KEY });
  }

  return { ...data, requestLocation };
}
