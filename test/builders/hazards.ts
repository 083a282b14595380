import { getDestination } from '@nordet/core/geo/bearing';
import type { LightningCell } from '@nordet/core/lightning/lightningCell';
import type { StormCell } from '@nordet/core/storms/stormCell';
import type { Wildfire } from '@nordet/core/wildfires/wildfire';

import { TEST_NOW } from '../support/fakeClock';
import { OTTAWA } from './points';

export function getPointWestOfOttawa(distanceKm: number) {
  return getDestination(OTTAWA, distanceKm, 270);
}

/** Builds a cell 37 km west of Ottawa, whose edge is 32 minutes away. */
export function buildStormCell(overrides: Partial<StormCell> = {}): StormCell {
  return {
    ...getPointWestOfOttawa(37),
    id: 'cell-1',
    intensity: 3,
    peakRateMmPerHour: 64,
    radiusKm: 5,
    motionDeg: 90,
    speedKmh: 60,
    track: [{ ...getPointWestOfOttawa(43), time: '2027-07-13T20:36:00Z' }],
    time: TEST_NOW,
    estimate: true,
    ...overrides,
  };
}

export function buildLightningCell(overrides: Partial<LightningCell> = {}): LightningCell {
  return { ...getPointWestOfOttawa(25), time: '2027-07-13T20:30:00Z', ...overrides };
}

export function buildWildfire(overrides: Partial<Wildfire> = {}): Wildfire {
  return {
    ...getPointWestOfOttawa(80),
    id: 'fire-1',
    hectares: 1250,
    stage: 'out-of-control',
    agencyCode: 'ON',
    source: 'ciffc',
    updatedAt: '2027-07-13T18:00:00Z',
    ...overrides,
  };
}
