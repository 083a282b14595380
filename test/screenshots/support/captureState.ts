import type { Page } from '@playwright/test';

import type { ScenarioName } from '../../../dev/controls/weatherControls';
import type { AppDriver } from '../../e2e/support/appDriver';
import { test } from '../../e2e/support/fixtures';
import type { StoreDriver } from '../../e2e/support/storeDriver';
import type { WeatherDriver } from '../../e2e/support/weatherDriver';
import { watchRequests } from './requestWatcher';

const OUTPUT_DIRECTORY = 'build/screenshots';
const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 693 };
const LARGE_PHONE = { width: 430, height: 932 };

const VARIANTS = [
  { name: 'light', locale: 'en', colorScheme: 'light', viewport: REGULAR_PHONE, fontScale: 1 },
  { name: 'dark-fr', locale: 'fr', colorScheme: 'dark', viewport: REGULAR_PHONE, fontScale: 1 },
  { name: 'narrow-fr', locale: 'fr', colorScheme: 'light', viewport: SMALL_PHONE, fontScale: 1 },
  { name: 'wide-dark', locale: 'en', colorScheme: 'dark', viewport: LARGE_PHONE, fontScale: 1 },
  { name: 'large-text', locale: 'en', colorScheme: 'light', viewport: REGULAR_PHONE, fontScale: 2 },
] as const;

interface CaptureContext {
  app: AppDriver;
  weather: WeatherDriver;
  store: StoreDriver;
  page: Page;
  locale: 'en' | 'fr';
}

interface CaptureOptions {
  scenario?: ScenarioName;
  /** A taller viewport shows the whole of a scrolling screen. */
  height?: number;
}

/** Saves the state that `arrangeState` reaches as `<stateName>-<variant>.png`, for each variant. */
export function captureState(
  stateName: string,
  arrangeState: (context: CaptureContext) => Promise<void>,
  { scenario = 'summer', height }: CaptureOptions = {},
) {
  for (const { name, locale, colorScheme, viewport, fontScale } of VARIANTS) {
    test.describe(() => {
      test.use({
        scenario,
        colorScheme,
        locale: `${locale}-CA`,
        viewport: { width: viewport.width, height: height ?? viewport.height },
      });

      test(`${stateName}-${name}`, async ({ app, weather, store, page }) => {
        const { waitForIdleNetwork } = watchRequests(page);
        const variantApp: AppDriver = {
          ...app,
          open: (path, device) => app.open(path, { fontScale, ...device }),
        };

        await arrangeState({ app: variantApp, weather, store, page, locale });

        await waitForIdleNetwork();
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${stateName}-${name}.png` });
      });
    });
  }
}
