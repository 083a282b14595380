import Flatbush from 'flatbush';
import type { Position } from 'geojson';

import { getBoundsAround, getDistanceMeters } from './planar';

export interface PointIndex<Item> {
  findWithin(center: Position, radiusMeters: number): Item[];
}

export function buildPointIndex<Item>(
  items: Item[],
  getPosition: (item: Item) => Position,
): PointIndex<Item> {
  const tree = new Flatbush(items.length);
  for (const [lon, lat] of items.map(getPosition)) {
    tree.add(lon, lat);
  }
  tree.finish();
  return {
    findWithin: (center, radiusMeters) =>
      tree
        .search(...getBoundsAround(center, radiusMeters))
        .map((index) => items[index])
        .filter((item) => getDistanceMeters(center, getPosition(item)) <= radiusMeters),
  };
}
