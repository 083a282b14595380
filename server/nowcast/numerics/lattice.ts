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

/** Interpolates `field` linearly between its rows at `y`, into `result`. */
function interpolateRow({ width, values }: Field, y: number, result: Float32Array): void {
  const upperOffset = Math.floor(y) * width;
  const lowerOffset = Math.ceil(y) * width;
  const fraction = y - Math.floor(y);
  for (let column = 0; column < width; column++) {
    const upper = values[upperOffset + column];
    result[column] = upper + (values[lowerOffset + column] - upper) * fraction;
  }
}

/** Interpolates rates and outlines bilinearly. Type and coverage come from the nearest node. */
export function interpolateLattice(lattice: Lattice, window: PixelWindow): Raster {
  const { spacingPx, rateCodes, wetMargins, typeCodes, coverageFlags } = lattice;
  const { width, height } = window;
  const rates = new Uint8Array(width * height);
  const types = new Uint8Array(width * height);
  // A pixel on the last node reads one more value, with a weight of 0.
  const rowRates = new Float32Array(rateCodes.width + 1);
  const rowMargins = new Float32Array(rateCodes.width + 1);
  for (let row = 0; row < height; row++) {
    const y = (window.top + row - lattice.top) / spacingPx;
    interpolateRow(rateCodes, y, rowRates);
    interpolateRow(wetMargins, y, rowMargins);
    const nearestRowOffset = Math.round(y) * rateCodes.width;
    for (let node = 0; node < rateCodes.width; node++) {
      const nodeIndex = nearestRowOffset + node;
      const margin = rowMargins[node];
      const isDry = margin < 0 && rowMargins[node + 1] < 0;
      if (isDry && coverageFlags[nodeIndex] === 1 && coverageFlags[nodeIndex + 1] === 1) {
        continue;
      }
      const marginSlope = (rowMargins[node + 1] - margin) / spacingPx;
      const rate = rowRates[node];
      const rateSlope = (rowRates[node + 1] - rate) / spacingPx;
      const nodeColumn = lattice.left + node * spacingPx - window.left;
      const endStep = Math.min(spacingPx, width - nodeColumn);
      for (let step = nodeColumn < 0 ? -nodeColumn : 0; step < endStep; step++) {
        const nearestIndex = 2 * step < spacingPx ? nodeIndex : nodeIndex + 1;
        const index = row * width + nodeColumn + step;
        if (margin + marginSlope * step >= 0) {
          rates[index] = Math.max(1, (rate + rateSlope * step + 0.5) | 0);
          types[index] = typeCodes[nearestIndex];
        } else if (coverageFlags[nearestIndex] === 0) {
          rates[index] = NO_DATA_CODE;
        }
      }
    }
  }
  return { ...window, rates, types };
}
