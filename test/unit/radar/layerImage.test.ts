import { describe, expect, it } from 'vitest';

import {
  decodeLayerImage,
  mergeLayerImages,
  type RadarLayerKey,
} from '../../../server/radar/ingestion/layerImage';
import {
  DRY_CODE,
  encodeRate,
  NO_DATA_CODE,
  TYPE_CODES,
} from '../../../server/radar/raster/pixelCodes';
import { buildWmsImage, TRANSPARENT } from '../../builders/wms';

async function decodeColors(layerKey: RadarLayerKey, colors: string[]) {
  const image = await buildWmsImage(colors);
  return [...mergeLayerImages([await decodeLayerImage({ layerKey, image })], image.window)];
}

describe('the rate layer', () => {
  it('decodes a transparent pixel as dry', async () => {
    expect(await decodeColors('rate', [TRANSPARENT])).toEqual([DRY_CODE]);
  });

  it.each([
    ['#99ccff', 0.1, 1],
    ['#00cc00', 4, 8],
    ['#00cb00', 4, 8],
    ['#ff0000', 64, 100],
    ['#660099', 200, 200],
  ])(
    'decodes discrete %s as the geometric mean of %d and %d mm/h',
    async (color, lowerRate, upperRate) => {
      expect(await decodeColors('rate', [color])).toEqual([
        encodeRate(Math.sqrt(lowerRate * upperRate)),
      ]);
    },
  );

  it('interpolates between the stops of a continuous style', async () => {
    const codes = await decodeColors('rate', ['#00cc00', '#00bb00', '#009900']);

    expect(codes).toEqual([4, 4 * Math.cbrt(2), 8].map(encodeRate));
  });

  it('decodes a slightly shifted color as the nearest one on the ramp', async () => {
    const [shiftedCode, exactCode] = await decodeColors('rate', ['#05bb06', '#00bb00']);

    expect(shiftedCode).toBe(exactCode);
  });

  it('decodes a stray off-ramp pixel as having no data', async () => {
    expect(await decodeColors('rate', ['#000000'])).toEqual([NO_DATA_CODE]);
  });

  it('still recognizes a discrete style beside a stray off-ramp pixel', async () => {
    const [code] = await decodeColors('rate', ['#00cc00', '#000000']);

    expect(code).toBe(encodeRate(Math.sqrt(4 * 8)));
  });

  it('rejects an image with many off-ramp pixels', async () => {
    const colors = Array(500).fill('#00cc00').fill('#000000', 0, 100);

    await expect(decodeColors('rate', colors)).rejects.toThrow('100 of 500 painted pixels');
  });
});

describe('the type layer', () => {
  it.each([
    ['#9bfe9b', 'rain'],
    ['#ffc107', 'rain'],
    ['#47a4f0', 'snow'],
    ['#c56fd4', 'mix'],
    ['#fe1e0d', 'freezingRain'],
    ['#000000', 'unknown'],
  ] as const)('decodes %s as %s', async (color, typeName) => {
    expect(await decodeColors('type', [color])).toEqual([TYPE_CODES[typeName]]);
  });
});
