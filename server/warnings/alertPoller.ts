import { isDeepStrictEqual } from 'node:util';

import { DAY_MS, SECOND_MS } from '@nordet/core/time/durations';

import { runInTransaction } from '../database/transaction';
import type { FeatureContext } from '../feature';
import type { PollResult } from '../feeds/feedRunner';
import { recordCompletePoll } from '../history/recordedPeriodRepository';
import { deleteEndedAreas, listAreaStates, replaceUnreadableAlerts } from './alertChangeRepository';
import { ALERT_CHANGES_TASK, type AlertChanges } from './alertChanges';
import { mergeCollectionChanges } from './channelMerge';
import { detectStall } from './stallDetection';
import { listUnreadableAlerts } from './warningRepository';

const RETENTION_MS = 30 * DAY_MS;
/** The provider keeps listing an ended area until its bulletin expires, well within this time. */
const ENDED_LISTING_MS = DAY_MS;

async function fetchAlertChanges(context: FeatureContext): Promise<AlertChanges> {
  const { config, clock, database, provider, workers } = context;
  const areaStates = await listAreaStates(database, new Date(clock.getTimeMs() - ENDED_LISTING_MS));
  return provider.fetchDocument({
    url: `${config.ECCC_API_URL}/collections/weather-alerts/items`,
    query: { f: 'json', limit: 10_000 },
    timeoutMs: 30 * SECOND_MS,
    maxBytes: 100_000_000,
    parseBody: (body) => workers.runTask(ALERT_CHANGES_TASK, { body, areaStates }),
  });
}

export async function pollAlerts(context: FeatureContext): Promise<PollResult> {
  const { clock, database, logger } = context;
  const changes = await fetchAlertChanges(context);
  const isStalled = await detectStall(context, changes);
  const { unreadableAlerts } = changes;
  for (const { warningId, province } of unreadableAlerts) {
    logger.error({ warningId, province }, 'Alert record is unreadable');
  }
  const hasUnreadableChanged = !isDeepStrictEqual(
    unreadableAlerts,
    await listUnreadableAlerts(database),
  );

  const now = new Date(clock.getTimeMs());
  return runInTransaction(database, async (client) => {
    const hasAreaChanged = await mergeCollectionChanges(client, changes, now);
    if (hasUnreadableChanged) {
      await replaceUnreadableAlerts(client, unreadableAlerts);
    }
    if (unreadableAlerts.length === 0 && !isStalled) {
      await recordCompletePoll(client, 'warnings', now);
    }
    await deleteEndedAreas(client, new Date(now.getTime() - RETENTION_MS));
    return { hasChanged: hasAreaChanged || hasUnreadableChanged, hasFailed: isStalled };
  });
}
