import { MINUTE_MS } from '@nordet/core/time/durations';

import { ALERT_TEXTS } from '../../dev/provider/alerts/alertTexts';
import { expect, test } from './support/fixtures';

const ALL_CLEAR_TEXT = 'No alerts in effect';
const UNAVAILABLE_TEXT = 'Warnings unavailable — check official sources.';
const WARNING_PARAGRAPHS = ALERT_TEXTS['thunderstorm-warning'];

test('shows no all-clear when the warnings feed fails (acceptance check 3)', async ({
  app,
  weather,
  page,
}) => {
  await weather.endAllAlerts();
  await weather.failFeed('warnings');

  await app.open('/forecast');

  await expect(page.getByText(UNAVAILABLE_TEXT)).toBeVisible();
  await expect(page.getByText(ALL_CLEAR_TEXT)).toBeHidden();
});

test('withdraws the all-clear after 15 minutes with the screen left open', async ({
  app,
  weather,
  page,
}) => {
  await weather.endAllAlerts();
  const firstResponse = page.waitForResponse(/\/warnings\?/);
  await app.open('/forecast');
  await page.getByText(ALL_CLEAR_TEXT).waitFor();
  // The response keeps its "fresh" status, so only the phone's clock can reveal its age.
  const json = await (await firstResponse).json();
  await page.route(/\/warnings\?/, (route) => route.fulfill({ json }));

  await app.advanceTime(16 * MINUTE_MS);

  await expect(page.getByText(UNAVAILABLE_TEXT)).toBeVisible();
  await expect(page.getByText(ALL_CLEAR_TEXT)).toBeHidden();
});

test('opens a cached warning after an offline cold start', async ({ app, page }) => {
  await app.open('/forecast');
  await page.getByText('Severe thunderstorm warning').waitFor();
  await app.open('/forecast', { isOnline: false });

  await page.getByText('Severe thunderstorm warning').click();

  await expect(page.getByText(WARNING_PARAGRAPHS.en.join('\n\n'))).toBeVisible();
});

test('keeps warnings in view at 200% text', async ({ app, page }) => {
  await app.open('/forecast', { fontScale: 2 });

  await expect(page.getByText('Severe thunderstorm warning')).toBeInViewport({ ratio: 1 });
});

test.describe('on a French phone', () => {
  test.use({ locale: 'fr-CA' });

  test('quotes the French text of a warning (acceptance check 10)', async ({ app, page }) => {
    await app.open('/forecast');

    await page.getByText(/^Avertissement d.orages violents$/).click();

    await expect(page.getByText(WARNING_PARAGRAPHS.fr.join('\n\n'))).toBeVisible();
  });
});
