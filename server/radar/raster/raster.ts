import type { Extent } from '../../wms/extent';
import {
  copyOverlap,
  getTileAlignedWindow,
  type PixelPosition,
  type PixelWindow,
} from '../../wms/pixelWindow';
import { NO_DATA_CODE } from './pixelCodes';

/** The zoom of the full-resolution grid: a pixel is 0.86 km at 45° N and 0.70 km at 55° N. */
export const GRID_ZOOM = 7;

/** A rate code and a type code for each pixel of a window, in row-major order. */
export interface Raster extends PixelWindow {
  rates: Uint8Array;
  types: Uint8Array;
}

export function getRadarGrid(extent: Extent): PixelWindow {
  return getTileAlignedWindow(extent, GRID_ZOOM);
}

/** Returns a raster in which no pixel has data. */
export function createRaster({ zoom, left, top, width, height }: PixelWindow): Raster {
  const rates = new Uint8Array(width * height).fill(NO_DATA_CODE);
  return { zoom, left, top, width, height, rates, types: new Uint8Array(width * height) };
}

/** A position outside the raster has no data. */
export function getRateCode(
  { left, top, width, height, rates }: Raster,
  { x, y }: PixelPosition,
): number {
  const column = Math.floor(x - left);
  const row = Math.floor(y - top);
  const isInside = column >= 0 && column < width && row >= 0 && row < height;
  return isInside ? rates[row * width + column] : NO_DATA_CODE;
}

/** Copies the pixels where `source` and `target` overlap. */
export function copyRaster(source: Raster, target: Raster): void {
  copyOverlap(source.rates, source, target.rates, target);
  copyOverlap(source.types, source, target.types, target);
}

/** Pixels of `window` outside `source` have no data. */
export function cropRaster(source: Raster, window: PixelWindow): Raster {
  const cropped = createRaster(window);
  copyRaster(source, cropped);
  return cropped;
}
