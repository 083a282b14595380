import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Locale } from '@nordet/core/locale/locale';

import type { MapPalette } from '../../theme/mapPalettes';
import { selectSourceLayer } from './basemapSource';

const PLACE_STYLES = {
  small: { font: 'Figtree-Medium', minTextSize: 10, maxTextSize: 12.5, dotRadius: 1.8 },
  medium: { font: 'Figtree-SemiBold', minTextSize: 10, maxTextSize: 14, dotRadius: 2.3 },
  large: { font: 'Figtree-SemiBold', minTextSize: 10.5, maxTextSize: 17, dotRadius: 2.8 },
};

function buildTextPaint(
  color: string | ExpressionSpecification,
  haloColor: string,
): SymbolLayerSpecification['paint'] {
  return {
    'text-color': color,
    'text-halo-color': haloColor,
    'text-halo-width': 1.5,
    'text-halo-blur': 0.3,
  };
}

function buildRouteNumbers(palette: MapPalette): LayerSpecification {
  return {
    id: 'basemap-route-number',
    type: 'symbol',
    ...selectSourceLayer('road'),
    minzoom: 8,
    filter: ['all', ['has', 'ref'], ['!=', ['get', 'class'], 'secondary']],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 320,
      'text-field': ['get', 'ref'],
      'text-font': ['Figtree-Medium'],
      'text-size': 10,
      'text-padding': 18,
      'text-rotation-alignment': 'viewport',
    },
    paint: buildTextPaint(palette.mutedLabel, palette.labelHalo),
  };
}

function buildWaterNames(palette: MapPalette, name: ExpressionSpecification): LayerSpecification {
  return {
    id: 'basemap-water-name',
    type: 'symbol',
    ...selectSourceLayer('water_label'),
    layout: {
      'text-field': name,
      'text-font': ['Figtree-Italic'],
      'text-size': ['interpolate', ['linear'], ['zoom'], 2, 10, 8, 13],
      'text-letter-spacing': 0.04,
      'text-max-width': 6,
    },
    paint: buildTextPaint(palette.waterLabel, palette.water),
  };
}

function buildRegionNames(palette: MapPalette, name: ExpressionSpecification): LayerSpecification {
  return {
    id: 'basemap-region-name',
    type: 'symbol',
    ...selectSourceLayer('region_label'),
    layout: {
      'text-field': name,
      'text-font': ['Figtree-Medium'],
      'text-size': ['interpolate', ['linear'], ['zoom'], 3, 9.5, 6, 12],
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.12,
      'text-max-width': 8,
    },
    paint: buildTextPaint(palette.mutedLabel, palette.labelHalo),
  };
}

function buildPlaceLayers(
  size: keyof typeof PLACE_STYLES,
  palette: MapPalette,
  name: ExpressionSpecification,
): LayerSpecification[] {
  const { font, minTextSize, maxTextSize, dotRadius } = PLACE_STYLES[size];
  const canadianColor = size === 'small' ? palette.townLabel : palette.label;
  const color: ExpressionSpecification = [
    'case',
    ['==', ['get', 'foreign'], true],
    palette.mutedLabel,
    canadianColor,
  ];
  // Zoom 9 tiles also hold the places that only have room at zoom 10.
  const filter: ExpressionSpecification = [
    'all',
    ['==', ['get', 'size'], size],
    ['<=', ['get', 'label_zoom'], ['zoom']],
  ];
  return [
    {
      id: `basemap-place-${size}-dot`,
      type: 'circle',
      ...selectSourceLayer('place'),
      filter,
      paint: {
        'circle-color': color,
        'circle-radius': dotRadius,
        'circle-stroke-color': palette.labelHalo,
        'circle-stroke-width': 1,
      },
    },
    {
      id: `basemap-place-${size}-name`,
      type: 'symbol',
      ...selectSourceLayer('place'),
      filter,
      layout: {
        'symbol-sort-key': ['get', 'label_zoom'],
        'text-field': name,
        'text-font': [font],
        'text-size': ['interpolate', ['linear'], ['zoom'], 2, minTextSize, 9, maxTextSize],
        'text-variable-anchor': ['bottom', 'top', 'left', 'right'],
        'text-radial-offset': 0.5,
        'text-max-width': 8,
        'text-padding': 1,
      },
      paint: buildTextPaint(color, palette.labelHalo),
    },
  ];
}

/** Returns the label layers in ascending priority: when labels collide, the later layer wins. */
export function buildLabelLayers(palette: MapPalette, locale: Locale): LayerSpecification[] {
  const name: ExpressionSpecification =
    locale === 'fr' ? ['coalesce', ['get', 'name_fr'], ['get', 'name']] : ['get', 'name'];
  return [
    buildRouteNumbers(palette),
    buildWaterNames(palette, name),
    buildRegionNames(palette, name),
    ...buildPlaceLayers('small', palette, name),
    ...buildPlaceLayers('medium', palette, name),
    ...buildPlaceLayers('large', palette, name),
  ];
}
