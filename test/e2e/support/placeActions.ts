import type { Page } from '@playwright/test';

/** Saves the first search result of each of `names`, starting and ending on the Places tab. */
export async function addPlaces(page: Page, names: string[]) {
  for (const name of names) {
    await page.getByRole('button', { name: /^(Add a place|Ajouter un lieu)$/ }).click();
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('button', { name }).first().click();
    await getPlaceCards(page).filter({ hasText: name }).waitFor();
  }
}

export function getPlaceCards(page: Page) {
  return page.getByTestId('place-card');
}

/** Returns the card names from top to bottom. Cards are positioned absolutely, so DOM order may differ. */
export function getPlaceOrder(page: Page) {
  return getPlaceCards(page).evaluateAll((cards: HTMLElement[]) =>
    cards
      .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
      .map((card) => card.innerText.split('\n')[0]),
  );
}

/** Presses the card of `name` for `holdMs`, moves the pointer by `deltaX` and `deltaY`, and releases it. */
export async function dragPlaceCard(
  page: Page,
  name: string,
  { deltaX = 0, deltaY = 0, holdMs = 0 },
) {
  const card = getPlaceCards(page).filter({ hasText: name });
  await card.hover();
  const { x, y, width, height } = await card.evaluate((element) =>
    element.getBoundingClientRect().toJSON(),
  );
  await page.mouse.down();
  await page.clock.runFor(holdMs);
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 10 });
  await page.mouse.up();
}
