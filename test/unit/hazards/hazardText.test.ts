import { getCompassPoint, locateItem } from '@nordet/core/geo/bearing';
import { expect, it } from 'vitest';

import { formatFireSize, formatPosition } from '../../../ui/hazards/hazardText';
import { getPointWestOfOttawa } from '../../builders/hazards';
import { OTTAWA } from '../../builders/points';

it.each([
  [22, 'N'],
  [23, 'NE'],
  [270, 'W'],
  [359, 'N'],
])('names a bearing of %i° as %s', (bearingDeg, expected) => {
  expect(getCompassPoint(bearingDeg)).toBe(expected);
});

it.each([
  ['en', '42\u00a0km west'],
  ['fr', '42\u00a0km à l’ouest'],
] as const)('formats a position in %s as "%s"', (locale, expected) => {
  expect(formatPosition(locateItem(getPointWestOfOttawa(42), OTTAWA), locale)).toBe(expected);
});

it.each([
  [null, '–'],
  [0.009, 'Under 0.1\u00a0ha'],
  [2.46, '2.5\u00a0ha'],
  [12500.4, '12,500\u00a0ha'],
])('formats a fire of %s hectares as "%s"', (hectares, expected) => {
  expect(formatFireSize(hectares, 'en')).toBe(expected);
});
