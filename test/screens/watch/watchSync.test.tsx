import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildAccount } from '../../builders/account';
import { HOME } from '../../builders/savedPlace';
import { createPlacesDatabase } from '../../support/placesDatabase';
import { filterGestureLogs } from '../support/gestureLogs';
import { advanceTime, renderApp } from '../support/renderApp';
import { installSession } from '../support/stubAccount';
import { installStubApi } from '../support/stubApi';

beforeAll(filterGestureLogs);
afterEach(() => act(() => focusManager.setFocused(undefined)));

function getLastConfig(services) {
  return services.watch.sendConfig.mock.lastCall[0];
}

it('sends rounded places while signed out', async () => {
  const database = await createPlacesDatabase([HOME]);

  const { services } = await renderApp('/settings', { database });

  expect(getLastConfig(services)).toEqual({
    apiUrl: services.apiUrl,
    locale: 'en',
    proExpiresAt: null,
    places: [{ id: HOME.id, name: 'Home', lat: 45.42, lon: -75.7 }],
  });
});

it('sends the list again when a place is deleted', async () => {
  const { services } = await renderApp('/places', { database: await createPlacesDatabase([HOME]) });

  fireEvent(await screen.findByHintText('Opens the forecast'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTime(0);

  expect(getLastConfig(services).places).toEqual([]);
});

it('sends a change of language', async () => {
  const { services } = await renderApp('/settings');

  fireEvent.press(await screen.findByText('Language'));
  fireEvent.press(screen.getByText('Français'));
  await advanceTime(0);

  expect(getLastConfig(services).locale).toBe('fr');
});

it('repeats a failed send on return to the foreground', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const sendConfig = jest
    .fn()
    .mockResolvedValue(undefined)
    .mockRejectedValueOnce(new Error('TIMEOUT'));
  focusManager.setFocused(false);
  await renderApp('/settings', { services: { watch: { sendConfig } } });

  act(() => focusManager.setFocused(true));
  await advanceTime(0);

  expect(sendConfig).toHaveBeenCalledTimes(2);
});

it('sends the Pro expiry', async () => {
  const api = installStubApi();
  await installSession(api, buildAccount({ tier: 'pro', proExpiresAt: '2027-08-13T20:42:00Z' }));

  const { services } = await renderApp('/settings', { api });

  expect(getLastConfig(services).proExpiresAt).toBe('2027-08-13T20:42:00Z');
});
