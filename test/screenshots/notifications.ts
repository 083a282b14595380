import type { Page } from '@playwright/test';

import { BAKER_LAKE } from '../builders/points';
import { COTTAGE, WORK } from '../builders/savedPlace';
import { openNotificationsSignedIn, returnToTab } from '../e2e/support/notificationActions';
import { captureState } from './support/captureState';

// No sample alert covers these, so no push banner hides the screen.
const PLACES = [WORK, COTTAGE, { ...BAKER_LAKE, name: 'Camp' }];
const FOURTH_PLACE = { lat: 48.83, lon: -64.48, name: 'Sainte-Madeleine-de-la-Rivière-Madeleine' };

function enableQuietHours(page: Page) {
  return page.getByRole('switch', { name: /Quiet hours|Heures calmes/ }).click();
}

captureState('notifications-signed-out', async ({ app, page }) => {
  await app.open('/notifications');
  await page.getByRole('heading', { name: 'Notifications' }).waitFor();
});

captureState(
  'notifications-on',
  async (context) => {
    await openNotificationsSignedIn(context, PLACES);
    await enableQuietHours(context.page);
  },
  { height: 1100 },
);

captureState('notifications-time-picker', async (context) => {
  await openNotificationsSignedIn(context, PLACES);
  await enableQuietHours(context.page);
  await context.page.getByRole('button', { name: /^(Start of|Début des)/ }).click();
});

captureState('notifications-not-asked', async (context) => {
  await openNotificationsSignedIn(context, [], 'undetermined');
});

captureState('notifications-denied', async (context) => {
  await openNotificationsSignedIn(context, [...PLACES, FOURTH_PLACE], 'denied');
});

captureState('notifications-failed', async (context) => {
  const { page } = context;
  await page.route(`${process.env.E2E_API_URL}/devices`, (route) => route.abort());
  await openNotificationsSignedIn(context, [WORK]);
  await page.getByRole('button', { name: /^(Try again|Réessayer)$/ }).waitFor();
  await page.getByRole('button', { name: /test notification|notification d’essai/ }).click();
});

captureState('notifications-places-notice', async (context) => {
  await openNotificationsSignedIn(context, PLACES, 'denied');
  await returnToTab(context.page, /Places|Lieux/);
  await context.page
    .getByRole('button', { name: /^Notifications (are off|désactivées)/ })
    .evaluate((row) => row.scrollIntoView());
});

captureState('notifications-settings-request', async (context) => {
  await openNotificationsSignedIn(context, PLACES, 'undetermined');
  await returnToTab(context.page, /Settings|Réglages/);
});
