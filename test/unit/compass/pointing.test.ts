import { findPointedCell, getRelativeSide } from '@nordet/core/compass/pointing';
import { describe, expect, it } from 'vitest';

import { buildStormCell } from '../../builders/hazards';

describe('pointing', () => {
  const cell = { item: buildStormCell(), distanceKm: 40, bearingDeg: 355 };

  it('finds a cell across north', () => {
    expect(findPointedCell([cell], 5, null)).toBe(cell);
  });

  it('misses a cell 18° away', () => {
    expect(findPointedCell([cell], 13, null)).toBeNull();
  });

  it('keeps the previous cell 18° away', () => {
    expect(findPointedCell([cell], 13, cell.item.id)).toBe(cell);
  });

  it.each([
    [300, 'left'],
    [80, 'right'],
    [200, 'behind'],
  ])('places bearingDeg=%i on the side "%s" when facing north', (bearingDeg, expectedSide) => {
    expect(getRelativeSide(0, bearingDeg)).toBe(expectedSide);
  });
});
