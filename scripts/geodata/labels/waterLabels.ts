import { greatest, group } from 'd3-array';
import polylabel from 'polylabel';

import { type Area, listPolygons, type Rings } from '../geometry/shapes';
import { readNaturalEarth } from '../sources/naturalEarth';
import { MAX_ZOOM, projectToPixels, unprojectPixels } from '../tiles/tileGrid';
import { buildLabel, type Label } from './label';
import { FRENCH_WATER_NAMES } from './waterNames';

const MIN_WATER_LABEL_ZOOM = 2;
/** A label appears at the zoom where a circle of this radius fits in the water. */
const MIN_RADIUS_PX = 15;

function findLabelPoint(rings: Rings): ReturnType<typeof polylabel> {
  return polylabel(
    rings.map((ring) => ring.map((position) => projectToPixels(position, MAX_ZOOM))),
  );
}

export async function buildWaterLabels(): Promise<Label[]> {
  const waters = [
    ...(await readNaturalEarth<Area, { name: string }>('physical/ne_10m_geography_marine_polys')),
    ...(await readNaturalEarth<Area, { name: string }>('physical/ne_10m_lakes')),
  ];
  const watersByName = group(waters, ({ properties }) => properties.name);
  return Object.entries(FRENCH_WATER_NAMES).map(([name, nameFr]) => {
    const polygons = (watersByName.get(name) ?? []).flatMap(listPolygons);
    const labelPoint = greatest(polygons.map(findLabelPoint), ({ distance }) => distance);
    if (!labelPoint) {
      throw new Error(`Natural Earth has no sea or lake with name="${name}"`);
    }
    const zoom = Math.ceil(MAX_ZOOM + Math.log2(MIN_RADIUS_PX / labelPoint.distance));
    return buildLabel(unprojectPixels(labelPoint, MAX_ZOOM), {
      name: name.replace('Saint ', 'St.\u00a0'),
      name_fr: nameFr,
      minZoom: Math.max(MIN_WATER_LABEL_ZOOM, zoom),
    });
  });
}
