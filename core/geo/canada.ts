import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import Flatbush from 'flatbush';

import boundary from '../data/canada-boundary.json';
import { RADIANS_PER_DEGREE } from './angles';
import type { Coordinates } from './coordinates';

/** Covers the error of rounding a position to 0.01°, which is at most 0.7 km in Canada. */
const NEAR_DISTANCE_KM = 1;
const KM_PER_DEGREE_LAT = 111.2;

interface Segment {
  start: Coordinates;
  end: Coordinates;
}

interface BoundaryIndex {
  segments: Segment[];
  tree: Flatbush;
}

let boundaryIndex: BoundaryIndex | undefined;

function listSegments(ring: number[][]): Segment[] {
  const vertices = ring.map(([lon = NaN, lat = NaN]) => ({ lat, lon }));
  return vertices.map((start, index) => ({ start, end: vertices[index + 1] ?? start }));
}

function buildBoundaryIndex(): BoundaryIndex {
  const segments = boundary.coordinates.flat().flatMap(listSegments);
  const tree = new Flatbush(segments.length);
  for (const { start, end } of segments) {
    tree.add(
      Math.min(start.lon, end.lon),
      Math.min(start.lat, end.lat),
      Math.max(start.lon, end.lon),
      Math.max(start.lat, end.lat),
    );
  }
  tree.finish();
  return { segments, tree };
}

function findSegments(west: number, south: number, east: number, north: number): Segment[] {
  boundaryIndex ??= buildBoundaryIndex();
  const { segments, tree } = boundaryIndex;
  return tree
    .search(west, south, east, north)
    .map((index) => segments[index])
    .filter((segment) => segment !== undefined);
}

function isCrossedByEastwardRay({ start, end }: Segment, origin: Coordinates): boolean {
  const isStartNorth = start.lat > origin.lat;
  const isEndNorth = end.lat > origin.lat;
  if (isStartNorth === isEndNorth) {
    return false;
  }
  const fraction = (origin.lat - start.lat) / (end.lat - start.lat);
  return start.lon + fraction * (end.lon - start.lon) > origin.lon;
}

function getKmPerDegreeLon(lat: number): number {
  return KM_PER_DEGREE_LAT * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Measures on a plane centered on `point`, which is accurate over a few kilometres. */
function getDistanceToSegmentKm(point: Coordinates, { start, end }: Segment): number {
  const kmPerDegreeLon = getKmPerDegreeLon(point.lat);
  const startX = (start.lon - point.lon) * kmPerDegreeLon;
  const startY = (start.lat - point.lat) * KM_PER_DEGREE_LAT;
  const deltaX = (end.lon - start.lon) * kmPerDegreeLon;
  const deltaY = (end.lat - start.lat) * KM_PER_DEGREE_LAT;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const projection = squaredLength === 0 ? 0 : -(startX * deltaX + startY * deltaY) / squaredLength;
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(startX + fraction * deltaX, startY + fraction * deltaY);
}

/** Ray casting over the index, which visits a few of the boundary's 11,000 segments. */
function isInsideIndexedBoundary(point: Coordinates): boolean {
  const crossings = findSegments(point.lon, point.lat, 180, point.lat).filter((segment) =>
    isCrossedByEastwardRay(segment, point),
  );
  return crossings.length % 2 === 1;
}

/**
 * Returns true if the unrounded `point` is on Canada's land or territorial water. It scans the
 * whole boundary, because a phone checks too few points to repay building the index.
 */
export function isInCanada({ lat, lon }: Coordinates): boolean {
  return booleanPointInPolygon([lon, lat], { ...boundary, type: 'MultiPolygon' });
}

/** Returns true if `point` is in Canada or within 1 km of it, as any rounded Canadian point is. */
export function isNearCanada(point: Coordinates): boolean {
  if (isInsideIndexedBoundary(point)) {
    return true;
  }
  const { lat, lon } = point;
  const latMargin = NEAR_DISTANCE_KM / KM_PER_DEGREE_LAT;
  const lonMargin = NEAR_DISTANCE_KM / getKmPerDegreeLon(lat);
  return findSegments(lon - lonMargin, lat - latMargin, lon + lonMargin, lat + latMargin).some(
    (segment) => getDistanceToSegmentKm(point, segment) <= NEAR_DISTANCE_KM,
  );
}
