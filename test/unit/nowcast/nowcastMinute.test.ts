import { describe, expect, it } from 'vitest';

import { describeMinute } from '../../../server/nowcast/nowcastMinute';
import { encodeRate, TYPE_CODES } from '../../../server/radar/raster/pixelCodes';

describe('describeMinute', () => {
  it.each([
    [0, 'unknown', 'none'],
    [2, 'rain', 'light'],
    [3, 'rain', 'moderate'],
    [8, 'rain', 'heavy'],
    [0.5, 'snow', 'light'],
    [2, 'snow', 'moderate'],
    [3, 'snow', 'heavy'],
  ] as const)('classifies %s mm/h of %s as %s', (rateMmPerHour, typeName, expected) => {
    const codes = { rateCode: encodeRate(rateMmPerHour), typeCode: TYPE_CODES[typeName] };

    expect(describeMinute(0, codes).intensity).toBe(expected);
  });

  it('does not guess an unknown type', () => {
    const codes = { rateCode: encodeRate(2), typeCode: TYPE_CODES.unknown };

    expect(describeMinute(0, codes).type).toBeNull();
  });
});
