import { GeoJSONSource, type Map as BrowserMap } from 'maplibre-gl';

import type { MapOverlay } from '../../../services/map/mapRenderer';
import { convertLayer } from './styleConversion';

function addOverlay(map: BrowserMap, { id, source, layers }: MapOverlay): void {
  map.addSource(id, source);
  layers.forEach(({ specification, beforeId }) =>
    map.addLayer(convertLayer(specification), beforeId),
  );
}

function removeOverlay(map: BrowserMap, { id, layers }: MapOverlay): void {
  layers.forEach(({ specification }) => map.removeLayer(specification.id));
  map.removeSource(id);
}

function updateOverlay(map: BrowserMap, { id, source, layers }: MapOverlay): void {
  const mountedSource = map.getSource(id);
  if (source.type === 'geojson' && mountedSource instanceof GeoJSONSource) {
    mountedSource.setData(source.data);
  }
  for (const { specification } of layers) {
    for (const [name, value] of Object.entries(specification.paint ?? {})) {
      map.setPaintProperty(specification.id, name, value);
    }
  }
}

/** Changes the map from showing `mountedOverlays` to showing `overlays`. */
export function syncOverlays(
  map: BrowserMap,
  mountedOverlays: MapOverlay[],
  overlays: MapOverlay[],
): void {
  for (const mounted of mountedOverlays) {
    if (!overlays.some(({ id }) => id === mounted.id)) {
      removeOverlay(map, mounted);
    }
  }
  for (const overlay of overlays) {
    const mounted = mountedOverlays.find(({ id }) => id === overlay.id);
    if (mounted === undefined) {
      addOverlay(map, overlay);
    } else if (mounted !== overlay) {
      updateOverlay(map, overlay);
    }
  }
}
