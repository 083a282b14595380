import { describe, expect, it } from 'vitest';

import { NATIONAL_EXTENT } from '../../../server/wms/extent';
import {
  getMercatorBounds,
  getPixelSizeKm,
  getTileAlignedWindow,
  projectToPixel,
  splitWindow,
  unprojectPixel,
} from '../../../server/wms/pixelWindow';
import { OTTAWA } from '../../builders/points';

describe('Web Mercator pixels', () => {
  it('unprojects a projected point to itself', () => {
    const point = unprojectPixel(projectToPixel(OTTAWA, 7), 7);

    expect(point).toEqual({
      lat: expect.closeTo(OTTAWA.lat, 9),
      lon: expect.closeTo(OTTAWA.lon, 9),
    });
  });

  it('measures a zoom-7 pixel at 60° N as half of its 1.223 km at the equator', () => {
    expect(getPixelSizeKm(60, 7)).toBeCloseTo(1.223 / 2, 3);
  });

  it('bounds the north-west quarter of the world in metres', () => {
    const bounds = getMercatorBounds({ zoom: 1, left: 0, top: 0, width: 256, height: 256 });

    expect(bounds.map(Math.round)).toEqual([-20_037_508, 0, 0, 20_037_508]);
  });

  it('widens the national extent to 32 by 15 tiles', () => {
    const window = getTileAlignedWindow(NATIONAL_EXTENT, 7);

    expect(window).toEqual({
      zoom: 7,
      left: 14 * 256,
      top: 34 * 256,
      width: 32 * 256,
      height: 15 * 256,
    });
  });

  it('splits a window into parts that cover it exactly', () => {
    const parts = splitWindow({ zoom: 7, left: 10, top: 20, width: 5, height: 3 }, 4, 2);

    expect(parts).toMatchObject([
      { left: 10, top: 20, width: 4, height: 2 },
      { left: 14, top: 20, width: 1, height: 2 },
      { left: 10, top: 22, width: 4, height: 1 },
      { left: 14, top: 22, width: 1, height: 1 },
    ]);
  });
});
