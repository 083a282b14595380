import { LRUCache } from 'lru-cache';

import type { WeatherSystem } from './weatherSystem';

// Evaluating a pattern costs far more than interpolating it, so the layers share one coarse grid.
const CELL_SIZE_KM = 2;
const LIGHTEST_RATE_MM_PER_HOUR = 0.1;
const EDGE_DECAY_LEVELS = 12;

/** A square of echo levels around a system's center, in rows from south to north. */
export interface EchoGrid {
  radiusKm: number;
  size: number;
  levels: Float32Array;
}

const gridCache = new LRUCache<string, EchoGrid>({ max: 24 });

function computeLevel(
  system: WeatherSystem,
  eastKm: number,
  northKm: number,
  elapsedHours: number,
): number {
  const { radiusKm, velocityKmh, getLevel } = system;
  const squaredRadiusRatio = (eastKm * eastKm + northKm * northKm) / (radiusKm * radiusKm);
  if (squaredRadiusRatio >= 1) {
    return -EDGE_DECAY_LEVELS;
  }
  const level = getLevel(
    eastKm - velocityKmh.east * elapsedHours,
    northKm - velocityKmh.north * elapsedHours,
    elapsedHours,
  );
  return level - EDGE_DECAY_LEVELS * squaredRadiusRatio * squaredRadiusRatio;
}

function computeGrid(system: WeatherSystem, elapsedHours: number): EchoGrid {
  // The margin gives every point of the system four neighbors.
  const radiusKm = system.radiusKm + CELL_SIZE_KM;
  const size = Math.ceil((2 * radiusKm) / CELL_SIZE_KM) + 1;
  const levels = new Float32Array(size * size);
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const eastKm = column * CELL_SIZE_KM - radiusKm;
      const northKm = row * CELL_SIZE_KM - radiusKm;
      levels[row * size + column] = computeLevel(system, eastKm, northKm, elapsedHours);
    }
  }
  return { radiusKm, size, levels };
}

export function getEchoGrid(system: WeatherSystem, elapsedHours: number): EchoGrid {
  const cacheKey = JSON.stringify([system, system.getLevel.name, elapsedHours]);
  const grid = gridCache.get(cacheKey) ?? computeGrid(system, elapsedHours);
  gridCache.set(cacheKey, grid);
  return grid;
}

/** Returns the rate in mm/h, or 0 if dry, at a position within the system's radius. */
export function interpolateRate(
  { radiusKm, size, levels }: EchoGrid,
  eastKm: number,
  northKm: number,
): number {
  const x = (eastKm + radiusKm) / CELL_SIZE_KM;
  const y = (northKm + radiusKm) / CELL_SIZE_KM;
  const column = Math.floor(x);
  const row = Math.floor(y);
  const southIndex = row * size + column;
  const northIndex = southIndex + size;
  const southLevel = interpolateLinearly(levels[southIndex], levels[southIndex + 1], x - column);
  const northLevel = interpolateLinearly(levels[northIndex], levels[northIndex + 1], x - column);
  const level = interpolateLinearly(southLevel, northLevel, y - row);
  return level < 0 ? 0 : LIGHTEST_RATE_MM_PER_HOUR * Math.exp(Math.LN2 * level);
}

function interpolateLinearly(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}
