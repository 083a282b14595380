import { MINUTE_MS } from '@nordet/core/time/durations';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { router } from 'expo-router';

import { buildAccount } from '../../builders/account';
import { COTTAGE, HOME } from '../../builders/savedPlace';
import { createPlacesDatabase } from '../../support/placesDatabase';
import { advanceTime, renderApp } from '../support/renderApp';
import { installSession } from '../support/stubAccount';
import { installStubApi } from '../support/stubApi';

const ACCOUNT_COTTAGE = { ...COTTAGE, id: '7b0c5c1e-52a1-4f0e-9a57-3d6f0c9e8b21', name: 'Chalet' };

async function installProAccount(accountPlaces = []) {
  const api = installStubApi();
  await installSession(api, buildAccount({ tier: 'pro' }), accountPlaces);
  return api;
}

describe('a first sync', () => {
  async function renderFirstSync(path: string, accountPlaces = []) {
    const api = await installProAccount(accountPlaces);
    await renderApp(path, { api, database: await createPlacesDatabase([HOME, COTTAGE]) });
    await advanceTime(100);
  }

  it('keeps the interests of a place open', async () => {
    await renderFirstSync(`/place-interests/${COTTAGE.id}`);

    expect(screen.getByRole('heading', { name: 'Cottage' })).toBeOnTheScreen();
  });

  it('lets a former id open the place that it was merged into', async () => {
    await renderFirstSync('/settings', [ACCOUNT_COTTAGE]);

    act(() => router.push(`/place-interests/${COTTAGE.id}`));

    expect(screen.getByRole('heading', { name: 'Chalet' })).toBeOnTheScreen();
  });

  it('keeps a merged place selected', async () => {
    const api = await installProAccount([ACCOUNT_COTTAGE]);
    api.failPath('/places');
    await renderApp('/places', { api, database: await createPlacesDatabase([COTTAGE]) });
    fireEvent.press(await screen.findByTestId('place-card'));
    api.setBody('/places', { revision: 0, places: [ACCOUNT_COTTAGE] });

    await advanceTime(MINUTE_MS);

    expect(screen.getByLabelText('Change place. Chalet, 2 of 2')).toBeOnTheScreen();
  });
});

describe.each(['history', 'place-interests'])('/%s of a place that the phone lacks', (route) => {
  async function renderRoute(api) {
    await renderApp(`/${route}/${HOME.id}`, { api });
    await advanceTime(100);
  }

  it('is loading until the sync ends', async () => {
    const api = await installProAccount([HOME]);
    api.setHandler('/places', () => new Promise(() => {}));

    await renderRoute(api);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('shows the place after a failed sync is retried', async () => {
    const api = await installProAccount([HOME]);
    api.failPath('/places');
    await renderRoute(api);
    api.setBody('/places', { revision: 0, places: [HOME] });

    fireEvent.press(screen.getByRole('button', { name: 'Try syncing again' }));

    expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  });

  it('says that it is not saved once the account lacks it too', async () => {
    const api = await installProAccount();

    await renderRoute(api);

    expect(screen.getByText('This place isn’t saved')).toBeOnTheScreen();
  });
});
