import { NO_DATA_CODE } from '../../radar/raster/pixelCodes';
import type { Raster } from '../../radar/raster/raster';
import type { PixelWindow } from '../../wms/pixelWindow';
import { createField, type Field } from './field';

/** A forecast at every `spacingPx`-th pixel. Node (0, 0) is the pixel (`left`, `top`). */
export interface Lattice {
  left: number;
  top: number;
  spacingPx: number;
  rateCodes: Field;
  /** The wet fraction minus its threshold. Its zero contour is the outline of the echoes. */
  wetMargins: Field;
  typeCodes: Uint8Array;
  /** 1 where the air comes from inside radar coverage. */
  coverageFlags: Uint8Array;
}

/** Encloses `window` in nodes at multiples of `spacingPx`, so that overlapping windows agree. */
export function createLattice(window: PixelWindow, spacingPx: number): Lattice {
  const left = Math.floor(window.left / spacingPx) * spacingPx;
  const top = Math.floor(window.top / spacingPx) * spacingPx;
  const columnCount = Math.ceil((window.left + window.width - 1 - left) / spacingPx) + 1;
  const rowCount = Math.ceil((window.top + window.height - 1 - top) / spacingPx) + 1;
  return {
    left,
    top,
    spacingPx,
    rateCodes: createField(columnCount, rowCount),
    wetMargins: createField(columnCount, rowCount),
    typeCodes: new Uint8Array(columnCount * rowCount),
    coverageFlags: new Uint8Array(columnCount * rowCount),
  };
}

/** Interpolates `field` linearly between its rows at `y`, then between its columns, into `result`. */
function interpolateRow(
  { width, values }: Field,
  y: number,
  spacingPx: number,
  result: Float32Array,
): void {
  const upperOffset = Math.floor(y) * width;
  const lowerOffset = Math.ceil(y) * width;
  const fractionY = y - Math.floor(y);
  let previous = 0;
  for (let column = 0; column < width; column++) {
    const upper = values[upperOffset + column];
    const value = upper + (values[lowerOffset + column] - upper) * fractionY;
    const slope = (value - previous) / spacingPx;
    const stepCount = column === 0 ? 1 : spacingPx;
    for (let step = 0; step < stepCount; step++) {
      result[column * spacingPx - step] = value - slope * step;
    }
    previous = value;
  }
}

/** Interpolates rates and outlines bilinearly. Type and coverage come from the nearest node. */
export function interpolateLattice(lattice: Lattice, window: PixelWindow): Raster {
  const { spacingPx, rateCodes, wetMargins, typeCodes, coverageFlags } = lattice;
  const { width, height } = window;
  const rates = new Uint8Array(width * height);
  const types = new Uint8Array(width * height);
  const rowRates = new Float32Array(rateCodes.width * spacingPx);
  const rowMargins = new Float32Array(rowRates.length);
  const nearestColumns = new Int32Array(rowRates.length).map((_, x) => Math.round(x / spacingPx));
  const offsetX = window.left - lattice.left;
  for (let row = 0; row < height; row++) {
    const y = (window.top + row - lattice.top) / spacingPx;
    interpolateRow(rateCodes, y, spacingPx, rowRates);
    interpolateRow(wetMargins, y, spacingPx, rowMargins);
    const nearestRowOffset = Math.round(y) * rateCodes.width;
    for (let column = 0; column < width; column++) {
      const nearestIndex = nearestRowOffset + nearestColumns[offsetX + column];
      const index = row * width + column;
      if (rowMargins[offsetX + column] >= 0) {
        rates[index] = Math.max(1, (rowRates[offsetX + column] + 0.5) | 0);
        types[index] = typeCodes[nearestIndex];
      } else if (coverageFlags[nearestIndex] === 0) {
        rates[index] = NO_DATA_CODE;
      }
    }
  }
  return { ...window, rates, types };
}
