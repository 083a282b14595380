import type { FeedEnvelope } from '@nordet/core/feeds/envelope';
import type { Coordinates } from '@nordet/core/geo/coordinates';
import { MINUTE_MS } from '@nordet/core/time/durations';
import type { Weather } from '@nordet/core/weather/weather';

import { splitIntoBatches } from '../database/batches';
import { runInTransaction } from '../database/transaction';
import type { FeatureContext } from '../feature';
import type { PollResult } from '../feeds/feedRunner';
import { createCachingDeserializer, type PointReader } from '../feeds/pointReader';
import { sendEnvelope } from '../http/envelopeResponse';
import { parsePointQuery } from '../http/pointQuery';
import { CITY_PAGES_TASK } from './cityPageParser';
import { deleteAbandonedWeather, listWeather, upsertWeather } from './weatherRepository';
import { createWeatherSnapshot } from './weatherSnapshot';

async function pollWeather(context: FeatureContext): Promise<PollResult> {
  const { config, clock, database, logger, provider, workers } = context;
  const { rows, unreadableCount } = await provider.fetchDocument({
    url: `${config.ECCC_API_URL}/collections/citypageweather-realtime/items`,
    query: { f: 'json', limit: 2000 },
    timeoutMs: 2 * MINUTE_MS,
    maxBytes: 150_000_000,
    parseBody: (body) => workers.runTask(CITY_PAGES_TASK, body),
  });
  if (unreadableCount > 0) {
    logger.warn({ unreadableCount }, 'City pages are unreadable');
  }
  const now = new Date(clock.getTimeMs());
  await runInTransaction(database, async (client) => {
    for (const batch of splitIntoBatches(rows)) {
      await upsertWeather(client, batch, now);
    }
    await deleteAbandonedWeather(client);
  });
  return { hasChanged: true };
}

export function registerWeather(context: FeatureContext): PointReader<Weather> {
  const { database, feeds, router } = context;
  let snapshot = createWeatherSnapshot([]);
  const deserializeEnvelope = createCachingDeserializer<Weather>();

  feeds.addFeed({
    name: 'weather',
    pollIntervalMs: 15 * MINUTE_MS,
    pollProvider: () => pollWeather(context),
    async loadSnapshot() {
      snapshot = createWeatherSnapshot(await listWeather(database));
    },
  });

  function createPointEnvelope(point: Coordinates): FeedEnvelope<Buffer> {
    return { ...feeds.getFreshness('weather'), data: snapshot.findWeatherJson(point) };
  }

  router.get('/weather', (request, response) => {
    sendEnvelope(response, createPointEnvelope(parsePointQuery(request.query)));
  });
  return (point) => deserializeEnvelope(createPointEnvelope(point));
}
