import type { Page } from '@playwright/test';

import { VANCOUVER } from '../builders/points';
import { expect, test } from './support/fixtures';
import { TILE_URL_PATTERN, clickMapCenter, waitForMap } from './support/mapDriver';

const CLOCK_TIME_PATTERN = /^\d{1,2}:\d\d\s[ap]m$/;

function recordRequestUrls(page: Page, pattern: RegExp) {
  const urls: URL[] = [];
  page.on('request', (request) => {
    if (pattern.test(request.url())) {
      urls.push(new URL(request.url()));
    }
  });
  return urls;
}

/** Resolves with the times that the loop shows, once one of them repeats. */
function watchLoopPass(page: Page) {
  return page.getByTestId('frame-time').evaluate(
    (label) =>
      new Promise<string[]>((resolve) => {
        const times: string[] = [];
        const observer = new MutationObserver(() => {
          if (times.includes(label.textContent)) {
            observer.disconnect();
            resolve(times);
          } else {
            times.push(label.textContent);
          }
        });
        observer.observe(label, { characterData: true, childList: true, subtree: true });
      }),
  );
}

test('centers the map on the user once location is granted (acceptance check 1)', async ({
  app,
  page,
}) => {
  await app.open('/', { locationPermission: 'undetermined' });

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Allow While Using App' }).click();

  await expect(page.getByTestId('map')).toHaveAttribute('data-center', '45.42,-75.70');
});

test('loops the last hour of radar, each frame with its time (acceptance check 1)', async ({
  app,
  page,
}) => {
  await app.open('/');

  const times = await watchLoopPass(page);

  expect(times).toEqual(Array(11).fill(expect.stringMatching(CLOCK_TIME_PATTERN)));
});

test('requests no tile on the second pass of the loop', async ({ app, page }) => {
  // A smaller map has fewer tiles to wait for.
  await page.setViewportSize({ width: 320, height: 568 });
  const tileUrls = recordRequestUrls(page, TILE_URL_PATTERN);
  await app.open('/');
  await waitForMap(page);
  await watchLoopPass(page);
  const firstPassCount = tileUrls.length;

  await watchLoopPass(page);

  expect(firstPassCount).toBeGreaterThan(0);
  expect(tileUrls).toHaveLength(firstPassCount);
});

test.describe('with Reduce Motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('labels the nowcast as an estimate, with its generated time (acceptance check 12)', async ({
    app,
    page,
  }) => {
    await app.open('/');

    await expect(page.getByText('Estimate', { exact: true })).toBeVisible();
    await expect(page.getByText(/^Generated 4:\d\d\spm$/)).toBeVisible();
  });

  test('shows estimated radar when the chart is dragged right of Now', async ({ app, page }) => {
    await app.open('/');
    await page.getByText('Now', { exact: true }).waitFor();
    const scrubber = page.getByRole('slider', { name: 'Radar time' });

    await scrubber.dragTo(scrubber, { targetPosition: { x: 245, y: 20 }, steps: 4 });

    await expect(scrubber).toHaveAttribute('aria-valuetext', /^5:12\spm, Estimated radar$/);
  });

  test('opens Warning Detail from a warning area', async ({ app, weather, page }) => {
    const alertId = await weather.issueAlert('tornado-warning', { position: VANCOUVER });
    await app.open('/', { position: VANCOUVER });
    await page.getByText('Tornado warning').waitFor();
    await expect(page.getByTestId('map')).toHaveAttribute('data-center', '49.28,-123.12');

    await clickMapCenter(page);

    await expect(page).toHaveURL(`/warning/${alertId}`);
  });

  test('flags the radar stale when its tiles fail', async ({ app, page }) => {
    await page.route(TILE_URL_PATTERN, (route) => route.abort());

    await app.open('/');

    await expect(page.getByText(/^Stale/)).toBeVisible();
  });

  test('replaces radar with the cached temperature after a cold start offline', async ({
    app,
    page,
  }) => {
    const weatherResponse = page.waitForResponse(/\/weather\?/);
    await app.open('/');
    await weatherResponse;
    await app.setDevice({ isOnline: false });
    await page.getByText(/^\d+°$/).waitFor();

    await app.open('/', { isOnline: false });

    await expect(page.getByText(/^\d+°$/)).toBeVisible();
    await expect(page.getByText(/^Stale · \d+\smin old$/)).toBeVisible();
    await expect(page.getByRole('slider')).toBeHidden();
  });

  test('sends only rounded coordinates', async ({ app, page }) => {
    const pointUrls = recordRequestUrls(page, /45\.4/);

    await app.open('/');
    await page.getByText(/^Generated/).waitFor();

    expect(new Set(pointUrls.map((url) => url.search))).toEqual(new Set(['?lat=45.42&lon=-75.7']));
  });
});
