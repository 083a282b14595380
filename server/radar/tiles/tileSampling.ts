import { RADAR_TILE_SIZE_PX } from '@nordet/core/radar/radarFrame';

import type { PixelWindow } from '../../wms/pixelWindow';
import { BLOCK_MARGIN_PX, type TileAddress } from '../raster/blocks';
import { GRID_ZOOM } from '../raster/raster';

/** The grid's Gaussian filter hides pixel and class steps. The overviews' keeps small peaks. */
const GRID_SIGMA_PX = 1.1;
const OVERVIEW_SIGMA_PX = 0.5;

/** Returns the number of tile pixels along one source pixel. */
function getScale(zoom: number): number {
  return 2 ** Math.max(0, zoom - GRID_ZOOM);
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
function createWeights(zoom: number, phase: number): number[] {
  const sigma = zoom >= GRID_ZOOM ? GRID_SIGMA_PX : OVERVIEW_SIGMA_PX;
  const center = BLOCK_MARGIN_PX + (phase + 0.5) / getScale(zoom) - 0.5;
  const weights = Array.from({ length: 2 * BLOCK_MARGIN_PX + 1 }, (_, index) =>
    Math.exp(-((index - center) ** 2) / (2 * sigma ** 2)),
  );
  const weightSum = weights.reduce((sum, weight) => sum + weight);
  return weights.map((weight) => weight / weightSum);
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
      let index = row * rowLength;
      for (let column = phase; column < RADAR_TILE_SIZE_PX; column += scale, index++) {
        // The seven taps are unrolled because they dominate a tile's time.
        const sum =
          w0 * values[index] +
          w1 * values[index + 1] +
          w2 * values[index + 2] +
          w3 * values[index + 3] +
          w4 * values[index + 4] +
          w5 * values[index + 5] +
          w6 * values[index + 6];
        // The store truncates, so adding 0.5 rounds.
        result[column * rowCount + row] = sum + 0.5;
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
