import type { Page } from '@playwright/test';

import { WORK } from '../builders/savedPlace';
import {
  EMAIL,
  readLatestCode,
  signInFromSettings,
  signInOtherPhone,
  submitEmail,
} from './support/accountActions';
import { expect, test } from './support/fixtures';
import { addPlaces, getPlaceCards, getPlaceOrder } from './support/placeActions';

function openPlaces(page: Page) {
  return page.getByRole('tab', { name: 'Places' }).click();
}

async function confirmDeletion(page: Page) {
  await page.getByRole('button', { name: EMAIL }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
}

test.describe('on the code step', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open('/account');
    await page.getByRole('button', { name: 'Sign in' }).click();
    await submitEmail(page, ' Marie@Example.com ');
  });

  test('signs in with a typed code after a correction', async ({ page }) => {
    const code = await readLatestCode();

    await page.keyboard.type(`${code.slice(0, 2)}99`);
    await page.keyboard.press('Backspace');
    await page.keyboard.press('Backspace');
    await page.keyboard.type(code.slice(2));

    await expect(page.getByText('All synced')).toBeVisible();
  });

  test('signs in with a pasted code that has spaces', async ({ page }) => {
    const code = await readLatestCode();

    await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)} `);

    await expect(page.getByText('All synced')).toBeVisible();
  });
});

test('merges the places of the phone and the account at sign-in', async ({ app, page }) => {
  await (await signInOtherPhone()).savePlaces([WORK]);
  await app.open('/places');
  await addPlaces(page, ['Toronto']);

  await signInFromSettings(page);

  await openPlaces(page);
  await expect.poll(() => getPlaceOrder(page)).toEqual(['Work', 'Toronto']);
});

test.describe('signed in with a synced place', () => {
  let otherPhone: Awaited<ReturnType<typeof signInOtherPhone>>;

  test.beforeEach(async ({ app, page }) => {
    otherPhone = await signInOtherPhone();
    await otherPhone.savePlaces([WORK]);
    await app.open('/settings');
    await Promise.all([
      page.waitForResponse(`${process.env.E2E_API_URL}/places`, { timeout: 0 }),
      signInFromSettings(page),
    ]);
  });

  test('restores with Undo a place whose deletion has synced', async ({ page }) => {
    await openPlaces(page);
    await page.getByRole('button', { name: 'Edit Work' }).click();
    await page.getByRole('button', { name: 'Delete place' }).click();
    await expect.poll(otherPhone.listPlaceNames).toEqual([]);

    await page.getByRole('button', { name: 'Undo' }).click();

    await expect.poll(otherPhone.listPlaceNames).toEqual(['Work']);
  });

  test('keeps the place when a 401 signs the user out', async ({ app, page }) => {
    await otherPhone.api.delete('/account');

    await app.returnToForeground();

    await expect(page.getByText('Sign in for warning notifications')).toBeVisible();
    await openPlaces(page);
    await expect(getPlaceCards(page)).toContainText(['Work']);
  });

  test('says so when the deletion fails', async ({ app, page }) => {
    await app.setDevice({ isOnline: false });

    await confirmDeletion(page);

    await expect(page.getByText(/Your account wasn’t deleted/)).toBeVisible();
  });

  test('asks to sign in again when the deletion gets a 401', async ({ page }) => {
    await otherPhone.api.delete('/account');

    await confirmDeletion(page);

    await expect(page.getByText(/Sign in again to delete your account/)).toBeVisible();
  });

  test('keeps the place on the phone after the account is deleted', async ({ app, page }) => {
    await confirmDeletion(page);

    await expect(page.getByText('Sign in for warning notifications')).toBeVisible();
    await expect(otherPhone.api.get('/account')).rejects.toThrow('401');
    await app.open('/places');
    await expect(getPlaceCards(page)).toContainText(['Work']);
  });
});
