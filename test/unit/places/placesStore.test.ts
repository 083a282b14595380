import { expect, it } from 'vitest';

import { migrateDatabase } from '../../../services/storage/migrations';
import { loadPlaces } from '../../../services/storage/placeStorage';
import { loadPlacesStore } from '../../../state/places/placesStore';
import { BAKER_LAKE, SEATTLE } from '../../builders/points';
import { buildSavedPlace, COTTAGE, HOME, WORK } from '../../builders/savedPlace';
import { createMemoryDatabase } from '../../support/memoryDatabase';
import { createPlacesDatabase, rejectWrites } from '../../support/placesDatabase';

async function createTestStore(places = [HOME, WORK]) {
  const database = await createPlacesDatabase(places);
  const store = await loadPlacesStore(database);
  return {
    database,
    editPlaces: store.getState().editPlaces,
    getPlaces: () => store.getState().places,
  };
}

it('stores a new order', async () => {
  const { database, editPlaces } = await createTestStore();

  await editPlaces({ type: 'move', id: WORK.id, index: 0 });

  expect(await loadPlaces(database)).toMatchObject([{ name: 'Work' }, { name: 'Home' }]);
});

it('stores a deletion', async () => {
  const { database, editPlaces } = await createTestStore();

  await editPlaces({ type: 'remove', id: WORK.id });

  expect(await loadPlaces(database)).toEqual([HOME]);
});

it('stores quotes and SQL in a name as text', async () => {
  const { database, editPlaces } = await createTestStore([HOME]);
  const name = `L'Île "A"); DROP TABLE saved_places; --`;

  await editPlaces({ type: 'update', id: HOME.id, changes: { name } });

  expect(await loadPlaces(database)).toMatchObject([{ name }]);
});

it.each([
  ['duplicate', buildSavedPlace({ name: 'Home again' })],
  ['outside-canada', buildSavedPlace(SEATTLE)],
])('rejects a new place as %s', async (expectedResult, place) => {
  const { editPlaces } = await createTestStore();

  expect(await editPlaces({ type: 'add', place })).toBe(expectedResult);
});

it('enforces the limit across concurrent additions', async () => {
  const { editPlaces } = await createTestStore();

  const results = await Promise.all([
    editPlaces({ type: 'add', place: COTTAGE }),
    editPlaces({ type: 'add', place: buildSavedPlace(BAKER_LAKE) }),
  ]);

  expect(results).toEqual(['saved', 'limit-reached']);
});

it('refuses to rename a place past the limit', async () => {
  const fourthPlace = buildSavedPlace({ ...BAKER_LAKE, sortOrder: 3 });
  const { editPlaces } = await createTestStore([HOME, WORK, COTTAGE, fourthPlace]);

  const result = await editPlaces({
    type: 'update',
    id: fourthPlace.id,
    changes: { name: 'Camp' },
  });

  expect(result).toBe('read-only');
});

it('loads a pending edit with only its changed fields', async () => {
  const database = await createPlacesDatabase([HOME]);
  const { editPlaces, updateList } = (await loadPlacesStore(database)).getState();
  await updateList(({ places }) => ({ places, userId: 'user', pendingEdits: [] }));
  const edit = { type: 'update', id: HOME.id, changes: { name: 'House' } } as const;

  await editPlaces(edit);

  expect((await loadPlacesStore(database)).getState().pendingEdits).toEqual([edit]);
});

it('keeps the list when a write fails', async () => {
  const { database, editPlaces, getPlaces } = await createTestStore();
  await rejectWrites(database);

  const result = await editPlaces({ type: 'remove', id: HOME.id });

  expect(result).toBe('storage-failed');
  expect(getPlaces()).toEqual([HOME, WORK]);
});

it.each(['{"id":', '{"name":"No position"}', 'null'])(
  'loads the places beside the corrupt row %s',
  async (body) => {
    const database = await createPlacesDatabase([HOME, WORK, COTTAGE]);
    await database.runAsync('UPDATE saved_places SET body = ? WHERE id = ?', [body, WORK.id]);

    expect(await loadPlaces(database)).toEqual([HOME, COTTAGE]);
  },
);

it('loads every field of a version 2 database', async () => {
  const storedPlace = {
    id: '7c9e6679-7425-40de-944b-e07fc1f90ae7',
    userId: null,
    name: 'Chalet',
    communityCode: null,
    lat: 46.1185,
    lon: -74.5962,
    sortOrder: 0,
    interests: ['frost'],
    dropOffTime: '07:45',
    notify: false,
    createdAt: '2027-01-08T14:00:00Z',
  };
  const database = createMemoryDatabase();
  await database.execAsync(`
    CREATE TABLE cached_responses (key TEXT PRIMARY KEY, body TEXT NOT NULL);
    CREATE TABLE saved_places (id TEXT PRIMARY KEY, body TEXT NOT NULL);
    INSERT INTO saved_places VALUES ('${storedPlace.id}', '${JSON.stringify(storedPlace)}');
    PRAGMA user_version = 2`);

  await migrateDatabase(database);

  expect(await loadPlaces(database)).toMatchObject([storedPlace]);
});
