import { formatWind } from '@nordet/core/weather/windFormat';
import { describe, expect, it } from 'vitest';

describe('formatWind', () => {
  it('writes west as O in French', () => {
    expect(formatWind({ direction: 'WSW', speedKmh: 22, gustKmh: null }, 'fr')).toBe('OSO\u00a022');
  });

  it('omits a variable direction', () => {
    expect(formatWind({ direction: 'VR', speedKmh: 5, gustKmh: null }, 'en')).toBe('5');
  });
});
