import type { GeoJSONSourceSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Position } from 'geojson';

export const SEA_SOURCE_ID = 'sea';

const WORLD_RING: Position[] = [
  [-180, -85],
  [180, -85],
  [180, 85],
  [-180, 85],
  [-180, -85],
];

/** The interior of North America. It touches no coast, and the archive draws its lakes. */
export const INLAND_RING: Position[] = [
  [-140, 67],
  [-120, 66],
  [-100, 64],
  [-96, 57],
  [-84, 53],
  [-81.5, 50.2],
  [-77.5, 50.3],
  [-74, 56],
  [-64, 53],
  [-72, 49.2],
  [-73.2, 45.8],
  [-69.5, 45.8],
  [-76, 41.5],
  [-82, 38.5],
  [-118, 38.5],
  [-121, 42],
  [-121, 49.8],
  [-127, 55.5],
  [-134, 60.5],
  [-140, 62],
  [-140, 67],
];

/**
 * The archive has no sea polygons, so its land is drawn over this one. The hole shows the style's
 * background, so that an inland area looks like land before its tile loads.
 */
export const SEA_SOURCE: GeoJSONSourceSpecification = {
  type: 'geojson',
  data: { type: 'Polygon', coordinates: [WORLD_RING, INLAND_RING] },
  // One tile serves every zoom, so the sea stays loaded while the map moves.
  maxzoom: 0,
};
