import { test as baseTest, expect } from '@playwright/test';

import type { ScenarioName } from '../../../dev/controls/weatherControls';
import { TEST_NOW } from '../../support/fakeClock';
import { createAppDriver, type AppDriver } from './appDriver';
import { createStoreDriver, type StoreDriver } from './storeDriver';
import { createWeatherDriver, sendControlRequest, type WeatherDriver } from './weatherDriver';

export interface Fixtures {
  app: AppDriver;
  weather: WeatherDriver;
  store: StoreDriver;
  /** The scenario at the start of each test. Set it with `test.use`. */
  scenario: ScenarioName;
}

export const test = baseTest.extend<Fixtures>({
  scenario: ['summer', { option: true }],

  weather: [
    async ({ request, scenario }, provideFixture) => {
      await sendControlRequest(request, 'POST', '/reset', { scenario });
      await provideFixture(createWeatherDriver(request));
    },
    { auto: true },
  ],

  store: [
    async ({ request }, provideFixture) => {
      const store = createStoreDriver(request);
      await store.resetStore();
      await provideFixture(store);
    },
    { auto: true },
  ],

  app: async ({ page, request }, provideFixture) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await page.clock.install({ time: TEST_NOW });
    await provideFixture(createAppDriver(page, request));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
