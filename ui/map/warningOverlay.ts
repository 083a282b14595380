import { compareSeverity } from '@nordet/core/warnings/severity';
import type { WarningShape } from '@nordet/core/warnings/warning';
import { getWarningTone } from '@nordet/core/warnings/warningDisplay';
import type { Feature } from 'geojson';

import type { MapOverlay, OverlayLayer } from '../../services/map/mapRenderer';
import { MARKER_COLORS } from '../../theme/markerColors';
import { ALERT_COLORS } from '../../theme/palettes';
import { buildGeoJsonSource } from './geoJson';
import { ANCHOR_IDS } from './mapStyle';

const SOURCE_ID = 'warnings';

const LAYERS: OverlayLayer[] = [
  {
    beforeId: ANCHOR_IDS.warningFills,
    specification: {
      id: 'warning-fill',
      type: 'fill',
      source: SOURCE_ID,
      paint: {
        'fill-color': ['to-color', ['get', 'color']],
        'fill-opacity': ['interpolate', ['linear'], ['zoom'], 3, 0.4, 7, 0.08],
      },
    },
  },
  {
    // A yellow line needs a darker edge to show on the light basemap.
    beforeId: ANCHOR_IDS.warningOutlines,
    specification: {
      id: 'warning-casing',
      type: 'line',
      source: SOURCE_ID,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': MARKER_COLORS.outline,
        'line-opacity': 0.2,
        'line-width': ['interpolate', ['linear'], ['zoom'], 3, 0.8, 7, 3.4],
      },
    },
  },
  {
    beforeId: ANCHOR_IDS.warningOutlines,
    specification: {
      id: 'warning-outline',
      type: 'line',
      source: SOURCE_ID,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': ['to-color', ['get', 'color']],
        'line-width': ['interpolate', ['linear'], ['zoom'], 3, 0.5, 7, 2],
      },
    },
  },
];

function buildShapeFeature(shape: WarningShape): Feature {
  const color = ALERT_COLORS[getWarningTone(shape)].fill;
  return { type: 'Feature', properties: { color }, geometry: shape.polygon };
}

/** Draws the most severe shape last, so that it is on top. */
export function buildWarningOverlay(shapes: WarningShape[]): MapOverlay {
  const features = [...shapes].sort(compareSeverity).reverse().map(buildShapeFeature);
  return { id: SOURCE_ID, source: buildGeoJsonSource(features), layers: LAYERS };
}
