import { MINUTE_MS } from '@nordet/core/time/durations';
import type { Timestamp } from '@nordet/core/time/timestamp';

import { decodeBlocks, type Block } from '../radar/raster/blocks';
import type { PixelWindow } from '../wms/pixelWindow';
import { estimateMotion } from './numerics/motionEstimation';
import type { MotionField } from './numerics/motionField';
import { getCenterPixelSizeKm } from './pixelSize';

interface MotionInput {
  grid: PixelWindow;
  /** Oldest first. */
  frames: { time: Timestamp; blocks: Block[] }[];
}

export function estimateGridMotion({ grid, frames }: MotionInput): MotionField {
  const motionFrames = frames.map(({ time, blocks }) => ({
    raster: decodeBlocks(blocks, grid),
    timeMinutes: Date.parse(time) / MINUTE_MS,
  }));
  // The pixel size only sets the averaging windows. Velocities are in pixels at every latitude.
  return estimateMotion(motionFrames, getCenterPixelSizeKm(grid));
}

export const MOTION_TASK = { moduleUrl: import.meta.url, runTask: estimateGridMotion };
