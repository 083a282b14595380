import { expect, type Page, type Request } from '@playwright/test';

import { SENT_PUSHES_PATH } from '../../../dev/controls/pushControls';

/** Long enough for the map to draw the tiles that it has received. */
const IDLE_DURATION_MS = 1500;

/** Playwright's "networkidle" state fires once per navigation, so it misses later requests. */
export function watchRequests(page: Page) {
  const pendingRequests = new Set<Request>();
  let lastResponseAtMs = Date.now();

  function removeRequest(request: Request) {
    if (pendingRequests.delete(request)) {
      lastResponseAtMs = Date.now();
    }
  }

  page.on('request', (request) => {
    if (request.isNavigationRequest()) {
      pendingRequests.clear();
    }
    // The fake push channel never stops polling.
    const isPushPoll = request.url().endsWith(SENT_PUSHES_PATH);
    if (!isPushPoll && ['xhr', 'fetch', 'font', 'image'].includes(request.resourceType())) {
      pendingRequests.add(request);
    }
  });
  page.on('requestfinished', removeRequest);
  page.on('requestfailed', removeRequest);

  async function waitForIdleNetwork() {
    lastResponseAtMs = Date.now();
    await expect
      .poll(() => (pendingRequests.size === 0 ? Date.now() - lastResponseAtMs : 0))
      .toBeGreaterThan(IDLE_DURATION_MS);
  }

  return { waitForIdleNetwork };
}
