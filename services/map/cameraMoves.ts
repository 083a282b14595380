import { useEffect, useRef } from 'react';

import type { MapBounds, MapCamera, MapPadding } from './mapRenderer';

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

/** Calls `moveCamera` when the map is ready and `camera` differs by value from the last one. */
export function useCameraMoves(
  camera: MapCamera,
  isMapReady: boolean,
  moveCamera: (stop: CameraStop) => void,
): void {
  const cameraKey = JSON.stringify(camera);
  const appliedKeyRef = useRef(cameraKey);
  useEffect(() => {
    if (isMapReady && appliedKeyRef.current !== cameraKey) {
      appliedKeyRef.current = cameraKey;
      moveCamera(convertToCameraStop(camera));
    }
  });
}
