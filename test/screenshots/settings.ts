import { captureState } from './support/captureState';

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

captureState('settings-interests', async ({ app, page }) => {
  await app.open('/interests');
  await page.getByRole('radio', { name: /^Parent/ }).click();
});
