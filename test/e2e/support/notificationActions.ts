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
  await app.open('/settings', { notificationPermission });
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await page.getByRole('button', { name: /^(Sign in|Se connecter)$/ }).click();
  await completeSignIn(page);
  return otherPhone;
}

/** Goes from the Notifications screen to the Places tab. */
export async function returnToPlaces(page: Page) {
  await page.getByRole('button', { name: /^(Back|Retour)$/ }).click();
  await page.getByRole('tab', { name: /Places|Lieux/ }).click();
}
