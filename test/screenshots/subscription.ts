import { BAKER_LAKE } from '../builders/points';
import { completeSignIn } from '../e2e/support/accountActions';
import { pressButton } from '../e2e/support/pressButton';
import { signInAsPro } from '../e2e/support/proActions';
import { captureState } from './support/captureState';
import { stallRequests } from './support/stallRequests';

const SETTINGS_BY_OUTCOME = {
  pending: { purchaseOutcome: 'pending' },
  cancelled: { purchaseOutcome: 'cancelled' },
  failed: { purchaseOutcome: 'failed' },
  unverified: { isVerificationAvailable: false },
} as const;

captureState('upgrade-offer', async ({ app, page }) => {
  await app.open('/upgrade?feature=places');
  await page.getByRole('radiogroup').waitFor();
});

captureState('upgrade-no-radar', async ({ app, page }) => {
  await app.open('/upgrade?feature=rewind', { position: BAKER_LAKE });
  await page.getByText('Baker Lake').waitFor();
});

captureState('upgrade-no-prices', async ({ app, store, page }) => {
  await store.setSettings({ arePricesAvailable: false });
  await app.open('/upgrade?feature=compass');
  await page.getByRole('button', { name: /Try again|Réessayer/ }).scrollIntoViewIfNeeded();
});

for (const [outcome, settings] of Object.entries(SETTINGS_BY_OUTCOME)) {
  captureState(`upgrade-${outcome}`, async ({ app, store, page }) => {
    await store.setSettings(settings);
    await app.open('/upgrade?feature=brief');
    await pressButton(page, /^(Sign in|Se connecter)/);
    await completeSignIn(page);
    await pressButton(page, /^(Subscribe for|S’abonner pour)/);
    await page.getByRole('status').waitFor();
  });
}

captureState('upgrade-subscriber', async (context) => {
  const { page } = context;
  await signInAsPro(context);
  await pressButton(page, /^Nordet Pro/);
  await page.getByRole('link', { name: /Manage|Gérer/ }).waitFor();
});

for (const event of ['grace', 'lapse'] as const) {
  captureState(`subscription-${event}`, async (context) => {
    const { app, store, page } = context;
    await signInAsPro(context);
    await store.applyEvent(event);
    await app.returnToForeground();
    await pressButton(page, /@example.com/);
    await pressButton(page, /^(Restore|Restaurer)/);
    await page.getByRole('status').waitFor();
  });
}

captureState('upgrade-loading', async ({ app, page }) => {
  await page.addInitScript(stallRequests);
  await app.open('/upgrade');
  await page.getByRole('progressbar').scrollIntoViewIfNeeded();
});
