import { getDistanceKm } from '@nordet/core/geo/coordinates';
import { useEffect, useRef } from 'react';

import type { MapBounds, MapCamera, MapPadding, MapRendererProps } from './mapRenderer';

// A longer animation would request every radar frame's tiles along its way.
const MAX_ANIMATED_DISTANCE_KM = 300;

export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

export type CameraStop = { padding: MapPadding } & (
  { center: [lon: number, lat: number]; zoom: number } | { bounds: MapBounds }
);

export function convertToCameraStop(camera: MapCamera): CameraStop {
  const padding = camera.padding ?? NO_PADDING;
  return 'bounds' in camera
    ? { bounds: camera.bounds, padding }
    : { center: [camera.center.lon, camera.center.lat], zoom: camera.zoom, padding };
}

function isShortMove(from: MapCamera, to: MapCamera): boolean {
  return (
    'center' in from &&
    'center' in to &&
    getDistanceKm(from.center, to.center) <= MAX_ANIMATED_DISTANCE_KM
  );
}

/** Calls `moveCamera` when the map is ready and `camera` differs by value from the last one. */
export function useCameraMoves(
  { camera, cameraDurationMs }: Pick<MapRendererProps, 'camera' | 'cameraDurationMs'>,
  isMapReady: boolean,
  moveCamera: (stop: CameraStop, durationMs: number) => void,
): void {
  const appliedCameraRef = useRef(camera);
  useEffect(() => {
    const appliedCamera = appliedCameraRef.current;
    if (isMapReady && JSON.stringify(appliedCamera) !== JSON.stringify(camera)) {
      appliedCameraRef.current = camera;
      const durationMs = isShortMove(appliedCamera, camera) ? cameraDurationMs : 0;
      moveCamera(convertToCameraStop(camera), durationMs);
    }
  });
}
