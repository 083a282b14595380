import { scrubRewind, signInAsPro } from '../e2e/support/proActions';
import { captureState } from './support/captureState';

for (const [stateName, ageHours] of Object.entries({ frame: 23.2, gap: 31.5 })) {
  captureState(`rewind-${stateName}`, async (context) => {
    await context.weather.seedRewind();
    await signInAsPro(context);
    await context.app.open('/rewind');
    await scrubRewind(context.page, ageHours);
    await context.page.locator('[data-loading=false]').waitFor();
  });
}

captureState('rewind-offline', async (context) => {
  await signInAsPro(context);
  await context.app.open('/rewind', { isOnline: false });
  await context.page.locator('[data-loading=false]').waitFor();
});

captureState('rewind-locked', async ({ app, page }) => {
  await app.open('/rewind');
  await page.getByRole('button', { name: /Nordet Pro/ }).waitFor();
});
