import {
  CODES_PER_DECADE,
  DRY_CODE,
  NO_DATA_CODE,
  TYPE_CODES,
} from '../../radar/raster/pixelCodes';
import type { Raster } from '../../radar/raster/raster';
import type { Vector } from './motionField';
import type { SampleOffsets } from './sampleOffsets';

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

/** The sample count per rate code. Calls share it, to avoid an allocation per node. */
const histogram = new Uint8Array(256);

/** Returns the highest code in `histogram` that its threshold fraction of the samples reaches. */
function selectRateCode(
  maxCode: number,
  knownCount: number,
  thresholdFractions: Float32Array,
): number {
  let exceedanceCount = 0;
  for (let code = maxCode; code > 0; code--) {
    if (histogram[code] > 0) {
      exceedanceCount += histogram[code];
      if (exceedanceCount >= thresholdFractions[code] * knownCount) {
        return code;
      }
    }
  }
  return DRY_CODE;
}

/** Returns the index offsets of the samples around (`column`, `row`) that are inside the raster. */
function clipOffsets(
  { width, height }: Raster,
  column: number,
  row: number,
  offsets: SampleOffsets,
): number[] {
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
  const centerIndex = row * width + column;
  const isNearEdge = Math.min(column, row, width - 1 - column, height - 1 - row) < offsets.radiusPx;
  const indexOffsets = isNearEdge ? clipOffsets(raster, column, row, offsets) : offsets.indexes;

  // V8 reloads an imported binding at each use, which measurably slows this loop.
  const noDataCode = NO_DATA_CODE;
  let knownCount = indexOffsets.length;
  let wetCount = 0;
  let minCode = noDataCode;
  let maxCode = 0;
  let nearestWetSample = 0;
  for (let sample = indexOffsets.length - 1; sample >= 0; sample--) {
    const code = rates[centerIndex + indexOffsets[sample]];
    if (code === noDataCode) {
      knownCount--;
    } else if (code > 0) {
      wetCount++;
      histogram[code]++;
      minCode = Math.min(minCode, code);
      maxCode = Math.max(maxCode, code);
      nearestWetSample = sample;
    }
  }

  let rateCode = DRY_CODE;
  let typeCode = TYPE_CODES.unknown;
  if (wetCount > 0) {
    rateCode = selectRateCode(maxCode, knownCount, thresholdFractions);
    typeCode = types[centerIndex + indexOffsets[nearestWetSample]];
    // A loop over these few codes is faster than a call of `fill`.
    for (let code = minCode; code <= maxCode; code++) {
      histogram[code] = 0;
    }
  }
  const wetFraction = wetCount / Math.max(1, knownCount);
  return { rateCode, typeCode, wetFraction, isCovered: 2 * knownCount > offsets.indexes.length };
}
