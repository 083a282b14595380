import { applyPlaceEdit, type PlaceEdit } from '@nordet/core/places/placeEdit';
import { expect, it } from 'vitest';

import { COTTAGE, HOME, WORK } from '../../builders/savedPlace';

const CASES: [string, PlaceEdit, string[]][] = [
  ['appends a place', { type: 'add', place: COTTAGE }, ['Home', 'Work', 'Cottage']],
  ['inserts a place', { type: 'add', place: COTTAGE, index: 1 }, ['Home', 'Cottage', 'Work']],
  ['removes a place', { type: 'remove', id: HOME.id }, ['Work']],
  ['moves a place', { type: 'move', id: HOME.id, index: 1 }, ['Work', 'Home']],
  ['moves a place past the end', { type: 'move', id: HOME.id, index: 9 }, ['Work', 'Home']],
  ['renames a place', { type: 'update', id: WORK.id, changes: { name: 'Lab' } }, ['Home', 'Lab']],
];

it.each(CASES)('%s', (_, edit, expectedNames) => {
  const places = applyPlaceEdit([HOME, WORK], edit);

  expect(places.map(({ name }) => name)).toEqual(expectedNames);
});

it.each(CASES)('%s idempotently', (_, edit) => {
  const places = applyPlaceEdit([HOME, WORK], edit);

  expect(applyPlaceEdit(places, edit)).toEqual(places);
});

it('renumbers sortOrder from 0', () => {
  const places = applyPlaceEdit([HOME, WORK, COTTAGE], { type: 'remove', id: HOME.id });

  expect(places.map(({ sortOrder }) => sortOrder)).toEqual([0, 1]);
});

it.each<PlaceEdit>([
  { type: 'move', id: WORK.id, index: 0 },
  { type: 'update', id: WORK.id, changes: { name: 'Lab' } },
])('ignores the $type edit of a deleted place', (edit) => {
  expect(applyPlaceEdit([HOME], edit)).toEqual([HOME]);
});
