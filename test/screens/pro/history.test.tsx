import { fireEvent, screen } from 'expo-router/testing-library';

import { buildAccount } from '../../builders/account';
import { buildEnvelope } from '../../builders/envelope';
import {
  buildHistory,
  buildPastWarning,
  buildPastWildfire,
  buildRecordedPeriods,
} from '../../builders/history';
import { HOME } from '../../builders/savedPlace';
import { createPlacesDatabase } from '../../support/placesDatabase';
import { advanceTime, renderApp } from '../support/renderApp';
import { installSession } from '../support/stubAccount';
import { installStubApi } from '../support/stubApi';

const HISTORY_PATH = `/places/${HOME.id}/history`;

async function installHistoryApi(history = buildHistory({ warnings: [buildPastWarning()] })) {
  const api = installStubApi({ [HISTORY_PATH]: buildEnvelope(history) });
  const server = await installSession(api, buildAccount({ tier: 'pro' }), [HOME]);
  return { api, server };
}

async function renderHistory(options: Parameters<typeof renderApp>[1] = {}) {
  const database = options.database ?? (await createPlacesDatabase([HOME]));
  const app = await renderApp(`/history/${HOME.id}`, { ...options, database });
  await advanceTime(100);
  return app;
}

describe('history', () => {
  it('opens from the forecast of a saved place', async () => {
    const database = await createPlacesDatabase([HOME]);
    const { getPathname } = await renderApp('/forecast', {
      database,
      locationPermission: 'denied',
    });

    fireEvent.press(await screen.findByRole('button', { name: /^History/ }));

    expect(getPathname()).toBe(`/history/${HOME.id}`);
  });

  it('leads a free user to Upgrade', async () => {
    await renderHistory();

    fireEvent.press(screen.getByRole('button', { name: 'Unlock with Nordet Pro' }));

    expect(screen).toHavePathnameWithParams('/upgrade?feature=history');
  });

  it('lists an alert with its color and period under its day', async () => {
    await renderHistory(await installHistoryApi());

    expect(screen.getByText('Saturday, July 10')).toBeOnTheScreen();
    expect(screen.getByText('Yellow · 4:15 am to 8:30 pm')).toBeOnTheScreen();
  });

  it('opens Warning Detail from an alert', async () => {
    const { getPathname } = await renderHistory(await installHistoryApi());

    fireEvent.press(screen.getByText('Heat warning'));

    expect(getPathname()).toBe('/warning/past-1');
  });

  it('says on the sheet of an ended fire that its report is the last', async () => {
    const history = buildHistory({ wildfires: [buildPastWildfire({ isActive: false })] });
    await renderHistory(await installHistoryApi(history));

    fireEvent.press(screen.getByText('Wildfire 80 km west'));

    expect(screen.getByText('This is the fire’s last official report.')).toBeOnTheScreen();
  });

  it('calls 30 fully recorded days without an entry quiet', async () => {
    await renderHistory(await installHistoryApi(buildHistory()));

    expect(screen.getByText('A quiet 30 days')).toBeOnTheScreen();
  });

  it('names the unrecorded days instead of calling them quiet', async () => {
    const recordedPeriods = buildRecordedPeriods('2027-07-01T16:00:00Z');
    await renderHistory(await installHistoryApi(buildHistory({ recordedPeriods })));

    expect(screen.getByText(/^Incomplete record: Jun 14 to Jul 1\./)).toBeOnTheScreen();
    expect(screen.queryByText('A quiet 30 days')).toBeNull();
  });

  it('reports a failed request', async () => {
    const { api } = await installHistoryApi();
    api.failPath(HISTORY_PATH);

    await renderHistory({ api });

    expect(screen.getByText('Couldn’t load the history')).toBeOnTheScreen();
  });

  it('flags its cached entries as stale when offline', async () => {
    const { api, database, unmountApp } = await renderHistory(await installHistoryApi());
    unmountApp();
    api.failPath(HISTORY_PATH);

    await renderHistory({ api, database, isOnline: false });

    expect(screen.getByText('Heat warning')).toBeOnTheScreen();
    expect(screen.getByText(/^Stale/)).toBeOnTheScreen();
  });

  it('tries again after a sync when the server lacks the place', async () => {
    const { api } = await installHistoryApi();
    const handleRequest = jest.fn().mockReturnValue({ body: buildEnvelope(buildHistory()) });
    api.setHandler(HISTORY_PATH, handleRequest.mockReturnValueOnce({ status: 404 }));

    await renderHistory({ api });

    expect(screen.getByText('A quiet 30 days')).toBeOnTheScreen();
  });

  it('follows a place that gets a new id at its first sync', async () => {
    const { api, server } = await installHistoryApi();
    server.places = [];

    await renderHistory({ api });

    expect(api.requests.map(({ url }) => url)).toContain(`/places/${server.places[0].id}/history`);
  });

  it('locks when the server refuses a lapsed account', async () => {
    const { api, server } = await installHistoryApi();
    api.failPath(HISTORY_PATH);
    await renderHistory({ api });
    server.account = buildAccount();
    api.setHandler(HISTORY_PATH, () => ({ status: 403 }));

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Part of Nordet Pro')).toBeOnTheScreen();
  });
});
