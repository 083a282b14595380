import { HOUR_MS } from '@nordet/core/time/durations';

import { captureState } from './support/captureState';
import { stallRequests } from './support/stallRequests';

const SHARE_LABEL = /Share this alert|Partager cette alerte/;

for (const kind of [
  'thunderstorm-warning',
  'tornado-warning',
  'heat-warning',
  'special-statement',
] as const) {
  captureState(
    `warning-${kind}`,
    async ({ app, weather, page }) => {
      await app.open(`/warning/${await weather.getAlertId(kind)}`);
      await page.getByText(SHARE_LABEL).waitFor();
    },
    { height: 1250 },
  );
}

captureState('warning-ended', async ({ app, weather, page }) => {
  const id = await weather.getAlertId('thunderstorm-watch');
  await weather.endAlert(id);
  await app.open(`/warning/${id}`);
  await page.getByText(SHARE_LABEL).waitFor();
});

captureState('warning-stale', async ({ app, weather, page }) => {
  await weather.ageFeed('warnings', HOUR_MS);
  await app.open(`/warning/${await weather.getAlertId('thunderstorm-watch')}`);
  await page.getByText(SHARE_LABEL).waitFor();
});

captureState('warning-loading', async ({ app, page }) => {
  await page.addInitScript(stallRequests);
  await app.open('/warning/1');
  await page.getByRole('heading').waitFor();
});

captureState('warning-not-found', async ({ app, page }) => {
  await app.open('/warning/1');
  await page.getByText(/Alert not found|Alerte introuvable/).waitFor();
});

captureState('warning-failed', async ({ app, page }) => {
  await app.open('/warning/1', { isOnline: false });
  await page.getByText(/Couldn’t load|Impossible de charger/).waitFor();
});
