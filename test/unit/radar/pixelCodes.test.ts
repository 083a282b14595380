import { describe, expect, it } from 'vitest';

import {
  decodeRate,
  DRY_CODE,
  encodeRate,
  MAX_RATE_CODE,
  NO_DATA_CODE,
} from '../../../server/radar/raster/pixelCodes';

describe('rate codes', () => {
  it('encodes each decoded rate as its own code', () => {
    const codes = Array.from({ length: MAX_RATE_CODE + 1 }, (_, code) => code);

    expect(codes.map(decodeRate).map(encodeRate)).toEqual(codes);
  });

  it('decodes the stored code 71 as 1.017 mm/h', () => {
    expect(decodeRate(71)).toBeCloseTo(1.017, 3);
  });

  it('encodes less than 0.1 mm/h as dry', () => {
    expect(encodeRate(0.09)).toBe(DRY_CODE);
  });

  it('clamps an extreme rate below the no-data code', () => {
    expect(encodeRate(10_000)).toBe(MAX_RATE_CODE);
  });

  it('does not decode missing data as 0 mm/h', () => {
    expect(decodeRate(NO_DATA_CODE)).toBeNaN();
  });
});
