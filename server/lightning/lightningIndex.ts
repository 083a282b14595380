import { RADIANS_PER_DEGREE } from '@nordet/core/geo/angles';
import { getDistanceKm, type Coordinates } from '@nordet/core/geo/coordinates';
import type { LightningCell } from '@nordet/core/lightning/lightningCell';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

import type { LightningStep } from './lightningRepository';

const SEARCH_RADIUS_KM = 300;
/** The search radius in degrees of latitude, rounded up. */
const SEARCH_RADIUS_DEG = SEARCH_RADIUS_KM / 110;

/** Bounds a response to about 120 kB. */
export const MAX_CELL_COUNT = 2000;

export interface LightningIndex {
  /** Returns the nearest MAX_CELL_COUNT cells within SEARCH_RADIUS_KM, in any order. */
  findNearbyCells(point: Coordinates): LightningCell[];
}

export function createLightningIndex(steps: LightningStep[]): LightningIndex {
  const cells = steps.flatMap((step) => step.cells.map((cell) => ({ ...cell, time: step.time })));
  const tree = new KDBush(cells.length);
  for (const { lon, lat } of cells) {
    tree.add(lon, lat);
  }
  tree.finish();

  function searchRadius(point: Coordinates): number[] {
    const { lat, lon } = point;
    const north = lat + SEARCH_RADIUS_DEG;
    const lonRadiusDeg = SEARCH_RADIUS_DEG / Math.cos(north * RADIANS_PER_DEGREE);
    return tree
      .range(lon - lonRadiusDeg, lat - SEARCH_RADIUS_DEG, lon + lonRadiusDeg, north)
      .filter((index) => getDistanceKm(point, cells[index]) <= SEARCH_RADIUS_KM);
  }

  return {
    findNearbyCells(point) {
      let indexes = searchRadius(point);
      // Ranking by distance costs several times as much, so it is done only to drop cells.
      if (indexes.length > MAX_CELL_COUNT) {
        indexes = around(tree, point.lon, point.lat, MAX_CELL_COUNT);
      }
      return indexes.map((index) => cells[index]);
    },
  };
}
