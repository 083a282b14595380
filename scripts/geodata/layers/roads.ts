import { lineString } from '@turf/helpers';

import { type Line, listLines } from '../geometry/shapes';
import { smoothLine } from '../geometry/smoothing';
import { readNaturalEarth } from '../sources/naturalEarth';
import type { LayerFeature, ZoomRange } from './layerFeature';

const MAX_CORNER_CUT_METERS = 250;
/** The highest Natural Earth `scalerank` of a long-distance route. */
const MAX_TRUNK_RANK = 4;

interface RoadRecord {
  type: string;
  number: string;
  scalerank: number;
}

interface RoadProperties extends ZoomRange {
  class: 'highway' | 'primary' | 'secondary' | 'minor';
  /** The route number. */
  ref?: string;
}

function classifyRoad({ type, number, scalerank }: RoadRecord): RoadProperties {
  const isTrunk = scalerank <= MAX_TRUNK_RANK;
  const route = /^\d{1,3}[A-Z]?$/.test(number) ? { ref: number } : {};
  if (type === 'Freeway' || type === 'Tollway') {
    return { class: 'highway', minZoom: isTrunk ? 4 : 5, ...route };
  }
  if (type === 'Primary' || isTrunk) {
    return { class: 'primary', minZoom: isTrunk ? 4 : 5, ...route };
  }
  if (type === 'Secondary') {
    return { class: 'secondary', minZoom: 6, ...route };
  }
  return { class: 'minor', minZoom: scalerank <= 11 ? 7 : 8 };
}

export async function buildRoads(): Promise<LayerFeature[]> {
  const roads = await readNaturalEarth<Line, RoadRecord>('cultural/ne_10m_roads_north_america');
  return roads
    .filter(({ properties }) => !['Ferry', 'Winter', 'Trail'].includes(properties.type))
    .flatMap((road) =>
      listLines(road).map((line) =>
        lineString(smoothLine(line, MAX_CORNER_CUT_METERS), classifyRoad(road.properties)),
      ),
    );
}
