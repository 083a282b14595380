import { expect, type Page } from '@playwright/test';

export const TILE_URL_PATTERN = /\/\d+\/\d+\/\d+\.png/;
// Chromium draws WebGL in software, and redraws for each of over 100 tiles.
const MAP_TIMEOUT_MS = 120_000;

export async function waitForMap(page: Page) {
  await page.getByTestId('frame-time').waitFor();
  await expect(page.getByTestId('map')).toHaveAttribute('data-loading', 'false', {
    timeout: MAP_TIMEOUT_MS,
  });
}

/** Clicks the selected place, which is in the middle of the uncovered part of the map. */
export async function clickMapCenter(page: Page) {
  const { x, y, width, height } = await page.getByTestId('map-area').boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
}
