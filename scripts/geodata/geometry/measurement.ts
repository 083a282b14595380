import { area } from '@turf/area';
import { distance } from 'geokdbush';

import type { Rings } from './shapes';

export interface Coordinates {
  lat: number;
  lon: number;
}

export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  return distance(from.lon, from.lat, to.lon, to.lat);
}

export function getAreaKm2(rings: Rings): number {
  return area({ type: 'Polygon', coordinates: rings }) / 1e6;
}

export function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(4));
}
