import { GeoJSONSource, type Map as BrowserMap } from 'maplibre-gl';
import { createContext, use, useEffect, useEffectEvent } from 'react';

import type { MapOverlay } from '../../../services/map/mapRenderer';
import { convertLayer } from './styleConversion';

/** Null until the map is ready. The value changes with the style, which drops every overlay. */
export const StyledMapContext = createContext<{ map: BrowserMap } | null>(null);

function addOverlay(map: BrowserMap, { id, source, layers }: MapOverlay): void {
  map.addSource(id, source);
  layers.forEach(({ specification, beforeId }) =>
    map.addLayer(convertLayer(specification), beforeId),
  );
}

function removeOverlay(map: BrowserMap, { id, layers }: MapOverlay): void {
  // The overlay is already gone if its map was removed or has a new style.
  if (map.getCanvas().isConnected && map.getSource(id)) {
    layers.forEach(({ specification }) => map.removeLayer(specification.id));
    map.removeSource(id);
  }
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

export function BrowserOverlay({ id, source, layers }: MapOverlay): null {
  const styledMap = use(StyledMapContext);
  const mountOverlay = useEffectEvent((map: BrowserMap) => {
    addOverlay(map, { id, source, layers });
    return () => removeOverlay(map, { id, source, layers });
  });

  useEffect(() => (styledMap ? mountOverlay(styledMap.map) : undefined), [styledMap]);
  useEffect(() => {
    if (styledMap) {
      updateOverlay(styledMap.map, { id, source, layers });
    }
  }, [styledMap, id, source, layers]);
  return null;
}
