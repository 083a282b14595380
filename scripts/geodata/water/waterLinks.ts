import { sort } from 'd3-array';
import type { Position } from 'geojson';

import { getDistanceMeters } from '../geometry/planar';
import { buildPointIndex, type PointIndex } from '../geometry/pointIndex';
import type { WaterBody } from './waterBodies';

interface Vertex {
  body: WaterBody;
  position: Position;
}

interface WaterLink {
  from: Vertex;
  to: Vertex;
  lengthMeters: number;
}

export type WaterGraph = Map<WaterBody, WaterLink[]>;

const MAX_LINK_METERS = 3000;
const MAX_SMALL_FRAGMENT_LINK_METERS = 1650;
const SMALL_FRAGMENT_KM2 = 0.1;
/** A link between bodies that are already this few links apart would draw a false channel. */
const REDUNDANT_LINK_DEPTH = 7;

function isLinkPlausible({ from, to, lengthMeters }: WaterLink): boolean {
  const isSmall = Math.min(from.body.areaKm2, to.body.areaKm2) < SMALL_FRAGMENT_KM2;
  return from.body !== to.body && (!isSmall || lengthMeters <= MAX_SMALL_FRAGMENT_LINK_METERS);
}

function listVertices(body: WaterBody): Vertex[] {
  return body.rings[0].map((position) => ({ body, position }));
}

/** Returns the shortest link from `fragment` to each body near it. */
function findCandidateLinks(fragment: WaterBody, vertexIndex: PointIndex<Vertex>): WaterLink[] {
  const shortestLinks = new Map<WaterBody, WaterLink>();
  for (const from of listVertices(fragment)) {
    for (const to of vertexIndex.findWithin(from.position, MAX_LINK_METERS)) {
      const lengthMeters = getDistanceMeters(from.position, to.position);
      if (lengthMeters < (shortestLinks.get(to.body)?.lengthMeters ?? Infinity)) {
        shortestLinks.set(to.body, { from, to, lengthMeters });
      }
    }
  }
  return [...shortestLinks.values()].filter(isLinkPlausible);
}

/** Returns the bodies that are at most `maxDepth` links from `start`, by breadth-first search. */
export function findReachableBodies(
  graph: WaterGraph,
  start: WaterBody,
  maxDepth: number,
): WaterBody[] {
  // Iterating a Map also visits the entries that are added meanwhile, so it serves as the queue.
  const depths = new Map([[start, 0]]);
  for (const [body, depth] of depths) {
    if (depth === maxDepth) {
      break;
    }
    for (const { from, to } of graph.get(body) ?? []) {
      const neighbor = from.body === body ? to.body : from.body;
      if (!depths.has(neighbor)) {
        depths.set(neighbor, depth + 1);
      }
    }
  }
  return [...depths.keys()];
}

/** Links each river fragment to the fragments and lakes near it, shortest link first. */
export function linkWaterBodies(bodies: WaterBody[]): WaterGraph {
  const vertexIndex = buildPointIndex(bodies.flatMap(listVertices), ({ position }) => position);
  const candidates = bodies
    .filter(({ kind }) => kind === 'river')
    .flatMap((fragment) => findCandidateLinks(fragment, vertexIndex));

  const graph: WaterGraph = new Map(bodies.map((body) => [body, []]));
  for (const link of sort(candidates, ({ lengthMeters }) => lengthMeters)) {
    if (!findReachableBodies(graph, link.from.body, REDUNDANT_LINK_DEPTH).includes(link.to.body)) {
      graph.get(link.from.body)?.push(link);
      graph.get(link.to.body)?.push(link);
    }
  }
  return graph;
}
