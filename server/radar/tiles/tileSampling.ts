import { RADAR_TILE_SIZE_PX } from '@nordet/core/radar/radarFrame';

import type { PixelWindow } from '../../wms/pixelWindow';
import { BLOCK_MARGIN_PX, type TileAddress } from '../raster/blocks';
import { GRID_ZOOM } from '../raster/raster';

/** The grid's Gaussian filter hides pixel and class steps. The overviews' keeps small peaks. */
const GRID_SIGMA_PX = 1.1;
const OVERVIEW_SIGMA_PX = 0.5;

/** Weights are fixed-point integers with this many fractional bits, for speed. */
const WEIGHT_BITS = 16;
const ROUNDING_OFFSET = 1 << (WEIGHT_BITS - 1);

/** Returns the number of tile pixels along one source pixel. */
function getScale(zoom: number): number {
  return 1 << Math.max(0, zoom - GRID_ZOOM);
}

/** Returns the one block that holds a tile's source window. */
export function getSourceBlockAddress({ zoom, x, y }: TileAddress): TileAddress {
  const scale = getScale(zoom);
  return { zoom: Math.min(zoom, GRID_ZOOM), x: Math.floor(x / scale), y: Math.floor(y / scale) };
}

/** Returns the pixels that a tile is drawn from, with a margin so that tiles join seamlessly. */
export function getSourceWindow({ zoom, x, y }: TileAddress): PixelWindow {
  const sizePx = RADAR_TILE_SIZE_PX / getScale(zoom);
  return {
    zoom: Math.min(zoom, GRID_ZOOM),
    left: x * sizePx - BLOCK_MARGIN_PX,
    top: y * sizePx - BLOCK_MARGIN_PX,
    width: sizePx + 2 * BLOCK_MARGIN_PX,
    height: sizePx + 2 * BLOCK_MARGIN_PX,
  };
}

/** Returns the filter for the tile pixel that is number `phase` within its source pixel. */
function createWeights(zoom: number, phase: number): Int32Array {
  const sigma = zoom >= GRID_ZOOM ? GRID_SIGMA_PX : OVERVIEW_SIGMA_PX;
  const center = BLOCK_MARGIN_PX + (phase + 0.5) / getScale(zoom) - 0.5;
  const weights = Array.from({ length: 2 * BLOCK_MARGIN_PX + 1 }, (_, index) =>
    Math.exp(-((index - center) ** 2) / (2 * sigma ** 2)),
  );
  const weightSum = weights.reduce((sum, weight) => sum + weight);
  return Int32Array.from(weights, (weight) => Math.round((weight / weightSum) * 2 ** WEIGHT_BITS));
}

function listNonZeroRows(values: Uint16Array, rowLength: number): number[] {
  const rows: number[] = [];
  for (let row = 0; row < values.length / rowLength; row++) {
    for (let column = 0; column < rowLength; column++) {
      if (values[row * rowLength + column] !== 0) {
        rows.push(row);
        break;
      }
    }
  }
  return rows;
}

/** Resamples each row to the tile's width and transposes, so that two calls cover both axes. */
function resampleAndTranspose(values: Uint16Array, rowLength: number, zoom: number): Uint16Array {
  const scale = getScale(zoom);
  const rowCount = values.length / rowLength;
  const result = new Uint16Array(RADAR_TILE_SIZE_PX * rowCount);
  const nonZeroRows = listNonZeroRows(values, rowLength);
  for (let phase = 0; phase < scale; phase++) {
    const [w0, w1, w2, w3, w4, w5, w6] = createWeights(zoom, phase);
    for (const row of nonZeroRows) {
      const endIndex = (row + 1) * rowLength - 2 * BLOCK_MARGIN_PX;
      let resultIndex = phase * rowCount + row;
      for (let index = row * rowLength; index < endIndex; index++) {
        // The seven taps are unrolled because they dominate a tile's time.
        const sum =
          w0 * values[index] +
          w1 * values[index + 1] +
          w2 * values[index + 2] +
          w3 * values[index + 3] +
          w4 * values[index + 4] +
          w5 * values[index + 5] +
          w6 * values[index + 6];
        result[resultIndex] = (sum + ROUNDING_OFFSET) >> WEIGHT_BITS;
        resultIndex += scale * rowCount;
      }
    }
  }
  return result;
}

/** Interpolates one value per pixel of a tile's source window to one per pixel of the tile. */
export function resampleToTile(values: Uint16Array, address: TileAddress): Uint16Array {
  const { width, height } = getSourceWindow(address);
  const transposed = resampleAndTranspose(values, width, address.zoom);
  return resampleAndTranspose(transposed, height, address.zoom);
}
