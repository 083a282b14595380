import type { Vector } from './motionField';

const SAMPLES_PER_SIGMA_PX = 12;
const MAX_SAMPLE_COUNT = 48;
const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));

/** The samples of a neighborhood relative to its center, nearest first. */
export interface SampleOffsets {
  pixels: Vector[];
  /** The same offsets as differences of row-major index. */
  indexes: number[];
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
  const offsets: SampleOffsets = { pixels: [], indexes: [], radiusPx: 0 };
  for (const point of SPIRALS_BY_COUNT[sampleCount]) {
    // `| 0` turns -0 into 0, which keeps `indexes` an array of integers.
    const x = Math.round(point.x * sigmaPx) | 0;
    const y = Math.round(point.y * sigmaPx) | 0;
    offsets.pixels.push({ x, y });
    offsets.indexes.push(y * rasterWidth + x);
    offsets.radiusPx = Math.max(offsets.radiusPx, Math.abs(x), Math.abs(y));
  }
  return offsets;
}
