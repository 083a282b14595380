import type { Coordinates } from '@nordet/core/geo/coordinates';

export type PrecipitationType = 'rain' | 'snow' | 'mix' | 'freezingRain';

/**
 * Returns the echo level at a point that moves with the wind, `hours` after the scenario starts.
 * Level 0 is the lightest echo, each level doubles the rate, and a negative level is dry.
 */
export type EchoPattern = (eastKm: number, northKm: number, hours: number) => number;

/** A fixed region through which an endless pattern moves, growing on entry and decaying on exit. */
export interface WeatherSystem {
  center: Coordinates;
  radiusKm: number;
  velocityKmh: { east: number; north: number };
  getLevel: EchoPattern;
  /** The position is relative to `center`. */
  getType(eastKm: number, northKm: number, hours: number): PrecipitationType;
}

const LIGHTEST_RATE_MM_H = 0.1;
const EDGE_DECAY_LEVELS = 12;

/** Returns the rate in mm/h, or 0 if dry, at a position relative to the system's center. */
export function getRateMmH(
  { radiusKm, velocityKmh, getLevel }: WeatherSystem,
  eastKm: number,
  northKm: number,
  hours: number,
): number {
  const squaredRadiusRatio = (eastKm * eastKm + northKm * northKm) / (radiusKm * radiusKm);
  if (squaredRadiusRatio >= 1) {
    return 0;
  }
  const level =
    getLevel(eastKm - velocityKmh.east * hours, northKm - velocityKmh.north * hours, hours) -
    EDGE_DECAY_LEVELS * squaredRadiusRatio * squaredRadiusRatio;
  return level < 0 ? 0 : LIGHTEST_RATE_MM_H * 2 ** level;
}
