import type { FeedName } from '@nordet/core/feeds/feedName';

import type { FeatureContext } from '../../server/feature';
import type { ProviderFeedName } from '../controls/weatherControls';

/** Matches the names of the tables that hold a feed's data and what is derived from it. */
const TABLE_PATTERNS: Record<ProviderFeedName, string> = {
  warnings: 'warning|alert',
  weather: 'weather|city',
  aqhi: '^aqhi',
  radar: '^(radar|nowcast|storm|motion)',
  lightning: '^lightning',
  wildfires: '^wildfire',
};

function listAffectedFeeds(name: ProviderFeedName): FeedName[] {
  return name === 'radar' ? ['radar', 'nowcast', 'storms'] : [name];
}

/** Polls `name`, then the feeds derived from it. Resolves once the server serves the results. */
export async function pollProviderFeed(
  { feeds }: FeatureContext,
  name: ProviderFeedName,
): Promise<void> {
  for (const feedName of listAffectedFeeds(name)) {
    if (feeds.listFeedNames().includes(feedName)) {
      await feeds.pollFeed(feedName);
    }
  }
}

/** Deletes what the server has stored from `name`, as if it had never been polled. */
export async function deleteFeedData(
  { database }: FeatureContext,
  name: ProviderFeedName,
): Promise<void> {
  const { rows } = await database.query<{ tableName: string }>(
    `SELECT quote_ident(tablename) AS "tableName"
     FROM pg_tables
     WHERE schemaname = 'public' AND tablename ~ $1`,
    [TABLE_PATTERNS[name]],
  );
  if (rows.length > 0) {
    await database.query(`TRUNCATE ${rows.map(({ tableName }) => tableName).join(', ')} CASCADE`);
  }
  await database.query('DELETE FROM feed_states WHERE name = ANY($1)', [listAffectedFeeds(name)]);
}
