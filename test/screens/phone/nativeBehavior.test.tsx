import { getForegroundPermissionsAsync } from 'expo-location';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, RefreshControl, StyleSheet } from 'react-native';

import { createFakePushGateway } from '../../../dev/fakes/fakePushGateway';
import { deviceLocationService } from '../../../services/location/deviceLocationService';
import { openDeviceDatabase } from '../../../services/storage/deviceDatabase';
import { buildEnvelope } from '../../builders/envelope';
import { buildWarning } from '../../builders/warning';
import { renderApp } from '../support/renderApp';
import { installStubApi } from '../support/stubApi';

jest.mock('expo-location', () => ({ getForegroundPermissionsAsync: jest.fn() }));
jest.mock('expo-sensors', () => ({}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async () => ({}) }));

it('closes an open sheet when a notification opens a warning', async () => {
  const push = createFakePushGateway();
  await renderApp('/forecast', { services: { push } });
  fireEvent.press(await screen.findByRole('button', { name: /Ottawa.*1 of 1/ }));
  await screen.findByRole('button', { name: 'Close' });

  await act(async () => push.fireTap({ kind: 'warning', warningId: 'alert', placeId: 'place' }));

  expect(screen.queryByLabelText('Close', { includeHiddenElements: true })).toBeNull();
});

it('holds the refresh indicator in the render that follows the pull', async () => {
  await renderApp('/places');

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(true);
  await act(async () => undefined);
});

it('announces a warning to screen readers', async () => {
  await renderApp('/', { api: installStubApi({ '/warnings': buildEnvelope([buildWarning()]) }) });

  await screen.findByText('Severe thunderstorm warning');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Severe thunderstorm warning',
  );
});

it.each(['/search', '/sign-in'])('sets no line height on the text input of %s', async (url) => {
  await renderApp(url);

  const input = await screen.findByPlaceholderText(/./);

  expect(StyleSheet.flatten(input.props.style).lineHeight).toBeUndefined();
});

it('shows progress between the location grant and the first fix', async () => {
  const { services } = await renderApp('/forecast', { locationPermission: 'undetermined' });
  services.location.getPosition = () => new Promise(() => undefined);

  fireEvent.press(await screen.findByRole('button', { name: 'Continue' }));

  expect(await screen.findByText(/Finding your location/)).toBeOnTheScreen();
});

it.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('reads a location denial with canAskAgain=%s as %s', async (canAskAgain, expectedStatus) => {
  jest
    .mocked(getForegroundPermissionsAsync)
    .mockImplementation(jest.fn().mockResolvedValue({ status: 'denied', canAskAgain }));

  expect(await deviceLocationService.getPermission()).toBe(expectedStatus);
});

it('reuses the SQLite handle when the app mounts again', async () => {
  const database = await openDeviceDatabase();

  expect(await openDeviceDatabase()).toBe(database);
});
