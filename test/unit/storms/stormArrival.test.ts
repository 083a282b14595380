import { estimateArrival } from '@nordet/core/storms/stormArrival';
import { MINUTE_MS } from '@nordet/core/time/durations';
import { expect, it } from 'vitest';

import { buildStormCell, getPointWestOfOttawa } from '../../builders/hazards';
import { OTTAWA } from '../../builders/points';
import { TEST_NOW_MS } from '../../support/fakeClock';

it('times the arrival of the cell’s edge, rounded down', () => {
  const cell = buildStormCell({ ...getPointWestOfOttawa(39), radiusKm: 5, speedKmh: 60 });

  expect(estimateArrival(cell, OTTAWA, TEST_NOW_MS)).toEqual({
    status: 'approaching',
    leadMinutes: 30,
  });
});

it('allows for the age of the radar', () => {
  const arrival = estimateArrival(buildStormCell(), OTTAWA, TEST_NOW_MS + 10 * MINUTE_MS);

  expect(arrival).toEqual({ status: 'approaching', leadMinutes: 20 });
});

it.each([
  ['overhead', 'covers the point', getPointWestOfOttawa(3)],
  ['receding', 'moves away', { motionDeg: 270 }],
  ['passing', 'will miss the point', { motionDeg: 45 }],
  ['distant', 'is over 90 minutes away', getPointWestOfOttawa(140)],
  ['stationary', 'barely moves', { speedKmh: 2 }],
  ['unknown', 'has no motion yet', { motionDeg: null, speedKmh: null }],
  ['outdated', 'is over 20 minutes old', { time: '2027-07-13T20:21:00Z' }],
])('reports "%s" for a cell that %s', (expectedStatus, _description, overrides) => {
  const arrival = estimateArrival(buildStormCell(overrides), OTTAWA, TEST_NOW_MS);

  expect(arrival).toEqual({ status: expectedStatus });
});
