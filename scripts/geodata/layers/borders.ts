import { lineString } from '@turf/helpers';
import { cross, pairs } from 'd3-array';
import type { MultiPolygon, Position } from 'geojson';

import { BOUNDARY_PATH, readJson } from '../files';
import { runMapshaper } from '../geometry/mapshaper';
import { getBoundsAround, interpolatePosition } from '../geometry/planar';
import { type Line, listLines } from '../geometry/shapes';
import { readNaturalEarth } from '../sources/naturalEarth';
import { isInForeignCountry } from '../sources/timeZones';
import type { LayerFeature } from './layerFeature';

const PROBE_DISTANCE_METERS = 150;

/** Returns true if another country, and not the open sea, is beside this boundary segment. */
function isInternationalSegment([start, end]: [Position, Position]): boolean {
  const midpoint = interpolatePosition(start, end, 0.5);
  const [west, south, east, north] = getBoundsAround(midpoint, PROBE_DISTANCE_METERS);
  return cross([west, east], [south, north]).some(([lon, lat]) => isInForeignCountry({ lat, lon }));
}

export async function buildInternationalBorder(): Promise<LayerFeature[]> {
  const rings = readJson<MultiPolygon>(BOUNDARY_PATH).coordinates.flat();
  const segments = rings.flatMap((ring) => pairs(ring)).filter(isInternationalSegment);
  const border = await runMapshaper<Line>('-i segments.json -dissolve', {
    segments: segments.map((segment) => lineString(segment)),
  });
  return border.flatMap(listLines).map((line) => lineString(line, { minZoom: 0 }));
}

async function buildInnerBorders(country: string, minZoom: number): Promise<LayerFeature[]> {
  const borders = await readNaturalEarth<Line>(
    'cultural/ne_10m_admin_1_states_provinces_lakes',
    `-filter "iso_a2 === '${country}'" -innerlines`,
  );
  return borders.flatMap(listLines).map((line) => lineString(line, { minZoom }));
}

export async function buildProvinceAndStateBorders(): Promise<LayerFeature[]> {
  return [...(await buildInnerBorders('CA', 0)), ...(await buildInnerBorders('US', 3))];
}
