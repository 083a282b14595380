import type { Coordinates } from '@nordet/core/geo/coordinates';

export type PrecipitationType = 'rain' | 'snow' | 'mix' | 'freezingRain';

/**
 * Returns the echo level at a point that moves with the wind, `elapsedHours` after the scenario starts.
 * Level 0 is the lightest echo, each level doubles the rate, and a negative level is dry.
 */
type EchoPattern = (eastKm: number, northKm: number, elapsedHours: number) => number;

/** A fixed region through which an endless pattern moves, growing on entry and decaying on exit. */
export interface WeatherSystem {
  center: Coordinates;
  radiusKm: number;
  velocityKmh: { east: number; north: number };
  getLevel: EchoPattern;
  /** The position is relative to `center`. */
  getType(eastKm: number, northKm: number, elapsedHours: number): PrecipitationType;
}
