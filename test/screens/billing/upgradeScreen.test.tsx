import { SECOND_MS } from '@nordet/core/time/durations';
import { fireEvent, screen } from 'expo-router/testing-library';

import { buildAccount } from '../../builders/account';
import { buildEnvelope } from '../../builders/envelope';
import { buildEntitlement } from '../../builders/subscription';
import { advanceTime, renderApp } from '../support/renderApp';
import { installStore, pressButton } from './installStore';

const SUBSCRIBE = /^Subscribe for/;

describe('the offer', () => {
  it('leads with the feature that opened it', async () => {
    await renderApp('/upgrade?feature=rewind');

    expect(await screen.findByRole('heading', { name: /Rewind the radar/ })).toBeOnTheScreen();
  });

  it('shows the yearly price with its computed saving', async () => {
    await renderApp('/upgrade');

    expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(
      /Save 44%.*\$19\.99/,
    );
  });

  it('shows the renewal terms of the selected plan', async () => {
    await renderApp('/upgrade');

    fireEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));

    expect(screen.getByText('Renews at $2.99 a month until you cancel.')).toBeOnTheScreen();
  });

  it('says that prices are unavailable when the store times out', async () => {
    const { billing, openApp } = await installStore();
    billing.getProducts.mockReturnValue(new Promise(() => undefined));
    await openApp('/upgrade');
    await screen.findByLabelText('Loading prices');

    await advanceTime(10 * SECOND_MS);

    expect(await screen.findByText('Prices are unavailable')).toBeOnTheScreen();
  });

  it('loads the prices on a retry', async () => {
    const { billing, openApp } = await installStore();
    billing.getProducts.mockRejectedValueOnce(new Error('SERVICE_UNAVAILABLE'));
    await openApp('/upgrade');

    await pressButton('Try again');

    expect(await screen.findByText('$2.99')).toBeOnTheScreen();
  });

  it('names a place that has no radar', async () => {
    const { api, openApp } = await installStore();
    api.setBody('/nowcast', buildEnvelope(null, { status: 'not-covered' }));

    await openApp('/upgrade');

    expect(await screen.findByText('No radar coverage: Ottawa')).toBeOnTheScreen();
  });

  it.each(['Sign in to subscribe', 'Restore purchases'])(
    'opens Sign-in from "%s" when signed out',
    async (buttonName) => {
      const { getPathname } = await renderApp('/upgrade');

      await pressButton(buttonName);

      expect(getPathname()).toBe('/sign-in');
    },
  );

  it('is not shown to a subscriber', async () => {
    const { openApp } = await installStore(buildAccount({ tier: 'pro' }));

    await openApp('/upgrade');

    await screen.findByRole('heading', { name: /Thanks for supporting/ });
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('a purchase', () => {
  it('is made for the selected plan and the signed-in user', async () => {
    const { billing, server, openApp } = await installStore();
    await openApp('/upgrade');
    fireEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));

    await pressButton(SUBSCRIBE);

    expect(billing.purchase).toHaveBeenCalledWith('monthly', server.account.user.id);
  });

  it.each([
    { next: '/interests', expectedPath: '/interests' },
    { next: '//example.com', expectedPath: '/' },
  ])('with next=$next leads to $expectedPath', async ({ next, expectedPath }) => {
    const { openApp } = await installStore();
    const { getPathname } = await openApp(`/upgrade?next=${encodeURIComponent(next)}`);

    await pressButton(SUBSCRIBE);

    expect(getPathname()).toBe(expectedPath);
  });

  it('that is pending replaces the plans with a notice', async () => {
    const { billing, openApp } = await installStore();
    billing.purchase.mockResolvedValue({ status: 'pending' });
    await openApp('/upgrade');

    await pressButton(SUBSCRIBE);

    expect(await screen.findByText('Your purchase is pending')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('that fails in the store leaves the user on the free plan', async () => {
    const { billing, openApp } = await installStore();
    billing.purchase.mockRejectedValue(new Error('BILLING_UNAVAILABLE'));
    await openApp('/upgrade');

    await pressButton(SUBSCRIBE);

    expect(await screen.findByText(/You’re still on the free plan/)).toBeOnTheScreen();
  });

  it.each([
    { status: 400, expectedTitle: 'We couldn’t verify this purchase' },
    { status: 409, expectedTitle: 'Another account has this subscription' },
    { status: 503, expectedTitle: 'We’re confirming your purchase' },
  ])('that the server answers with $status says so', async ({ status, expectedTitle }) => {
    const { refuseReceipts, openApp } = await installStore();
    refuseReceipts(status);
    await openApp('/upgrade');

    await pressButton(SUBSCRIBE);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('stays unfinished in the store until the server has verified it', async () => {
    const { billing, refuseReceipts, openApp } = await installStore();
    refuseReceipts(503);
    await openApp('/upgrade');

    await pressButton(SUBSCRIBE);

    await screen.findByRole('button', { name: 'Check again' });
    expect(billing.finishPurchase).not.toHaveBeenCalled();
  });

  it('that is unverified completes on "Check again"', async () => {
    const { billing, acceptReceipts, refuseReceipts, openApp } = await installStore();
    billing.getEntitlements.mockResolvedValue([buildEntitlement()]);
    refuseReceipts(503);
    await openApp('/upgrade');
    await pressButton(SUBSCRIBE);
    await screen.findByText('We’re confirming your purchase');
    acceptReceipts();

    await pressButton('Check again');

    expect(await screen.findByText('Nordet Pro is active')).toBeOnTheScreen();
  });

  it.each([
    { analyticsConsent: false, expectedNames: [] },
    { analyticsConsent: true, expectedNames: ['purchase_started', 'purchase_ended'] },
  ])(
    'with analyticsConsent=$analyticsConsent tracks $expectedNames',
    async ({ analyticsConsent, expectedNames }) => {
      const { listRequestBodies, openApp } = await installStore(buildAccount({ analyticsConsent }));
      await openApp('/upgrade');

      await pressButton(SUBSCRIBE);

      const names = listRequestBodies('/analytics/events').map(({ events }) => events[0].name);
      expect(names.filter((name) => name.startsWith('purchase'))).toEqual(expectedNames);
    },
  );
});
