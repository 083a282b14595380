import type { Page } from '@playwright/test';

import { signInFromSettings, signInOtherPhone } from './accountActions';
import type { AppDriver } from './appDriver';
import type { StoreDriver } from './storeDriver';

/** Signs in to a Pro account that has `places`, and ends on Settings. */
export async function signInAsPro(
  {
    app,
    store,
    page,
    locale = 'en',
  }: { app: AppDriver; store: StoreDriver; page: Page; locale?: string },
  places: object[] = [],
) {
  const otherPhone = await signInOtherPhone();
  await store.purchasePro(otherPhone);
  await otherPhone.api.patch('/account', { locale });
  await otherPhone.savePlaces(places);
  await app.open('/settings');
  await signInFromSettings(page);
}

/** Presses the rewind timeline about `ageHours` before its end. */
export async function scrubRewind(page: Page, ageHours: number) {
  const timeline = page.getByTestId('rewind-footer').getByRole('slider');
  const { width } = await timeline.boundingBox();
  await timeline.click({ position: { x: Math.max(1, width * (1 - ageHours / 48)), y: 30 } });
}
