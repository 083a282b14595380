import { polygon } from '@turf/helpers';

import { runMapshaper } from '../geometry/mapshaper';
import { type Area, listPolygons } from '../geometry/shapes';
import { smoothPolygon } from '../geometry/smoothing';
import { readGeoMapsPolygons } from '../sources/geoMaps';
import { readNaturalEarth } from '../sources/naturalEarth';
import { CONTINENT_BOUNDS, MIN_CONTINENT_ZOOM } from '../tiles/tileGrid';
import type { LayerFeature } from './layerFeature';

const MAX_CORNER_CUT_METERS = 1000;

export async function buildUrbanAreas(): Promise<LayerFeature[]> {
  const areas = await readNaturalEarth<Area>(
    'cultural/ne_10m_urban_areas',
    `-clip bbox=${CONTINENT_BOUNDS.join()}`,
  );
  const areasOnLand = await runMapshaper<Area>('-i areas.json -erase seas.json', {
    areas: areas
      .flatMap(listPolygons)
      .map((rings) => polygon(smoothPolygon(rings, MAX_CORNER_CUT_METERS))),
    seas: readGeoMapsPolygons('earth-seas-10m').map((rings) => polygon(rings)),
  });
  return areasOnLand
    .flatMap(listPolygons)
    .map((rings) => polygon(rings, { minZoom: MIN_CONTINENT_ZOOM }));
}
