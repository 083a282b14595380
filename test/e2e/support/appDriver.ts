import type { APIRequestContext, Page } from '@playwright/test';

import {
  API_URL_STORAGE_KEY,
  DEFAULT_DEVICE_STATE,
  DEVICE_STORAGE_KEY,
  type DeviceCommand,
  type DeviceState,
  type SystemCall,
} from '../../../dev/controls/deviceControls';
import { SENT_PUSHES_PATH, type SentPush } from '../../../dev/controls/pushControls';
import { sendControlRequest } from './weatherDriver';

const BLANK_PATH = '/blank.html';

export function createAppDriver(page: Page, request: APIRequestContext) {
  /** Fills sessionStorage from an empty document on the preview's origin. */
  async function writeSessionStorage(entries: Record<string, string | undefined>) {
    await page.route(BLANK_PATH, (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
      times: 1,
    });
    await page.goto(BLANK_PATH);
    await page.evaluate((values) => void Object.assign(sessionStorage, values), entries);
  }

  async function setDevice(changes: Partial<DeviceState>) {
    const command: DeviceCommand = { type: 'set-device', changes };
    await page.evaluate(
      (message) =>
        new Promise<void>((resolve) => {
          window.addEventListener('message', () => resolve(), { once: true });
          window.postMessage(message);
        }),
      command,
    );
  }

  async function listSentPushes(): Promise<SentPush[]> {
    const url = `${process.env.E2E_API_URL}${SENT_PUSHES_PATH}`;
    return (await request.get(url, { failOnStatusCode: true, maxRetries: 1 })).json();
  }

  return {
    /** Starts the app at `path`. A second call is a cold start that keeps the app's stored data. */
    async open(path: string, device: Partial<DeviceState> = {}) {
      await writeSessionStorage({
        [API_URL_STORAGE_KEY]: process.env.E2E_API_URL,
        [DEVICE_STORAGE_KEY]: JSON.stringify({ ...DEFAULT_DEVICE_STATE, ...device }),
      });
      await page.goto(path);
    },
    setDevice,
    /** Makes the app fetch again, as it does when the user comes back to it. */
    returnToForeground: () => setDevice({}),
    getSystemCalls: (): Promise<SystemCall[]> =>
      page.evaluate((key) => JSON.parse(sessionStorage[key]).systemCalls, DEVICE_STORAGE_KEY),
    /** Makes the server send every push that is due. Returns their titles. */
    async sendDuePushes() {
      const earlierIds = new Set((await listSentPushes()).map(({ id }) => id));
      await sendControlRequest(request, 'POST', '/loops/drain');
      const pushes = await listSentPushes();
      return pushes.filter(({ id }) => !earlierIds.has(id)).map(({ payload }) => payload.title);
    },
    /** Moves the server's clock and polls every feed, then moves the phone's clock. */
    async advanceTime(durationMs: number) {
      await sendControlRequest(request, 'POST', '/clock/advance', { durationMs });
      await page.clock.fastForward(durationMs);
    },
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;
