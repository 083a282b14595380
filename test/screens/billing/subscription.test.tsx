import { MINUTE_MS } from '@nordet/core/time/durations';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildAccount } from '../../builders/account';
import { OTTAWA } from '../../builders/points';
import { buildSavedPlace } from '../../builders/savedPlace';
import { buildEntitlement, buildSubscription } from '../../builders/subscription';
import { TEST_NOW } from '../../support/fakeClock';
import { filterGestureLogs } from '../support/gestureLogs';
import { advanceTime } from '../support/renderApp';
import { installStore, pressButton, RECEIPT_PATH } from './installStore';

beforeAll(filterGestureLogs);

function installSubscriber(subscription = buildSubscription()) {
  const tier = subscription.status === 'expired' ? 'free' : 'pro';
  return installStore(buildAccount({ tier }, { subscription }));
}

describe('Account', () => {
  it.each([
    { changes: {}, expectedText: 'Renews July 13, 2028' },
    { changes: { willRenew: false }, expectedText: 'Ends July 13, 2028 and won’t renew' },
    { changes: { expiresAt: TEST_NOW }, expectedText: /confirm your renewal/ },
    { changes: { status: 'grace' }, expectedText: /Payment problem/ },
    { changes: { status: 'expired', expiresAt: TEST_NOW }, expectedText: /ended July 13, 2027/ },
  ] as const)('shows "$expectedText"', async ({ changes, expectedText }) => {
    const { openApp } = await installSubscriber(buildSubscription(changes));

    await openApp('/account');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('links to the store that sold the subscription', async () => {
    const { openApp } = await installSubscriber(buildSubscription({ store: 'google-play' }));
    const { services } = await openApp('/account');

    fireEvent.press(await screen.findByRole('link', { name: /Manage subscription/ }));

    expect(services.system.openUrl).toHaveBeenCalledWith(
      expect.stringContaining('play.google.com'),
    );
  });

  it('says that a restore found no subscription', async () => {
    const { openApp } = await installStore();
    await openApp('/account');

    await pressButton('Restore purchases');

    expect(await screen.findByText('No active subscription found')).toBeOnTheScreen();
  });

  it('says that a restore failed', async () => {
    const { billing, openApp } = await installStore();
    billing.restore.mockRejectedValue(new Error('NETWORK_ERROR'));
    await openApp('/account');

    await pressButton('Restore purchases');

    expect(await screen.findByText('Couldn’t restore purchases')).toBeOnTheScreen();
  });
});

describe('without a user action', () => {
  it('finishes at launch a purchase that was interrupted', async () => {
    const { billing, openApp } = await installStore();
    billing.getEntitlements.mockResolvedValue([buildEntitlement()]);

    await openApp('/account');

    await screen.findByText('Nordet Pro, yearly');
    expect(billing.finishPurchase).toHaveBeenCalledWith(buildEntitlement());
  });

  it('retries a failed verification after 2 minutes', async () => {
    const { billing, acceptReceipts, refuseReceipts, openApp } = await installStore();
    billing.getEntitlements.mockResolvedValue([buildEntitlement()]);
    refuseReceipts(503);
    await openApp('/account');
    await screen.findByText('Free plan');
    await advanceTime(0);
    acceptReceipts();

    await advanceTime(2 * MINUTE_MS);

    expect(await screen.findByText('Nordet Pro, yearly')).toBeOnTheScreen();
  });

  it('announces a pending purchase that the store has approved', async () => {
    const { billing, openApp } = await installStore();
    await openApp('/account');
    await screen.findByText('Free plan');
    billing.getEntitlements.mockResolvedValue([buildEntitlement()]);
    const [[emitEntitlement]] = billing.onEntitlement.mock.calls;

    act(emitEntitlement);

    expect(await screen.findByText('Nordet Pro is active')).toBeOnTheScreen();
  });

  it('resumes a lapsed subscription whose payment has recovered', async () => {
    const { billing, openApp } = await installSubscriber(buildSubscription({ status: 'expired' }));
    billing.getEntitlements.mockResolvedValue([buildEntitlement({ isFinished: true })]);

    await openApp('/account');

    expect(await screen.findByText('Nordet Pro, yearly')).toBeOnTheScreen();
  });

  it('sends no finished purchase for an account that never subscribed', async () => {
    const { billing, listRequestBodies, openApp } = await installStore();
    billing.getEntitlements.mockResolvedValue([buildEntitlement({ isFinished: true })]);

    await openApp('/account');
    await advanceTime(MINUTE_MS);

    expect(billing.getEntitlements).toHaveBeenCalled();
    expect(listRequestBodies(RECEIPT_PATH)).toEqual([]);
  });
});

it('tells a subscriber with 10 places that the list is full', async () => {
  const { server, openApp } = await installSubscriber();
  server.places = Array.from({ length: 10 }, (_, sortOrder) =>
    buildSavedPlace({ sortOrder, lat: OTTAWA.lat + sortOrder / 10 }),
  );
  await openApp('/places');
  await screen.findByText(/10 of 10/);

  await pressButton('Add a place');

  expect(screen.getByText(/Your list is full/)).toBeOnTheScreen();
});
