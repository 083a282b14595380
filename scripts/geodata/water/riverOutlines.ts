import { createCanvas } from '@napi-rs/canvas';
import { bbox } from '@turf/bbox';
import { blur2, cross, groups, range } from 'd3-array';
import { contours } from 'd3-contour';
import type { LineString, Polygon, Position } from 'geojson';
import simplify from 'simplify-js';

import { getMetersPerDegreeLon, METERS_PER_DEGREE_LAT, padBounds } from '../geometry/planar';
import type { Bounds, Rings } from '../geometry/shapes';

type Shape = Polygon | LineString;

const PIXEL_METERS = 160;
const LINK_WIDTH_METERS = 430;
const BLUR_RADIUS_PX = 1.4;
const CONTOUR_THRESHOLD = 0.42;
const SIMPLIFY_TOLERANCE_METERS = 25;
/** A network is traced in overlapping cells to bound memory. The per-tile union joins them. */
const CELL_DEGREES = 0.25;
const CELL_OVERLAP_METERS = 1500;

interface Raster {
  width: number;
  height: number;
  projectPosition(position: Position): [x: number, y: number];
  unprojectPixel(pixel: { x: number; y: number }): Position;
}

function createRaster([west, south, east, north]: Bounds): Raster {
  const pixelsPerLon = getMetersPerDegreeLon(south) / PIXEL_METERS;
  const pixelsPerLat = METERS_PER_DEGREE_LAT / PIXEL_METERS;
  return {
    width: Math.ceil((east - west) * pixelsPerLon),
    height: Math.ceil((north - south) * pixelsPerLat),
    projectPosition: ([lon, lat]) => [(lon - west) * pixelsPerLon, (lat - south) * pixelsPerLat],
    unprojectPixel: ({ x, y }) => [west + x / pixelsPerLon, south + y / pixelsPerLat],
  };
}

/** Returns the fraction of each pixel that `shapes` cover. */
function rasterizeShapes(shapes: Shape[], raster: Raster): number[] {
  const context = createCanvas(raster.width, raster.height).getContext('2d');
  context.lineCap = 'round';
  context.lineWidth = LINK_WIDTH_METERS / PIXEL_METERS;
  for (const shape of shapes) {
    context.beginPath();
    for (const [first, ...rest] of shape.type === 'Polygon'
      ? shape.coordinates
      : [shape.coordinates]) {
      context.moveTo(...raster.projectPosition(first));
      rest.forEach((position) => context.lineTo(...raster.projectPosition(position)));
    }
    if (shape.type === 'Polygon') {
      context.fill('evenodd');
    } else {
      context.stroke();
    }
  }
  const { data: rgba } = context.getImageData(0, 0, raster.width, raster.height);
  return range(raster.width * raster.height).map((index) => rgba[index * 4 + 3] / 255);
}

function traceCell(shapes: Shape[], cell: Bounds): Rings[] {
  const raster = createRaster(padBounds(cell, CELL_OVERLAP_METERS));
  const { width, height } = raster;
  const coverage = rasterizeShapes(shapes, raster);
  blur2({ data: coverage, width, height }, BLUR_RADIUS_PX);
  const outline = contours().size([width, height]).contour(coverage, CONTOUR_THRESHOLD);
  return outline.coordinates.map((rings) =>
    rings.map((ring) => {
      const pixels = ring.map(([x, y]) => ({ x, y }));
      return simplify(pixels, SIMPLIFY_TOLERANCE_METERS / PIXEL_METERS).map(raster.unprojectPixel);
    }),
  );
}

function listCellOrigins(minDegrees: number, maxDegrees: number): number[] {
  return range(Math.floor(minDegrees / CELL_DEGREES) * CELL_DEGREES, maxDegrees, CELL_DEGREES);
}

function listCells(shape: Shape): Bounds[] {
  const [west, south, east, north] = padBounds(bbox(shape), CELL_OVERLAP_METERS);
  return cross(listCellOrigins(west, east), listCellOrigins(south, north)).map(([lon, lat]) => [
    lon,
    lat,
    lon + CELL_DEGREES,
    lat + CELL_DEGREES,
  ]);
}

/** Turns river fragments and their links into smooth polygons: rasterize, blur, then contour. */
export function traceRiverOutlines(shapes: Shape[]): Rings[] {
  const cellShapes = shapes.flatMap((shape) => listCells(shape).map((cell) => ({ cell, shape })));
  return groups(cellShapes, ({ cell }) => cell.join()).flatMap(([, members]) =>
    traceCell(
      members.map(({ shape }) => shape),
      members[0].cell,
    ),
  );
}
