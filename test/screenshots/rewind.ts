import { scrubRewind, signInAsPro } from '../e2e/support/proActions';
import { captureState } from './support/captureState';
import { stallRequests } from './support/stallRequests';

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

captureState('rewind-loading', async (context) => {
  await signInAsPro(context);
  await context.page.addInitScript(stallRequests);
  await context.app.open('/rewind');
  await context.page.getByRole('heading', { name: /rewind|Revoir/ }).waitFor();
});

captureState('rewind-failed', async (context) => {
  await signInAsPro(context);
  await context.page.route('**/radar/rewind', (route) => route.abort());
  await context.app.open('/rewind');
  await context.page.getByRole('button', { name: /Try again|Réessayer/ }).waitFor();
});

captureState('rewind-stale', async (context) => {
  const { app, page } = context;
  await signInAsPro(context);
  await app.open('/rewind');
  await page.getByRole('slider').waitFor();
  await page.route('**/radar/rewind', (route) => route.abort());
  await app.returnToForeground();
  await page.getByText(/^(Stale|Périmé)/).waitFor();
  await page.locator('[data-loading=false]').waitFor();
});
