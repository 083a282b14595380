import type { SavedPlace } from '@nordet/core/places/savedPlace';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, within } from 'expo-router/testing-library';

import { loadPlaces } from '../../../services/storage/placeStorage';
import { buildAqhiReading } from '../../builders/aqhi';
import { buildEnvelope } from '../../builders/envelope';
import { HOME, WORK } from '../../builders/savedPlace';
import { buildWarning } from '../../builders/warning';
import { buildObservation, buildWeather } from '../../builders/weather';
import { createPlacesDatabase, rejectWrites } from '../../support/placesDatabase';
import { filterGestureLogs } from '../support/gestureLogs';
import { advanceTime, renderApp } from '../support/renderApp';
import { installStubApi } from '../support/stubApi';

const ALL_CLEAR = 'Nothing right now';

beforeAll(filterGestureLogs);

function installCalmApi(overrides = {}) {
  return installStubApi({
    '/warnings': buildEnvelope([]),
    '/weather': buildEnvelope(buildWeather()),
    '/aqhi': buildEnvelope(buildAqhiReading()),
    '/wildfires': buildEnvelope([]),
    ...overrides,
  });
}

async function renderPlaces(places: SavedPlace[], api = installCalmApi()) {
  return renderApp('/places', { api, database: await createPlacesDatabase(places) });
}

async function performCardAction(actionName: string) {
  const [firstCard] = await screen.findAllByTestId('place-card');
  fireEvent(firstCard, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}

it('shows the temperature, warning count and AQHI with their source and time', async () => {
  await renderPlaces([HOME], installCalmApi({ '/warnings': buildEnvelope([buildWarning()]) }));

  await screen.findByText('AQHI 2');
  expect(screen.getByTestId('place-card')).toHaveTextContent(
    /Ottawa · Official · 4:00\spm.*27°.*1 warning · Orange/,
  );
});

it('flags an observation older than 90 minutes', async () => {
  const observation = buildObservation({ observedAt: '2027-07-13T18:00:00Z' });

  await renderPlaces(
    [HOME],
    installCalmApi({ '/weather': buildEnvelope(buildWeather({ observation })) }),
  );

  expect(await screen.findByText(/Stale · 2\sh old/)).toBeOnTheScreen();
});

it('shows the chips of the chosen profile', async () => {
  await AsyncStorage.setItem('settings.interestProfile', '"seniors"');

  await renderPlaces(
    [HOME],
    installCalmApi({ '/aqhi': buildEnvelope(buildAqhiReading({ value: 4 })) }),
  );

  const card = within(await screen.findByTestId('place-card'));
  expect(await card.findByText(/Air quality risk/)).toBeOnTheScreen();
});

it('shows the all-clear once every feed has answered', async () => {
  await renderPlaces([HOME]);

  expect(await screen.findByText(ALL_CLEAR)).toBeOnTheScreen();
});

it('shows no all-clear while warnings load', async () => {
  const api = installCalmApi();
  api.setHandler('/warnings', () => new Promise(() => undefined));

  await renderPlaces([HOME], api);

  await screen.findByText('27°');
  expect(screen.queryByText(new RegExp(`${ALL_CLEAR}|No warnings`))).toBeNull();
});

it('shows no all-clear when warnings fail', async () => {
  const api = installCalmApi();
  api.failPath('/warnings');

  await renderPlaces([HOME], api);

  await screen.findByText('Warnings unavailable');
  expect(screen.queryByText(new RegExp(`${ALL_CLEAR}|No warnings`))).toBeNull();
});

it('reorders through an accessibility action', async () => {
  const { database } = await renderPlaces([HOME, WORK]);

  await performCardAction('moveDown');

  expect(await loadPlaces(database)).toMatchObject([{ name: 'Work' }, { name: 'Home' }]);
});

it('keeps the card and says so when a deletion cannot be stored', async () => {
  const { database } = await renderPlaces([HOME]);
  await screen.findByText(ALL_CLEAR);
  await rejectWrites(database);

  await performCardAction('delete');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByText('Home')).toBeOnTheScreen();
});

it('renames a place', async () => {
  await renderPlaces([HOME]);
  await performCardAction('rename');

  fireEvent.changeText(screen.getByLabelText('Name'), ' Lake house ');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Lake house')).toBeOnTheScreen();
});

it('refuses a blank name', async () => {
  await renderPlaces([HOME]);
  await performCardAction('rename');

  fireEvent.changeText(screen.getByLabelText('Name'), '  ');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Enter a name for this place.')).toBeOnTheScreen();
});
