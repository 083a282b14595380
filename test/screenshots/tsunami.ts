import { HOUR_MS } from '@nordet/core/time/durations';

import { VANCOUVER } from '../builders/points';
import { addPlaces } from '../e2e/support/placeActions';
import { captureState } from './support/captureState';

const PATHS_BY_SCREEN = { today: '/', forecast: '/forecast', sources: '/sources' };

for (const [screenName, path] of Object.entries(PATHS_BY_SCREEN)) {
  captureState(`tsunami-unavailable-${screenName}`, async ({ app, weather, page }) => {
    await weather.ageFeed('alertStream', HOUR_MS);
    await app.open(path, { position: VANCOUVER });
    await page.getByText(/tsunami/i).waitFor();
  });
}

captureState('tsunami-unavailable-places', async ({ app, weather, page }) => {
  await weather.ageFeed('alertStream', HOUR_MS);
  await app.open('/places');
  await addPlaces(page, ['Tofino']);
  await page
    .getByText(/tsunami/i)
    .first()
    .waitFor();
});

captureState('tsunami-warning', async ({ app, weather, page }) => {
  const id = await weather.issueAlert('tsunami-warning', { position: VANCOUVER });
  await app.open(`/warning/${id}`, { position: VANCOUVER });
  await page.getByText(/^(Tsunami warning|Alerte de tsunami)$/).waitFor();
});
