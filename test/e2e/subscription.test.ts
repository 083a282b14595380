import type { Page } from '@playwright/test';

import { BAKER_LAKE } from '../builders/points';
import { buildSavedPlace, COTTAGE, HOME, WORK } from '../builders/savedPlace';
import {
  completeSignIn,
  EMAIL,
  signInFromSettings,
  signInOtherPhone,
} from './support/accountActions';
import { expect, test } from './support/fixtures';
import { addPlaces, getPlaceCards } from './support/placeActions';
import { pressButton } from './support/pressButton';

const CAMP = buildSavedPlace({ ...BAKER_LAKE, name: 'Camp', sortOrder: 3 });

async function signInAndSubscribe(page: Page) {
  await pressButton(page, 'Sign in to subscribe');
  await completeSignIn(page);
  await pressButton(page, /^Subscribe for/);
}

test('adds a fourth place after a purchase', async ({ app, page }) => {
  await app.open('/places');
  await addPlaces(page, ['Toronto', 'Halifax', 'Calgary']);
  await pressButton(page, 'Add a place');

  await signInAndSubscribe(page);
  await page.getByRole('searchbox').fill('Regina');
  await page.getByRole('button', { name: 'Regina' }).first().click();

  await expect(page.getByText('4 of 10')).toBeVisible();
});

test('stays free after a cancelled purchase', async ({ app, store, page }) => {
  await store.setSettings({ purchaseOutcome: 'cancelled' });
  await app.open('/settings');
  await pressButton(page, /^Nordet Pro/);

  await signInAndSubscribe(page);

  await expect(page.getByText('You weren’t charged.')).toBeVisible();
  await pressButton(page, 'Close');
  await expect(page.getByText('Free account')).toBeVisible();
});

test('restores a purchase from Account', async ({ app, store, page }) => {
  await store.addPurchase('monthly');
  await app.open('/settings');
  await signInFromSettings(page);
  await pressButton(page, EMAIL);

  await pressButton(page, 'Restore purchases');

  await expect(page.getByText('Renews August 12, 2027')).toBeVisible();
});

test('completes an unverified purchase at the next launch', async ({ app, store, page }) => {
  await store.setSettings({ isVerificationAvailable: false });
  await app.open('/upgrade');
  await signInAndSubscribe(page);
  await page.getByText('We’re confirming your purchase').waitFor();
  await page.goto('about:blank');
  await store.setSettings({ isVerificationAvailable: true });

  await app.open('/account');

  await expect(page.getByText('Nordet Pro, yearly')).toBeVisible();
});

test('keeps a fourth place as read-only after a lapse', async ({ app, store, page }) => {
  const otherPhone = await signInOtherPhone();
  await store.purchasePro(otherPhone);
  await otherPhone.savePlaces([HOME, WORK, COTTAGE, CAMP]);
  await app.open('/settings');
  await signInFromSettings(page);
  await page.getByRole('tab', { name: 'Places' }).click();
  await page.getByText('4 of 10').waitFor();

  await store.applyEvent('lapse');
  await app.returnToForeground();

  await expect(getPlaceCards(page).filter({ hasText: 'Read-only' })).toContainText(['Camp']);
});
