import type { RampName } from '@nordet/core/radar/colorRamps';
import { RADAR_TILE_SIZE_PX } from '@nordet/core/radar/radarFrame';

import type { TileAddress } from '../raster/blocks';
import { decodeRate, isEchoCode, TYPE_CODES } from '../raster/pixelCodes';
import type { Raster } from '../raster/raster';
import { COLOR_TABLES, convertRateToLevel } from './colorTables';
import { resampleToTile } from './tileSampling';

const LEVELS_BY_RATE_CODE = Float32Array.from({ length: 256 }, (_, code) =>
  convertRateToLevel(decodeRate(code)),
);

const RAMP_NAMES_BY_TYPE_CODE: Record<number, RampName> = {
  [TYPE_CODES.unknown]: 'rain',
  [TYPE_CODES.rain]: 'rain',
  [TYPE_CODES.snow]: 'snow',
  [TYPE_CODES.mix]: 'mix',
  [TYPE_CODES.freezingRain]: 'mix',
};

/** The part of a tile's precipitation that is drawn with one ramp. */
interface RampLayer {
  colorTable: Uint8ClampedArray;
  levels: Float32Array;
}

function splitLevelsByRamp({ rates, types }: Raster): Map<RampName, Float32Array> {
  const levelsByRamp = new Map<RampName, Float32Array>();
  for (let index = 0; index < rates.length; index++) {
    if (isEchoCode(rates[index])) {
      const rampName = RAMP_NAMES_BY_TYPE_CODE[types[index]];
      let levels = levelsByRamp.get(rampName);
      if (levels === undefined) {
        levels = new Float32Array(rates.length);
        levelsByRamp.set(rampName, levels);
      }
      levels[index] = LEVELS_BY_RATE_CODE[rates[index]];
    }
  }
  return levelsByRamp;
}

function sumLevels(layers: RampLayer[]): Float32Array {
  const totalLevels = new Float32Array(RADAR_TILE_SIZE_PX ** 2);
  for (const { levels } of layers) {
    for (let pixel = 0; pixel < levels.length; pixel++) {
      totalLevels[pixel] += levels[pixel];
    }
  }
  return totalLevels;
}

/** Adds the layer's color for the total level, weighted by its share, so that types blend. */
function addLayerColors(
  rgba: Uint8ClampedArray,
  { colorTable, levels }: RampLayer,
  totalLevels: Float32Array,
): void {
  for (let pixel = 0; pixel < levels.length; pixel++) {
    if (levels[pixel] > 0) {
      const share = levels[pixel] / totalLevels[pixel];
      const colorOffset = Math.floor(totalLevels[pixel]) * 4;
      for (let channel = 0; channel < 4; channel++) {
        rgba[pixel * 4 + channel] += share * colorTable[colorOffset + channel];
      }
    }
  }
}

/** Returns RGBA pixels, or null if there is no echo. `source` is the tile's `getSourceWindow`. */
export function paintPrecipitationTile(
  source: Raster,
  address: TileAddress,
): Uint8ClampedArray | null {
  const layers = [...splitLevelsByRamp(source)].map(([rampName, levels]) => ({
    colorTable: COLOR_TABLES[rampName],
    levels: resampleToTile(levels, address),
  }));
  if (layers.length === 0) {
    return null;
  }
  const totalLevels = sumLevels(layers);
  const rgba = new Uint8ClampedArray(totalLevels.length * 4);
  for (const layer of layers) {
    addLayerColors(rgba, layer, totalLevels);
  }
  return rgba;
}
