import { getAreaKm2 } from '../geometry/measurement';
import { isInBounds, type Rings } from '../geometry/shapes';
import { smoothPolygon } from '../geometry/smoothing';
import { readGeoMapsPolygons } from '../sources/geoMaps';
import { DETAIL_BOUNDS } from '../tiles/tileGrid';

/** A lake, or one of the disconnected fragments into which the source data breaks a river. */
export interface WaterBody {
  kind: 'lake' | 'river';
  rings: Rings;
  areaKm2: number;
}

const MIN_LAKE_AREA_KM2 = 1.5;
const MAX_CORNER_CUT_METERS = 600;

function isInDetailBounds([outerRing]: Rings): boolean {
  return outerRing.some((position) => isInBounds(position, DETAIL_BOUNDS));
}

function readRawBodies(kind: WaterBody['kind']): WaterBody[] {
  return readGeoMapsPolygons(kind === 'lake' ? 'earth-lakes-1m' : 'earth-rivers-1m')
    .filter(isInDetailBounds)
    .map((rings) => ({ kind, rings, areaKm2: getAreaKm2(rings) }));
}

/** Rounds the corners that the source data's grid, about 1 km wide, leaves on a shore. */
export function smoothLake(rings: Rings): Rings {
  return smoothPolygon(smoothPolygon(rings, MAX_CORNER_CUT_METERS), MAX_CORNER_CUT_METERS / 2);
}

export function readWaterBodies(): WaterBody[] {
  const lakes = readRawBodies('lake')
    .filter(({ areaKm2 }) => areaKm2 >= MIN_LAKE_AREA_KM2)
    .map((lake) => ({ ...lake, rings: smoothLake(lake.rings) }));
  return [...lakes, ...readRawBodies('river')];
}
