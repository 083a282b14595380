import type { Coordinates } from '@nordet/core/geo/coordinates';

import { usePlaceSelection } from '../../state/places/usePlaceSelection';
import { LOCAL_ZOOM } from '../map/cameras';

export interface PinCamera {
  center: Coordinates;
  zoom: number;
}

const NATIONAL_CAMERA: PinCamera = { center: { lat: 54, lon: -94 }, zoom: 2 };

/** Centers on the current location, else the first saved place, else the country. */
export function useInitialPinCamera(): PinCamera {
  const [firstPlace] = usePlaceSelection().places;
  return firstPlace ? { center: firstPlace.point, zoom: LOCAL_ZOOM } : NATIONAL_CAMERA;
}
