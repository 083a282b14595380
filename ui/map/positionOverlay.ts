import type { CircleLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Coordinates } from '@nordet/core/geo/coordinates';

import type { MapOverlay, OverlayLayer } from '../../services/map/mapRenderer';
import { MARKER_COLORS } from '../../theme/markerColors';
import { buildGeoJsonSource, buildPointFeature } from './geoJson';
import { ANCHOR_IDS } from './mapStyle';

const SOURCE_ID = 'position';

function buildCircleLayer(id: string, paint: CircleLayerSpecification['paint']): OverlayLayer {
  return {
    beforeId: ANCHOR_IDS.pins,
    specification: { id, type: 'circle', source: SOURCE_ID, paint },
  };
}

const LAYERS: OverlayLayer[] = [
  buildCircleLayer('position-halo', {
    'circle-radius': 19,
    'circle-color': MARKER_COLORS.position,
    'circle-opacity': 0.22,
  }),
  buildCircleLayer('position-shadow', {
    'circle-radius': 12,
    'circle-color': MARKER_COLORS.outline,
    'circle-opacity': 0.5,
    'circle-blur': 0.7,
  }),
  buildCircleLayer('position-dot', {
    'circle-radius': 5.5,
    'circle-color': MARKER_COLORS.position,
    'circle-stroke-color': MARKER_COLORS.halo,
    'circle-stroke-width': 2.5,
  }),
];

/** The dot that marks the user or the selected place. */
export function buildPositionOverlay(point: Coordinates): MapOverlay {
  return { id: SOURCE_ID, source: buildGeoJsonSource([buildPointFeature(point)]), layers: LAYERS };
}
