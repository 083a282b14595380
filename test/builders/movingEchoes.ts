import { createMotionField, type Vector } from '../../server/nowcast/numerics/motionField';
import { DRY_CODE, encodeRate, TYPE_CODES } from '../../server/radar/raster/pixelCodes';
import { createRaster, type Raster } from '../../server/radar/raster/raster';
import type { PixelWindow } from '../../server/wms/pixelWindow';

export const SMALL_WINDOW: PixelWindow = { zoom: 7, left: 0, top: 0, width: 256, height: 256 };

/** A round echo, in world pixels. */
export interface Disc extends Vector {
  radiusPx?: number;
  rateMmPerHour?: number;
  typeCode?: number;
}

/** Returns a raster that is dry except for `discs`. Later discs overwrite earlier ones. */
export function buildDiscRaster(discs: Disc[], window = SMALL_WINDOW) {
  const raster = createRaster(window);
  raster.rates.fill(DRY_CODE);
  for (const { x, y, radiusPx = 20, rateMmPerHour = 2, typeCode = TYPE_CODES.rain } of discs) {
    for (let index = 0; index < raster.rates.length; index++) {
      const offsetX = window.left + (index % window.width) + 0.5 - x;
      const offsetY = window.top + Math.floor(index / window.width) + 0.5 - y;
      if (offsetX ** 2 + offsetY ** 2 <= radiusPx ** 2) {
        raster.rates[index] = encodeRate(rateMmPerHour);
        raster.types[index] = typeCode;
      }
    }
  }
  return raster;
}

export function buildUniformMotion(velocity: Vector, window = SMALL_WINDOW) {
  const motion = createMotionField(window);
  motion.x.values.fill(velocity.x);
  motion.y.values.fill(velocity.y);
  return motion;
}

export function readCodes({ left, top, width, rates, types }: Raster, x: number, y: number) {
  const index = (y - top) * width + x - left;
  return { rateCode: rates[index], typeCode: types[index] };
}

export function buildCodeRaster(rateCodeRows: number[][]) {
  const size = { width: rateCodeRows[0].length, height: rateCodeRows.length };
  const raster = createRaster({ ...SMALL_WINDOW, ...size });
  raster.rates.set(rateCodeRows.flat());
  return raster;
}
