import type { Position } from 'geojson';

import type { Bounds } from './shapes';

// An equirectangular approximation, accurate over the few kilometres that its callers measure.

export const METERS_PER_DEGREE_LAT = 111_195;

export function getMetersPerDegreeLon(lat: number): number {
  return METERS_PER_DEGREE_LAT * Math.cos((lat * Math.PI) / 180);
}

export function getDistanceMeters(from: Position, to: Position): number {
  return Math.hypot(
    (to[0] - from[0]) * getMetersPerDegreeLon(from[1]),
    (to[1] - from[1]) * METERS_PER_DEGREE_LAT,
  );
}

export function padBounds([west, south, east, north]: number[], meters: number): Bounds {
  const lonPadding = meters / getMetersPerDegreeLon(north);
  const latPadding = meters / METERS_PER_DEGREE_LAT;
  return [west - lonPadding, south - latPadding, east + lonPadding, north + latPadding];
}

export function getBoundsAround([lon, lat]: Position, radiusMeters: number): Bounds {
  return padBounds([lon, lat, lon, lat], radiusMeters);
}

export function interpolatePosition(from: Position, to: Position, fraction: number): Position {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}
