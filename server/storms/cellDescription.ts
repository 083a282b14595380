import { randomUUID } from 'node:crypto';

import { normalizeAngle, RADIANS_PER_DEGREE } from '@nordet/core/geo/angles';
import type { StormCell } from '@nordet/core/storms/stormCell';
import type { Timestamp } from '@nordet/core/time/timestamp';

import { sampleVelocity, type MotionField } from '../nowcast/numerics/motionField';
import { GRID_ZOOM } from '../radar/raster/raster';
import { getPixelSizeKm, projectToPixel } from '../wms/pixelWindow';
import type { DetectedCell } from './cellDetection';

/** The lowest peak rates of intensities 1 to 4. The last three are about 45, 50 and 55 dBZ. */
const INTENSITY_BOUNDS_MM_PER_HOUR = [0, 24, 50, 100];

function roundDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/**
 * Returns `detected` as a cell with a new id and no track. Its velocity is that of the motion
 * field, because a centroid jumps when a cell grows, splits or merges.
 */
export function describeCell(
  detected: DetectedCell,
  motion: MotionField,
  time: Timestamp,
): StormCell {
  const { lat, lon, areaKm2, peakRateMmPerHour } = detected;
  const position = projectToPixel(detected, GRID_ZOOM);
  const velocity = sampleVelocity(motion, position.x, position.y);
  const speedKmPerMinute = Math.hypot(velocity.x, velocity.y) * getPixelSizeKm(lat, GRID_ZOOM);
  // Web Mercator preserves angles, and its y axis points to true south.
  const directionDeg = Math.atan2(velocity.x, -velocity.y) / RADIANS_PER_DEGREE;
  return {
    id: randomUUID(),
    lat: roundDecimals(lat, 3),
    lon: roundDecimals(lon, 3),
    intensity: INTENSITY_BOUNDS_MM_PER_HOUR.filter((bound) => peakRateMmPerHour >= bound).length,
    peakRateMmPerHour: Math.round(peakRateMmPerHour),
    radiusKm: roundDecimals(Math.sqrt(areaKm2 / Math.PI), 1),
    motionDeg: normalizeAngle(Math.round(directionDeg)),
    speedKmh: Math.round(speedKmPerMinute * 60),
    track: [],
    time,
    estimate: true,
  };
}
