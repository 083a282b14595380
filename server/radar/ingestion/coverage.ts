import type { PixelWindow } from '../../wms/pixelWindow';
import { DRY_CODE, isEchoCode } from '../raster/pixelCodes';
import { createRaster, type Raster } from '../raster/raster';

/** The code of a pixel that the coverage layer paints. Other pixels are 0. */
export const PAINTED_CODE = 1;

/** The covered side must hold this many echo pixels, and this many times those of the other. */
const MIN_ECHO_COUNT = 25;
const MIN_ECHO_RATIO = 2;

export type CoveragePolarity = 'paints-covered' | 'paints-uncovered';

/**
 * The provider does not document which side its coverage layer paints, but echoes fall on the
 * covered side. Returns null if they are too few or too evenly split to tell.
 */
export function deriveCoveragePolarity(
  mask: Uint8Array,
  rates: Uint8Array,
): CoveragePolarity | null {
  let echoCount = 0;
  let paintedCount = 0;
  for (let index = 0; index < rates.length; index++) {
    if (isEchoCode(rates[index])) {
      echoCount++;
      paintedCount += Number(mask[index] === PAINTED_CODE);
    }
  }
  const unpaintedCount = echoCount - paintedCount;
  if (paintedCount >= Math.max(MIN_ECHO_COUNT, MIN_ECHO_RATIO * unpaintedCount)) {
    return 'paints-covered';
  }
  if (unpaintedCount >= Math.max(MIN_ECHO_COUNT, MIN_ECHO_RATIO * paintedCount)) {
    return 'paints-uncovered';
  }
  return null;
}

/** Returns a raster that is dry where covered. With a null `polarity`, nothing is covered. */
export function createCoverageRaster(
  grid: PixelWindow,
  mask: Uint8Array,
  polarity: CoveragePolarity | null,
): Raster {
  const coverage = createRaster(grid);
  if (polarity === null) {
    return coverage;
  }
  const coveredCode = polarity === 'paints-covered' ? PAINTED_CODE : 0;
  for (let index = 0; index < mask.length; index++) {
    if (mask[index] === coveredCode) {
      coverage.rates[index] = DRY_CODE;
    }
  }
  return coverage;
}

/** Marks the pixels of `raster` that have neither an echo nor coverage as having no data. */
export function applyCoverage({ rates }: Raster, { rates: coverageRates }: Raster): void {
  for (let index = 0; index < rates.length; index++) {
    if (rates[index] === DRY_CODE) {
      rates[index] = coverageRates[index];
    }
  }
}
