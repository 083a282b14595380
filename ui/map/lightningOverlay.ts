import type { LightningCell } from '@nordet/core/lightning/lightningCell';
import { getLightningOpacity } from '@nordet/core/lightning/nearbyLightning';

import { MAP_ICON_SCALE } from '../../services/map/mapIcons';
import type { MapOverlay, OverlayLayer } from '../../services/map/mapRenderer';
import { buildGeoJsonSource, buildPointFeature } from './geoJson';
import { ANCHOR_IDS } from './mapStyle';

const SOURCE_ID = 'lightning';

const LAYERS: OverlayLayer[] = [
  {
    beforeId: ANCHOR_IDS.lightning,
    specification: {
      id: 'lightning-marker',
      type: 'symbol',
      source: SOURCE_ID,
      layout: {
        'icon-image': 'lightning',
        'icon-size': 0.5 * MAP_ICON_SCALE,
        // Colliding markers give way to the newest, so that the radar under them stays readable.
        'symbol-sort-key': ['-', 1, ['get', 'opacity']],
      },
      paint: { 'icon-opacity': ['get', 'opacity'] },
    },
  },
];

export function buildLightningOverlay(cells: LightningCell[], nowMs: number): MapOverlay {
  const features = cells.map((cell) =>
    buildPointFeature(cell, { opacity: getLightningOpacity(cell.time, nowMs) }),
  );
  return { id: SOURCE_ID, source: buildGeoJsonSource(features), layers: LAYERS };
}
