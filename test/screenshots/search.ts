import { WINDSOR } from '../builders/points';
import { captureState } from './support/captureState';

const QUERIES_BY_STATE = {
  empty: '',
  results: 'st jean',
  misspelled: 'Otawa',
  'not-found': 'Philadelphia',
};

for (const [stateName, query] of Object.entries(QUERIES_BY_STATE)) {
  captureState(`search-${stateName}`, async ({ app, page }) => {
    await app.open('/search');
    await page.getByRole('searchbox').fill(query);
  });
}

captureState('search-pin', async ({ app, page }) => {
  await app.open('/search');
  await page.getByRole('button', { name: /^(Drop a pin|Placer un repère)/ }).click();
});

captureState('search-pin-unnamed', async ({ app, page }) => {
  await app.open('/pin');
  await page.getByRole('button', { name: /^(Save place|Enregistrer le lieu)$/ }).click();
});

captureState('search-pin-outside-canada', async ({ app, page }) => {
  await app.open('/search', { position: WINDSOR });
  await page.getByRole('button', { name: /^Windsor/ }).waitFor();
  await page.getByRole('button', { name: /^(Drop a pin|Placer un repère)/ }).click();
  const westOfWindsor = { x: 20, y: 200 };
  await page
    .getByRole('img', { name: /Map with the pin|Carte avec le repère/ })
    .locator('canvas')
    .click({ position: westOfWindsor });
  await page.getByText(/outside Canada|hors du Canada/).waitFor();
});
