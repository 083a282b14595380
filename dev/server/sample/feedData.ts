import type { FeedName } from '@nordet/core/feeds/feedName';

import type { FeatureContext } from '../../../server/feature';
import type { ProviderFeedName } from '../../controls/weatherControls';

/** Each feed's tables, in deletion order. Rows that reference them are deleted by cascade. */
const FEED_TABLES: Record<ProviderFeedName, string[]> = {
  warnings: ['warning_areas', 'unreadable_alerts'],
  alertStream: ['cap_downloads', 'unlisted_alerts'],
  weather: ['community_weather'],
  aqhi: ['aqhi_locations'],
  radar: ['radar_frames', 'radar_rasters', 'storm_frames'],
  lightning: ['lightning_steps'],
  wildfires: ['wildfires'],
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
    await feeds.pollFeed(feedName);
  }
}

/** Deletes what the server has stored from `name`, as if it had never been polled. */
export async function deleteFeedData(
  { database }: FeatureContext,
  name: ProviderFeedName,
): Promise<void> {
  for (const tableName of FEED_TABLES[name]) {
    await database.query(`DELETE FROM ${tableName}`);
  }
  await database.query('DELETE FROM recorded_periods WHERE feed_name = $1', [name]);
  await database.query('DELETE FROM feed_states WHERE name = ANY($1)', [listAffectedFeeds(name)]);
}

/** Makes the next radar poll replace every stored frame. Each is served until it is replaced. */
export async function invalidateRadarFrames({ database }: FeatureContext): Promise<void> {
  // The poller fetches a frame again if it was stored without its precipitation type.
  await database.query('UPDATE radar_frames SET type_time = NULL');
}
