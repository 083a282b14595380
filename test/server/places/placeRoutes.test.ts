import { randomUUID } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '@nordet/core/time/durations';
import { expect, it } from 'vitest';

import { OTTAWA, SEATTLE } from '../../builders/points';
import { TEST_NOW } from '../../support/fakeClock';
import { signInUser, type SignedInUser } from '../../support/signInUser';
import { createTestServer } from '../../support/testServer';

const TOMORROW = '2027-07-14T20:42:00Z';

function buildPlaces(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    name: `Place ${index}`,
    lat: OTTAWA.lat + index / 10,
    lon: OTTAWA.lon,
  }));
}

async function putPlaces({ api }: SignedInUser, places: unknown[]) {
  const { revision } = (await api.get('/places')).data;
  return api.put('/places', { revision, places });
}

async function listField({ api }: SignedInUser, field: string) {
  const { places } = (await api.get('/places')).data;
  return places.map((place: Record<string, unknown>) => place[field]);
}

it('completes a place that has only an id, a name and coordinates', async () => {
  const phone = await signInUser(await createTestServer());
  const [place] = buildPlaces(1);

  const { data } = await putPlaces(phone, [place]);

  expect(data).toEqual({
    revision: 1,
    places: [
      {
        ...place,
        userId: phone.user.id,
        communityCode: null,
        sortOrder: 0,
        interests: [],
        dropOffTime: '08:00',
        notify: true,
        createdAt: TEST_NOW,
        readOnly: false,
      },
    ],
  });
});

it('converts a createdAt with a UTC offset', async () => {
  const phone = await signInUser(await createTestServer());
  const [place] = buildPlaces(1);

  await putPlaces(phone, [{ ...place, createdAt: '2027-07-01T08:00:00.123-04:00' }]);

  expect(await listField(phone, 'createdAt')).toEqual(['2027-07-01T12:00:00Z']);
});

it('stores each editable field as it was sent', async () => {
  const phone = await signInUser(await createTestServer(), { proExpiresAt: TOMORROW });
  const [place] = buildPlaces(1);
  await putPlaces(phone, [place]);
  const changes = {
    name: `L’Île "d'été" <b>\\ ᐃᖃᓗᐃᑦ 🏡`,
    communityCode: 'on-118',
    interests: ['frost', 'wind'],
    dropOffTime: '07:45',
    notify: false,
  };

  const { data } = await putPlaces(phone, [{ ...place, ...changes }]);

  expect(data.places).toMatchObject([changes]);
});

it('numbers sortOrder by the index in the array', async () => {
  const phone = await signInUser(await createTestServer());

  await putPlaces(
    phone,
    buildPlaces(3).map((place) => ({ ...place, sortOrder: 0 })),
  );

  expect(await listField(phone, 'sortOrder')).toEqual([0, 1, 2]);
});

it('accepts one of two concurrent writes at the same revision', async () => {
  const { api } = await signInUser(await createTestServer());

  const responses = await Promise.all(
    buildPlaces(2).map((place) => api.put('/places', { revision: 0, places: [place] })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('keeps a deleted place deleted when it is sent again', async () => {
  const phone = await signInUser(await createTestServer());
  const [deletedPlace, keptPlace] = buildPlaces(2);
  await putPlaces(phone, [deletedPlace, keptPlace]);
  await putPlaces(phone, [keptPlace]);

  const { data } = await putPlaces(phone, [deletedPlace, keptPlace]);

  expect(data.places).toMatchObject([{ id: keptPlace.id, sortOrder: 0 }]);
});

it('marks the places past the tenth as read-only for Pro', async () => {
  const phone = await signInUser(await createTestServer(), { proExpiresAt: TOMORROW });

  await putPlaces(phone, buildPlaces(20));

  expect((await listField(phone, 'readOnly')).indexOf(true)).toBe(10);
});

it('marks the places past the third as read-only after a lapse', async () => {
  const server = await createTestServer();
  const phone = await signInUser(server, { proExpiresAt: TOMORROW });
  await putPlaces(phone, buildPlaces(4));

  server.clock.advanceTime(DAY_MS);

  expect(await listField(phone, 'readOnly')).toEqual([false, false, false, true]);
});

it('refuses to edit a read-only place', async () => {
  const phone = await signInUser(await createTestServer());
  const places = buildPlaces(4);
  await putPlaces(phone, places);

  const response = await putPlaces(phone, places.with(3, { ...places[3], name: 'Renamed' }));

  expect(response).toMatchObject({ status: 403, data: { error: { code: 'PRO_REQUIRED' } } });
});

it('makes a read-only place editable once the list is trimmed', async () => {
  const phone = await signInUser(await createTestServer());
  const places = buildPlaces(4);
  await putPlaces(phone, places);

  const { data } = await putPlaces(phone, [
    places[1],
    places[2],
    { ...places[3], name: 'Renamed' },
  ]);

  expect(data.places[2]).toMatchObject({ name: 'Renamed', readOnly: false });
});

it('refuses a place outside Canada', async () => {
  const phone = await signInUser(await createTestServer());

  const response = await putPlaces(phone, [{ ...buildPlaces(1)[0], ...SEATTLE }]);

  expect(response).toMatchObject({ status: 422, data: { error: { code: 'OUTSIDE_CANADA' } } });
});

it('refuses the id of a place in another account', async () => {
  const server = await createTestServer();
  const places = buildPlaces(1);
  await putPlaces(await signInUser(server), places);

  const response = await putPlaces(await signInUser(server), places);

  expect(response).toMatchObject({ status: 409, data: { error: { code: 'PLACE_ID_CONFLICT' } } });
});

it('leaves other accounts alone when a list is emptied', async () => {
  const server = await createTestServer();
  const owner = await signInUser(server);
  await putPlaces(owner, buildPlaces(1));

  await putPlaces(await signInUser(server), []);

  expect(await listField(owner, 'name')).toEqual(['Place 0']);
});

it('advances updated_at only for a place that changed', async () => {
  const server = await createTestServer();
  const phone = await signInUser(server);
  const [unchangedPlace, changedPlace] = buildPlaces(2);
  await putPlaces(phone, [unchangedPlace, changedPlace]);
  server.clock.advanceTime(MINUTE_MS);

  await putPlaces(phone, [unchangedPlace, { ...changedPlace, notify: false }]);

  const { rows } = await server.database.query(
    'SELECT id FROM saved_places WHERE updated_at > $1',
    [TEST_NOW],
  );
  expect(rows).toEqual([{ id: changedPlace.id }]);
});

it.each([{ interests: ['frost'] }, { dropOffTime: '07:45' }])(
  'refuses %j from a free user',
  async (changes) => {
    const phone = await signInUser(await createTestServer());
    const [place] = buildPlaces(1);

    const { status, data } = await putPlaces(phone, [{ ...place, ...changes }]);

    expect([status, data.error.code]).toEqual([403, 'PRO_REQUIRED']);
  },
);

it('keeps the interests of a place that is renamed after a lapse', async () => {
  const server = await createTestServer();
  const phone = await signInUser(server, { proExpiresAt: TOMORROW });
  const place = { ...buildPlaces(1)[0], interests: ['frost'] };
  await putPlaces(phone, [place]);
  server.clock.advanceTime(DAY_MS);

  const { data } = await putPlaces(phone, [{ ...place, name: 'Garden' }]);

  expect(data.places).toMatchObject([{ name: 'Garden', interests: ['frost'] }]);
});
