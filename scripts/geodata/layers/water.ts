import { feature } from '@turf/helpers';
import type { Polygon } from 'geojson';

import { getAreaKm2 } from '../geometry/measurement';
import { type Area, listPolygons, type Rings } from '../geometry/shapes';
import { readNaturalEarth } from '../sources/naturalEarth';
import { getZoomForArea, MAX_ZOOM } from '../tiles/tileGrid';
import { findMissingLakes } from '../water/missingLakes';
import { findRiverNetworks, type RiverNetwork } from '../water/riverNetworks';
import { traceRiverOutlines } from '../water/riverOutlines';
import { readWaterBodies, smoothLake } from '../water/waterBodies';
import type { LayerFeature, ZoomRange } from './layerFeature';

/** Lower zooms draw Natural Earth's lakes in place of OpenStreetMap's. */
const MIN_DETAILED_ZOOM = 5;
const MIN_MINOR_RIVER_ZOOM = 7;
const MIN_LAKE_AREA_PX = 26;
const MIN_ISOLATED_RIVER_KM = 40;
const MIN_MAJOR_RIVER_KM = 250;

function buildLake(coordinates: Rings, { minZoom, maxZoom }: ZoomRange): LayerFeature<Polygon> {
  const [, lat] = coordinates[0][0];
  const visibleZoom = Math.min(
    getZoomForArea(getAreaKm2(coordinates), lat, MIN_LAKE_AREA_PX),
    MAX_ZOOM,
  );
  return feature(
    { type: 'Polygon', coordinates },
    { minZoom: Math.max(minZoom, visibleZoom), maxZoom },
  );
}

function buildRiver({ shapes, extentKm }: RiverNetwork): LayerFeature<Polygon>[] {
  const minZoom = extentKm >= MIN_MAJOR_RIVER_KM ? MIN_DETAILED_ZOOM : MIN_MINOR_RIVER_ZOOM;
  return traceRiverOutlines(shapes).map((coordinates) =>
    feature({ type: 'Polygon', coordinates }, { minZoom }),
  );
}

export async function buildWater(): Promise<LayerFeature[]> {
  const bodies = readWaterBodies();
  const lakes = bodies.filter(({ kind }) => kind === 'lake');
  const rivers = findRiverNetworks(bodies).filter(
    ({ extentKm, lakeCount }) => lakeCount > 0 || extentKm >= MIN_ISOLATED_RIVER_KM,
  );
  const detailedWater = [
    ...lakes.map(({ rings }) => buildLake(rings, { minZoom: MIN_DETAILED_ZOOM })),
    ...rivers.flatMap(buildRiver),
  ];

  const overviewLakes = (await readNaturalEarth<Area>('physical/ne_10m_lakes')).flatMap(
    listPolygons,
  );
  const missingLakes = findMissingLakes(
    overviewLakes,
    detailedWater.map(({ geometry }) => geometry.coordinates),
  );
  return [
    ...overviewLakes.map((rings) =>
      buildLake(rings, { minZoom: 0, maxZoom: MIN_DETAILED_ZOOM - 1 }),
    ),
    ...missingLakes.map((rings) => buildLake(smoothLake(rings), { minZoom: MIN_DETAILED_ZOOM })),
    ...detailedWater,
  ];
}
