import type { Page } from '@playwright/test';

import type { DeviceState } from '../../../dev/controls/deviceControls';
import { completeSignIn, signInOtherPhone } from './accountActions';
import type { AppDriver } from './appDriver';

/** Signs in to an account that has `places`, and ends on the Notifications screen. */
export async function openNotificationsSignedIn(
  { app, page }: { app: AppDriver; page: Page },
  places: object[],
  notificationPermission: DeviceState['notificationPermission'] = 'granted',
) {
  const otherPhone = await signInOtherPhone();
  await otherPhone.savePlaces(places);
  // Signing in applies the account's language.
  const locale = await page.evaluate(() => navigator.language.slice(0, 2));
  await otherPhone.api.patch('/account', { locale });
  await app.open('/settings', { notificationPermission });
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await page.getByRole('button', { name: /^(Sign in|Se connecter)$/ }).click();
  await completeSignIn(page);
  return otherPhone;
}

/** As `openNotificationsSignedIn`, and waits until the server has this phone's token. */
export async function openNotificationsRegistered(
  context: { app: AppDriver; page: Page },
  places: object[],
) {
  const [otherPhone] = await Promise.all([
    openNotificationsSignedIn(context, places),
    context.page.waitForResponse(`${process.env.E2E_API_URL}/devices`, { timeout: 0 }),
  ]);
  return otherPhone;
}

/** Goes from the Notifications screen to the tab `name`. */
export async function returnToTab(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name: /^(Back|Retour)$/ }).click();
  await page.getByRole('tab', { name }).click();
}
