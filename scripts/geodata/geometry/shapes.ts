import type {
  Feature,
  LineString,
  MultiLineString,
  MultiPolygon,
  Polygon,
  Position,
} from 'geojson';

export type Area = Polygon | MultiPolygon;
export type Line = LineString | MultiLineString;
/** The coordinates of one polygon: the outer ring, then its holes. */
export type Rings = Position[][];
export type Bounds = [west: number, south: number, east: number, north: number];

export function listPolygons({ geometry }: Feature<Area, unknown>): Rings[] {
  return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
}

export function listLines({ geometry }: Feature<Line, unknown>): Position[][] {
  return geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
}

export function isInBounds([lon, lat]: Position, [west, south, east, north]: Bounds): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}
