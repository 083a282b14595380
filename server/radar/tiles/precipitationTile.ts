import { RADAR_TILE_SIZE_PX } from '@nordet/core/radar/radarFrame';

import type { TileAddress } from '../raster/blocks';
import { decodeRate, isEchoCode, TYPE_CODES } from '../raster/pixelCodes';
import type { Raster } from '../raster/raster';
import { COLOR_TABLES, convertRateToLevel } from './colorTables';
import { resampleToTile } from './tileSampling';

const LEVELS_BY_RATE_CODE = Uint16Array.from({ length: 256 }, (_, code) =>
  isEchoCode(code) ? Math.round(convertRateToLevel(decodeRate(code))) : 0,
);

const RAMPS = [
  { colorTable: COLOR_TABLES.rain, typeCodes: [TYPE_CODES.rain, TYPE_CODES.unknown] },
  { colorTable: COLOR_TABLES.snow, typeCodes: [TYPE_CODES.snow] },
  { colorTable: COLOR_TABLES.mix, typeCodes: [TYPE_CODES.mix, TYPE_CODES.freezingRain] },
];

const RAMP_INDEXES_BY_TYPE_CODE = Uint8Array.from(
  { length: Object.keys(TYPE_CODES).length },
  (_, typeCode) => RAMPS.findIndex(({ typeCodes }) => typeCodes.includes(typeCode)),
);

/** The part of the precipitation that is drawn with one ramp. */
interface RampLayer {
  colorTable: Uint8ClampedArray;
  levels: Uint16Array;
}

/** Returns a layer for each ramp that has an echo. */
function splitIntoLayers({ rates, types }: Raster): RampLayer[] {
  const layersByRamp = RAMPS.map((): RampLayer | null => null);
  for (let index = 0; index < rates.length; index++) {
    const level = LEVELS_BY_RATE_CODE[rates[index]];
    if (level > 0) {
      const rampIndex = RAMP_INDEXES_BY_TYPE_CODE[types[index]];
      layersByRamp[rampIndex] ??= {
        colorTable: RAMPS[rampIndex].colorTable,
        levels: new Uint16Array(rates.length),
      };
      layersByRamp[rampIndex].levels[index] = level;
    }
  }
  return layersByRamp.filter((layer) => layer !== null);
}

function sumLevels(layers: RampLayer[]): Uint16Array {
  const totalLevels = new Uint16Array(RADAR_TILE_SIZE_PX ** 2);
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
  totalLevels: Uint16Array,
): void {
  const packedPixels = new Int32Array(rgba.buffer);
  const packedColors = new Int32Array(colorTable.buffer);
  for (let pixel = 0; pixel < levels.length; pixel++) {
    const level = levels[pixel];
    const totalLevel = totalLevels[pixel];
    if (level === totalLevel) {
      packedPixels[pixel] = packedColors[level];
    } else if (level > 0) {
      for (let channel = 0; channel < 4; channel++) {
        rgba[pixel * 4 + channel] += (level / totalLevel) * colorTable[totalLevel * 4 + channel];
      }
    }
  }
}

/** Returns RGBA pixels, or null if there is no echo. `source` is the tile's `getSourceWindow`. */
export function paintPrecipitationTile(
  source: Raster,
  address: TileAddress,
): Uint8ClampedArray | null {
  const layers = splitIntoLayers(source).map(({ colorTable, levels }) => ({
    colorTable,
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
