import {
  assignToUser,
  buildUpload,
  confirmUpload,
  recordEdit,
} from '@nordet/core/places/placeSync';
import { expect, it } from 'vitest';

import { OTTAWA } from '../../builders/points';
import { buildSavedPlace, COTTAGE, HOME } from '../../builders/savedPlace';

const FULL_LIST = Array.from({ length: 20 }, (_, sortOrder) =>
  buildSavedPlace({ sortOrder, lat: OTTAWA.lat + sortOrder / 10 }),
);

it('queues no edit before the first sign-in', () => {
  const list = recordEdit(
    { places: [], userId: null, pendingEdits: [] },
    { type: 'add', place: HOME },
  );

  expect(list.pendingEdits).toEqual([]);
});

it('displaces no place of a full account', () => {
  const upload = buildUpload(FULL_LIST, [{ type: 'add', place: COTTAGE, index: 0 }], 'free');

  expect(upload.places).toEqual(FULL_LIST);
});

it('keeps a place on the phone while the account is full', () => {
  const local = assignToUser([COTTAGE], 'user', () => COTTAGE.id);

  const { places } = confirmUpload(
    local,
    buildUpload(FULL_LIST, local.pendingEdits, 'free'),
    FULL_LIST,
  );

  expect(places.at(-1)).toMatchObject({ name: 'Cottage', sortOrder: 20 });
});

it('uploads a deferred place once there is room', () => {
  const { places } = buildUpload(
    FULL_LIST,
    [
      { type: 'add', place: COTTAGE },
      { type: 'remove', id: FULL_LIST[0].id },
    ],
    'free',
  );

  expect(places.at(-1)).toMatchObject({ name: 'Cottage', sortOrder: 19 });
});

it('omits an edit to a place that has become read-only', () => {
  const upload = buildUpload(
    FULL_LIST,
    [{ type: 'update', id: FULL_LIST[3].id, changes: { name: 'Renamed' } }],
    'free',
  );

  expect(upload.places).toEqual(FULL_LIST);
});

it('keeps the edits of two phones to different fields', () => {
  const upload = buildUpload(
    [{ ...HOME, notify: false }],
    [{ type: 'update', id: HOME.id, changes: { name: 'Renamed' } }],
    'free',
  );

  expect(upload.places).toMatchObject([{ name: 'Renamed', notify: false }]);
});

it('omits an edit to interests after a lapse', () => {
  const upload = buildUpload(
    [HOME],
    [{ type: 'update', id: HOME.id, changes: { interests: ['frost'] } }],
    'free',
  );

  expect(upload.places).toEqual([HOME]);
});

it('uploads a new place without its interests to a free account', () => {
  const upload = buildUpload(
    [],
    [{ type: 'add', place: { ...HOME, interests: ['frost'] } }],
    'free',
  );

  expect(upload.places).toEqual([HOME]);
});
