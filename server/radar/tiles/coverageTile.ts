import { RADAR_TILE_SIZE_PX } from '@nordet/core/radar/radarFrame';

import { parseHexColor } from '../../wms/rgbColor';
import type { TileAddress } from '../raster/blocks';
import { NO_DATA_CODE } from '../raster/pixelCodes';
import type { Raster } from '../raster/raster';
import { resampleToTile } from './tileSampling';

/** A middle gray darkens the light basemap and lightens the dark one. */
const SHADE_COLOR = parseHexColor('#808896');

/** The alpha across one diagonal stripe. Its length divides the tile size, so stripes join. */
const HATCH_ALPHAS = [64, 92, 64, 46, 46, 46, 46, 46];

const FULL_OPACITY = 255;

const SHADED_TILE = createShadedTile();

function createShadedTile(): Uint8ClampedArray {
  const rgba = new Uint8ClampedArray(RADAR_TILE_SIZE_PX ** 2 * 4);
  for (let row = 0; row < RADAR_TILE_SIZE_PX; row++) {
    for (let column = 0; column < RADAR_TILE_SIZE_PX; column++) {
      const alpha = HATCH_ALPHAS[(row + column) % HATCH_ALPHAS.length];
      rgba.set([...SHADE_COLOR, alpha], (row * RADAR_TILE_SIZE_PX + column) * 4);
    }
  }
  return rgba;
}

/** Returns RGBA pixels that shade where `source` has no data, or null if all of it is covered. */
export function paintCoverageTile(
  { rates }: Raster,
  address: TileAddress,
): Uint8ClampedArray | null {
  if (!rates.includes(NO_DATA_CODE)) {
    return null;
  }
  const uncoveredMask = new Uint16Array(rates.length);
  for (let index = 0; index < rates.length; index++) {
    uncoveredMask[index] = rates[index] === NO_DATA_CODE ? FULL_OPACITY : 0;
  }
  const opacities = resampleToTile(uncoveredMask, address);
  const rgba = SHADED_TILE.slice();
  for (let pixel = 0; pixel < opacities.length; pixel++) {
    rgba[pixel * 4 + 3] *= opacities[pixel] / FULL_OPACITY;
  }
  return rgba;
}
