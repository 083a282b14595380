import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@nordet/core/time/durations';
import { formatTimestamp } from '@nordet/core/time/timestamp';
import type { Warning } from '@nordet/core/warnings/warning';
import { getNetworkStateAsync } from 'expo-network';
import { screen } from 'expo-router/testing-library';

import { buildEnvelope } from '../../builders/envelope';
import { OTTAWA } from '../../builders/points';
import { buildWarning } from '../../builders/warning';
import { buildObservation, buildWeather } from '../../builders/weather';
import { TEST_NOW_MS } from '../../support/fakeClock';
import { advanceTime, renderApp, setAppState } from '../support/renderApp';
import { installStubApi } from '../support/stubApi';

const ALL_CLEAR_TEXT = 'No alerts in effect';
const CHECKING_TEXT = 'Checking for warnings…';
const UNAVAILABLE_TEXT = 'Warnings unavailable — check official sources.';
const WARNING_TITLE = 'Severe thunderstorm warning';
const WEATHER = buildWeather({ observation: buildObservation({ tempC: 41 }) });
const SERVER_HEADERS = { date: new Date(TEST_NOW_MS).toUTCString() };

/** Answers as a server whose clock reads TEST_NOW, and which fetched `warnings` `ageMs` earlier. */
function installServer(warnings: Warning[], ageMs = 0) {
  const api = installStubApi({ '/weather': buildEnvelope(WEATHER) });
  const body = buildEnvelope(warnings, { fetchedAt: formatTimestamp(TEST_NOW_MS - ageMs) });
  api.setHandler('/warnings', () => ({ body, headers: SERVER_HEADERS }));
  return api;
}

function installUnresponsiveServer() {
  const api = installStubApi();
  api.setHandler('/warnings', () => new Promise(() => undefined));
  api.setHandler('/weather', () => new Promise(() => undefined));
  return api;
}

/** Runs the app until it has cached `warnings` and the weather, and returns its database. */
async function populateCache(warnings: Warning[]) {
  const { database, unmountApp } = await renderApp('/forecast', { api: installServer(warnings) });
  await screen.findByText(warnings.length > 0 ? WARNING_TITLE : ALL_CLEAR_TEXT);
  unmountApp();
  return database;
}

describe('a warm start before any response', () => {
  it.each([
    ['observation', '41°'],
    ['warning', WARNING_TITLE],
  ])('shows the cached %s', async (_name, expectedText) => {
    const database = await populateCache([buildWarning()]);

    await renderApp('/forecast', { database, api: installUnresponsiveServer() });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows no cached all-clear, whose age a clock change can hide', async () => {
    const database = await populateCache([]);

    await renderApp('/forecast', { database, api: installUnresponsiveServer() });

    expect(await screen.findByText(CHECKING_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText(ALL_CLEAR_TEXT)).toBeNull();
  });
});

describe('offline, 2 km from the cached position', () => {
  it.each([
    ['observation', '41°'],
    ['warning', WARNING_TITLE],
  ])('shows the cached %s', async (_name, expectedText) => {
    const database = await populateCache([buildWarning()]);
    const position = { ...OTTAWA, lat: OTTAWA.lat - 0.02 };

    await renderApp('/forecast', { database, position, isOnline: false });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

it('shows no all-clear for the old position while a resumed app waits for a fix', async () => {
  const { api, services } = await renderApp('/forecast', { api: installServer([]) });
  await screen.findByText(ALL_CLEAR_TEXT);
  await setAppState('background');
  jest.setSystemTime(TEST_NOW_MS + HOUR_MS);
  api.setBody('/warnings', buildEnvelope([], { fetchedAt: formatTimestamp(Date.now()) }));
  services.location.getPosition = () => new Promise(() => undefined);

  await setAppState('active');
  await advanceTime(SECOND_MS);

  expect(screen.queryByText(ALL_CLEAR_TEXT)).toBeNull();
});

describe.each([
  ['fast', HOUR_MS],
  ['slow', -HOUR_MS],
])('with the phone’s clock an hour %s', (_direction, skewMs) => {
  beforeEach(() => jest.setSystemTime(TEST_NOW_MS + skewMs));

  it('shows a current all-clear', async () => {
    await renderApp('/forecast', { api: installServer([]) });

    expect(await screen.findByText(ALL_CLEAR_TEXT)).toBeOnTheScreen();
  });

  it('does not flag current weather as stale', async () => {
    await renderApp('/forecast', { api: installServer([]) });

    await screen.findByText('41°');
    expect(screen.queryByText(/Stale/)).toBeNull();
  });

  it('shows no all-clear from a fetch 20 minutes old', async () => {
    await renderApp('/forecast', { api: installServer([], 20 * MINUTE_MS) });

    expect(await screen.findByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
  });

  it('does not flag cached weather as stale before any response', async () => {
    const database = await populateCache([]);

    await renderApp('/forecast', { database, api: installUnresponsiveServer() });

    await screen.findByText('41°');
    expect(screen.queryByText(/Stale/)).toBeNull();
  });

  it('shows no all-clear after an offline cold start', async () => {
    const database = await populateCache([]);

    await renderApp('/forecast', { database, isOnline: false });

    await screen.findByText('41°');
    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
  });

  it('keeps an unexpired warning after an offline cold start', async () => {
    const expiresAt = formatTimestamp(TEST_NOW_MS + 30 * MINUTE_MS);
    const database = await populateCache([buildWarning({ expiresAt, hazardEndsAt: expiresAt })]);

    await renderApp('/forecast', { database, isOnline: false });

    expect(await screen.findByText(WARNING_TITLE)).toBeOnTheScreen();
  });
});

it('shows no all-clear from a response that waited an hour for the app to resume', async () => {
  const api = installStubApi();
  api.setHandler('/warnings', () => {
    jest.setSystemTime(TEST_NOW_MS + HOUR_MS);
    return { body: buildEnvelope([]), headers: SERVER_HEADERS };
  });
  await renderApp('/forecast', { api });
  await advanceTime(SECOND_MS);

  await setAppState('active');

  expect(await screen.findByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
});

it('polls for warnings after Android recreates the activity', async () => {
  const { database, unmountApp } = await renderApp('/settings');
  await setAppState('background');
  unmountApp();
  const { api } = await renderApp('/forecast', { database, api: installServer([]) });
  await screen.findByText(ALL_CLEAR_TEXT);
  api.setBody('/warnings', buildEnvelope([buildWarning()]));

  await advanceTime(MINUTE_MS);

  expect(await screen.findByText(WARNING_TITLE)).toBeOnTheScreen();
});

it('leaves the offline state when the network returns without an event', async () => {
  await renderApp('/forecast', { api: installServer([]), isOnline: false });
  await screen.findByText(UNAVAILABLE_TEXT);
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });

  await advanceTime(15 * SECOND_MS);

  expect(await screen.findByText(ALL_CLEAR_TEXT)).toBeOnTheScreen();
});
