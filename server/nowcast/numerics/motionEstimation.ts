import type { Raster } from '../../radar/raster/raster';
import { blurField, createField, type Field } from './field';
import { createMotionField, MOTION_CELL_SIZE_PX, type MotionField } from './motionField';
import {
  accumulateEquations,
  createEquations,
  solveEquations,
  type FramePair,
} from './normalEquations';
import { downsampleRates, halveField } from './pyramid';

/** Detail finer than 4 pixels is too short-lived to predict the motion of the next hour. */
const FINEST_SCALE = 4;
const COARSEST_SCALE = 16;
const ITERATIONS_PER_SCALE = 2;

const LOCAL_WINDOW_SIGMA_KM = 24;
const REGIONAL_WINDOW_SIGMA_KM = 96;
const REGIONAL_WEIGHT = 0.2;
const GLOBAL_WEIGHT = 0.001;

export interface MotionFrame {
  raster: Raster;
  /** Minutes since any fixed instant. */
  timeMinutes: number;
}

/** Returns the consecutive pairs of `frames` at each scale, coarsest first. */
function buildPyramid(frames: MotionFrame[]): FramePair[][] {
  const levels: FramePair[][] = [];
  let fields = frames.map(({ raster }) => downsampleRates(raster, FINEST_SCALE));
  for (let scale = FINEST_SCALE; scale <= COARSEST_SCALE; scale *= 2) {
    const pairs = fields.slice(1).map((later, index) => ({
      earlier: fields[index],
      later,
      scale,
      intervalMinutes: frames[index + 1].timeMinutes - frames[index].timeMinutes,
    }));
    levels.unshift(pairs);
    fields = fields.map(halveField);
  }
  return levels;
}

/**
 * Sums `term` over a local, a regional and a global window. Trajectories start in dry cells, which
 * have no constraint of their own: the wider windows give them the motion of the nearest echoes.
 */
function sumOverWindows(term: Field, kmPerPixel: number): Field {
  const kmPerCell = kmPerPixel * MOTION_CELL_SIZE_PX;
  const local = blurField(term, LOCAL_WINDOW_SIGMA_KM / kmPerCell).values;
  const regional = blurField(term, REGIONAL_WINDOW_SIGMA_KM / kmPerCell).values;
  const globalMean = term.values.reduce((sum, value) => sum + value, 0) / term.values.length;
  const values = local.map(
    (value, index) => value + REGIONAL_WEIGHT * regional[index] + GLOBAL_WEIGHT * globalMean,
  );
  return { width: term.width, height: term.height, values };
}

function refineMotion(motion: MotionField, pairs: FramePair[], kmPerPixel: number): MotionField {
  const equations = createEquations(() => createField(motion.x.width, motion.x.height));
  for (const pair of pairs) {
    accumulateEquations(equations, pair, motion);
  }
  const windowedEquations = createEquations((name) => sumOverWindows(equations[name], kmPerPixel));
  return solveEquations(windowedEquations, motion);
}

/** Fits one motion field to all consecutive pairs of `frames` (oldest first) by Lucas-Kanade. */
export function estimateMotion(frames: MotionFrame[], kmPerPixel: number): MotionField {
  if (frames.length < 2) {
    throw new RangeError(`estimateMotion received ${frames.length} frames, expected at least 2`);
  }
  const { left, top, width, height } = frames[0].raster;
  let motion = createMotionField({ left: 0, top: 0, width, height });
  for (const pairs of buildPyramid(frames)) {
    for (let iteration = 0; iteration < ITERATIONS_PER_SCALE; iteration++) {
      motion = refineMotion(motion, pairs, kmPerPixel);
    }
  }
  return { ...motion, left, top };
}
