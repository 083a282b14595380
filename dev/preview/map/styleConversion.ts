// maplibre-gl declares its types from an older release of the style specification than the app.
// The JSON is the same, and maplibre-gl validates it when it loads.
import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type {
  LayerSpecification as BrowserLayer,
  StyleSpecification as BrowserStyle,
} from 'maplibre-gl';

export function convertStyle(style: StyleSpecification): BrowserStyle {
  return JSON.parse(JSON.stringify(style));
}

export function convertLayer(layer: LayerSpecification): BrowserLayer {
  return JSON.parse(JSON.stringify(layer));
}
