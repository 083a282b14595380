import { pairs } from 'd3-array';
import type { Position } from 'geojson';

import { getDistanceMeters, interpolatePosition } from './planar';
import type { Rings } from './shapes';

/** One pass of Chaikin's algorithm that cuts at most `maxCutMeters` from each end of a segment. */
function cutCorners(positions: Position[], maxCutMeters: number): Position[] {
  return pairs(positions).flatMap(([start, end]) => {
    const fraction = Math.min(0.25, maxCutMeters / getDistanceMeters(start, end));
    return [interpolatePosition(start, end, fraction), interpolatePosition(end, start, fraction)];
  });
}

export function smoothPolygon(rings: Rings, maxCutMeters: number): Rings {
  return rings.map((ring) => {
    const positions = cutCorners(ring, maxCutMeters);
    return [...positions, positions[0]];
  });
}

export function smoothLine(line: Position[], maxCutMeters: number): Position[] {
  return [line[0], ...cutCorners(line, maxCutMeters), line[line.length - 1]];
}
