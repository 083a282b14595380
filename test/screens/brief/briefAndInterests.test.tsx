import type { Account } from '@nordet/core/account/account';
import type { User } from '@nordet/core/account/user';
import { createDefaultBriefSettings } from '@nordet/core/brief/briefSettings';
import { MINUTE_MS, SECOND_MS } from '@nordet/core/time/durations';
import { fireEvent, screen } from 'expo-router/testing-library';

import { buildAccount } from '../../builders/account';
import { HOME } from '../../builders/savedPlace';
import { filterGestureLogs } from '../support/gestureLogs';
import { advanceTime, renderApp } from '../support/renderApp';
import { installAccountRoutes, installSession } from '../support/stubAccount';
import { installStubApi } from '../support/stubApi';

const DEFAULT_BRIEF = createDefaultBriefSettings('America/Toronto');
const PRO_USER: Partial<User> = { tier: 'pro', proExpiresAt: '2028-07-13T00:00:00Z' };

beforeAll(filterGestureLogs);

async function renderSignedIn(url: string, account: Account, places = [HOME]) {
  const api = installStubApi({ '/devices': '' });
  const server = await installSession(api, account, places);
  const { getPathname } = await renderApp(url, { api });
  await advanceTime(100);
  return { api, server, getPathname };
}

async function pressSwitch(name: string) {
  fireEvent.press(screen.getByRole('switch', { name }));
  await advanceTime(100);
}

describe('morning brief', () => {
  it('starts at 07:00 in the phone’s zone for a new subscriber', async () => {
    const { server } = await renderSignedIn('/notifications', buildAccount(PRO_USER));

    expect(server.account.morningBrief).toEqual(DEFAULT_BRIEF);
  });

  it('follows the phone to another zone and keeps its other settings', async () => {
    const morningBrief = { ...DEFAULT_BRIEF, time: '06:15', timezone: 'America/Vancouver' };

    const { server } = await renderSignedIn(
      '/notifications',
      buildAccount(PRO_USER, { morningBrief }),
    );

    expect(server.account.morningBrief).toEqual({ ...DEFAULT_BRIEF, time: '06:15' });
  });

  it('keeps two edits that are made while the server is unreachable', async () => {
    const account = buildAccount(PRO_USER, { morningBrief: DEFAULT_BRIEF });
    const { api } = await renderSignedIn('/notifications', account);
    api.failPath('/account');
    await pressSwitch('Only when needed');
    await pressSwitch('Morning brief');

    const server = installAccountRoutes(api, account);
    await advanceTime(MINUTE_MS);

    expect(server.account.morningBrief).toMatchObject({ enabled: false, onlyWhenNeeded: true });
  });

  it('previews no all-clear when warnings fail to load', async () => {
    await renderSignedIn('/notifications', buildAccount(PRO_USER));

    await advanceTime(10 * SECOND_MS);

    expect(screen.getByText('Morning brief · Warnings unavailable')).toBeOnTheScreen();
  });

  it('opens Upgrade for a free user', async () => {
    await renderSignedIn('/notifications', buildAccount());

    fireEvent.press(screen.getByText('Morning brief'));

    expect(await screen.findByText(/^Start the day with one/)).toBeOnTheScreen();
  });

  it('says that it is paused after a lapse', async () => {
    await renderSignedIn('/notifications', buildAccount({}, { morningBrief: DEFAULT_BRIEF }));

    expect(screen.getByText('Paused until you renew')).toBeOnTheScreen();
  });
});

describe('a place’s interests', () => {
  async function openHomeInterests(account: Account) {
    const context = await renderSignedIn('/interests', account);
    fireEvent.press(screen.getByRole('radio', { name: /^Driver/ }));
    fireEvent.press(screen.getByText('Home'));
    await advanceTime(100);
    return context;
  }

  it('sync to the account', async () => {
    const { server } = await openHomeInterests(buildAccount(PRO_USER));

    await pressSwitch('Frost');

    expect(server.places).toMatchObject([{ interests: ['frost'] }]);
  });

  it('cannot turn off a rule of the profile', async () => {
    await openHomeInterests(buildAccount(PRO_USER));

    expect(screen.getAllByRole('switch').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Frost',
      'Heat',
      'Air quality',
      'School drop-off',
    ]);
  });

  it('ask for a time once school drop-off is on', async () => {
    await openHomeInterests(buildAccount(PRO_USER));

    await pressSwitch('School drop-off');

    expect(screen.getByRole('button', { name: /^Drop-off time, 8:00/ })).toBeOnTheScreen();
  });

  it('open Upgrade for a free user', async () => {
    const { getPathname } = await openHomeInterests(buildAccount());

    expect(getPathname()).toBe('/upgrade');
  });

  it('are listed as paused after a lapse', async () => {
    await renderSignedIn('/interests', buildAccount(), [{ ...HOME, interests: ['frost', 'wind'] }]);

    expect(screen.getByText('Paused · Wind, frost')).toBeOnTheScreen();
  });
});
