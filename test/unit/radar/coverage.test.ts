import { describe, expect, it } from 'vitest';

import { deriveCoveragePolarity, PAINTED_CODE } from '../../../server/radar/ingestion/coverage';
import { encodeRate } from '../../../server/radar/raster/pixelCodes';

describe('deriveCoveragePolarity', () => {
  it.each([
    { paintedCount: 95, echoCount: 100, polarity: 'paints-covered' },
    { paintedCount: 5, echoCount: 100, polarity: 'paints-uncovered' },
    { paintedCount: 55, echoCount: 100, polarity: null },
    { paintedCount: 3, echoCount: 3, polarity: null },
  ])(
    'returns $polarity when $paintedCount of $echoCount echo pixels are painted',
    ({ paintedCount, echoCount, polarity }) => {
      const rates = new Uint8Array(echoCount).fill(encodeRate(1));
      const mask = new Uint8Array(echoCount).fill(PAINTED_CODE, 0, paintedCount);

      expect(deriveCoveragePolarity(mask, rates)).toBe(polarity);
    },
  );
});
