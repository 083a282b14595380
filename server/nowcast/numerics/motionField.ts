import type { PixelWindow } from '../../wms/pixelWindow';
import { createField, sampleField, type Field } from './field';

/** The side of the square of full-resolution pixels that shares one velocity. */
export const MOTION_CELL_SIZE_PX = 16;

const MAX_TRAJECTORY_STEP_MINUTES = 10;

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
export function createMotionField(window: Omit<PixelWindow, 'zoom'>): MotionField {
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

/** Returns the same motion in pixel coordinates that are multiplied by `factor`. */
export function scaleMotionField(motion: MotionField, factor: number): MotionField {
  function scaleComponent({ width, height, values }: Field): Field {
    return { width, height, values: values.map((value) => value * factor) };
  }
  return {
    left: motion.left * factor,
    top: motion.top * factor,
    cellSizePx: motion.cellSizePx * factor,
    x: scaleComponent(motion.x),
    y: scaleComponent(motion.y),
  };
}

/** Returns the velocity at (`x`, `y`). Pixel (0, 0) has its center at 0.5. */
export function sampleVelocity(motion: MotionField, x: number, y: number): Vector {
  const cellX = (x - motion.left) / motion.cellSizePx - 0.5;
  const cellY = (y - motion.top) / motion.cellSizePx - 0.5;
  return { x: sampleField(motion.x, cellX, cellY), y: sampleField(motion.y, cellX, cellY) };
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
