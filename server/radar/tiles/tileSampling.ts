import { RADAR_TILE_SIZE_PX } from '@nordet/core/radar/radarFrame';

import type { PixelWindow } from '../../wms/pixelWindow';
import type { TileAddress } from '../raster/blocks';
import { GRID_ZOOM } from '../raster/raster';

/** A Gaussian filter, in source pixels. */
interface Filter {
  sigma: number;
  radius: number;
}

/** The grid's filter hides pixel and class steps. Overviews need less, and keep their peaks. */
const GRID_FILTER: Filter = { sigma: 1.1, radius: 3 };
const OVERVIEW_FILTER: Filter = { sigma: 0.5, radius: 1 };

function getFilter(zoom: number): Filter {
  return zoom >= GRID_ZOOM ? GRID_FILTER : OVERVIEW_FILTER;
}

/** Returns the number of tile pixels along one source pixel. */
function getScale(zoom: number): number {
  return 2 ** Math.max(0, zoom - GRID_ZOOM);
}

/** Returns the pixels that a tile is drawn from, with a margin so that tiles join seamlessly. */
export function getSourceWindow({ zoom, x, y }: TileAddress): PixelWindow {
  const { radius } = getFilter(zoom);
  const sizePx = RADAR_TILE_SIZE_PX / getScale(zoom);
  return {
    zoom: Math.min(zoom, GRID_ZOOM),
    left: x * sizePx - radius,
    top: y * sizePx - radius,
    width: sizePx + 2 * radius,
    height: sizePx + 2 * radius,
  };
}

/** Returns normalized weights for a sample `offset` pixels from the center of the middle pixel. */
function createWeights({ sigma, radius }: Filter, offset: number): Float32Array {
  const weights = Float32Array.from({ length: 2 * radius + 1 }, (_, index) =>
    Math.exp(-((index - radius - offset) ** 2) / (2 * sigma ** 2)),
  );
  const weightSum = weights.reduce((sum, weight) => sum + weight);
  return weights.map((weight) => weight / weightSum);
}

/** Resamples each row to the tile's width and transposes, so that two calls cover both axes. */
function resampleAndTranspose(values: Float32Array, rowLength: number, zoom: number): Float32Array {
  const scale = getScale(zoom);
  const weightsByPhase = Array.from({ length: scale }, (_, phase) =>
    createWeights(getFilter(zoom), (phase + 0.5) / scale - 0.5),
  );
  const rowCount = values.length / rowLength;
  const result = new Float32Array(RADAR_TILE_SIZE_PX * rowCount);
  for (let column = 0; column < RADAR_TILE_SIZE_PX; column++) {
    const weights = weightsByPhase[column % scale];
    const firstColumn = Math.floor(column / scale);
    for (let row = 0; row < rowCount; row++) {
      const firstIndex = row * rowLength + firstColumn;
      let sum = 0;
      for (let tap = 0; tap < weights.length; tap++) {
        sum += values[firstIndex + tap] * weights[tap];
      }
      result[column * rowCount + row] = sum;
    }
  }
  return result;
}

/** Interpolates one value per pixel of a tile's source window to one per pixel of the tile. */
export function resampleToTile(values: Float32Array, address: TileAddress): Float32Array {
  const { width, height } = getSourceWindow(address);
  return resampleAndTranspose(
    resampleAndTranspose(values, width, address.zoom),
    height,
    address.zoom,
  );
}
