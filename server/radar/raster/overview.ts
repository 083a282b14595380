import { halveWindow } from '../../wms/pixelWindow';
import { DRY_CODE, encodeRate, NO_DATA_CODE } from './pixelCodes';
import { createRaster, type Raster } from './raster';

const HEAVY_RATE_CODE = encodeRate(7.6);

/**
 * Merges each 2x2 square into one pixel. Heavy precipitation keeps its maximum, so that a small
 * storm stays visible at every zoom. Lighter precipitation is averaged, so that it does not spread.
 */
export function createOverview(source: Raster): Raster {
  const overview = createRaster(halveWindow(source));
  const { rates, types, width } = source;
  const offsets = [0, 1, width, width + 1];

  function mergeSquare(cornerIndex: number, overviewIndex: number): void {
    let dryCount = 0;
    let echoCount = 0;
    let codeSum = 0;
    let maxCode = DRY_CODE;
    let maxIndex = cornerIndex;
    for (const offset of offsets) {
      const code = rates[cornerIndex + offset];
      if (code === DRY_CODE) {
        dryCount++;
      } else if (code !== NO_DATA_CODE) {
        echoCount++;
        codeSum += code;
        if (code > maxCode) {
          maxCode = code;
          maxIndex = cornerIndex + offset;
        }
      }
    }
    const isHeavy = maxCode >= HEAVY_RATE_CODE;
    if (isHeavy || echoCount >= 2) {
      overview.rates[overviewIndex] = isHeavy
        ? maxCode
        : Math.ceil(codeSum / (echoCount + dryCount));
      overview.types[overviewIndex] = types[maxIndex];
    } else if (dryCount + echoCount > 2) {
      overview.rates[overviewIndex] = DRY_CODE;
    }
  }

  for (let row = 0; row < overview.height; row++) {
    for (let column = 0; column < overview.width; column++) {
      const cornerIndex = 2 * (row * width + column);
      const overviewIndex = row * overview.width + column;
      const code = rates[cornerIndex];
      const isUniform =
        code === rates[cornerIndex + 1] &&
        code === rates[cornerIndex + width] &&
        code === rates[cornerIndex + width + 1];
      // Most squares are uniform, and merge to their first pixel.
      if (isUniform) {
        overview.rates[overviewIndex] = code;
        overview.types[overviewIndex] = types[cornerIndex];
      } else {
        mergeSquare(cornerIndex, overviewIndex);
      }
    }
  }
  return overview;
}
