import { describe, expect, it } from 'vitest';

import { blurField, createField, interpolateField } from '../../../server/nowcast/numerics/field';
import {
  downsampleRates,
  DRY_LOG_RATE,
  halveField,
} from '../../../server/nowcast/numerics/pyramid';
import { DRY_CODE, NO_DATA_CODE } from '../../../server/radar/raster/pixelCodes';
import { buildCodeRaster } from '../../builders/movingEchoes';

function buildField(rows: number[][]) {
  return { width: rows[0].length, height: rows.length, values: Float32Array.from(rows.flat()) };
}

describe('interpolateField', () => {
  const field = buildField([
    [0, 10],
    [20, 30],
  ]);

  it('interpolates along both axes', () => {
    expect(interpolateField(field, 0.5, 0.25)).toBe(10);
  });

  it('takes the nearest edge outside the field', () => {
    expect(interpolateField(field, -3, 7)).toBe(20);
  });
});

describe('blurField', () => {
  it('turns an impulse into the Gaussian density', () => {
    const impulse = createField(21, 15);
    impulse.values[7 * 21 + 10] = 1;

    const blurred = blurField(impulse, 2);

    const densityAtOneSigma = Math.exp(-0.5) / (2 * Math.PI * 2 ** 2);
    expect(interpolateField(blurred, 12, 7)).toBeCloseTo(densityAtOneSigma, 3);
  });
});

describe('downsampleRates', () => {
  it.each([
    { behavior: 'averages the codes of a square', codes: [10, 30], expected: 20 },
    {
      behavior: 'counts dry below every echo',
      codes: [DRY_CODE, DRY_CODE],
      expected: DRY_LOG_RATE,
    },
    { behavior: 'ignores a pixel with no data', codes: [10, NO_DATA_CODE], expected: 10 },
    { behavior: 'gives NaN without any data', codes: [NO_DATA_CODE, NO_DATA_CODE], expected: NaN },
  ])('$behavior', ({ codes, expected }) => {
    expect([...downsampleRates(buildCodeRaster([codes, codes]), 2).values]).toEqual([expected]);
  });
});

describe('halveField', () => {
  it('averages the known values of whole and partial squares', () => {
    const field = buildField([
      [1, 2, 7],
      [6, NaN, 9],
    ]);

    expect(halveField(field)).toEqual(buildField([[3, 8]]));
  });
});
