import type { Page } from '@playwright/test';

import { BAKER_LAKE } from '../builders/points';
import { COTTAGE, HOME, WORK } from '../builders/savedPlace';
import {
  EMAIL,
  signInFromSettings,
  signInOtherPhone,
  submitEmail,
} from '../e2e/support/accountActions';
import type { AppDriver } from '../e2e/support/appDriver';
import { captureState } from './support/captureState';

async function openFourPlaces(app: AppDriver, page: Page) {
  await app.open('/settings');
  await signInFromSettings(page);
  const otherPhone = await signInOtherPhone();
  await otherPhone.savePlaces([HOME, WORK, COTTAGE, { ...BAKER_LAKE, name: 'Camp' }]);
  await app.open('/places');
  await page.getByRole('button', { name: /^(Edit|Modifier) Camp/ }).waitFor();
}

captureState('account-sign-in-email', async ({ app, page }) => {
  await app.open('/sign-in');
  await page.getByRole('textbox').waitFor();
});

captureState('account-sign-in-code', async ({ app, page }) => {
  await app.open('/sign-in');
  await submitEmail(page);
  await page.keyboard.type('407');
});

captureState('account-sign-in-error', async ({ app, page }) => {
  await app.open('/sign-in');
  await submitEmail(page, 'marie-christine.beauregard-tremblay@example.com');
  await page.keyboard.type('407123');
  await page.getByRole('alert').waitFor();
  await page.clock.fastForward(30_000);
});

captureState('account-main', async ({ app, page }) => {
  await app.open('/settings');
  await signInFromSettings(page);
  await page.getByRole('button', { name: EMAIL }).click();
});

captureState('account-deletion-failed', async ({ app, page }) => {
  await app.open('/settings');
  await signInFromSettings(page);
  await app.open('/account', { isOnline: false });
  await page.getByRole('button', { name: /Delete account|Supprimer le compte/ }).click();
  await page.getByRole('button', { name: /Delete my account|Supprimer mon compte/ }).click();
  await page.getByRole('alert').waitFor();
});

captureState(
  'account-read-only',
  async ({ app, page }) => {
    await openFourPlaces(app, page);
    await page.route(`${process.env.E2E_API_URL}/account`, (route) => route.abort());
    await app.returnToForeground();
    await page.getByRole('button', { name: /syncing|Synchroniser/ }).waitFor();
  },
  { height: 1500 },
);

captureState('account-read-only-sheet', async ({ app, page }) => {
  await openFourPlaces(app, page);
  await page.getByRole('button', { name: /^(Edit|Modifier) Camp/ }).click();
});

captureState('account-sign-in-offline', async ({ app, page }) => {
  await app.open('/sign-in', { isOnline: false });
  await page.getByRole('textbox').fill(EMAIL);
  await page.keyboard.press('Enter');
  await page.getByRole('alert').waitFor();
});

captureState('account-signed-out', async ({ app, page }) => {
  await app.open('/account');
  await page.getByRole('button', { name: /^(Sign in|Se connecter)$/ }).waitFor();
});
