import { formatNumber, formatTemperature } from '@nordet/core/locale/numberFormat';
import { expect, it } from 'vitest';

it.each([
  ['en', '1,240.5'],
  ['fr', '1\u00a0240,5'],
] as const)('uses the separators of %s', (locale, expected) => {
  expect(formatNumber(1240.5, locale, 1)).toBe(expected);
});

it.each([
  [-31.4, '−31°'],
  [-0.3, '0°'],
  [null, '–'],
])('formats the temperature %s as %s', (tempC, expected) => {
  expect(formatTemperature(tempC)).toBe(expected);
});
