import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Locale } from '@nordet/core/locale/locale';

import type { MapAssetUrls } from '../../services/map/mapRenderer';
import type { Appearance } from '../../theme/palettes';
import { buildBasemapLayers } from './basemapLayers';
import { BASEMAP_SOURCE_ID } from './basemapSource';
import { SEA_SOURCE, SEA_SOURCE_ID } from './seaSource';

/**
 * The ids of invisible layers. Each overlay layer is inserted under one, so the drawing order does
 * not depend on the order in which overlays mount.
 */
export const ANCHOR_IDS = {
  coverage: 'anchor-coverage',
  warningFills: 'anchor-warning-fills',
  radar: 'anchor-radar',
  warningOutlines: 'anchor-warning-outlines',
  lightning: 'anchor-lightning',
  storms: 'anchor-storms',
  wildfires: 'anchor-wildfires',
  pins: 'anchor-pins',
};

function buildAnchorLayer(id: string): LayerSpecification {
  return { id, type: 'background', layout: { visibility: 'none' } };
}

export function buildMapStyle(
  { basemapUrl, glyphsUrl }: MapAssetUrls,
  appearance: Appearance,
  locale: Locale,
): StyleSpecification {
  const { ground, overlay } = buildBasemapLayers(appearance, locale);
  const { coverage, warningFills, radar, warningOutlines, lightning, storms, wildfires, pins } =
    ANCHOR_IDS;
  return {
    version: 8,
    glyphs: glyphsUrl,
    // Radar frames replace each other at once: a cross-fade would dim the echoes at every step.
    transition: { duration: 0, delay: 0 },
    sources: {
      [BASEMAP_SOURCE_ID]: { type: 'vector', url: basemapUrl },
      [SEA_SOURCE_ID]: SEA_SOURCE,
    },
    layers: [
      ...ground,
      ...[coverage, warningFills, radar, warningOutlines].map(buildAnchorLayer),
      ...overlay,
      ...[lightning, storms, wildfires, pins].map(buildAnchorLayer),
    ],
  };
}
