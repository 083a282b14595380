import { hasConditionTrait, isFreezingPrecipitation } from '@nordet/core/weather/conditionCode';
import { describe, expect, it } from 'vitest';

import { getConditionLayers } from '../../../ui/forecast/icons/conditionLayers';

const UNASSIGNED_CODES = ['20', '21', '29'];
const PROVIDER_CODES = Array.from({ length: 49 }, (_, code) =>
  String(code).padStart(2, '0'),
).filter((code) => !UNASSIGNED_CODES.includes(code));

function hasLayerColor(code: string, color: string) {
  return getConditionLayers(code).some((layer) => layer.color === color);
}

describe('getConditionLayers', () => {
  it('draws every provider code', () => {
    expect(PROVIDER_CODES.filter((code) => getConditionLayers(code).length === 0)).toEqual([]);
  });

  it.each([null, '29', '99'])('draws nothing for code %s', (code) => {
    expect(getConditionLayers(code)).toEqual([]);
  });

  it('draws snowflakes for every snow code', () => {
    const snowCodes = PROVIDER_CODES.filter((code) => hasConditionTrait(code, 'snow'));

    expect(snowCodes.filter((code) => hasLayerColor(code, 'snow'))).toEqual([
      '07',
      '08',
      '15',
      '16',
      '17',
      '18',
      '37',
      '38',
    ]);
  });

  it('draws the moon for exactly the night codes', () => {
    expect(PROVIDER_CODES.filter((code) => hasLayerColor(code, 'moon'))).toEqual(
      PROVIDER_CODES.filter((code) => code.startsWith('3')),
    );
  });
});

describe('isFreezingPrecipitation', () => {
  it.each([
    ['14', 'Freezing rain', true],
    ['28', 'Periods of freezing drizzle', true],
    ['28', 'Drizzle', false],
  ])('for code %s and "%s" is %s', (conditionCode, summaryEn, expected) => {
    expect(isFreezingPrecipitation({ conditionCode, summaryEn })).toBe(expected);
  });
});
