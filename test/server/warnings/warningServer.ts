import { OTTAWA } from '../../builders/points';
import { createTestServer, type TestServerOptions } from '../../support/testServer';

export async function createWarningServer(options?: TestServerOptions) {
  const server = await createTestServer(options);

  async function pollAlerts(features: unknown[], pollCount = 1) {
    server.provider.setCollection('weather-alerts', features);
    for (let pollIndex = 0; pollIndex < pollCount; pollIndex++) {
      await server.feeds.pollFeed('warnings');
    }
  }

  async function failPoll() {
    server.provider.failCollection('weather-alerts');
    await server.feeds.pollFeed('warnings');
  }

  async function getWarnings(point = OTTAWA) {
    return (await server.api.get('/warnings', { params: point })).data;
  }

  async function getBody(path: string) {
    return (await server.api.get(path)).data;
  }

  return { ...server, pollAlerts, failPoll, getWarnings, getBody };
}
