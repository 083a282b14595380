import type { SavedPlace } from '@nordet/core/places/savedPlace';
import { fireEvent, screen } from 'expo-router/testing-library';

import { loadPlaces } from '../../../services/storage/placeStorage';
import { buildSavedPlace } from '../../builders/savedPlace';
import { createPlacesDatabase, rejectWrites } from '../../support/placesDatabase';
import { advanceTime, renderApp } from '../support/renderApp';

const SURREY = { lat: 49.1063, lon: -122.8251 };

async function renderSearch(query: string, places: SavedPlace[] = []) {
  const view = await renderApp('/search', { database: await createPlacesDatabase(places) });
  fireEvent.changeText(await screen.findByLabelText('Search for a place'), query);
  return view;
}

it('names the province and forecast community of a town', async () => {
  await renderSearch('surrey');

  expect(await screen.findByText(/British Columbia.*Forecast for White Rock/)).toBeOnTheScreen();
});

it('saves a town at its own position', async () => {
  const { database } = await renderSearch('surrey');

  fireEvent.press(screen.getByText('Surrey'));
  await advanceTime(0);

  expect(await loadPlaces(database)).toMatchObject([{ name: 'Surrey', ...SURREY }]);
});

it('does not offer a saved place again', async () => {
  await renderSearch('surrey', [buildSavedPlace(SURREY)]);

  await screen.findByText('Saved');
  expect(screen.queryByRole('button', { name: /Surrey/ })).toBeNull();
});

it('leads with the suggestion for a typo', async () => {
  await renderSearch('Ottowa');

  const [firstMatch] = await screen.findAllByText(/^Ottawa$|Ottowa|^Only Canadian/);

  expect(firstMatch).toHaveTextContent('Ottawa');
});

it('shows the Canada-only message beside a spelling suggestion', async () => {
  await renderSearch('Boston');

  await screen.findByText('Bolton');
  expect(screen.getByText('Only Canadian locations are supported.')).toBeOnTheScreen();
});

it('says so when a place cannot be stored', async () => {
  const { database } = await renderSearch('surrey');
  await rejectWrites(database);

  fireEvent.press(screen.getByText('Surrey'));

  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
});
