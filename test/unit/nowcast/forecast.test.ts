import { describe, expect, it } from 'vitest';

import { forecastPosition, forecastWindow } from '../../../server/nowcast/numerics/forecast';
import { createKernel } from '../../../server/nowcast/numerics/kernel';
import { createLattice, interpolateLattice } from '../../../server/nowcast/numerics/lattice';
import {
  decodeRate,
  DRY_CODE,
  encodeRate,
  NO_DATA_CODE,
  TYPE_CODES,
} from '../../../server/radar/raster/pixelCodes';
import { cropRaster } from '../../../server/radar/raster/raster';
import {
  buildDiscRaster,
  buildUniformMotion,
  readCodes,
  SMALL_WINDOW,
  type Disc,
} from '../../builders/movingEchoes';

/** The discs move east at 1 km per minute. */
function buildInput(discs: Disc[]) {
  return {
    analysis: buildDiscRaster(discs),
    motion: buildUniformMotion({ x: 1, y: 0 }),
    kmPerPixel: 1,
  };
}

describe('interpolateLattice', () => {
  const window = { ...SMALL_WINDOW, width: 5, height: 1 };

  it('interpolates rates between four nodes', () => {
    const centerPixel = { ...SMALL_WINDOW, left: 1, top: 2, width: 1, height: 1 };
    const lattice = createLattice(centerPixel, 4);
    lattice.rateCodes.values.set([10, 50, 110, 150]);

    expect([...interpolateLattice(lattice, centerPixel).rates]).toEqual([70]);
  });

  it('ends an echo where the wet margin crosses zero', () => {
    const lattice = createLattice(window, 4);
    lattice.rateCodes.values.set([40, DRY_CODE]);
    lattice.wetMargins.values.set([0.1, -0.2]);
    lattice.coverageFlags.fill(1);

    expect([...interpolateLattice(lattice, window).rates]).toEqual([40, 30, 0, 0, 0]);
  });
});

describe('forecastWindow', () => {
  const snow = { x: 100, y: 128, rateMmPerHour: 2, typeCode: TYPE_CODES.snow };

  it('moves the rate and the type of an echo with the flow', () => {
    const forecast = forecastWindow(buildInput([snow]), SMALL_WINDOW, 60);

    expect(readCodes(forecast, 160, 128)).toEqual({
      rateCode: encodeRate(2),
      typeCode: TYPE_CODES.snow,
    });
  });

  it('is dry where the echo was', () => {
    const forecast = forecastWindow(buildInput([snow]), SMALL_WINDOW, 30);

    expect(readCodes(forecast, 100, 128).rateCode).toBe(DRY_CODE);
  });

  it('has no data where the air comes from outside the analysis', () => {
    const forecast = forecastWindow(buildInput([]), SMALL_WINDOW, 30);

    expect(readCodes(forecast, 20, 128).rateCode).toBe(NO_DATA_CODE);
  });

  it('gives a window the same pixels as the whole grid', () => {
    const input = buildInput([snow]);
    const window = { ...SMALL_WINDOW, left: 131, top: 103, width: 37, height: 29 };

    expect(forecastWindow(input, window, 42)).toEqual(
      cropRaster(forecastWindow(input, SMALL_WINDOW, 42), window),
    );
  });
});

describe('forecastPosition', () => {
  function forecastCenterRate(discs: Partial<Disc>[], leadMinutes: number) {
    const input = buildInput(discs.map((disc) => ({ ...disc, x: 100, y: 128 })));
    const kernel = createKernel(leadMinutes, input.kmPerPixel, input.analysis.width);
    return decodeRate(forecastPosition(input, { x: 100 + leadMinutes, y: 128 }, kernel).rateCode);
  }
  const rainWithCore = [
    { radiusPx: 40, rateMmPerHour: 2 },
    { radiusPx: 3, rateMmPerHour: 20 },
  ];

  it('keeps a small core at a short lead', () => {
    expect(forecastCenterRate(rainWithCore, 6)).toBeCloseTo(20, 0);
  });

  it('smooths a small core into the surrounding rain at a long lead', () => {
    expect(forecastCenterRate(rainWithCore, 60)).toBeCloseTo(2, 1);
  });

  it('keeps an isolated shower 8 km wide for an hour, at a tenth of its rate', () => {
    expect(forecastCenterRate([{ radiusPx: 4, rateMmPerHour: 5 }], 60)).toBeCloseTo(0.5, 1);
  });

  it('does not reduce a small storm to the drizzle around it', () => {
    const storm = { radiusPx: 4, rateMmPerHour: 50 };
    const drizzle = { radiusPx: 11, rateMmPerHour: 0.2 };

    expect(forecastCenterRate([drizzle, storm], 60)).toBe(forecastCenterRate([storm], 60));
  });

  it('drops an isolated patch of drizzle at a long lead', () => {
    expect(forecastCenterRate([{ radiusPx: 4, rateMmPerHour: 0.3 }], 60)).toBe(0);
  });

  it('scales the neighborhood with the pixel size', () => {
    const input = {
      ...buildInput([{ x: 100, y: 128, radiusPx: 4, rateMmPerHour: 5 }]),
      kmPerPixel: 4,
    };
    const kernel = createKernel(60, input.kmPerPixel, input.analysis.width);

    expect(forecastPosition(input, { x: 160, y: 128 }, kernel).rateCode).toBe(encodeRate(5));
  });
});
