import { roundCoordinates } from '@nordet/core/geo/coordinates';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createAreaIndex } from '../../../server/warnings/areaIndex';
import { buildSquare } from '../../builders/warning';

const CELL = { lat: 45.42, lon: -75.7 };

it('finds a polygon that contains the whole cell', () => {
  expect(createAreaIndex([buildSquare(CELL)]).searchCell(CELL)).toEqual([0]);
});

it('does not find a polygon in the next cell', () => {
  const polygon = buildSquare({ lat: 45.43, lon: -75.7 }, 0.004);

  expect(createAreaIndex([polygon]).searchCell(CELL)).toEqual([]);
});

it('does not find a polygon whose hole contains the cell', () => {
  const polygon = buildSquare(CELL);
  polygon.coordinates[0].push(buildSquare(CELL, 0.1).coordinates[0][0]);

  expect(createAreaIndex([polygon]).searchCell(CELL)).toEqual([]);
});

it('finds any polygon around a precise position from the rounded position', () => {
  const pointArbitrary = fc.record({
    lat: fc.double({ min: 42, max: 70, noNaN: true }),
    lon: fc.double({ min: -140, max: -53, noNaN: true }),
  });
  const property = fc.property(pointArbitrary, (point) => {
    const index = createAreaIndex([buildSquare(point, 0.0001)]);

    expect(index.searchCell(roundCoordinates(point))).toEqual([0]);
  });

  fc.assert(property, { seed: 1 });
});
