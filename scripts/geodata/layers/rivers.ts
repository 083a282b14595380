import { lineString } from '@turf/helpers';
import { least, pairs, range } from 'd3-array';
import type { Position } from 'geojson';

import { getDistanceMeters, interpolatePosition } from '../geometry/planar';
import { buildPointIndex } from '../geometry/pointIndex';
import { buildPolygonIndex } from '../geometry/polygonIndex';
import { type Line, listLines } from '../geometry/shapes';
import { smoothLine } from '../geometry/smoothing';
import { readNaturalEarth } from '../sources/naturalEarth';
import { CONTINENT_BOUNDS } from '../tiles/tileGrid';
import { readWaterBodies } from '../water/waterBodies';
import type { LayerFeature } from './layerFeature';

const MIN_RIVER_ZOOM = 3;
/** Natural Earth's `min_zoom` suits a denser map on 256 px tiles. */
const SOURCE_ZOOM_OFFSET = -2;
const VERTEX_SPACING_METERS = 2000;
const MAX_SNAP_METERS = 2500;
const MAX_CORNER_CUT_METERS = 600;

function densifyLine(line: Position[]): Position[] {
  const positions = pairs(line).flatMap(([start, end]) => {
    const stepCount = Math.ceil(getDistanceMeters(start, end) / VERTEX_SPACING_METERS);
    return range(stepCount).map((step) => interpolatePosition(start, end, step / stepCount));
  });
  return [...positions, line[line.length - 1]];
}

/** Builds centerlines that fill the water layer's gaps. Snapping hides them under it elsewhere. */
export async function buildRivers(): Promise<LayerFeature[]> {
  const water = readWaterBodies().map(({ rings }) => rings);
  const waterIndex = buildPolygonIndex(water);
  const shoreIndex = buildPointIndex(water.flat(2), (position) => position);

  function snapToWater(position: Position): Position {
    if (waterIndex.containsPosition(position)) {
      return position;
    }
    const shorePositions = shoreIndex.findWithin(position, MAX_SNAP_METERS);
    return least(shorePositions, (shore) => getDistanceMeters(position, shore)) ?? position;
  }

  const rivers = await readNaturalEarth<Line, { min_zoom: number }>(
    'physical/ne_10m_rivers_lake_centerlines',
    `-clip bbox=${CONTINENT_BOUNDS.join()}`,
  );
  return rivers.flatMap((river) => {
    const minZoom = Math.max(
      MIN_RIVER_ZOOM,
      Math.floor(river.properties.min_zoom) + SOURCE_ZOOM_OFFSET,
    );
    return listLines(river)
      .map((line) => smoothLine(densifyLine(line).map(snapToWater), MAX_CORNER_CUT_METERS))
      .map((line) => lineString(line, { minZoom }));
  });
}
