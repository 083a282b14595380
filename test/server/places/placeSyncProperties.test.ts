import fc from 'fast-check';
import { expect, it } from 'vitest';

import { OTTAWA } from '../../builders/points';
import { buildSavedPlace } from '../../builders/savedPlace';
import { signInUser } from '../../support/signInUser';
import { createTestServer, type TestServer } from '../../support/testServer';
import { createSyncedPhone, LOST_RESPONSE_ERROR } from './testPhone';

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'add',
    'add',
    'remove',
    'rename',
    'move',
    'sync',
    'sync-both',
    'lose-response',
    'restart',
  ),
  phoneIndex: fc.nat(1),
  placeIndex: fc.nat(9),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Runs `steps` on two phones of a new Pro account, then syncs both. */
async function runSteps(server: TestServer, steps: Step[]) {
  const account = await signInUser(server, { proExpiresAt: '2099-01-01T00:00:00Z' });
  const phones = [
    await createSyncedPhone(server, account),
    await createSyncedPhone(server, account),
  ];
  /** For each place that no phone has deleted, the last name that each phone gave it. */
  const namesById = new Map<string, Record<number, string>>();

  for (const [stepIndex, { action, phoneIndex, placeIndex }] of steps.entries()) {
    const phone = phones[phoneIndex];
    const id = phone.getPlaces().at(placeIndex % phone.getPlaces().length)?.id ?? 'none';
    const name = `Name ${stepIndex}`;
    switch (action) {
      case 'add': {
        const place = buildSavedPlace({ name, lat: OTTAWA.lat + stepIndex / 10 });
        if ((await phone.editPlaces({ type: 'add', place })) === 'saved') {
          namesById.set(place.id, { [phoneIndex]: name });
        }
        break;
      }
      case 'remove':
        await phone.editPlaces({ type: 'remove', id });
        namesById.delete(id);
        break;
      case 'rename':
        await phone.editPlaces({ type: 'update', id, changes: { name } });
        Object.assign(namesById.get(id) ?? {}, { [phoneIndex]: name });
        break;
      case 'move':
        await phone.editPlaces({ type: 'move', id, index: 0 });
        break;
      case 'sync':
        await phone.syncPlaces(account);
        break;
      case 'sync-both':
        await Promise.all(phones.map(({ syncPlaces }) => syncPlaces(account)));
        break;
      case 'lose-response':
        await phone
          .syncPlaces(account, { onAfterUpload: () => Promise.reject(LOST_RESPONSE_ERROR) })
          .catch((error) => expect(error).toBe(LOST_RESPONSE_ERROR));
        break;
      case 'restart':
        await phone.restartApp();
    }
  }
  for (const phone of [...phones, phones[0]]) {
    await phone.syncPlaces(account);
  }
  return { phones, namesById };
}

it('converges on every undeleted place after any sequence of edits and failures', async () => {
  const server = await createTestServer();

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 12, maxLength: 24 }),
    async (steps) => {
      const { phones, namesById } = await runSteps(server, steps);

      const places = phones[0].getPlaces();
      expect(phones[1].getPlaces()).toEqual(places);
      expect(Object.fromEntries(places.map(({ id, name }) => [id, name]))).toEqual(
        Object.fromEntries(
          [...namesById].map(([id, names]) => [id, expect.toBeOneOf(Object.values(names))]),
        ),
      );
    },
  );

  await fc.assert(property, { seed: 2027, numRuns: 30 });
});
