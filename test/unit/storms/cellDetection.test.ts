import { getDistanceKm } from '@nordet/core/geo/coordinates';
import { describe, expect, it } from 'vitest';

import { createRaster, GRID_ZOOM } from '../../../server/radar/raster/raster';
import { detectCells } from '../../../server/storms/cellDetection';
import { findComponents } from '../../../server/storms/components';
import { getPixelSizeKm, projectToPixel } from '../../../server/wms/pixelWindow';
import { buildDiscRaster, SMALL_WINDOW } from '../../builders/movingEchoes';
import { OTTAWA } from '../../builders/points';

interface Echo {
  radiusKm: number;
  rateMmPerHour: number;
  eastKm?: number;
}

function detectEchoes(echoes: Echo[], center = OTTAWA) {
  const { x, y } = projectToPixel(center, GRID_ZOOM);
  const kmPerPixel = getPixelSizeKm(center.lat, GRID_ZOOM);
  const discs = echoes.map(({ radiusKm, rateMmPerHour, eastKm = 0 }) => ({
    x: x + eastKm / kmPerPixel,
    y,
    radiusPx: radiusKm / kmPerPixel,
    rateMmPerHour,
  }));
  const window = { ...SMALL_WINDOW, left: Math.floor(x) - 128, top: Math.floor(y) - 128 };
  return detectCells(buildDiscRaster(discs, window));
}

describe('findComponents', () => {
  it('joins diagonal neighbors', () => {
    expect(findComponents([0, 11, 22], 10)).toEqual([[0, 11, 22]]);
  });

  it('does not join the end of a row to the start of the next', () => {
    expect(findComponents([9, 10], 10)).toEqual([[9], [10]]);
  });
});

describe('detectCells', () => {
  it('places a cell at the center of its echo', () => {
    const [cell] = detectEchoes([{ radiusKm: 8, rateMmPerHour: 30 }]);

    expect(getDistanceKm(cell, OTTAWA)).toBeLessThan(0.2);
  });

  it.each([43, 60])('measures the true area at latitude %s', (lat) => {
    const [cell] = detectEchoes([{ radiusKm: 10, rateMmPerHour: 30 }], { lat, lon: -100 });

    expect(cell.areaKm2).toBeCloseTo(Math.PI * 10 ** 2, -1);
  });

  it.each([
    { echo: 'a weak echo', radiusKm: 10, rateMmPerHour: 10 },
    { echo: 'a clutter spike', radiusKm: 1.5, rateMmPerHour: 100 },
    { echo: 'widespread heavy rain without a core', radiusKm: 40, rateMmPerHour: 14 },
  ])('ignores $echo', (echo) => {
    expect(detectEchoes([echo])).toEqual([]);
  });

  it('splits a cluster into its cores', () => {
    const cells = detectEchoes([
      { radiusKm: 30, rateMmPerHour: 10 },
      { radiusKm: 5, rateMmPerHour: 40, eastKm: -15 },
      { radiusKm: 5, rateMmPerHour: 40, eastKm: 15 },
    ]);

    expect(cells).toHaveLength(2);
  });

  it('keeps a large uniform echo of convective intensity', () => {
    expect(detectEchoes([{ radiusKm: 40, rateMmPerHour: 70 }])).toHaveLength(1);
  });

  it('finds no cell where there is no data', () => {
    expect(detectCells(createRaster(SMALL_WINDOW))).toEqual([]);
  });
});
