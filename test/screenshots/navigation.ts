import { captureState } from './support/captureState';

captureState('tab-bar', async ({ app, page }) => {
  await app.open('/settings');
  await page.getByRole('tablist').waitFor();
});
