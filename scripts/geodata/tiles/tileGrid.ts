import { cross, range } from 'd3-array';
import type { Position } from 'geojson';

import { getMetersPerDegreeLon } from '../geometry/planar';
import type { Bounds } from '../geometry/shapes';

export const MAX_ZOOM = 9;
export const TILE_EXTENT = 4096;
export const TILE_SIZE_PX = 512;

export const WORLD_BOUNDS: Bounds = [-180, -85.05, 180, 85.05];
export const CONTINENT_BOUNDS: Bounds = [-180, 20, -20, 85];
export const DETAIL_BOUNDS: Bounds = [-152, 38, -46, 84];
export const MIN_CONTINENT_ZOOM = 4;
const MIN_DETAIL_ZOOM = 6;

export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

/** Projects a position to Web Mercator pixels at `zoom`, from the north-west corner of the world. */
export function projectToPixels([lon, lat]: Position, zoom: number): [x: number, y: number] {
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return [(lon / 360 + 0.5) * worldSizePx, (0.5 - mercatorY / (2 * Math.PI)) * worldSizePx];
}

export function unprojectPixels([x, y]: number[], zoom: number): Position {
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  const mercatorY = (0.5 - y / worldSizePx) * 2 * Math.PI;
  return [(x / worldSizePx - 0.5) * 360, (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI];
}

/** Returns the first zoom at which `areaKm2` at latitude `lat` covers `areaPx` square pixels. */
export function getZoomForArea(areaKm2: number, lat: number, areaPx: number): number {
  const kmPerPixelAtZoom0 = (360 * getMetersPerDegreeLon(lat)) / 1000 / TILE_SIZE_PX;
  return Math.ceil(Math.log2(kmPerPixelAtZoom0 * Math.sqrt(areaPx / areaKm2)));
}

function getCoveredBounds(zoom: number): Bounds {
  if (zoom < MIN_CONTINENT_ZOOM) {
    return WORLD_BOUNDS;
  }
  return zoom < MIN_DETAIL_ZOOM ? CONTINENT_BOUNDS : DETAIL_BOUNDS;
}

function listTileIndexes(startPx: number, endPx: number): number[] {
  return range(Math.floor(startPx / TILE_SIZE_PX), Math.ceil(endPx / TILE_SIZE_PX));
}

export function listTileAddresses(): TileAddress[] {
  return range(MAX_ZOOM + 1).flatMap((zoom) => {
    const [west, south, east, north] = getCoveredBounds(zoom);
    const [left, top] = projectToPixels([west, north], zoom);
    const [right, bottom] = projectToPixels([east, south], zoom);
    return cross(listTileIndexes(left, right), listTileIndexes(top, bottom), (x, y) => ({
      zoom,
      x,
      y,
    }));
  });
}
