import AsyncStorage from '@react-native-async-storage/async-storage';

import { fakeTokenStore } from '../../../dev/fakes/fakeTokenStore';
import { loadAccountStore } from '../../../state/account/accountStore';
import { buildAccount } from '../../builders/account';

const SESSION = { token: 'token', account: buildAccount(), pendingChanges: {} };

beforeEach(() => AsyncStorage.clear());

async function createSignedInStore() {
  const store = await loadAccountStore(fakeTokenStore);
  await store.getState().startSession(SESSION);
  return store;
}

it('starts signed out when the keychain cannot be read', async () => {
  const loadTokens = jest.fn().mockRejectedValue(new Error('Keystore failure'));

  const store = await loadAccountStore({ ...fakeTokenStore, loadTokens });

  expect(store.getState().session).toBeNull();
});

it('signs out a token that outlived an uninstall', async () => {
  await fakeTokenStore.saveTokens({ token: 'token', signedOutTokens: [] });

  const store = await loadAccountStore(fakeTokenStore);

  expect(store.getState()).toMatchObject({ session: null, signedOutTokens: ['token'] });
});

it('keeps a change made during a sync pending', async () => {
  const { getState } = await createSignedInStore();
  await getState().addPendingChanges({ locale: 'fr' });

  await getState().confirmSync(SESSION, SESSION.account);

  expect(getState().session?.pendingChanges).toEqual({ locale: 'fr' });
});

it('ignores a sync that finishes after the sign-out', async () => {
  const { getState } = await createSignedInStore();
  await getState().endSession('sign-out');

  await getState().confirmSync(SESSION, SESSION.account);

  expect(getState().session).toBeNull();
});

it('keeps the session after a 401 for an earlier token', async () => {
  const { getState } = await createSignedInStore();

  getState().handleUnauthorized('earlier-token');

  expect(getState().session).toEqual(SESSION);
});
