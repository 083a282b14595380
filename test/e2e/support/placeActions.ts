import type { Page } from '@playwright/test';

const STEP_COUNT = 10;
const STEP_DURATION_MS = 20;
const LAYOUT_ANIMATION_MS = 500;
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

/**
 * Presses the card of `name` for `holdMs`, moves the pointer by `deltaX` and `deltaY`, and releases
 * it. The page's clock advances only in steps, so the gesture is the same on a slow machine.
 */
export async function dragPlaceCard(
  page: Page,
  name: string,
  { deltaX = 0, deltaY = 0, holdMs = 0 },
) {
  const card = getPlaceCards(page).filter({ hasText: name });
  await card.hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_LEAD_MS);
  await page.clock.runFor(LAYOUT_ANIMATION_MS);
  const { x, y, width, height } = await card.evaluate((element) =>
    element.getBoundingClientRect().toJSON(),
  );

  function movePointer(progress: number) {
    return page.mouse.move(x + width / 2 + deltaX * progress, y + height / 2 + deltaY * progress);
  }

  await movePointer(0);
  await page.mouse.down();
  await page.clock.runFor(holdMs);
  for (let stepNumber = 1; stepNumber <= STEP_COUNT; stepNumber++) {
    await movePointer(stepNumber / STEP_COUNT);
    await page.clock.runFor(STEP_DURATION_MS);
  }
  await page.mouse.up();
  await page.clock.resume();
}
