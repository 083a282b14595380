import type { Coordinates } from '@nordet/core/geo/coordinates';
import type { LightningCell } from '@nordet/core/lightning/lightningCell';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

import type { LightningStep } from './lightningRepository';

const SEARCH_RADIUS_KM = 300;

/** Bounds a response to about 120 kB. */
export const MAX_CELL_COUNT = 2000;

export interface LightningIndex {
  /** Returns the nearest MAX_CELL_COUNT cells within SEARCH_RADIUS_KM, nearest first. */
  findNearbyCells(point: Coordinates): LightningCell[];
}

export function createLightningIndex(steps: LightningStep[]): LightningIndex {
  const cells = steps.flatMap((step) => step.cells.map((cell) => ({ ...cell, time: step.time })));
  const tree = new KDBush(cells.length);
  for (const { lon, lat } of cells) {
    tree.add(lon, lat);
  }
  tree.finish();
  return {
    findNearbyCells: ({ lon, lat }) =>
      around(tree, lon, lat, MAX_CELL_COUNT, SEARCH_RADIUS_KM).map((index) => cells[index]),
  };
}
