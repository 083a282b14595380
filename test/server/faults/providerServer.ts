import type { FeedName } from '@nordet/core/feeds/feedName';

import { OTTAWA } from '../../builders/points';
import {
  buildAqhiForecastFeature,
  buildAqhiObservationFeature,
} from '../../builders/provider/aqhiFeature';
import { buildCityPage } from '../../builders/provider/cityPage';
import { buildCollectionBody } from '../../builders/provider/featureCollection';
import { buildCiffcFeature, buildNrcanFeature } from '../../builders/provider/fireFeature';
import { serveStubWms, TEST_EXTENT } from '../../support/stubWms';
import { createNotificationServer, TORNADO_WARNING } from '../notifications/notificationServer';

const FEED_ROUTES: [FeedName, string][] = [
  ['warnings', '/warnings'],
  ['weather', '/weather'],
  ['aqhi', '/aqhi'],
  ['wildfires', '/wildfires'],
  ['radar', '/radar/frames'],
  ['lightning', '/lightning'],
];

export const JSON_BODIES_BY_PATH = {
  '/collections/weather-alerts/items': buildCollectionBody([TORNADO_WARNING]),
  '/collections/citypageweather-realtime/items': buildCollectionBody([buildCityPage()]),
  '/collections/aqhi-observations-realtime/items': buildCollectionBody([
    buildAqhiObservationFeature(),
  ]),
  '/collections/aqhi-forecasts-realtime/items': buildCollectionBody([buildAqhiForecastFeature()]),
  '/ciffc': buildCollectionBody([buildCiffcFeature()]),
  '/cwfif': buildCollectionBody([buildNrcanFeature()]),
};

/** Starts a server whose providers all have data for Ottawa. No feed has been polled. */
export async function createProviderServer() {
  const server = await createNotificationServer({ radarExtent: TEST_EXTENT });

  function restoreProviders() {
    for (const [path, body] of Object.entries(JSON_BODIES_BY_PATH)) {
      server.provider.setHandler(path, (_request, response) => response.send(body));
    }
    return serveStubWms(server.provider);
  }

  /** Polls each feed that has a provider, and returns their envelopes at Ottawa, warnings first. */
  async function pollEnvelopes() {
    const envelopes = [];
    for (const [name, path] of FEED_ROUTES) {
      await server.feeds.pollFeed(name);
      envelopes.push((await server.api.get(path, { params: OTTAWA })).data);
    }
    return envelopes;
  }

  return { ...server, wms: restoreProviders(), restoreProviders, pollEnvelopes };
}

export type ProviderServer = Awaited<ReturnType<typeof createProviderServer>>;
