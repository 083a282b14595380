import { bbox } from '@turf/bbox';
import { cross, range } from 'd3-array';
import type { Position } from 'geojson';

import { buildPolygonIndex, isInPolygon } from '../geometry/polygonIndex';
import type { Rings } from '../geometry/shapes';

const SAMPLES_PER_AXIS = 16;
const MIN_COVERED_FRACTION = 0.35;

function sampleInterior(coordinates: Rings): Position[] {
  const [west, south, east, north] = bbox({ type: 'Polygon', coordinates });
  return cross(
    range(west, east, (east - west) / SAMPLES_PER_AXIS),
    range(south, north, (north - south) / SAMPLES_PER_AXIS),
  ).filter((position) => isInPolygon(position, coordinates));
}

/** Returns the `referenceLakes` that `water` leaves mostly uncovered. */
export function findMissingLakes(referenceLakes: Rings[], water: Rings[]): Rings[] {
  const waterIndex = buildPolygonIndex(water);
  return referenceLakes.filter((lake) => {
    const samples = sampleInterior(lake);
    const coveredSamples = samples.filter(waterIndex.containsPosition);
    return coveredSamples.length < samples.length * MIN_COVERED_FRACTION;
  });
}
