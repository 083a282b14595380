import { bboxPolygon } from '@turf/bbox-polygon';
import { feature, polygon } from '@turf/helpers';
import type { MultiPolygon } from 'geojson';

import { BOUNDARY_PATH, readJson } from '../files';
import { runMapshaper } from '../geometry/mapshaper';
import { type Area, type Bounds, listPolygons, type Rings } from '../geometry/shapes';
import { smoothPolygon } from '../geometry/smoothing';
import { readGeoMapsPolygons } from '../sources/geoMaps';
import { MIN_CONTINENT_ZOOM, WORLD_BOUNDS } from '../tiles/tileGrid';
import type { LayerFeature } from './layerFeature';

const MAX_CORNER_CUT_METERS = 120;
/** CONTINENT_BOUNDS, extended past the edges of the tiles that it touches. */
const COASTLINE_BOUNDS: Bounds = [-180, -1, 1, 85.05];

/** Erases the seas from `bounds`, then runs mapshaper `commands`, which can read canada.json. */
async function extractLand(bounds: Bounds, commands: string): Promise<Rings[]> {
  const land = await runMapshaper<Area>(`-i extent.json -erase seas.json ${commands}`, {
    extent: [bboxPolygon(bounds)],
    seas: readGeoMapsPolygons('earth-seas-10m').map((rings) => polygon(rings)),
    canada: [feature(readJson<MultiPolygon>(BOUNDARY_PATH))],
  });
  return land.flatMap(listPolygons);
}

export async function buildCanadianLand(): Promise<LayerFeature[]> {
  const land = await extractLand(COASTLINE_BOUNDS, '-clip canada.json');
  return land.map((rings) => polygon(smoothPolygon(rings, MAX_CORNER_CUT_METERS), { minZoom: 0 }));
}

export async function buildForeignLand(): Promise<LayerFeature[]> {
  const world = await extractLand(WORLD_BOUNDS, '-erase canada.json -simplify dp interval=1000');
  const continent = await extractLand(COASTLINE_BOUNDS, '-erase canada.json');
  return [
    ...world.map((rings) => polygon(rings, { minZoom: 0, maxZoom: MIN_CONTINENT_ZOOM - 1 })),
    ...continent.map((rings) =>
      polygon(smoothPolygon(rings, MAX_CORNER_CUT_METERS), { minZoom: MIN_CONTINENT_ZOOM }),
    ),
  ];
}
