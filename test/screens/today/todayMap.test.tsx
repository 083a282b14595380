import { selectionAsync } from 'expo-haptics';
import { fireEvent, screen } from 'expo-router/testing-library';

import { CANADA_BOUNDS, LOCAL_ZOOM } from '../../../ui/map/cameras';
import { buildEnvelope } from '../../builders/envelope';
import { BAKER_LAKE, MONTREAL, OTTAWA, SEATTLE } from '../../builders/points';
import { WORK } from '../../builders/savedPlace';
import { createPlacesDatabase } from '../../support/placesDatabase';
import { mapModuleMocks } from '../support/mapModuleMocks';
import {
  installTodayApi,
  listNativeProps,
  pressButton,
  pressMap,
  renderToday,
  reportHeight,
} from './renderToday';

jest.mock('expo-haptics');

function getLastCameraStop() {
  return mapModuleMocks.setStop.mock.lastCall?.[1];
}

function toggleLayer(name: string) {
  pressButton('Map layers');
  fireEvent.press(screen.getByRole('switch', { name }));
  pressButton('Close');
}

describe('map', () => {
  it('loads the bundled basemap and glyphs', async () => {
    await renderToday();

    expect(JSON.parse(screen.getByTestId('map').props.mapStyle)).toMatchObject({
      glyphs: 'file:///map-glyphs/{fontstack}-{range}.pbf',
      sources: { basemap: { url: 'pmtiles://file:///basemap.pmtiles' } },
    });
  });

  it('offers a retry when the style fails to load', async () => {
    await renderToday();

    fireEvent(screen.getByTestId('map'), 'didFailLoadingMap');

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('shows Canada without a place', async () => {
    await renderToday({ locationPermission: 'denied' });

    expect(listNativeProps('MLRNCamera')[0].initialViewState.bounds).toEqual(CANADA_BOUNDS);
  });

  it('recenters on the place within the uncovered part of the map', async () => {
    await renderToday();
    mapModuleMocks.setStop.mockClear();

    pressButton('Recentre the map');

    expect(getLastCameraStop()).toMatchObject({
      center: [OTTAWA.lon, OTTAWA.lat],
      padding: { top: 180 },
    });
  });

  it('stops following the layout once the user has moved it', async () => {
    await renderToday();
    const viewState = { center: [MONTREAL.lon, MONTREAL.lat], zoom: 6, userInteraction: true };
    fireEvent(screen.getByTestId('map'), 'regionDidChange', { nativeEvent: viewState });
    mapModuleMocks.setStop.mockClear();

    reportHeight('today-header', 250);

    expect(mapModuleMocks.setStop).not.toHaveBeenCalled();
  });

  it('zooms in on a pressed cluster of wildfires', async () => {
    await renderToday();

    await pressMap(MONTREAL, { point_count: 12 });

    expect(getLastCameraStop()).toMatchObject({
      center: [MONTREAL.lon, MONTREAL.lat],
      zoom: LOCAL_ZOOM + 2,
    });
  });

  it('opens Warning Detail from a pressed warning area', async () => {
    const { getPathname } = await renderToday();

    await pressMap(OTTAWA);

    expect(getPathname()).toBe('/warning/1001');
  });
});

describe('hazards', () => {
  it('estimates the arrival of a storm cell pressed inside a warning area', async () => {
    await renderToday();

    await pressMap(OTTAWA, { stormId: 'cell-1' });

    expect(screen.getByText('Could arrive in ~30 min')).toBeOnTheScreen();
  });

  it('does not say that a storm has no lightning when that feed has failed', async () => {
    const api = installTodayApi();
    api.failPath('/lightning');
    await renderToday({ api });

    await pressMap(OTTAWA, { stormId: 'cell-1' });

    expect(screen.getByText('Unavailable')).toBeOnTheScreen();
  });

  it('says who orders evacuations on a pressed wildfire’s sheet', async () => {
    await renderToday();

    await pressMap(MONTREAL, { wildfireId: 'fire-1' });

    expect(screen.getByText(/Evacuation orders come from local authorities/)).toBeOnTheScreen();
  });

  it('counts the nearby hazards in the spoken summary of the map', async () => {
    await renderToday();

    expect(screen.getByLabelText(/1 storm cell nearby. 1 wildfire nearby./)).toBeOnTheScreen();
  });

  it('reaches a nearby wildfire without the map', async () => {
    await renderToday();

    pressButton('Map layers');
    pressButton(/80\skm west · Out of control/);

    expect(screen.getByText('1,250 ha')).toBeOnTheScreen();
  });

  it('gives nearby lightning its source and time', async () => {
    await renderToday();

    expect(
      await screen.findByText(/^Lightning detected 25 km west.*Official · 4:\d0 pm$/),
    ).toBeOnTheScreen();
  });

  it('reports lightning within 30 km on the card', async () => {
    await renderToday();

    expect(await screen.findByText('Lightning detected 25 km west')).toBeOnTheScreen();
  });
});

describe('layers', () => {
  it('keeps the banner when the warning layer is hidden', async () => {
    await renderToday();

    toggleLayer('Warning areas');

    expect(screen.getByText('Severe thunderstorm warning')).toBeOnTheScreen();
  });

  it('gives a haptic when a layer is toggled', async () => {
    await renderToday();
    jest.mocked(selectionAsync).mockClear();

    toggleLayer('Wildfires');

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  it('keeps a layer hidden after a restart', async () => {
    const { unmountApp } = await renderToday();
    toggleLayer('Wildfires');
    unmountApp();

    await renderToday();

    const sourceIds = listNativeProps('MLRNGeoJSONSource').map(({ id }) => id);
    expect(sourceIds).toEqual(['warnings', 'storms', 'lightning', 'position']);
  });

  it('names a failed layer on the map', async () => {
    const api = installTodayApi();
    api.failPath('/wildfires');

    await renderToday({ api });

    expect(screen.getByRole('button', { name: 'Wildfires not updating' })).toBeOnTheScreen();
  });
});

it('points to the system settings when location is denied', async () => {
  await renderToday({ locationPermission: 'denied' });

  expect(screen.getByRole('button', { name: /^Open .*settings$/i })).toBeOnTheScreen();
});

it('points to the system settings from a saved place when location is denied', async () => {
  await renderToday({ locationPermission: 'denied', database: await createPlacesDatabase([WORK]) });

  pressButton('Location is off');

  expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
});

it('says that the phone is outside Canada', async () => {
  await renderToday({ position: SEATTLE });

  expect(screen.getByText(/outside Canada/)).toBeOnTheScreen();
});

it('shows the official hours where there is no radar', async () => {
  const api = installTodayApi({ '/nowcast': buildEnvelope(null, { status: 'not-covered' }) });

  await renderToday({ api, position: BAKER_LAKE });

  expect(await screen.findByText('No radar coverage here')).toBeOnTheScreen();
  expect(await screen.findByText(/^Forecast issued/)).toBeOnTheScreen();
});
