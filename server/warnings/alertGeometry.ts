import { isDeepStrictEqual } from 'node:util';

import { multiPolygonSchema, type MultiPolygon } from '@nordet/core/geo/geometry';
import { bbox } from '@turf/bbox';
import { simplify } from '@turf/simplify';
import { z } from 'zod';

/** About 200 m, which is under one pixel at the zoom of the radar tiles. */
const SIMPLIFY_TOLERANCE_DEG = 0.002;

const ringsSchema = multiPolygonSchema.shape.coordinates.element;

const polygonalSchema = z.union([
  z
    .object({ type: z.literal('Polygon'), coordinates: ringsSchema })
    .transform(({ coordinates }) => [coordinates]),
  multiPolygonSchema.transform(({ coordinates }) => coordinates),
]);

/** Points and lines of a collection, such as a storm's position, cover no area. */
const nonPolygonalSchema = z
  .object({ type: z.enum(['Point', 'MultiPoint', 'LineString', 'MultiLineString']) })
  .transform((): MultiPolygon['coordinates'] => []);

const collectionSchema = z
  .object({ geometries: z.array(z.union([polygonalSchema, nonPolygonalSchema])) })
  .transform(({ geometries }) => geometries.flat());

function isInDegrees(polygon: MultiPolygon): boolean {
  const [west, south, east, north] = bbox(polygon);
  return west >= -180 && east <= 180 && south >= -90 && north <= 90;
}

/** A point-in-polygon test throws on a ring whose last position is not its first. */
function hasClosedRings({ coordinates }: MultiPolygon): boolean {
  return coordinates.flat().every((ring) => isDeepStrictEqual(ring[0], ring.at(-1)));
}

/** Reads a Polygon, a MultiPolygon or a GeometryCollection as one non-empty MultiPolygon. */
export const alertGeometrySchema = z
  .union([polygonalSchema, collectionSchema])
  .transform((coordinates): MultiPolygon => ({ type: 'MultiPolygon', coordinates }))
  .refine((polygon) => polygon.coordinates.length > 0 && isInDegrees(polygon))
  .refine(hasClosedRings);

function simplifyRing(ring: number[][]): number[][] {
  // As a line, because turf throws on a polygon whose ring is degenerate.
  const { coordinates } = simplify(
    { type: 'LineString', coordinates: ring },
    { tolerance: SIMPLIFY_TOLERANCE_DEG },
  );
  const positions = coordinates.length >= 4 ? coordinates : ring;
  return positions.map((position) => position.map((degrees) => Math.round(degrees * 1e4) / 1e4));
}

/** Returns an outline for drawing. Never match a position against it. */
export function simplifyPolygon({ coordinates }: MultiPolygon): MultiPolygon {
  return { type: 'MultiPolygon', coordinates: coordinates.map((rings) => rings.map(simplifyRing)) };
}
