import type { FeedHealth, Health } from '@nordet/core/feeds/health';
import { SECOND_MS } from '@nordet/core/time/durations';
import { getAgeMs } from '@nordet/core/time/timestamp';
import pTimeout from 'p-timeout';

import { listMissingCredentials } from '../credentials/credentialGroups';
import type { Queryable } from '../database/connection';
import type { FeatureContext } from '../feature';
import type { FeedFreshness } from '../feeds/feedRunner';

export const DATABASE_CHECK_TIMEOUT_MS = 5 * SECOND_MS;

async function checkDatabase(database: Queryable): Promise<Health['database']> {
  try {
    await pTimeout(database.query('SELECT 1'), { milliseconds: DATABASE_CHECK_TIMEOUT_MS });
    return 'ok';
  } catch {
    return 'unavailable';
  }
}

function describeFeed({ status, fetchedAt }: FeedFreshness, nowMs: number): FeedHealth {
  const ageSeconds = fetchedAt === null ? null : Math.floor(getAgeMs(fetchedAt, nowMs) / SECOND_MS);
  return { status, fetchedAt, ageSeconds };
}

export function registerHealth({ router, database, feeds, clock, config }: FeatureContext): void {
  router.get('/health', async (_request, response) => {
    const databaseStatus = await checkDatabase(database);
    const healthByFeed = Object.fromEntries(
      feeds
        .listFeedNames()
        .map((name) => [name, describeFeed(feeds.getFreshness(name), clock.getTimeMs())]),
    );
    // A missing credential group does not affect the status.
    const requiredFeedNames = feeds
      .listFeedNames()
      .filter((name) => name !== 'alertStream' || config.ECCC_AMQP_QUEUE !== undefined);
    const isHealthy =
      databaseStatus === 'ok' &&
      requiredFeedNames.every((name) => healthByFeed[name].status === 'fresh');
    const health: Health = {
      status: isHealthy ? 'ok' : 'degraded',
      database: databaseStatus,
      feeds: healthByFeed,
      missingCredentials: listMissingCredentials(config),
    };
    response.status(isHealthy ? 200 : 503).json(health);
  });
}
