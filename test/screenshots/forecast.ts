import { HOUR_MS } from '@nordet/core/time/durations';

import { BAKER_LAKE, KELOWNA, MONTREAL, SEATTLE } from '../builders/points';
import { addPlaces } from '../e2e/support/placeActions';
import { captureState } from './support/captureState';
import { stallRequests } from './support/stallRequests';

const FULL_HEIGHT = 1850;
const HUMIDITY_LABEL = /^Humidit[yé]$/;
const SEARCH_LABEL = /Search for a place|Rechercher un lieu/;

for (const scenario of ['summer', 'winter'] as const) {
  captureState(
    `forecast-${scenario}`,
    async ({ app, page }) => {
      await app.open('/forecast');
      await page.getByText(HUMIDITY_LABEL).waitFor();
    },
    { scenario, height: FULL_HEIGHT },
  );
}

for (const [name, position] of Object.entries({ smoke: KELOWNA, quebec: MONTREAL })) {
  captureState(
    `forecast-${name}`,
    async ({ app, page }) => {
      await app.open('/forecast', { position });
      await page.getByText(HUMIDITY_LABEL).waitFor();
    },
    { height: FULL_HEIGHT },
  );
}

captureState('forecast-stale', async ({ app, weather, page }) => {
  await weather.ageFeed('warnings', HOUR_MS);
  await weather.ageFeed('weather', 7 * HOUR_MS);
  await app.open('/forecast', { position: BAKER_LAKE });
  await page.getByText(HUMIDITY_LABEL).waitFor();
});

captureState('forecast-loading', async ({ app, page }) => {
  await page.addInitScript(stallRequests);
  await app.open('/forecast');
  await page.getByRole('heading', { name: 'Ottawa' }).waitFor();
});

captureState('forecast-offline', async ({ app, page }) => {
  await app.open('/forecast', { position: MONTREAL });
  await page.getByText(HUMIDITY_LABEL).waitFor();
  await app.setDevice({ isOnline: false });
});

captureState('forecast-failed', async ({ app, page }) => {
  await page.route(/\/(weather|aqhi|warnings)\?/, (route) => route.fulfill({ status: 503 }));
  await app.open('/forecast');
  await page.getByText(/Couldn’t load|charger les prévisions/).waitFor();
});

captureState('forecast-days', async ({ app, page }) => {
  await app.open('/forecast');
  await page.getByText(/Tap a day|Touchez un jour/).waitFor();
  await page.getByText(/^(Next 24|24 prochaines)/).evaluate((heading) => heading.scrollIntoView());
});

captureState('forecast-day-sheet', async ({ app, page }) => {
  await app.open('/forecast');
  await page.getByRole('button', { name: /^(Wednesday|Mercredi),/ }).click();
});

captureState('forecast-aqhi-sheet', async ({ app, page }) => {
  await app.open('/forecast', { position: KELOWNA });
  await page.getByRole('button', { name: /at risk|à risque/ }).click();
});

for (const [name, device] of Object.entries({
  undetermined: { locationPermission: 'undetermined' },
  denied: { locationPermission: 'denied' },
  'no-fix': { position: null },
  'outside-canada': { position: SEATTLE },
} as const)) {
  captureState(`forecast-location-${name}`, async ({ app, page }) => {
    await app.open('/forecast', device);
    await page.getByText(SEARCH_LABEL).waitFor();
  });
}

captureState('forecast-position-lost', async ({ app, page }) => {
  await app.open('/places');
  await addPlaces(page, ['Iqaluit']);
  await app.open('/forecast', { position: null });
  await page.getByText(HUMIDITY_LABEL).first().waitFor();
});

captureState('forecast-swipe', async ({ app, page }) => {
  await app.open('/places');
  await addPlaces(page, ['Iqaluit']);
  await app.open('/forecast');
  await page.getByText(HUMIDITY_LABEL).first().waitFor();
  await page.mouse.move(230, 90);
  await page.mouse.down();
  await page.mouse.move(20, 90, { steps: 10 });
});
