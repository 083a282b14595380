import { signInFromSettings } from './support/accountActions';
import { expect, test } from './support/fixtures';
import { scrubRewind } from './support/proActions';

/** 47.7 hours before TEST_NOW. Older frames expire while the phone's clock runs. */
const OLD_FRAME_TIME = '2027-07-11T21:00:00Z';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('locks radar rewind for a free user (acceptance check 8)', async ({ app, page }) => {
  await app.open('/');

  await page.getByRole('button', { name: 'Rewind 48 h' }).click();

  await expect(page.getByText('Part of Nordet Pro')).toBeVisible();
});

test('shows 48 hours of radar after a purchase in the test store (acceptance check 8)', async ({
  app,
  weather,
  page,
}) => {
  await weather.seedRewind();
  await app.open('/settings');
  await signInFromSettings(page);
  await app.open('/rewind');
  await page.getByRole('button', { name: 'Unlock with Nordet Pro' }).click();
  const framesResponse = page.waitForResponse(
    (response) => response.url().endsWith('/radar/rewind') && response.status() === 200,
  );

  await page.getByRole('button', { name: /^Subscribe for/ }).click();
  const { data: frames } = await (await framesResponse).json();
  const oldFrame = frames.find(({ time }) => time === OLD_FRAME_TIME);
  const [tileUrlPrefix] = oldFrame.tileTemplate.split('{z}');
  const tileResponse = page.waitForResponse((response) => response.url().startsWith(tileUrlPrefix));
  await scrubRewind(page, 48);

  await expect(page.getByText(/^Observed radar\s· 47\sh ago/)).toBeVisible();
  expect((await tileResponse).status()).toBe(200);
});
