import { describe, expect, it } from 'vitest';

import { decodeBlocks, encodeEchoBlocks } from '../../../server/radar/raster/blocks';
import { createOverview } from '../../../server/radar/raster/overview';
import {
  DRY_CODE,
  encodeRate,
  NO_DATA_CODE,
  TYPE_CODES,
} from '../../../server/radar/raster/pixelCodes';
import { cropRaster } from '../../../server/radar/raster/raster';
import { getSourceWindow } from '../../../server/radar/tiles/tileSampling';
import { buildDryRaster, drawEcho } from '../../builders/raster';

describe('blocks', () => {
  it('restore the rates and types of a window that spans two of them', () => {
    const raster = drawEcho(buildDryRaster(), { column: 250, typeCode: TYPE_CODES.snow });
    const window = {
      zoom: 7,
      left: raster.left + 240,
      top: raster.top + 90,
      width: 40,
      height: 40,
    };

    expect(decodeBlocks(encodeEchoBlocks(raster), window)).toEqual(cropRaster(raster, window));
  });

  it('each hold the margin that their tile needs of an echo in the next tile', () => {
    const raster = drawEcho(buildDryRaster(), { column: 256 });
    const window = getSourceWindow({ zoom: 7, x: 36, y: 45 });

    const [westBlock] = encodeEchoBlocks(raster);

    expect(decodeBlocks([westBlock], window)).toEqual(cropRaster(raster, window));
  });

  it('exist only where there is an echo, once for each zoom', () => {
    const blocks = encodeEchoBlocks(drawEcho(buildDryRaster(), { rateMmPerHour: 50 }));

    expect(blocks.map(({ zoom }) => zoom)).toEqual([7, 6, 5, 4, 3, 2, 1, 0]);
  });

  it('leave a pixel that none of them holds without data', () => {
    const { rates } = decodeBlocks([], { zoom: 7, left: 0, top: 0, width: 1, height: 1 });

    expect(rates[0]).toBe(NO_DATA_CODE);
  });
});

describe('createOverview', () => {
  it.each([
    [
      'keeps the maximum of heavy precipitation',
      [DRY_CODE, 10, 10, encodeRate(50)],
      encodeRate(50),
    ],
    ['averages light precipitation', [20, 40, 40, 60], 40],
    ['drops an isolated light pixel', [DRY_CODE, DRY_CODE, DRY_CODE, 40], DRY_CODE],
    ['leaves missing data out of the average', [40, 40, NO_DATA_CODE, NO_DATA_CODE], 40],
    [
      'does not make a half-covered square dry',
      [DRY_CODE, DRY_CODE, NO_DATA_CODE, NO_DATA_CODE],
      NO_DATA_CODE,
    ],
  ])('%s', (_title, codes, expectedCode) => {
    const square = { ...buildDryRaster({ width: 2, height: 2 }), rates: Uint8Array.from(codes) };

    expect(createOverview(square).rates[0]).toBe(expectedCode);
  });

  it('takes the type of the strongest pixel', () => {
    const square = drawEcho(buildDryRaster({ width: 2, height: 2 }), {
      column: 0,
      row: 0,
      size: 2,
    });
    drawEcho(square, { column: 1, row: 1, size: 1, rateMmPerHour: 5, typeCode: TYPE_CODES.snow });

    expect(createOverview(square).types[0]).toBe(TYPE_CODES.snow);
  });
});
