import { expect, it, vi } from 'vitest';

import { deleteAccount } from '../../../server/account/accountDeletion';
import { listPlaces } from '../../../server/places/placeRepository';
import { buildSavedPlace, COTTAGE, HOME, WORK } from '../../builders/savedPlace';
import { signInUser } from '../../support/signInUser';
import { createTestServer } from '../../support/testServer';
import { createSyncedPhone, LOST_RESPONSE_ERROR } from './testPhone';

vi.mock('../../../server/places/placeRepository', { spy: true });

async function createAccountWithHome() {
  const server = await createTestServer();
  const account = await signInUser(server);
  return { server, account, phone: await createSyncedPhone(server, account, [HOME]) };
}

it('merges local places after those of the account, without duplicates', async () => {
  const { server, account } = await createAccountWithHome();

  const newPhone = await createSyncedPhone(server, account, [
    WORK,
    buildSavedPlace({ name: 'Also home' }),
  ]);

  expect(newPhone.getNames()).toEqual(['Home', 'Work']);
});

it('reapplies its edits after another phone writes first', async () => {
  const { server, account, phone } = await createAccountWithHome();
  await phone.editPlaces({ type: 'add', place: COTTAGE });
  const onBeforeUpload = vi
    .fn()
    .mockImplementationOnce(() => createSyncedPhone(server, account, [WORK]));

  await phone.syncPlaces(account, { onBeforeUpload });

  expect(phone.getNames()).toEqual(['Home', 'Work', 'Cottage']);
});

it('keeps an edit made during an upload', async () => {
  const { account, phone } = await createAccountWithHome();
  await phone.editPlaces({ type: 'add', place: WORK });
  await phone.syncPlaces(account, {
    onAfterUpload: () => phone.editPlaces({ type: 'add', place: COTTAGE }),
  });

  await phone.syncPlaces(account);

  expect(phone.getNames()).toEqual(['Home', 'Work', 'Cottage']);
});

it('deletes a place whose upload was never confirmed', async () => {
  const { account, phone } = await createAccountWithHome();
  await phone.editPlaces({ type: 'add', place: WORK });
  await expect(
    phone.syncPlaces(account, { onAfterUpload: () => Promise.reject(LOST_RESPONSE_ERROR) }),
  ).rejects.toThrow();

  await phone.editPlaces({ type: 'remove', id: WORK.id });
  await phone.syncPlaces(account);

  expect(phone.getNames()).toEqual(['Home']);
});

it('gives a second account its own copy of the places', async () => {
  const { server, phone } = await createAccountWithHome();
  const secondAccount = await signInUser(server);

  await phone.syncPlaces(secondAccount);

  expect(phone.getPlaces()).toMatchObject([{ name: 'Home', userId: secondAccount.user.id }]);
});

it('keeps the places when the account is deleted during a download', async () => {
  const { server, account, phone } = await createAccountWithHome();
  vi.mocked(listPlaces).mockImplementationOnce(async (database, userId) => {
    await deleteAccount(server.context, account.user.email);
    return listPlaces(database, userId);
  });

  await expect(phone.syncPlaces(account)).rejects.toMatchObject({ statusCode: 401 });

  expect(phone.getNames()).toEqual(['Home']);
});
