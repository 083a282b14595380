import { fireEvent, screen } from 'expo-router/testing-library';

import type { LocationService } from '../../../services/location/locationService';
import { COTTAGE, WORK } from '../../builders/savedPlace';
import { createPlacesDatabase } from '../../support/placesDatabase';
import { renderApp } from '../support/renderApp';

it('starts on the first saved place without location permission', async () => {
  const database = await createPlacesDatabase([WORK, COTTAGE]);

  await renderApp('/forecast', { database, locationPermission: 'denied' });

  expect(await screen.findByText('Work')).toBeOnTheScreen();
});

it('starts on the current location after a restart with a saved place selected', async () => {
  const database = await createPlacesDatabase([WORK]);
  const { unmountApp } = await renderApp('/places', { database });
  fireEvent.press(await screen.findByTestId('place-card'));
  await screen.findByLabelText('Change place. Work, 2 of 2');
  unmountApp();

  await renderApp('/forecast', { database });

  expect(await screen.findByLabelText('Change place. Ottawa, 1 of 2')).toBeOnTheScreen();
});

it('does not show a saved place while the first fix is loading', async () => {
  const location: LocationService = {
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    getPosition: () => new Promise(() => undefined),
  };

  await renderApp('/forecast', {
    database: await createPlacesDatabase([WORK]),
    services: { location },
  });

  await screen.findByRole('tab', { name: 'Forecast' });
  expect(screen.queryByText('Work')).toBeNull();
});

it('says on Forecast that the position is unknown when a saved place replaces it', async () => {
  const location = {
    getPermission: async () => 'granted',
    getPosition: () => Promise.reject(new Error('No position fix')),
  };

  await renderApp('/forecast', {
    database: await createPlacesDatabase([WORK]),
    services: { location },
  });

  expect(await screen.findByText('Can’t find your location')).toBeOnTheScreen();
});
