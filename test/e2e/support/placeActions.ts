import type { Page } from '@playwright/test';

const STEP_COUNT = 10;
/** `pauseAt` rejects a time that has passed when the page receives it. */
const PAUSE_LEAD_MS = 30_000;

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
  const center = { x: x + width / 2, y: y + height / 2 };
  // The clock is paused until the first move, so that a slow machine cannot lengthen the press.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_LEAD_MS);
  await page.mouse.down();
  await page.clock.runFor(holdMs);
  await page.mouse.move(center.x + deltaX / STEP_COUNT, center.y + deltaY / STEP_COUNT);
  await page.clock.resume();
  await page.mouse.move(center.x + deltaX, center.y + deltaY, { steps: STEP_COUNT });
  await page.mouse.up();
}
