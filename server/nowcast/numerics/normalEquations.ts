import { createField, interpolateField, type Field } from './field';
import { MOTION_CELL_SIZE_PX, sampleVelocity, type MotionField } from './motionField';

/** Keeps the previous velocity along a direction in which the echoes have no gradient. */
const RELATIVE_DAMPING = 1e-3;
const ABSOLUTE_DAMPING = 1e-9;

/** The least-squares system [xx xy; xy yy] * velocity = [xt; yt] of each motion cell. */
export interface NormalEquations {
  xx: Field;
  xy: Field;
  yy: Field;
  xt: Field;
  yt: Field;
}

/** Two consecutive frames, downsampled by `scale`. */
export interface FramePair {
  earlier: Field;
  later: Field;
  scale: number;
  intervalMinutes: number;
}

export function createEquations(
  createTerm: (name: keyof NormalEquations) => Field,
): NormalEquations {
  return {
    xx: createTerm('xx'),
    xy: createTerm('xy'),
    yy: createTerm('yy'),
    xt: createTerm('xt'),
    yt: createTerm('yt'),
  };
}

function convertToGridCoordinate(coordinate: number, scale: number): number {
  return (coordinate + 0.5) * scale;
}

/** Advects the earlier frame to the later frame's time. Inflow from outside the frame is NaN. */
export function warpEarlierFrame(
  { earlier, scale, intervalMinutes }: FramePair,
  motion: MotionField,
): Field {
  const { width, height } = earlier;
  const warped = createField(width, height);
  for (let row = 0; row < height; row++) {
    const gridY = convertToGridCoordinate(row, scale);
    for (let column = 0; column < width; column++) {
      const velocity = sampleVelocity(motion, convertToGridCoordinate(column, scale), gridY);
      const x = column - (velocity.x * intervalMinutes) / scale;
      const y = row - (velocity.y * intervalMinutes) / scale;
      const isInside = x >= 0 && y >= 0 && x <= width - 1 && y <= height - 1;
      warped.values[row * width + column] = isInside ? interpolateField(earlier, x, y) : NaN;
    }
  }
  return warped;
}

/** Adds each pixel's optical flow constraint, linearized about `motion`, to its cell's system. */
export function accumulateEquations(
  equations: NormalEquations,
  pair: FramePair,
  motion: MotionField,
): void {
  const { width, height, values: later } = pair.later;
  const warped = warpEarlierFrame(pair, motion).values;
  // Averages the central differences of both frames, and converts displacement to velocity.
  const gradientFactor = pair.intervalMinutes / pair.scale / 4;

  function computeGradient(index: number, step: number): number {
    const warpedDifference = warped[index + step] - warped[index - step];
    return (warpedDifference + later[index + step] - later[index - step]) * gradientFactor;
  }

  for (let row = 1; row < height - 1; row++) {
    const gridY = convertToGridCoordinate(row, pair.scale);
    const cellRowOffset = Math.floor(gridY / MOTION_CELL_SIZE_PX) * motion.x.width;
    for (let column = 1; column < width - 1; column++) {
      const index = row * width + column;
      const gradientX = computeGradient(index, 1);
      const gradientY = computeGradient(index, width);
      const residual = warped[index] - later[index];
      const isFlat = gradientX === 0 && gradientY === 0;
      if (isFlat || Number.isNaN(gradientX + gradientY + residual)) {
        continue;
      }
      const gridX = convertToGridCoordinate(column, pair.scale);
      const velocity = sampleVelocity(motion, gridX, gridY);
      const target = gradientX * velocity.x + gradientY * velocity.y + residual;
      const cellIndex = cellRowOffset + Math.floor(gridX / MOTION_CELL_SIZE_PX);
      equations.xx.values[cellIndex] += gradientX * gradientX;
      equations.xy.values[cellIndex] += gradientX * gradientY;
      equations.yy.values[cellIndex] += gradientY * gradientY;
      equations.xt.values[cellIndex] += gradientX * target;
      equations.yt.values[cellIndex] += gradientY * target;
    }
  }
}

/** Solves each cell's system by Cramer's rule, damped toward the `previous` velocity. */
export function solveEquations(equations: NormalEquations, previous: MotionField): MotionField {
  const { width, height } = previous.x;
  const motion = { ...previous, x: createField(width, height), y: createField(width, height) };
  for (let index = 0; index < width * height; index++) {
    const trace = equations.xx.values[index] + equations.yy.values[index];
    const damping = RELATIVE_DAMPING * trace + ABSOLUTE_DAMPING;
    const xx = equations.xx.values[index] + damping;
    const xy = equations.xy.values[index];
    const yy = equations.yy.values[index] + damping;
    const xt = equations.xt.values[index] + damping * previous.x.values[index];
    const yt = equations.yt.values[index] + damping * previous.y.values[index];
    const determinant = xx * yy - xy * xy;
    motion.x.values[index] = (yy * xt - xy * yt) / determinant;
    motion.y.values[index] = (xx * yt - xy * xt) / determinant;
  }
  return motion;
}
