import { applyAccountChanges } from '@nordet/core/account/account';
import type { SavedPlace } from '@nordet/core/places/savedPlace';

import { fakeTokenStore } from '../../../dev/fakes/fakeTokenStore';
import { saveStoredAccount } from '../../../services/account/accountStorage';
import { buildAccount } from '../../builders/account';
import type { StubApi } from './stubApi';

export const TEST_TOKEN = 'test-token';

/** Answers the account routes of `api` from the returned state, which their writes change. */
export function installAccountRoutes(
  api: StubApi,
  account = buildAccount(),
  places: SavedPlace[] = [],
) {
  const server = { account, places };
  api.setBody('/auth/code', '');
  api.setBody('/auth/sign-out', '');
  api.setBody('/analytics/events', '');
  api.setBody('/auth/verify', { token: TEST_TOKEN, user: account.user });
  api.setHandler('/account', ({ data = '{}' }) => {
    server.account = applyAccountChanges(server.account, JSON.parse(data));
    return { body: server.account };
  });
  api.setHandler('/quiet-hours', ({ data }) => {
    server.account = { ...server.account, quietHours: JSON.parse(data) };
    return { body: server.account.quietHours };
  });
  api.setHandler('/morning-brief', ({ data }) => {
    server.account = { ...server.account, morningBrief: JSON.parse(data) };
    return { body: server.account.morningBrief };
  });
  api.setHandler('/places', ({ data }) => {
    server.places = data ? JSON.parse(data).places : server.places;
    return { body: { revision: 0, places: server.places } };
  });
  return server;
}

/** As `installAccountRoutes`, and the next `renderApp` starts signed in. */
export async function installSession(
  api: StubApi,
  account = buildAccount(),
  places: SavedPlace[] = [],
) {
  await fakeTokenStore.saveTokens({ token: TEST_TOKEN, signedOutTokens: [] });
  await saveStoredAccount({ account, pendingChanges: {} });
  return installAccountRoutes(api, account, places);
}
