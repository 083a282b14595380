import { HOUR_MS } from '@nordet/core/time/durations';

import { captureState } from './support/captureState';
import { stallRequests } from './support/stallRequests';

const PATHS_BY_STATE = {
  'settings-main': '/settings',
  'settings-sources': '/sources',
  'settings-privacy': '/privacy',
  'settings-about': '/about',
  'settings-not-found': '/missing',
};

for (const [stateName, path] of Object.entries(PATHS_BY_STATE)) {
  captureState(stateName, async ({ app, page }) => {
    await app.open(path);
    await page.getByRole('heading').first().waitFor();
  });
}

captureState('settings-language', async ({ app, page }) => {
  await app.open('/settings');
  await page.getByRole('button', { name: /^Langu/ }).click();
});

captureState('settings-sources-loading', async ({ app, page }) => {
  await page.addInitScript(stallRequests);
  await app.open('/sources');
  await page.getByRole('heading').first().waitFor();
});

captureState('settings-sources-degraded', async ({ app, weather, page }) => {
  await weather.ageFeed('weather', 3 * HOUR_MS);
  await weather.removeFeed('aqhi');
  await app.open('/sources');
  await page.getByText(/No data received|Aucune donnée reçue/).waitFor();
});

captureState(
  'settings-sources-offline',
  async ({ app, page }) => {
    await app.open('/sources', { isOnline: false });
    await page.getByText(/offline|hors ligne/).waitFor();
  },
  { height: 1300 },
);

captureState('settings-interests', async ({ app, page }) => {
  await app.open('/interests');
  await page.getByRole('radio', { name: /^Parent/ }).click();
});
