import type {
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { getStormMotion, projectPosition } from '@nordet/core/storms/stormArrival';
import type { StormCell } from '@nordet/core/storms/stormCell';
import { MINUTE_MS } from '@nordet/core/time/durations';
import type { Feature } from 'geojson';

import { MAP_ICON_SCALE } from '../../services/map/mapIcons';
import type { MapOverlay, OverlayLayer } from '../../services/map/mapRenderer';
import { MARKER_COLORS } from '../../theme/markerColors';
import { buildGeoJsonSource, buildLineFeature, buildPointFeature } from './geoJson';
import { ANCHOR_IDS } from './mapStyle';

export const PROJECTED_PATH_MINUTES = 30;
const SOURCE_ID = 'storms';
// Further out, the markers would cover the echoes that they mark.
const MIN_ZOOM = 5;

type StormPart = 'cell' | 'track' | 'path' | 'arrow';

function buildLineLayer(
  id: string,
  part: StormPart,
  paint: LineLayerSpecification['paint'],
): OverlayLayer {
  return {
    beforeId: ANCHOR_IDS.storms,
    specification: {
      id,
      type: 'line',
      source: SOURCE_ID,
      minzoom: MIN_ZOOM,
      filter: ['==', ['get', 'part'], part],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint,
    },
  };
}

function buildIconLayer(part: StormPart, layout: SymbolLayerSpecification['layout']): OverlayLayer {
  return {
    beforeId: ANCHOR_IDS.storms,
    isPressable: true,
    specification: {
      id: `storm-${part}`,
      type: 'symbol',
      source: SOURCE_ID,
      minzoom: MIN_ZOOM,
      filter: ['==', ['get', 'part'], part],
      layout: { 'icon-allow-overlap': true, 'icon-ignore-placement': true, ...layout },
    },
  };
}

const { halo, storm } = MARKER_COLORS;

const LAYERS: OverlayLayer[] = [
  buildLineLayer('storm-track-casing', 'track', {
    'line-color': halo,
    'line-opacity': 0.7,
    'line-width': 3.4,
  }),
  buildLineLayer('storm-track', 'track', {
    'line-color': storm,
    'line-width': 2,
    'line-dasharray': [0.1, 2.2],
  }),
  buildLineLayer('storm-path-casing', 'path', { 'line-color': halo, 'line-width': 3.4 }),
  buildLineLayer('storm-path', 'path', { 'line-color': storm, 'line-width': 1.5 }),
  buildIconLayer('arrow', {
    'icon-image': 'storm-arrow',
    'icon-size': 0.6 * MAP_ICON_SCALE,
    'icon-rotate': ['get', 'directionDeg'],
  }),
  buildIconLayer('cell', {
    'icon-image': 'storm-cell',
    'icon-size': [
      'interpolate',
      ['linear'],
      ['get', 'intensity'],
      1,
      0.5 * MAP_ICON_SCALE,
      4,
      0.68 * MAP_ICON_SCALE,
    ],
  }),
];

function buildCellFeatures(cell: StormCell): Feature[] {
  const { id: stormId, intensity, track } = cell;
  const features = [buildPointFeature(cell, { part: 'cell', stormId, intensity })];
  if (track.length > 0) {
    features.push(buildLineFeature([...track, cell], { part: 'track' }));
  }
  const motion = getStormMotion(cell);
  if (motion) {
    const pathEnd = projectPosition(cell, motion, PROJECTED_PATH_MINUTES * MINUTE_MS);
    features.push(
      buildLineFeature([cell, pathEnd], { part: 'path' }),
      buildPointFeature(pathEnd, { part: 'arrow', stormId, directionDeg: motion.directionDeg }),
    );
  }
  return features;
}

/** Each cell with its dotted past track and an arrow to its estimated position. */
export function buildStormOverlay(cells: StormCell[]): MapOverlay {
  const source = buildGeoJsonSource(cells.flatMap(buildCellFeatures));
  return { id: SOURCE_ID, source, layers: LAYERS };
}
