import ClipperLib, { type Path } from 'clipper-lib';
import { pairs, sum } from 'd3-array';
import earcut, { deviation, flatten } from 'earcut';

import { TILE_EXTENT, TILE_SIZE_PX } from './tileGrid';

export type TileRing = [x: number, y: number][];

const UNITS_PER_SQUARE_PIXEL = (TILE_EXTENT / TILE_SIZE_PX) ** 2;
const MIN_RING_AREA_PX = 0.75;
const RETRY_ERROR_PX = 10;
const MAX_ERROR_PX = 20;

function getRingAreaPx(ring: TileRing): number {
  const doubledArea = sum(pairs(ring), ([[x1, y1], [x2, y2]]) => x1 * y2 - x2 * y1);
  return Math.abs(doubledArea) / 2 / UNITS_PER_SQUARE_PIXEL;
}

function isRingVisible(ring: TileRing): boolean {
  return getRingAreaPx(ring) >= MIN_RING_AREA_PX;
}

/** Returns the area that MapLibre's triangulation of `polygon` fills wrongly. */
function getTriangulationErrorPx(polygon: TileRing[]): number {
  const { vertices, holes, dimensions } = flatten(polygon);
  const areaPx = getRingAreaPx(polygon[0]) - sum(polygon.slice(1), getRingAreaPx);
  return areaPx * deviation(vertices, holes, dimensions, earcut(vertices, holes, dimensions));
}

function convertToRing(path: Path): TileRing {
  return [...path, path[0]].map(({ X, Y }) => [X, Y]);
}

function runUnion(rings: TileRing[], { isStrict }: { isStrict: boolean }): TileRing[][] {
  const { Clipper, ClipType, JS, PolyFillType, PolyTree, PolyType } = ClipperLib;
  const paths = rings.map((ring) => ring.map(([X, Y]) => ({ X, Y })));
  const clipper = new Clipper();
  const solution = new PolyTree();
  clipper.StrictlySimple = isStrict;
  clipper.AddPaths(paths, PolyType.ptSubject, true);
  clipper.Execute(ClipType.ctUnion, solution, PolyFillType.pftNonZero, PolyFillType.pftNonZero);
  return JS.PolyTreeToExPolygons(solution)
    .map(({ outer, holes }) => [outer, ...holes].map(convertToRing))
    .filter(([outer]) => isRingVisible(outer))
    .map((polygon) => polygon.filter(isRingVisible));
}

/**
 * Merges the `rings` of one tile into valid polygons. Simplification and rounding make rings cross
 * themselves, and MapLibre then fills the wrong side of them.
 */
export function unionRings(rings: TileRing[]): TileRing[] {
  // Strict mode is five times slower, so it runs only on the polygons that need it.
  const polygons = runUnion(rings, { isStrict: false }).flatMap((polygon) =>
    getTriangulationErrorPx(polygon) > RETRY_ERROR_PX
      ? runUnion(polygon, { isStrict: true })
      : [polygon],
  );
  const errorPx = polygons.map(getTriangulationErrorPx).find((error) => error > MAX_ERROR_PX);
  if (errorPx !== undefined) {
    throw new Error(`Triangulation error is ${errorPx} px², expected at most ${MAX_ERROR_PX}`);
  }
  return polygons.flat();
}
