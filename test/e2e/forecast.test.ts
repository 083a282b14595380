import { HOUR_MS } from '@nordet/core/time/durations';

import { BAKER_LAKE } from '../builders/points';
import { expect, test } from './support/fixtures';
import { addPlaces } from './support/placeActions';

test('lists warnings, conditions, air quality, hours and days in that order', async ({
  app,
  page,
}) => {
  await app.open('/forecast');

  await expect(page.locator('body')).toContainText(
    /Severe thunderstorm warning.*Now.*Observed.*Air quality.*risk.*Next 24 hours.*Issued.*7 days.*Issued/,
  );
});

test('flags an observation older than 90 minutes (acceptance check 7)', async ({
  app,
  weather,
  page,
}) => {
  await weather.delayFeed('weather', HOUR_MS);

  await app.open('/forecast');

  await expect(page.getByRole('heading', { name: 'Last observed' })).toBeVisible();
  await expect(page.getByText('Stale · 102 min old')).toBeVisible();
});

test('says that AQHI is not reported far from any station (acceptance check 9)', async ({
  app,
  page,
}) => {
  await app.open('/forecast', { position: BAKER_LAKE });

  await expect(page.getByText('Not reported for this area.')).toBeVisible();
});

test('withholds AQHI advice when updates have failed', async ({ app, weather, page }) => {
  await weather.ageFeed('aqhi', 3 * HOUR_MS);

  await app.open('/forecast');

  await expect(page.getByText('Stale · 3 h old')).toBeVisible();
  await expect(page.getByText('Air quality may have changed since then.')).toBeVisible();
});

test('shows the cached forecast with its age after an offline cold start', async ({
  app,
  page,
}) => {
  await app.open('/forecast');
  await page.getByText('Humidity').waitFor();

  await app.open('/forecast', { isOnline: false });

  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(page.getByText('Humidity')).toBeVisible();
  await expect(page.getByText(/^Stale · \d+\smin old$/).first()).toBeVisible();
});

test('moves to the next place on a sideways swipe', async ({ app, page }) => {
  await app.open('/places');
  await addPlaces(page, ['Iqaluit']);
  await page.getByRole('tab', { name: 'Forecast' }).click();
  await page.getByRole('button', { name: 'Ottawa, 1 of 2' }).waitFor();

  await page.mouse.move(350, 340);
  await page.mouse.down();
  await page.mouse.move(30, 340, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'Iqaluit' })).toBeInViewport();
});
