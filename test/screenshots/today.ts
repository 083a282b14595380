import { HOUR_MS } from '@nordet/core/time/durations';

import { BAKER_LAKE, MONTREAL, SEATTLE } from '../builders/points';
import { TILE_URL_PATTERN, waitForMap } from '../e2e/support/mapDriver';
import { captureState } from './support/captureState';
import { stallRequests } from './support/stallRequests';

const LAYERS_BUTTON = { name: /^(Map layers|Couches de la carte)$/ };

async function openToday({ app, page }, device = {}) {
  await app.open('/', device);
  await waitForMap(page);
}

async function openLayers(context, device = {}) {
  await openToday(context, device);
  await context.page.getByRole('button', LAYERS_BUTTON).click();
}

captureState('today-summer', openToday);

captureState('today-dry', (context) => openToday(context, { position: MONTREAL }));

captureState('today-short-screen', async (context) => {
  await context.page.setViewportSize({ width: 320, height: 568 });
  await openToday(context);
});

captureState('today-national', (context) =>
  openToday(context, { locationPermission: 'undetermined' }),
);

captureState('today-denied', (context) => openToday(context, { locationPermission: 'denied' }));

captureState('today-denied-saved-place', async ({ app, page }) => {
  await app.open('/search', { locationPermission: 'denied' });
  await page.getByRole('button', { name: /^Toronto/ }).click();
  await page.getByRole('tab').first().click();
  await waitForMap(page);
});

captureState('today-outside-canada', (context) => openToday(context, { position: SEATTLE }));

captureState('today-loading', async ({ app, page }) => {
  await page.addInitScript(stallRequests);
  await app.open('/');
  await page.getByTestId('map').waitFor();
});

captureState('today-no-coverage', (context) => openToday(context, { position: BAKER_LAKE }));

captureState('today-offline', async (context) => {
  await openToday(context);
  await context.app.setDevice({ isOnline: false });
});

captureState('today-tile-failure', async (context) => {
  await context.page.route(TILE_URL_PATTERN, (route) => route.abort());
  await openToday(context);
});

captureState('today-unavailable', async ({ app, page }) => {
  await page.route(/\/(radar\/frames|nowcast\?|storms\?)/, (route) => route.abort());
  await app.open('/');
  await page.getByText(/Radar (unavailable|indisponible)/).waitFor();
});

captureState('today-alerts', async (context) => {
  await openToday(context);
  await context.page.getByRole('button', { name: /more alert|autre alerte/ }).click();
});

captureState('today-layers', openLayers, { height: 1700 });

captureState('today-storm', async (context) => {
  await openLayers(context);
  await context.page
    .getByRole('button', { name: /storm cell|Cellule orageuse/ })
    .first()
    .click();
});

captureState('today-wildfire', async (context) => {
  const response = await context.page.request.get(`${process.env.E2E_API_URL}/wildfires`);
  const [{ lat, lon }] = (await response.json()).data;
  await openLayers(context, { position: { lat: lat - 0.2, lon } });
  await context.page
    .getByRole('button', { name: /^(Wildfire|Feu de forêt) / })
    .first()
    .click();
});

captureState('today-stale', async (context) => {
  for (const feedName of ['warnings', 'radar', 'lightning'] as const) {
    await context.weather.ageFeed(feedName, HOUR_MS);
  }
  await openToday(context);
});

captureState('today-winter', openToday, { scenario: 'winter' });
