import { deflateSync, inflateSync } from 'node:zlib';

import { FeedError } from '../../feeds/feedError';
import { countPixels, decodeIndexedImage } from '../../wms/indexedImage';
import { copyOverlap, type PixelWindow } from '../../wms/pixelWindow';
import type { Rgb } from '../../wms/rgbColor';
import type { WmsImage, WmsLayer } from '../../wms/wmsClient';
import { NO_DATA_CODE, TYPE_CODES } from '../raster/pixelCodes';
import { PAINTED_CODE } from './coverage';
import { decodeRateColors, decodeTypeColors } from './providerColors';

const TRANSPARENT_CODE = 0;
const INFLATE_CHUNK_BYTES = 1024 * 1024;

/** An image is rejected when its pixels of unknown color exceed both limits. */
const MAX_UNKNOWN_PIXEL_COUNT = 50;
const MAX_UNKNOWN_PIXEL_RATIO = 0.05;

export type RadarLayerKey = 'rate' | 'type' | 'coverage';

interface RadarLayer extends WmsLayer {
  decodeColors(colors: Rgb[]): (number | null)[];
  unknownColorCode: number;
}

export const RADAR_LAYERS: Record<RadarLayerKey, RadarLayer> = {
  rate: {
    name: 'RADAR_1KM_RRAI',
    style: 'Radar-Rain_Dis-14colors',
    decodeColors: decodeRateColors,
    unknownColorCode: NO_DATA_CODE,
  },
  type: {
    name: 'Radar_1km_SfcPrecipType',
    style: 'SfcPrecipType_Dis',
    decodeColors: decodeTypeColors,
    unknownColorCode: TYPE_CODES.unknown,
  },
  coverage: {
    name: 'RADAR_COVERAGE_RRAI.INV',
    style: 'Radar-Coverage_Inv-LightGray',
    decodeColors: (colors) => colors.map(() => PAINTED_CODE),
    unknownColorCode: PAINTED_CODE,
  },
};

/** One code per pixel, 0 where transparent. It is deflated to pass cheaply between threads. */
export interface LayerImage {
  window: PixelWindow;
  deflatedCodes: Uint8Array;
}

function mapIndexesToCodes(indexes: Uint16Array, codesByIndex: Uint8Array): Uint8Array {
  const codes = new Uint8Array(indexes.length);
  for (let pixel = 0; pixel < codes.length; pixel++) {
    codes[pixel] = codesByIndex[indexes[pixel]];
  }
  return codes;
}

export async function decodeLayerImage({
  layerKey,
  image,
}: {
  layerKey: RadarLayerKey;
  image: WmsImage;
}): Promise<LayerImage> {
  const { name, decodeColors, unknownColorCode } = RADAR_LAYERS[layerKey];
  const { palette, indexes } = await decodeIndexedImage(image);
  const paletteCodes = decodeColors(palette.map(({ color }) => color));

  const paintedCount = countPixels(palette);
  const unknownCount = countPixels(palette.filter((_, index) => paletteCodes[index] === null));
  if (unknownCount > Math.max(MAX_UNKNOWN_PIXEL_COUNT, paintedCount * MAX_UNKNOWN_PIXEL_RATIO)) {
    throw new FeedError(
      `${unknownCount} of ${paintedCount} painted pixels of layer="${name}" have an unknown color`,
    );
  }

  const codesByIndex = Uint8Array.from([
    TRANSPARENT_CODE,
    ...paletteCodes.map((code) => code ?? unknownColorCode),
  ]);
  const codes = mapIndexesToCodes(indexes, codesByIndex);
  return { window: image.window, deflatedCodes: deflateSync(codes, { level: 1 }) };
}

export const DECODE_LAYER_IMAGE_TASK = { moduleUrl: import.meta.url, runTask: decodeLayerImage };

/** Returns the codes of the whole `grid`, in row-major order. */
export function mergeLayerImages(images: LayerImage[], grid: PixelWindow): Uint8Array {
  const codes = new Uint8Array(grid.width * grid.height);
  for (const { window, deflatedCodes } of images) {
    const imageCodes = inflateSync(deflatedCodes, { chunkSize: INFLATE_CHUNK_BYTES });
    copyOverlap(imageCodes, window, codes, grid);
  }
  return codes;
}
