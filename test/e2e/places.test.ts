import { WINDSOR } from '../builders/points';
import { expect, test } from './support/fixtures';
import { addPlaces, dragPlaceCard, getPlaceCards, getPlaceOrder } from './support/placeActions';

const CANADA_ONLY = 'Only Canadian locations are supported.';

test('opens Upgrade for a fourth place (acceptance check 2)', async ({ app, page }) => {
  await app.open('/places');
  await addPlaces(page, ['Halifax', 'Regina', 'Surrey']);

  await page.getByRole('button', { name: 'Add a place' }).click();

  await expect(page.getByRole('heading', { name: 'Keep an eye on up to 10 places' })).toBeVisible();
});

test('refuses a search for a U.S. city (acceptance check 6)', async ({ app, page }) => {
  await app.open('/places');
  await page.getByRole('button', { name: 'Add a place' }).click();

  await page.getByRole('searchbox').fill('Seattle');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('alert')).toContainText(CANADA_ONLY);
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByText('0 of 3 saved')).toBeVisible();
});

test('refuses a pin in the U.S. (acceptance check 6)', async ({ app, page }) => {
  await app.open('/search', { position: WINDSOR });
  await page.getByRole('button', { name: /^Windsor/ }).waitFor();
  await page.getByRole('button', { name: 'Drop a pin on the map' }).click();

  const westOfWindsor = { x: 20, y: 280 };
  await page
    .getByRole('img', { name: 'Map with the pin' })
    .locator('canvas')
    .click({ position: westOfWindsor });

  await expect(page.getByText(CANADA_ONLY)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save place' })).toBeDisabled();
});

test('saves a named pin', async ({ app, page }) => {
  await app.open('/places');
  await page.getByRole('button', { name: 'Add a place' }).click();
  await page.getByRole('button', { name: 'Drop a pin on the map' }).click();

  await page.getByLabel('Name').fill('Cottage');
  await page.getByRole('button', { name: 'Save place' }).click();

  await expect(getPlaceCards(page).getByText('Cottage')).toBeVisible();
});

test('opens the forecast of a pressed card', async ({ app, page }) => {
  await app.open('/places');
  await addPlaces(page, ['Halifax']);

  await getPlaceCards(page).click();

  await expect(page.getByRole('heading', { name: 'Halifax' })).toBeInViewport();
});

test('reorders places by dragging', async ({ app, page }) => {
  await app.open('/places');
  await addPlaces(page, ['Halifax', 'Regina']);

  await dragPlaceCard(page, 'Halifax', { deltaY: 140, holdMs: 500 });

  await page.getByRole('button', { name: 'Edit Halifax' }).click();
  await expect(page.getByText('Position 2 of 2')).toBeVisible();
});

test('restores a swiped-away place to its index on undo', async ({ app, page }) => {
  await app.open('/places');
  await addPlaces(page, ['Halifax', 'Regina']);
  await dragPlaceCard(page, 'Halifax', { deltaX: -180 });
  await expect.poll(() => getPlaceOrder(page)).toEqual(['Regina']);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect.poll(() => getPlaceOrder(page)).toEqual(['Halifax', 'Regina']);
});

test('keeps places after a restart', async ({ app, page }) => {
  await app.open('/places');
  await addPlaces(page, ['Regina', 'Halifax']);

  await app.open('/places');

  await expect.poll(() => getPlaceOrder(page)).toEqual(['Regina', 'Halifax']);
});

test('shows stale readings and unavailable warnings after an offline start', async ({
  app,
  page,
}) => {
  await app.open('/places');
  await addPlaces(page, ['Surrey']);
  await expect(getPlaceCards(page)).toContainText(/\d°.*No warnings/);

  await app.open('/places', { isOnline: false });

  await expect(getPlaceCards(page)).toContainText(/\d°.*Stale.*Warnings unavailable/);
});
