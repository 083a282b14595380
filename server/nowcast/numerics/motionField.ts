import type { PixelWindow } from '../../wms/pixelWindow';
import { createField, interpolateField, type Field } from './field';

/** The side of the square of full-resolution pixels that shares one velocity. */
export const MOTION_CELL_SIZE_PX = 16;

const MAX_TRAJECTORY_STEP_MINUTES = 10;
/** Bounds the number of trajectories at a low zoom, where a cell would be smaller than a pixel. */
const MIN_SCALED_CELL_SIZE_PX = 4;

type PixelBounds = Omit<PixelWindow, 'zoom'>;

/** A position or a velocity. `x` increases to the east and `y` to the south. */
export interface Vector {
  x: number;
  y: number;
}

/** Velocity components in pixels per minute, one per cell. Cell (0, 0) starts at `left`, `top`. */
export interface MotionField {
  left: number;
  top: number;
  cellSizePx: number;
  x: Field;
  y: Field;
}

/** Returns zero motion over `window`. */
export function createMotionField(window: PixelBounds): MotionField {
  const width = Math.ceil(window.width / MOTION_CELL_SIZE_PX);
  const height = Math.ceil(window.height / MOTION_CELL_SIZE_PX);
  return {
    left: window.left,
    top: window.top,
    cellSizePx: MOTION_CELL_SIZE_PX,
    x: createField(width, height),
    y: createField(width, height),
  };
}

/** Returns the velocity at (`x`, `y`). Pixel (0, 0) has its center at 0.5. */
export function sampleVelocity(motion: MotionField, x: number, y: number): Vector {
  const cellX = (x - motion.left) / motion.cellSizePx - 0.5;
  const cellY = (y - motion.top) / motion.cellSizePx - 0.5;
  return {
    x: interpolateField(motion.x, cellX, cellY),
    y: interpolateField(motion.y, cellX, cellY),
  };
}

/** Returns the present position of the air that reaches (`x`, `y`) after `leadMinutes`. */
export function traceOrigin(
  motion: MotionField,
  x: number,
  y: number,
  leadMinutes: number,
): Vector {
  const stepCount = Math.ceil(leadMinutes / MAX_TRAJECTORY_STEP_MINUTES);
  const stepMinutes = leadMinutes / stepCount;
  let originX = x;
  let originY = y;
  for (let step = 0; step < stepCount; step++) {
    const velocity = sampleVelocity(motion, originX, originY);
    originX -= velocity.x * stepMinutes;
    originY -= velocity.y * stepMinutes;
  }
  return { x: originX, y: originY };
}

/**
 * Evaluates `getVelocity` on the cells from which any position in `window` is interpolated. They
 * are at multiples of `cellSizePx`, so that overlapping windows agree.
 */
function tabulateMotion(
  window: PixelBounds,
  cellSizePx: number,
  getVelocity: (x: number, y: number) => Vector,
): MotionField {
  const left = (Math.floor(window.left / cellSizePx) - 1) * cellSizePx;
  const top = (Math.floor(window.top / cellSizePx) - 1) * cellSizePx;
  const width = Math.ceil((window.left + window.width - left) / cellSizePx) + 1;
  const height = Math.ceil((window.top + window.height - top) / cellSizePx) + 1;
  const x = createField(width, height);
  const y = createField(width, height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const velocity = getVelocity(
        left + (column + 0.5) * cellSizePx,
        top + (row + 0.5) * cellSizePx,
      );
      x.values[row * width + column] = velocity.x;
      y.values[row * width + column] = velocity.y;
    }
  }
  return { left, top, cellSizePx, x, y };
}

/** Returns the motion over `window`, whose pixel coordinates are those of `motion` times `factor`. */
export function scaleMotionField(
  motion: MotionField,
  factor: number,
  window: PixelBounds,
): MotionField {
  const cellSizePx = Math.max(motion.cellSizePx * factor, MIN_SCALED_CELL_SIZE_PX);
  return tabulateMotion(window, cellSizePx, (x, y) => {
    const velocity = sampleVelocity(motion, x / factor, y / factor);
    return { x: velocity.x * factor, y: velocity.y * factor };
  });
}

/** Returns the mean velocity of the air that reaches each cell of `window` after `leadMinutes`. */
export function averageAlongTrajectories(
  motion: MotionField,
  window: PixelBounds,
  leadMinutes: number,
): MotionField {
  if (leadMinutes <= MAX_TRAJECTORY_STEP_MINUTES) {
    return motion;
  }
  return tabulateMotion(window, motion.cellSizePx, (x, y) => {
    const origin = traceOrigin(motion, x, y, leadMinutes);
    return { x: (x - origin.x) / leadMinutes, y: (y - origin.y) / leadMinutes };
  });
}
