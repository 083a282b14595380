import { DRY_CODE, encodeRate, TYPE_CODES } from '../../server/radar/raster/pixelCodes';
import { createRaster, type Raster } from '../../server/radar/raster/raster';
import type { PixelWindow } from '../../server/wms/pixelWindow';

interface Echo {
  /** The north-west pixel, from the raster's own origin. */
  column: number;
  row: number;
  size: number;
  rateMmPerHour: number;
  typeCode: number;
}

/** By default, the zoom-7 tiles (36, 45) and (37, 45). */
export function buildDryRaster(window: Partial<PixelWindow> = {}) {
  const raster = createRaster({
    zoom: 7,
    left: 36 * 256,
    top: 45 * 256,
    width: 512,
    height: 256,
    ...window,
  });
  raster.rates.fill(DRY_CODE);
  return raster;
}

/** Draws a square echo on `raster`, and returns the raster. */
export function drawEcho(raster: Raster, echo: Partial<Echo> = {}) {
  const {
    column = 100,
    row = 100,
    size = 20,
    rateMmPerHour = 2.5,
    typeCode = TYPE_CODES.rain,
  } = echo;
  for (let y = row; y < row + size; y++) {
    const startIndex = y * raster.width + column;
    raster.rates.fill(encodeRate(rateMmPerHour), startIndex, startIndex + size);
    raster.types.fill(typeCode, startIndex, startIndex + size);
  }
  return raster;
}
