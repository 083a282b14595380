import { bbox } from '@turf/bbox';

import type { MultiPolygon } from './geometry';

export function getPolygonBounds(
  polygon: MultiPolygon,
): [west: number, south: number, east: number, north: number] {
  const [west, south, east, north] = bbox(polygon);
  return [west, south, east, north];
}
