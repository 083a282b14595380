import { AxiosError } from 'axios';
import { fireEvent, screen } from 'expo-router/testing-library';

import { saveStoredAccount } from '../../../services/account/accountStorage';
import { buildAccount } from '../../builders/account';
import { BAKER_LAKE } from '../../builders/points';
import { buildSavedPlace, COTTAGE, HOME, WORK } from '../../builders/savedPlace';
import { filterGestureLogs } from '../support/gestureLogs';
import { advanceTime, renderApp, setAppState } from '../support/renderApp';
import { installAccountRoutes, installSession, TEST_TOKEN } from '../support/stubAccount';
import { installStubApi, type StubApi } from '../support/stubApi';

const FOUR_PLACES = [
  HOME,
  WORK,
  COTTAGE,
  buildSavedPlace({ ...BAKER_LAKE, name: 'Camp', sortOrder: 3 }),
];

beforeAll(filterGestureLogs);

async function renderSignedIn(url: string, account = buildAccount(), places = [HOME]) {
  const api = installStubApi();
  const server = await installSession(api, account, places);
  const app = await renderApp(url, { api });
  await advanceTime(1);
  return { ...app, server };
}

async function pressElement(element: Parameters<typeof fireEvent.press>[0]) {
  fireEvent.press(element);
  await advanceTime(1);
}

async function relaunchApp(unmountApp: () => void) {
  unmountApp();
  const api = installStubApi();
  const server = installAccountRoutes(api);
  await renderApp('/account', { api });
  await advanceTime(1);
  return { api, server };
}

function listRequests({ requests }: StubApi, path: string) {
  return requests.filter(({ url }) => url === path);
}

it('tracks nothing without consent', async () => {
  const { api } = await renderSignedIn('/account');

  expect(listRequests(api, '/analytics/events')).toEqual([]);
});

it('tracks a screen with consent', async () => {
  const { api } = await renderSignedIn('/account', buildAccount({ analyticsConsent: true }));

  expect(JSON.parse(listRequests(api, '/analytics/events').at(-1)?.data)).toEqual({
    events: [{ name: 'screen_viewed', properties: { screen: 'account' } }],
  });
});

it('sends no token with a weather request', async () => {
  const { api } = await renderSignedIn('/places');

  expect(listRequests(api, '/weather').map(({ headers }) => headers.has('Authorization'))).toEqual([
    false,
  ]);
});

it('sends an unsent change at the next launch', async () => {
  const { api, unmountApp } = await renderSignedIn('/account');
  api.failPath('/account');
  await pressElement(screen.getByRole('switch'));

  const { server } = await relaunchApp(unmountApp);

  expect(server.account.user.analyticsConsent).toBe(true);
});

it('syncs a failed change when the user retries', async () => {
  const { api } = await renderSignedIn('/account');
  api.failPath('/account');
  await pressElement(screen.getByRole('switch'));
  const server = installAccountRoutes(api);

  await pressElement(screen.getByText('Try syncing again'));

  expect(server.account.user.analyticsConsent).toBe(true);
});

it('keeps the places and offers a retry after a timeout of 10 s', async () => {
  const { api, database, unmountApp } = await renderSignedIn('/places');
  unmountApp();
  api.setHandler('/places', async ({ timeout }) => {
    await new Promise((resolve) => setTimeout(resolve, timeout));
    throw new AxiosError('Stub timeout', AxiosError.ECONNABORTED);
  });
  await renderApp('/places', { api, database });

  await advanceTime(10_001);

  expect(screen.getByText('Try syncing again')).toBeOnTheScreen();
  expect(screen.getByLabelText('Edit Home')).toBeOnTheScreen();
});

it('says that notifications are off after a 401', async () => {
  const { api } = await renderSignedIn('/account');
  api.setHandler('/account', () => ({ status: 401 }));

  await pressElement(screen.getByRole('switch'));

  expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
});

it('keeps the account when a captive portal answers the deletion', async () => {
  const { api } = await renderSignedIn('/account');
  api.setBody('/account', '<html>Hotel Wi-Fi</html>');
  await pressElement(screen.getByText('Delete account'));

  await pressElement(screen.getByText('Delete my account'));

  expect(screen.getByText(/Your account wasn’t deleted/)).toBeOnTheScreen();
});

it('ends at the next launch a session that was signed out offline', async () => {
  const firstLaunch = await renderSignedIn('/account');
  firstLaunch.api.failPath('/auth/sign-out');
  await pressElement(screen.getByText('Sign out'));

  const { api } = await relaunchApp(firstLaunch.unmountApp);

  expect(listRequests(api, '/auth/sign-out').map(({ headers }) => headers.Authorization)).toEqual([
    `Bearer ${TEST_TOKEN}`,
  ]);
});

it('sends a new interest profile', async () => {
  const { server } = await renderSignedIn('/interests');

  await pressElement(screen.getByText('Cyclist'));

  expect(server.account.user.interestProfile).toBe('cyclists');
});

it('moves quiet hours to the time zone of the phone', async () => {
  const quietHours = { enabled: true, start: '23:00', end: '06:00', timezone: 'America/Vancouver' };

  const { server } = await renderSignedIn('/account', buildAccount({}, { quietHours }));

  expect(server.account.quietHours).toEqual({ ...quietHours, timezone: 'America/Toronto' });
});

it('keeps the change of another phone to a different field of quiet hours', async () => {
  const quietHours = { enabled: true, start: '23:00', end: '06:00', timezone: 'America/Toronto' };
  const api = installStubApi();
  const server = await installSession(api, buildAccount({}, { quietHours }));
  await saveStoredAccount({
    account: buildAccount(),
    pendingChanges: { quietHours: { end: '08:00', timezone: 'America/Toronto' } },
  });

  await renderApp('/account', { api });
  await advanceTime(1);

  expect(server.account.quietHours).toEqual({ ...quietHours, end: '08:00' });
});

it('restores with Undo a place past the limit', async () => {
  const { server } = await renderSignedIn('/places', buildAccount(), FOUR_PLACES);
  await pressElement(screen.getByLabelText('Edit Camp'));
  await pressElement(screen.getByText('Delete place'));

  await pressElement(screen.getByText('Undo'));

  expect(server.places.map(({ name }) => name)).toEqual(['Home', 'Work', 'Cottage', 'Camp']);
});

it.each([
  { tier: 'free', expectedCount: 1 },
  { tier: 'pro', expectedCount: 0 },
] as const)(
  'marks $expectedCount of four places read-only for tier $tier',
  async ({ tier, expectedCount }) => {
    await renderSignedIn('/places', buildAccount({ tier }), FOUR_PLACES);

    expect(screen.queryAllByText('Read-only')).toHaveLength(expectedCount);
  },
);

it('keeps another phone’s rename when the untouched edit sheet closes', async () => {
  const { api } = await renderSignedIn('/places');
  await pressElement(await screen.findByRole('button', { name: 'Edit Home' }));
  api.setBody('/places', { revision: 9, places: [{ ...HOME, name: 'Maison' }] });
  await setAppState('background');
  await setAppState('active');
  await advanceTime(1);
  api.failPath('/places');

  await pressElement(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByRole('button', { name: 'Edit Maison' })).toBeOnTheScreen();
});
