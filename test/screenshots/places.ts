import { HOUR_MS } from '@nordet/core/time/durations';

import { addPlaces } from '../e2e/support/placeActions';
import { captureState } from './support/captureState';
import { stallRequests } from './support/stallRequests';

captureState('places-empty', async ({ app, page }) => {
  await app.open('/places');
  await page.getByRole('tablist').waitFor();
});

captureState(
  'places-list',
  async ({ app, page }) => {
    await app.open('/interests');
    await page.getByRole('radio', { name: /^(Gardener|Jardinage)/ }).click();
    await app.open('/places');
    await addPlaces(page, ['Ottawa', 'Kelowna', 'Chibougamau']);
  },
  { height: 1300 },
);

captureState('places-all-clear', async ({ app, page }) => {
  await app.open('/places');
  await addPlaces(page, ['Surrey', 'Saint-Jean-sur-Richelieu']);
});

captureState('places-failed', async ({ app, page }) => {
  await page.route(/\/(weather|aqhi|warnings|wildfires)\b/, (route) =>
    route.fulfill({ status: 503 }),
  );
  await app.open('/places');
  await addPlaces(page, ['Halifax']);
  await page.getByText(/Weather unavailable|Météo indisponible/).waitFor();
});

captureState('places-offline', async ({ app, page, weather }) => {
  await weather.delayFeed('weather', 2 * HOUR_MS);
  await app.open('/places');
  await addPlaces(page, ['Surrey']);
  await page.getByText(/^(No warnings|Aucune alerte)$/).waitFor();
  await app.setDevice({ isOnline: false });
});

captureState('places-loading', async ({ app, page }) => {
  await app.open('/places');
  await page.evaluate(stallRequests);
  await addPlaces(page, ['Halifax']);
});

captureState('places-edit', async ({ app, page }) => {
  await app.open('/places');
  await addPlaces(page, ['Halifax', 'Surrey']);
  await page.getByRole('button', { name: /^(Edit|Modifier) Halifax/ }).click();
});

captureState('places-deleted', async ({ app, page }) => {
  await app.open('/places');
  await addPlaces(page, ['Halifax', 'Surrey']);
  await page.getByRole('button', { name: /^(Edit|Modifier) Halifax/ }).click();
  await page.getByRole('button', { name: /^(Delete place|Supprimer le lieu)/ }).click();
});

captureState('places-switcher', async ({ app, page }) => {
  await app.open('/places', { locationPermission: 'denied' });
  await addPlaces(page, ['Halifax']);
  await page.getByRole('tab').first().click();
  await page.getByRole('button', { name: /Change place|Changer de lieu/ }).click();
});
