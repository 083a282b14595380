import { fireEvent, screen } from 'expo-router/testing-library';

import { buildAccount } from '../../builders/account';
import { buildEntitlement, buildSubscription } from '../../builders/subscription';
import { advanceTime, renderApp } from '../support/renderApp';
import { installSession } from '../support/stubAccount';
import { installStubApi } from '../support/stubApi';
import { createStubBillingGateway } from '../support/stubBilling';

export const RECEIPT_PATH = '/purchases/restore';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(0);
}

/** Installs a session, a store whose purchases succeed, and a server that accepts any receipt. */
export async function installStore(account = buildAccount()) {
  const api = installStubApi();
  const server = await installSession(api, account);
  const billing = createStubBillingGateway();
  billing.purchase.mockResolvedValue({ status: 'completed', entitlements: [buildEntitlement()] });

  function acceptReceipts() {
    api.setHandler(RECEIPT_PATH, () => {
      const user = { ...account.user, tier: 'pro' as const };
      server.account = { ...account, user, subscription: buildSubscription() };
      return { body: server.account };
    });
  }

  acceptReceipts();
  return {
    api,
    server,
    billing,
    acceptReceipts,
    refuseReceipts: (status: number) => api.setHandler(RECEIPT_PATH, () => ({ status })),
    listRequestBodies: (path: string) =>
      api.requests.filter(({ url }) => url === path).map(({ data }) => JSON.parse(data)),
    openApp: (url: string) => renderApp(url, { api, services: { billing } }),
  };
}
