import type { GeometryCollection, MultiPolygon } from 'geojson';

import { getPackagePath, readJson } from '../files';
import type { Rings } from '../geometry/shapes';

type GeoMapsPackage = 'earth-seas-10m' | 'earth-lakes-1m' | 'earth-rivers-1m';

/** Reads the OpenStreetMap polygons of one `@geo-maps` package. */
export function readGeoMapsPolygons(packageName: GeoMapsPackage): Rings[] {
  const filePath = getPackagePath(`@geo-maps/${packageName}/map.geo.json`);
  const { geometries } = readJson<GeometryCollection<MultiPolygon>>(filePath);
  return geometries.flatMap(({ coordinates }) => coordinates);
}
