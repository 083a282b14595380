import type { APIRequestContext } from '@playwright/test';

import type {
  AlertKind,
  AlertRequest,
  FeedMode,
  ProviderFeedName,
  SampleStatus,
  ScenarioName,
} from '../../../dev/controls/weatherControls';
import { OTTAWA } from '../../builders/points';

export async function sendControlRequest(
  request: APIRequestContext,
  method: string,
  path: string,
  data?: object,
) {
  const url = `${process.env.E2E_CONTROL_URL}${path}`;
  // The test's own timeout applies: reloading radar can take longer than a page action.
  return request.fetch(url, { method, data, failOnStatusCode: true, timeout: 0, maxRetries: 1 });
}

/** Each control resolves once the server serves its result. The app sees it at its next fetch. */
export function createWeatherDriver(request: APIRequestContext) {
  async function setFeedMode(name: ProviderFeedName, mode: FeedMode, ageMs = 0) {
    await sendControlRequest(request, 'PUT', `/sample/feeds/${name}`, { mode, ageMs });
  }

  async function listActiveAlerts() {
    const status: SampleStatus = await (await sendControlRequest(request, 'GET', '/sample')).json();
    return status.activeAlerts;
  }

  async function endAlert(id: string) {
    await sendControlRequest(request, 'DELETE', `/sample/alerts/${id}`);
  }

  return {
    async setScenario(name: ScenarioName) {
      await sendControlRequest(request, 'PUT', '/sample/scenario', { name });
    },
    failFeed: (name: ProviderFeedName) => setFeedMode(name, 'failing'),
    ageFeed: (name: ProviderFeedName, ageMs: number) => setFeedMode(name, 'aged', ageMs),
    delayFeed: (name: ProviderFeedName, ageMs: number) => setFeedMode(name, 'delayed', ageMs),
    removeFeed: (name: ProviderFeedName) => setFeedMode(name, 'unavailable'),
    restoreFeed: (name: ProviderFeedName) => setFeedMode(name, 'healthy'),
    seedRewind: () => sendControlRequest(request, 'POST', '/sample/rewind'),
    seedHistory: () => sendControlRequest(request, 'POST', '/sample/history'),

    /** Issues an alert, over Ottawa by default, and returns its id. */
    async issueAlert(kind: AlertKind, overrides: Partial<AlertRequest> = {}): Promise<string> {
      const alert = { kind, position: OTTAWA, ...overrides };
      const response = await sendControlRequest(request, 'POST', '/sample/alerts', alert);
      return (await response.json()).id;
    },
    async getAlertId(kind: AlertKind) {
      const alert = (await listActiveAlerts()).find((candidate) => candidate.kind === kind);
      if (alert === undefined) {
        throw new Error(`No active alert has kind="${kind}"`);
      }
      return alert.id;
    },
    endAlert,
    async endAllAlerts() {
      for (const { id } of await listActiveAlerts()) {
        await endAlert(id);
      }
    },
  };
}

export type WeatherDriver = ReturnType<typeof createWeatherDriver>;
