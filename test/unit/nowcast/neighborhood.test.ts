import { describe, expect, it } from 'vitest';

import {
  createThresholdFractions,
  summarizeNeighborhood,
} from '../../../server/nowcast/numerics/neighborhood';
import { createSampleOffsets } from '../../../server/nowcast/numerics/sampleOffsets';
import {
  DRY_CODE,
  encodeRate,
  NO_DATA_CODE,
  TYPE_CODES,
} from '../../../server/radar/raster/pixelCodes';
import { buildCodeRaster } from '../../builders/movingEchoes';

/** Summarizes a neighborhood whose samples, nearest first, have the given codes. */
function summarizeCodes(rateCodes: number[], typeCodes: number[] = []) {
  const raster = buildCodeRaster([rateCodes]);
  raster.types.set(typeCodes);
  const indexes = [...rateCodes.keys()];
  const offsets = { indexes, pixels: indexes.map((x) => ({ x, y: 0 })), radiusPx: indexes.length };
  return summarizeNeighborhood(raster, { x: 0.5, y: 0.5 }, offsets, createThresholdFractions(0));
}

describe('createSampleOffsets', () => {
  it('puts 39% of the samples within one sigma, as a Gaussian does', () => {
    const { pixels } = createSampleOffsets(100, 1000);

    const innerPixels = pixels.filter(({ x, y }) => Math.hypot(x, y) <= 100);

    expect(innerPixels.length / pixels.length).toBeCloseTo(1 - Math.exp(-0.5), 2);
  });
});

describe('createThresholdFractions', () => {
  it.each([
    { leadMinutes: 0, rateMmPerHour: 10, expected: 0.37 },
    { leadMinutes: 60, rateMmPerHour: 0.1, expected: 0.37 },
    { leadMinutes: 60, rateMmPerHour: 10, expected: 0.21 },
  ])(
    'is $expected for $rateMmPerHour mm/h at $leadMinutes minutes',
    ({ leadMinutes, rateMmPerHour, expected }) => {
      expect(createThresholdFractions(leadMinutes)[encodeRate(rateMmPerHour)]).toBeCloseTo(
        expected,
      );
    },
  );
});

describe('summarizeNeighborhood', () => {
  it('selects the highest code that 37% of the samples reach', () => {
    expect(summarizeCodes([20, 90, DRY_CODE, 50, 10]).rateCode).toBe(50);
  });

  it('is dry if under 37% of the samples are wet', () => {
    expect(summarizeCodes([90, DRY_CODE, DRY_CODE]).rateCode).toBe(DRY_CODE);
  });

  it('keeps no count from the previous call', () => {
    summarizeCodes([200, 200, 60, 60, 10]);

    expect(summarizeCodes([90, 50, 10, 10, 10]).rateCode).toBe(50);
  });

  it('leaves samples with no data out of the wet fraction', () => {
    expect(summarizeCodes([90, DRY_CODE, NO_DATA_CODE]).wetFraction).toBe(0.5);
  });

  it('is not covered if half of the samples have no data', () => {
    expect(summarizeCodes([DRY_CODE, NO_DATA_CODE]).isCovered).toBe(false);
  });

  it('does not wrap around the edge of the raster', () => {
    const raster = buildCodeRaster(Array(9).fill([0, 0, 0, 0, 0, 0, 0, 90, 90]));
    const offsets = createSampleOffsets(1, raster.width);
    const westEdge = { x: 0.5, y: 4.5 };

    const summary = summarizeNeighborhood(raster, westEdge, offsets, createThresholdFractions(0));

    expect(summary.wetFraction).toBe(0);
  });

  it('takes the type of the nearest wet sample', () => {
    const { unknown, snow, rain } = TYPE_CODES;

    expect(summarizeCodes([DRY_CODE, 50, 50, 50], [unknown, snow, rain, rain]).typeCode).toBe(snow);
  });
});
