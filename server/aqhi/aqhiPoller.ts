import { DAY_MS, SECOND_MS } from '@nordet/core/time/durations';

import type { FeatureContext } from '../feature';
import { FeedError } from '../feeds/feedError';
import type { PollResult } from '../feeds/feedRunner';
import { AQHI_FORECASTS_TASK, AQHI_OBSERVATIONS_TASK, type AqhiParseTask } from './aqhiParser';
import { deleteLocationsBefore, upsertAqhiLocations } from './aqhiRepository';

const RETENTION_MS = 30 * DAY_MS;

interface AqhiCollection {
  name: string;
  filter: Record<string, string>;
  parseTask: AqhiParseTask;
}

// Each record has its location's name and position, so the `aqhi-stations` list is not needed.
const COLLECTIONS: AqhiCollection[] = [
  {
    name: 'aqhi-observations-realtime',
    filter: { latest: 'true' },
    parseTask: AQHI_OBSERVATIONS_TASK,
  },
  {
    name: 'aqhi-forecasts-realtime',
    filter: { aqhi_type: 'AQHI-Forecast-Period' },
    parseTask: AQHI_FORECASTS_TASK,
  },
];

/** Returns the number of locations stored. */
async function pollCollection(
  { config, database, logger, provider, workers }: FeatureContext,
  { name, filter, parseTask }: AqhiCollection,
): Promise<number> {
  const { items: locations, unreadableFeatures } = await provider.fetchDocument({
    url: `${config.ECCC_API_URL}/collections/${name}/items`,
    query: { f: 'json', limit: 10_000, ...filter },
    timeoutMs: 30 * SECOND_MS,
    maxBytes: 20_000_000,
    parseBody: (body) => workers.runTask(parseTask, body),
  });
  const unreadableCount = unreadableFeatures.length;
  if (unreadableCount > 0) {
    logger.warn({ collection: name, unreadableCount }, 'AQHI records are unreadable');
  }
  await upsertAqhiLocations(database, locations);
  return locations.length;
}

/** Stores each collection even if the other fails, and then reports the failure. */
export async function pollAqhi(context: FeatureContext): Promise<PollResult> {
  const failures: unknown[] = [];
  let locationCount = 0;
  // One at a time, because both write the same rows.
  for (const collection of COLLECTIONS) {
    try {
      locationCount += await pollCollection(context, collection);
    } catch (error) {
      failures.push(error);
    }
  }
  if (failures.length > 0) {
    throw new FeedError(failures.join('; '));
  }
  if (locationCount === 0) {
    throw new FeedError('Both AQHI collections are empty');
  }
  await deleteLocationsBefore(context.database, new Date(context.clock.getTimeMs() - RETENTION_MS));
  return { hasChanged: true };
}
