import {
  findNearbyLightning,
  findStormLightningTime,
  getLightningOpacity,
  selectRecentLightning,
} from '@nordet/core/lightning/nearbyLightning';
import { expect, it } from 'vitest';

import { buildLightningCell, buildStormCell, getPointWestOfOttawa } from '../../builders/hazards';
import { OTTAWA } from '../../builders/points';
import { TEST_NOW_MS } from '../../support/fakeClock';

it('finds the nearest lightning within 30 km', () => {
  const cells = [29, 12].map((distanceKm) => buildLightningCell(getPointWestOfOttawa(distanceKm)));

  expect(findNearbyLightning(cells, OTTAWA)?.distanceKm).toBeCloseTo(12);
});

it('ignores lightning beyond 30 km', () => {
  expect(findNearbyLightning([buildLightningCell(getPointWestOfOttawa(31))], OTTAWA)).toBeNull();
});

it('drops stale lightning', () => {
  const cell = buildLightningCell({ time: '2027-07-13T20:00:00Z' });

  expect(selectRecentLightning([cell], TEST_NOW_MS)).toEqual([]);
});

it('fades older lightning', () => {
  const newerOpacity = getLightningOpacity('2027-07-13T20:30:00Z', TEST_NOW_MS);

  expect(getLightningOpacity('2027-07-13T20:10:00Z', TEST_NOW_MS)).toBeLessThan(newerOpacity);
});

it('gives a storm the time of its own newest lightning', () => {
  const cells = [
    buildLightningCell({ time: '2027-07-13T20:20:00Z' }),
    buildLightningCell({ time: '2027-07-13T20:10:00Z' }),
    buildLightningCell({ time: '2027-07-13T20:30:00Z', ...getPointWestOfOttawa(120) }),
  ];

  expect(findStormLightningTime(cells, buildStormCell())).toBe('2027-07-13T20:20:00Z');
});
