import path from 'node:path';

import type { Feature, GeoJsonProperties, Geometry } from 'geojson';

import { runMapshaper } from '../geometry/mapshaper';

/** Reads a Natural Earth shapefile, such as "physical/ne_10m_lakes", through mapshaper `commands`. */
export function readNaturalEarth<Shape extends Geometry, Properties = GeoJsonProperties>(
  dataset: string,
  commands = '',
): Promise<Feature<Shape, Properties>[]> {
  const directory = process.env.NATURAL_EARTH_DIRECTORY;
  if (!directory) {
    throw new Error(
      'NATURAL_EARTH_DIRECTORY is unset; expected the parent of cultural/ and physical/',
    );
  }
  return runMapshaper(`-i "${path.join(directory, dataset)}.shp" ${commands}`);
}
