import type { LayerSpecification, LineLayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { MapPalette } from '../../theme/mapPalettes';
import { selectSourceLayer } from './basemapSource';
import { SEA_SOURCE_ID } from './seaSource';

type RoadClass = 'highway' | 'primary' | 'secondary' | 'minor';

/** A fill over its own outline, which leaves the outer half of the line as the shore. */
function buildShoredArea(
  name: 'land_canada' | 'land' | 'water',
  color: string,
  palette: MapPalette,
): { shore: LayerSpecification; fill: LayerSpecification } {
  return {
    shore: {
      id: `basemap-${name}-shore`,
      type: 'line',
      ...selectSourceLayer(name),
      minzoom: 4,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': palette.shoreline,
        'line-width': ['interpolate', ['linear'], ['zoom'], 4, 0.8, 7, 1.8, 10, 2.4],
      },
    },
    fill: {
      id: `basemap-${name}`,
      type: 'fill',
      ...selectSourceLayer(name),
      paint: { 'fill-color': color },
    },
  };
}

/** `widthStops` alternates zoom and line width. Its first zoom is where the layer starts. */
function buildRoadLayer(
  id: string,
  roadClass: RoadClass,
  color: string,
  widthStops: [number, ...number[]],
): LineLayerSpecification {
  return {
    id: `basemap-road-${id}`,
    type: 'line',
    ...selectSourceLayer('road'),
    minzoom: widthStops[0],
    filter: ['==', ['get', 'class'], roadClass],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['linear'], ['zoom'], ...widthStops],
    },
  };
}

function buildRoadLayers(palette: MapPalette): LayerSpecification[] {
  const { highway, highwayCasing, primaryRoad, minorRoad } = palette;
  return [
    buildRoadLayer('minor', 'minor', minorRoad, [7, 0.2, 8, 0.5, 10, 0.9]),
    buildRoadLayer('secondary', 'secondary', minorRoad, [6, 0.5, 10, 1.6]),
    buildRoadLayer('primary-casing', 'primary', highwayCasing, [4, 0.4, 6, 1.1, 7, 2.4, 10, 3.8]),
    buildRoadLayer('highway-casing', 'highway', highwayCasing, [4, 0.7, 5, 1.7, 7, 3, 10, 5]),
    buildRoadLayer('primary', 'primary', primaryRoad, [6, 0, 7, 0.9, 10, 2.2]),
    buildRoadLayer('highway', 'highway', highway, [4, 0.2, 5, 0.7, 7, 1.6, 10, 3.2]),
  ];
}

export function buildGroundLayers(palette: MapPalette): LayerSpecification[] {
  const foreignLand = buildShoredArea('land', palette.foreignLand, palette);
  const canadianLand = buildShoredArea('land_canada', palette.land, palette);
  const inlandWater = buildShoredArea('water', palette.water, palette);
  return [
    { id: 'basemap-background', type: 'background', paint: { 'background-color': palette.land } },
    {
      id: 'basemap-sea',
      type: 'fill',
      source: SEA_SOURCE_ID,
      paint: { 'fill-color': palette.water },
    },
    foreignLand.shore,
    canadianLand.shore,
    foreignLand.fill,
    canadianLand.fill,
    {
      id: 'basemap-urban',
      type: 'fill',
      ...selectSourceLayer('urban'),
      paint: { 'fill-color': palette.urban },
    },
    {
      id: 'basemap-river',
      type: 'line',
      ...selectSourceLayer('river'),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': palette.water,
        'line-width': ['interpolate', ['linear'], ['zoom'], 3, 0.6, 6, 1.3, 10, 3],
      },
    },
    inlandWater.shore,
    inlandWater.fill,
    ...buildRoadLayers(palette),
  ];
}
