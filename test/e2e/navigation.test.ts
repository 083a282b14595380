import { expect, test } from './support/fixtures';

test('opens the screen of the pressed tab', async ({ app, page }) => {
  await app.open('/settings');

  await page.getByRole('tab', { name: 'Forecast' }).click();

  await expect(page).toHaveURL('/forecast');
});
