import { resolveCompassView } from '@nordet/core/compass/compassView';
import { describe, expect, it } from 'vitest';

import { buildEnvelope } from '../../builders/envelope';
import { buildStormCell, getPointWestOfOttawa } from '../../builders/hazards';
import { OTTAWA } from '../../builders/points';
import { TEST_NOW_MS } from '../../support/fakeClock';

function resolveView(envelope) {
  return resolveCompassView({ ...envelope, isRevalidating: false }, OTTAWA, TEST_NOW_MS);
}

describe('resolveCompassView', () => {
  it('lists the cells within 150 km, nearest first', () => {
    const cells = [149, 151, 20].map((distanceKm) =>
      buildStormCell({ ...getPointWestOfOttawa(distanceKm), id: `${distanceKm}` }),
    );

    expect(resolveView(buildEnvelope(cells)).cells?.map(({ item }) => item.id)).toEqual([
      '20',
      '149',
    ]);
  });

  it('confirms that there is no storm from a fresh feed', () => {
    expect(resolveView(buildEnvelope([]))).toMatchObject({ status: 'fresh', cells: [] });
  });

  it('is unavailable when an empty list is stale', () => {
    expect(resolveView(buildEnvelope([], { status: 'stale' })).status).toBe('unavailable');
  });

  it('is unavailable when every cell is too old to show', () => {
    const envelope = buildEnvelope([buildStormCell({ time: '2027-07-13T20:00:00Z' })]);

    expect(resolveView(envelope).status).toBe('unavailable');
  });
});
