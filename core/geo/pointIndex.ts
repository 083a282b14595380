import { around } from 'geokdbush';
import KDBush from 'kdbush';

import type { Coordinates } from './coordinates';

export interface PointIndex<Item> {
  /** Returns the nearest item within `radiusKm` that satisfies `predicate`, or null. */
  findNearest(
    point: Coordinates,
    radiusKm: number,
    predicate?: (item: Item) => boolean,
  ): Item | null;
  /** Returns the items within `radiusKm`, nearest first. */
  listWithinRadius(point: Coordinates, radiusKm: number): Item[];
}

export function createPointIndex<Item extends Coordinates>(
  items: readonly Item[],
): PointIndex<Item> {
  const tree = new KDBush(items.length, 16);
  for (const { lat, lon } of items) {
    tree.add(lon, lat);
  }
  tree.finish();

  function searchItems(
    { lat, lon }: Coordinates,
    radiusKm: number,
    maxCount: number,
    predicate: (item: Item) => boolean = () => true,
  ): Item[] {
    const indexes = around(tree, lon, lat, maxCount, radiusKm, (index) => {
      const item = items[index];
      return item !== undefined && predicate(item);
    });
    return indexes.map((index) => items[index]).filter((item) => item !== undefined);
  }

  return {
    findNearest: (point, radiusKm, predicate) =>
      searchItems(point, radiusKm, 1, predicate)[0] ?? null,
    listWithinRadius: (point, radiusKm) => searchItems(point, radiusKm, Infinity),
  };
}
