import { DRY_CODE, NO_DATA_CODE, TYPE_CODES } from '../../radar/raster/pixelCodes';
import type { Raster } from '../../radar/raster/raster';
import { CODES_PER_DECADE } from './logRate';
import type { Vector } from './motionField';

/** The wet fraction of a neighborhood from which precipitation is forecast. */
export const WET_FRACTION_THRESHOLD = 0.36;
/** At a lead of 60 minutes, the threshold is proportional to rate ** -THRESHOLD_RATE_EXPONENT. */
const THRESHOLD_RATE_EXPONENT = 0.1;

const SAMPLES_PER_SIGMA_PX = 12;
const MAX_SAMPLE_COUNT = 64;
const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));

/** Sample positions are fixed-point numbers, which keeps the innermost loop in integers. */
const FRACTION_BITS = 8;
export const SUBPIXELS_PER_PIXEL = 2 ** FRACTION_BITS;

/** In subpixels. */
export interface SampleOffsets {
  x: Int32Array;
  y: Int32Array;
}

export interface NeighborhoodSummary {
  /** The highest code that its threshold fraction of the known samples reaches, or DRY_CODE. */
  rateCode: number;
  /** The type of the nearest wet sample that has one. */
  typeCode: number;
  /** The fraction of the known samples that is wet. */
  wetFraction: number;
  /** True if most samples are inside radar coverage. */
  isCovered: boolean;
}

/** Returns equally probable offsets of a two-dimensional Gaussian, on a spiral from the center. */
export function createSampleOffsets(sigmaPx: number): SampleOffsets {
  const sampleCount = Math.min(MAX_SAMPLE_COUNT, Math.ceil(SAMPLES_PER_SIGMA_PX * sigmaPx));
  const radii = Array.from({ length: sampleCount }, (_, index) => {
    const quantile = (index + 0.5) / sampleCount;
    return SUBPIXELS_PER_PIXEL * sigmaPx * Math.sqrt(-2 * Math.log(1 - quantile));
  });
  return {
    x: Int32Array.from(radii, (radius, index) => radius * Math.cos(index * GOLDEN_ANGLE_RAD)),
    y: Int32Array.from(radii, (radius, index) => radius * Math.sin(index * GOLDEN_ANGLE_RAD)),
  };
}

/**
 * Returns, for each rate code, the fraction of samples that must reach it. Intense cores are small,
 * so a constant fraction would erode them as the neighborhood grows with `leadMinutes`.
 */
export function createThresholdFractions(leadMinutes: number): Float32Array {
  const exponent = THRESHOLD_RATE_EXPONENT * Math.sqrt(leadMinutes / 60);
  const ratioPerCode = 10 ** (-exponent / CODES_PER_DECADE);
  const fractions = new Float32Array(NO_DATA_CODE).fill(WET_FRACTION_THRESHOLD);
  for (let code = 1; code < fractions.length; code++) {
    fractions[code] = fractions[code - 1] * ratioPerCode;
  }
  return fractions;
}

/** The sample count per rate code. Shared to avoid an allocation per pixel; zero between calls. */
const histogram = new Uint8Array(NO_DATA_CODE);

export function summarizeNeighborhood(
  { left, top, width, height, rates, types }: Raster,
  center: Vector,
  offsets: SampleOffsets,
  thresholdFractions: Float32Array,
): NeighborhoodSummary {
  const { x: offsetsX, y: offsetsY } = offsets;
  const sampleCount = offsetsX.length;
  const centerX = ((center.x - left) * SUBPIXELS_PER_PIXEL) | 0;
  const centerY = ((center.y - top) * SUBPIXELS_PER_PIXEL) | 0;
  let knownCount = 0;
  let wetCount = 0;
  let maxCode = DRY_CODE;
  let typeCode = TYPE_CODES.unknown;
  for (let sample = 0; sample < sampleCount; sample++) {
    const column = (centerX + offsetsX[sample]) >> FRACTION_BITS;
    const row = (centerY + offsetsY[sample]) >> FRACTION_BITS;
    const isInside = column >= 0 && row >= 0 && column < width && row < height;
    const code = isInside ? rates[row * width + column] : NO_DATA_CODE;
    if (code === NO_DATA_CODE) {
      continue;
    }
    knownCount++;
    if (code !== DRY_CODE) {
      wetCount++;
      histogram[code]++;
      maxCode = Math.max(maxCode, code);
      typeCode ||= types[row * width + column];
    }
  }

  let rateCode = DRY_CODE;
  let exceedanceCount = 0;
  for (let code = maxCode; exceedanceCount < wetCount; code--) {
    exceedanceCount += histogram[code];
    histogram[code] = 0;
    if (rateCode === DRY_CODE && exceedanceCount >= thresholdFractions[code] * knownCount) {
      rateCode = code;
    }
  }

  const wetFraction = wetCount / Math.max(1, knownCount);
  return { rateCode, typeCode, wetFraction, isCovered: 2 * knownCount > sampleCount };
}
