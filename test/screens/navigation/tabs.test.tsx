import { fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '../support/renderApp';

it('opens the screen of a pressed tab', async () => {
  const { getPathname } = await renderApp('/settings');

  fireEvent.press(await screen.findByRole('tab', { name: 'Places' }));

  await screen.findByRole('tab', { name: 'Places', selected: true });
  expect(getPathname()).toBe('/places');
});

it('names the tabs in French on a French phone', async () => {
  await renderApp('/settings', { locale: 'fr' });

  expect(await screen.findByRole('tab', { name: 'Prévisions' })).toBeOnTheScreen();
});

it('says that warnings cannot be shown when storage fails to open', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const openDatabase = jest.fn().mockRejectedValue(new Error('SQLITE_CANTOPEN'));

  await renderApp('/', { services: { openDatabase } });

  expect(await screen.findByText(/Warnings can’t be shown/)).toBeOnTheScreen();
  consoleError.mockRestore();
});
