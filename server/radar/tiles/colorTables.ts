import { COLOR_RAMPS, type ColorStop, type RampName } from '@nordet/core/radar/colorRamps';

import { getColorDistance, parseHexColor, type Rgb } from '../../wms/rgbColor';

const LEVELS_PER_UNIT = 100;

/** Above the highest rate code, with room for the rounding of interpolated levels. */
const MAX_RATE_MM_PER_HOUR = 500;

/** Stops farther apart than this in RGB, such as blue and yellow, blend through gray. */
const OPPOSITE_COLOR_DISTANCE = 200;

/** Opacity rises between these rates, which feathers the edge of light precipitation. */
const TRANSPARENT_RATE_MM_PER_HOUR = 0.01;
const OPAQUE_RATE_MM_PER_HOUR = 0.25;

/**
 * Tiles interpolate levels, which are proportional to the square root of the rate. Interpolating
 * rates would enlarge a storm's core, and interpolating their logarithms would erase it.
 */
export function convertRateToLevel(rateMmPerHour: number): number {
  return Math.sqrt(rateMmPerHour) * LEVELS_PER_UNIT;
}

/** Returns where `level` lies between two rates, from 0 to 1. */
function getLevelFraction(level: number, lowerRate: number, upperRate: number): number {
  const lowerLevel = convertRateToLevel(lowerRate);
  const fraction = (level - lowerLevel) / (convertRateToLevel(upperRate) - lowerLevel);
  return Math.min(1, Math.max(0, fraction));
}

function applySmoothstep(fraction: number): number {
  return fraction ** 2 * (3 - 2 * fraction);
}

/** Keeps the gray between opposite colors narrow, so that no rate class is drawn gray. */
function blendColors(lower: Rgb, upper: Rgb, fraction: number): number[] {
  const isOpposite = getColorDistance(lower, upper) > OPPOSITE_COLOR_DISTANCE;
  const weight = isOpposite ? applySmoothstep(applySmoothstep(fraction)) : fraction;
  return lower.map((value, channel) => value + weight * (upper[channel] - value));
}

function interpolateColor(stops: ColorStop[], level: number): number[] {
  const reachedCount = stops.filter(
    (stop) => convertRateToLevel(stop.rateMmPerHour) <= level,
  ).length;
  const upperIndex = Math.min(stops.length - 1, Math.max(1, reachedCount));
  const [lower, upper] = stops.slice(upperIndex - 1);
  const fraction = getLevelFraction(level, lower.rateMmPerHour, upper.rateMmPerHour);
  return blendColors(parseHexColor(lower.color), parseHexColor(upper.color), fraction);
}

function getAlpha(level: number): number {
  const fraction = getLevelFraction(level, TRANSPARENT_RATE_MM_PER_HOUR, OPAQUE_RATE_MM_PER_HOUR);
  return 255 * applySmoothstep(fraction);
}

function createColorTable(stops: ColorStop[]): Uint8ClampedArray {
  const levelCount = Math.ceil(convertRateToLevel(MAX_RATE_MM_PER_HOUR));
  const colors = Array.from({ length: levelCount }, (_, level) => [
    ...interpolateColor(stops, level),
    getAlpha(level),
  ]);
  return Uint8ClampedArray.from(colors.flat());
}

/** For each ramp, four RGBA bytes per whole level. */
export const COLOR_TABLES: Record<RampName, Uint8ClampedArray> = {
  rain: createColorTable(COLOR_RAMPS.rain),
  snow: createColorTable(COLOR_RAMPS.snow),
  mix: createColorTable(COLOR_RAMPS.mix),
};
