import { HOUR_MS, MINUTE_MS } from '@nordet/core/time/durations';

import { WORK } from '../builders/savedPlace';
import { openNotificationsAsPro, waitForBriefSync } from './support/briefActions';
import { expect, test } from './support/fixtures';
import { returnToTab } from './support/notificationActions';
import { getPlaceCards } from './support/placeActions';

const DURATION_UNTIL_06_30_MS = 13 * HOUR_MS + 48 * MINUTE_MS;
const KELOWNA = { name: 'Orchard', lat: 49.88, lon: -119.49 };

test('opens Places from a brief that arrives at the chosen time', async ({ app, page, store }) => {
  await openNotificationsAsPro({ app, page, store }, [WORK]);
  await page.getByRole('button', { name: /^Time of the morning brief/ }).click();
  await page.getByLabel('Time', { exact: true }).fill('06:30');
  await Promise.all([waitForBriefSync(page), page.getByRole('button', { name: 'Done' }).click()]);
  await app.advanceTime(DURATION_UNTIL_06_30_MS);
  await app.sendDuePushes();

  await page.getByRole('button', { name: /Morning brief.*Work: / }).click();

  await expect(getPlaceCards(page)).toBeVisible();
});

test('shows a chip for an interest of one place', async ({ app, page, store }) => {
  await openNotificationsAsPro({ app, page, store }, [KELOWNA]);
  await returnToTab(page, 'Places');
  await page.getByRole('button', { name: 'Edit Orchard' }).click();
  await page.getByRole('button', { name: /^Interests/ }).click();

  await page.getByRole('switch', { name: 'Air quality' }).click();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getPlaceCards(page)).toContainText('Air quality risk');
});
