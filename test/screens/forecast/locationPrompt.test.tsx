import { fireEvent, screen } from 'expo-router/testing-library';

import { SEATTLE } from '../../builders/points';
import { renderApp } from '../support/renderApp';

it('shows the current location after permission is granted', async () => {
  await renderApp('/forecast', { locationPermission: 'undetermined' });

  fireEvent.press(await screen.findByText('Continue'));

  expect(await screen.findByText('Ottawa')).toBeOnTheScreen();
});

it('points to system settings when permission is denied', async () => {
  const { services } = await renderApp('/forecast', { locationPermission: 'denied' });

  fireEvent.press(await screen.findByText('Open system settings'));

  expect(services.system.openSettings).toHaveBeenCalled();
});

it('says that a position outside Canada is not supported', async () => {
  await renderApp('/forecast', { position: SEATTLE });

  expect(await screen.findByText('Only Canadian locations are supported.')).toBeOnTheScreen();
});

it('reports a failed warnings feed without a place', async () => {
  await renderApp('/forecast', { locationPermission: 'denied' });

  expect(await screen.findByText(/^Warnings unavailable/)).toBeOnTheScreen();
});
