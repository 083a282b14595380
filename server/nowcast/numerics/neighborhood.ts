import {
  CODES_PER_DECADE,
  DRY_CODE,
  NO_DATA_CODE,
  TYPE_CODES,
} from '../../radar/raster/pixelCodes';
import type { Raster } from '../../radar/raster/raster';
import type { Vector } from './motionField';
import { MAX_SAMPLE_COUNT, type SampleOffsets } from './sampleOffsets';

/** The wet fraction of a neighborhood from which precipitation is forecast. */
export const WET_FRACTION_THRESHOLD = 0.37;
/** At a lead of 60 minutes, the threshold is proportional to rate ** -THRESHOLD_RATE_EXPONENT. */
const THRESHOLD_RATE_EXPONENT = 0.12;

export interface NeighborhoodSummary {
  /** The highest code that its threshold fraction of the known samples reaches, or DRY_CODE. */
  rateCode: number;
  /** The type of the nearest wet sample. */
  typeCode: number;
  /** The fraction of the known samples that is wet. */
  wetFraction: number;
  /** True if most samples are inside radar coverage. */
  isCovered: boolean;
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

// Calls share these buffers, to avoid an allocation per node.
const wetCodes = new Uint8Array(MAX_SAMPLE_COUNT);
const histogram = new Uint8Array(NO_DATA_CODE);

/** Returns the highest of the first `wetCount` `wetCodes` that its threshold fraction reaches. */
function selectRateCode(
  wetCount: number,
  knownCount: number,
  thresholdFractions: Float32Array,
): number {
  let maxCode = 0;
  for (let sample = 0; sample < wetCount; sample++) {
    histogram[wetCodes[sample]]++;
    maxCode = Math.max(maxCode, wetCodes[sample]);
  }
  let rateCode = DRY_CODE;
  let exceedanceCount = 0;
  for (let code = maxCode; exceedanceCount < wetCount; code--) {
    if (histogram[code] > 0) {
      exceedanceCount += histogram[code];
      if (exceedanceCount >= thresholdFractions[code] * knownCount) {
        rateCode = code;
        break;
      }
    }
  }
  // Clearing only the counted codes is faster than a call of `fill`.
  for (let sample = 0; sample < wetCount; sample++) {
    histogram[wetCodes[sample]] = 0;
  }
  return rateCode;
}

/** Returns the index offsets of the samples around (`column`, `row`) that are inside the raster. */
function clipOffsets(
  { width, height }: Raster,
  column: number,
  row: number,
  offsets: SampleOffsets,
): Int32Array {
  return offsets.indexes.filter((_, sample) => {
    const { x, y } = offsets.pixels[sample];
    return column + x >= 0 && column + x < width && row + y >= 0 && row + y < height;
  });
}

export function summarizeNeighborhood(
  raster: Raster,
  center: Vector,
  offsets: SampleOffsets,
  thresholdFractions: Float32Array,
): NeighborhoodSummary {
  const { left, top, width, height, rates, types } = raster;
  const column = Math.floor(center.x - left);
  const row = Math.floor(center.y - top);
  // `| 0` keeps the index arithmetic of the loop below in integers.
  const centerIndex = (row * width + column) | 0;
  const isNearEdge = Math.min(column, row, width - 1 - column, height - 1 - row) < offsets.radiusPx;
  const indexOffsets = isNearEdge ? clipOffsets(raster, column, row, offsets) : offsets.indexes;

  // V8 reloads an imported binding at each use, which measurably slows this loop.
  const noDataCode = NO_DATA_CODE;
  let knownCount = indexOffsets.length;
  let wetCount = 0;
  let nearestWetSample = 0;
  for (let sample = indexOffsets.length - 1; sample >= 0; sample--) {
    const code = rates[centerIndex + indexOffsets[sample]];
    if (code === noDataCode) {
      knownCount--;
    } else if (code > 0) {
      wetCodes[wetCount++] = code;
      nearestWetSample = sample;
    }
  }

  let rateCode = DRY_CODE;
  let typeCode = TYPE_CODES.unknown;
  if (wetCount > 0) {
    rateCode = selectRateCode(wetCount, knownCount, thresholdFractions);
    typeCode = types[centerIndex + indexOffsets[nearestWetSample]];
  }
  const wetFraction = wetCount / Math.max(1, knownCount);
  return { rateCode, typeCode, wetFraction, isCovered: 2 * knownCount > offsets.indexes.length };
}
