import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import Flatbush from 'flatbush';
import type { Position } from 'geojson';

import type { Rings } from './shapes';

export interface PolygonIndex {
  containsPosition(position: Position): boolean;
}

export function isInPolygon(position: Position, coordinates: Rings): boolean {
  return booleanPointInPolygon(position, { type: 'Polygon', coordinates });
}

export function buildPolygonIndex(polygons: Rings[]): PolygonIndex {
  const tree = new Flatbush(polygons.length);
  for (const coordinates of polygons) {
    const [west, south, east, north] = bbox({ type: 'Polygon', coordinates });
    tree.add(west, south, east, north);
  }
  tree.finish();
  return {
    containsPosition: ([lon, lat]) =>
      tree.search(lon, lat, lon, lat).some((index) => isInPolygon([lon, lat], polygons[index])),
  };
}
