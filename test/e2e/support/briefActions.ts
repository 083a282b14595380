import type { Page } from '@playwright/test';

import type { AppDriver } from './appDriver';
import { openNotificationsRegistered } from './notificationActions';
import type { StoreDriver } from './storeDriver';

/** As `openNotificationsRegistered` for a Pro account, once the server has its default brief. */
export async function openNotificationsAsPro(
  { app, page, store }: { app: AppDriver; page: Page; store: StoreDriver },
  places: object[],
) {
  const otherPhone = await openNotificationsRegistered({ app, page }, []);
  await store.purchasePro(otherPhone);
  await otherPhone.savePlaces(places);
  await Promise.all([waitForBriefSync(page), app.returnToForeground()]);
}

export function waitForBriefSync(page: Page) {
  return page.waitForResponse(`${process.env.E2E_API_URL}/morning-brief`);
}
