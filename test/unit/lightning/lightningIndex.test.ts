import { getDestination } from '@nordet/core/geo/bearing';
import { describe, expect, it } from 'vitest';

import { createLightningIndex, MAX_CELL_COUNT } from '../../../server/lightning/lightningIndex';
import { OTTAWA } from '../../builders/points';
import { TEST_NOW } from '../../support/fakeClock';

function buildCellNorthOfOttawa(distanceKm: number) {
  return { lat: OTTAWA.lat + distanceKm / 111.2, lon: OTTAWA.lon };
}

describe('findNearbyCells', () => {
  it.each([0, 45, 90, 180, 270])('returns the cells within 300 km at %i°', (bearingDeg) => {
    const cells = [299, 301].map((distanceKm) => getDestination(OTTAWA, distanceKm, bearingDeg));

    const nearbyCells = createLightningIndex([{ time: TEST_NOW, cells }]).findNearbyCells(OTTAWA);

    expect(nearbyCells).toEqual([{ ...cells[0], time: TEST_NOW }]);
  });

  it('drops the farthest cells on a very active day', () => {
    const nearCells = Array.from({ length: MAX_CELL_COUNT }, (_, index) =>
      buildCellNorthOfOttawa(index / 20),
    );
    const cells = [buildCellNorthOfOttawa(250), ...nearCells];

    const nearbyCells = createLightningIndex([{ time: TEST_NOW, cells }]).findNearbyCells(OTTAWA);

    expect(nearbyCells).toMatchObject(nearCells);
  });
});
