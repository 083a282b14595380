import { bbox } from '@turf/bbox';
import { multiPolygon } from '@turf/helpers';
import type { LineString, Polygon } from 'geojson';

import { getDistanceMeters } from '../geometry/planar';
import type { WaterBody } from './waterBodies';
import { findReachableBodies, linkWaterBodies, type WaterGraph } from './waterLinks';

/** A connected component of the water graph. */
export interface RiverNetwork {
  /** River fragments as polygons, and the links between bodies as lines. */
  shapes: (Polygon | LineString)[];
  /** The diagonal of the bounding box of the river fragments. */
  extentKm: number;
  lakeCount: number;
}

function buildNetwork(graph: WaterGraph, component: WaterBody[]): RiverNetwork {
  const fragments = component.filter(({ kind }) => kind === 'river').map(({ rings }) => rings);
  const links = new Set(component.flatMap((body) => graph.get(body) ?? []));
  const [west, south, east, north] = bbox(multiPolygon(fragments));
  return {
    shapes: [
      ...fragments.map((coordinates): Polygon => ({ type: 'Polygon', coordinates })),
      ...[...links].map(({ from, to }): LineString => ({
        type: 'LineString',
        coordinates: [from.position, to.position],
      })),
    ],
    extentKm: getDistanceMeters([west, south], [east, north]) / 1000,
    lakeCount: component.length - fragments.length,
  };
}

export function findRiverNetworks(bodies: WaterBody[]): RiverNetwork[] {
  const graph = linkWaterBodies(bodies);
  const unvisitedFragments = new Set(bodies.filter(({ kind }) => kind === 'river'));
  const networks: RiverNetwork[] = [];
  for (const fragment of unvisitedFragments) {
    const component = findReachableBodies(graph, fragment, Infinity);
    component.forEach((body) => unvisitedFragments.delete(body));
    networks.push(buildNetwork(graph, component));
  }
  return networks;
}
