import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Locale } from '@nordet/core/locale/locale';

import { MAP_PALETTES, type MapPalette } from '../../theme/mapPalettes';
import type { Appearance } from '../../theme/palettes';
import { buildGroundLayers } from './basemapGroundLayers';
import { buildLabelLayers } from './basemapLabelLayers';
import { selectSourceLayer } from './basemapSource';

/** Weather is drawn between `ground` and `overlay`. */
export interface BasemapLayers {
  ground: LayerSpecification[];
  overlay: LayerSpecification[];
}

function buildBorderLayers(palette: MapPalette): LayerSpecification[] {
  return [
    {
      id: 'basemap-province-border',
      type: 'line',
      ...selectSourceLayer('admin1'),
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': palette.provinceBorder,
        'line-dasharray': [4, 2.5],
        'line-width': ['interpolate', ['linear'], ['zoom'], 1, 0.5, 7, 0.9],
        // The source is accurate to about 2 km, which shows when the map is zoomed in.
        'line-opacity': ['interpolate', ['linear'], ['zoom'], 7, 1, 9, 0.4],
      },
    },
    {
      id: 'basemap-international-border',
      type: 'line',
      ...selectSourceLayer('border'),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': palette.border,
        'line-width': ['interpolate', ['linear'], ['zoom'], 1, 0.7, 9, 1.3],
      },
    },
  ];
}

export function buildBasemapLayers(appearance: Appearance, locale: Locale): BasemapLayers {
  const palette = MAP_PALETTES[appearance];
  return {
    ground: buildGroundLayers(palette),
    overlay: [...buildBorderLayers(palette), ...buildLabelLayers(palette, locale)],
  };
}
