import type { Vector } from './motionField';

const SAMPLES_PER_SIGMA_PX = 12;
export const MAX_SAMPLE_COUNT = 48;
const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));

/** The samples of a neighborhood relative to its center, nearest first. */
export interface SampleOffsets {
  pixels: Vector[];
  /** The same offsets as differences of row-major index. */
  indexes: Int32Array;
  /** No offset exceeds this along either axis. */
  radiusPx: number;
}

/** Returns equally probable points of the standard two-dimensional Gaussian, on a spiral. */
function createSpiral(sampleCount: number): Vector[] {
  return Array.from({ length: sampleCount }, (_, index) => {
    const radius = Math.sqrt(-2 * Math.log(1 - (index + 0.5) / sampleCount));
    const angleRad = index * GOLDEN_ANGLE_RAD;
    return { x: radius * Math.cos(angleRad), y: radius * Math.sin(angleRad) };
  });
}

const SPIRALS_BY_COUNT = Array.from({ length: MAX_SAMPLE_COUNT + 1 }, (_, count) =>
  createSpiral(count),
);

/** Samples a Gaussian neighborhood of `sigmaPx` in a raster that is `rasterWidth` pixels wide. */
export function createSampleOffsets(sigmaPx: number, rasterWidth: number): SampleOffsets {
  const sampleCount = Math.min(MAX_SAMPLE_COUNT, Math.ceil(SAMPLES_PER_SIGMA_PX * sigmaPx));
  const pixels = SPIRALS_BY_COUNT[sampleCount].map(({ x, y }) => ({
    x: Math.round(x * sigmaPx),
    y: Math.round(y * sigmaPx),
  }));
  return {
    pixels,
    indexes: Int32Array.from(pixels, ({ x, y }) => y * rasterWidth + x),
    radiusPx: Math.max(...pixels.map(({ x, y }) => Math.max(Math.abs(x), Math.abs(y)))),
  };
}
