import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';

import { loadSettings } from '../../../services/storage/settingsStorage';
import { advanceTime, renderApp } from '../support/renderApp';
import { installStubApi } from '../support/stubApi';

it('applies a language at once', async () => {
  await renderApp('/settings');

  fireEvent.press(await screen.findByText('Language'));
  fireEvent.press(screen.getByText('Français'));

  expect(await screen.findByText('Thème')).toBeOnTheScreen();
});

it('sets the native appearance with the theme', async () => {
  const { services } = await renderApp('/settings');

  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(services.system.setAppearance).toHaveBeenLastCalledWith('dark');
});

it('says so when a setting cannot be stored', async () => {
  await renderApp('/settings');
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('SQLITE_FULL'));

  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(await screen.findByText(/Couldn’t save this setting/)).toBeOnTheScreen();
});

it('loads the other settings when one is corrupt', async () => {
  await AsyncStorage.setItem('settings.theme', '{"da');
  await AsyncStorage.setItem('settings.language', '"fr"');

  expect(await loadSettings()).toMatchObject({ theme: 'system', language: 'fr' });
});

it('stores the chosen interest profile', async () => {
  await renderApp('/interests');

  fireEvent.press(await screen.findByText('Gardener'));
  await advanceTime(0);

  expect(await loadSettings()).toMatchObject({ interestProfile: 'gardeners' });
});

it('shows the state and age of a stale feed', async () => {
  const warnings = { status: 'stale', fetchedAt: '2027-07-13T20:12:00Z', ageSeconds: 1800 };
  const api = installStubApi();
  api.setHandler('/health', () => ({
    status: 503,
    body: { status: 'degraded', database: 'ok', feeds: { warnings } },
  }));

  await renderApp('/sources', { api });

  expect(await screen.findByText(/Updated 30\smin ago/)).toBeOnTheScreen();
  expect(screen.getByText('Stale')).toBeOnTheScreen();
});

it('keeps the attributions when the server is unreachable', async () => {
  await renderApp('/sources');

  await screen.findByText('Can’t reach Nordet’s server');
  expect(screen.getByText('Data Source: Environment and Climate Change Canada')).toBeOnTheScreen();
});

it('explains an unknown link', async () => {
  await renderApp('/missing');

  expect(await screen.findByText('This page doesn’t exist')).toBeOnTheScreen();
});

it.each([
  ['/about', 'Nordet does not replace official emergency alerting.'],
  ['/privacy', 'Your data is never sold.'],
])('states on %s: "%s"', async (path, statement) => {
  await renderApp(path);

  expect(await screen.findByText(statement)).toBeOnTheScreen();
});
