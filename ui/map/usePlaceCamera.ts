import type { Coordinates } from '@nordet/core/geo/coordinates';
import { useRef, useState } from 'react';

import type { MapCamera, MapPadding, MapViewport } from '../../services/map/mapRenderer';
import type { SelectablePlace } from '../../state/places/usePlaceSelection';
import { CANADA_BOUNDS, LOCAL_ZOOM } from './cameras';

const ZOOM_STEP = 2;

export interface PlaceCamera {
  camera: MapCamera;
  handleCameraChange(viewport: MapViewport): void;
  recenterMap(): void;
  zoomToPoint(center: Coordinates): void;
}

/** Follows `place` until the user moves the map, and again after a recenter or another place. */
export function usePlaceCamera(place: SelectablePlace | null, padding?: MapPadding): PlaceCamera {
  const zoomRef = useRef(LOCAL_ZOOM);
  const [requestId, setRequestId] = useState(0);
  const [frozenCamera, setFrozenCamera] = useState<MapCamera | null>(null);
  const [placeId, setPlaceId] = useState(place?.id);
  if (placeId !== place?.id) {
    setPlaceId(place?.id);
    setFrozenCamera(null);
  }

  const target = place ? { center: place.point, zoom: LOCAL_ZOOM } : { bounds: CANADA_BOUNDS };
  const camera = frozenCamera ?? { ...target, padding, requestId };
  return {
    camera,
    handleCameraChange({ zoom, isUserInteraction }) {
      zoomRef.current = zoom;
      if (isUserInteraction) {
        setFrozenCamera(camera);
      }
    },
    recenterMap() {
      setFrozenCamera(null);
      setRequestId(requestId + 1);
    },
    zoomToPoint: (center) =>
      setFrozenCamera({ center, zoom: zoomRef.current + ZOOM_STEP, padding }),
  };
}
