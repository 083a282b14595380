import { isDeepStrictEqual } from 'node:util';

import { DAY_MS, SECOND_MS } from '@nordet/core/time/durations';

import { splitIntoBatches } from '../database/batches';
import { runInTransaction } from '../database/transaction';
import type { FeatureContext } from '../feature';
import { recordCompletePoll } from '../history/recordedPeriodRepository';
import {
  deleteEndedAreas,
  listAreaStates,
  replaceUnreadableAlerts,
  updateAreaPresences,
  upsertAreas,
} from './alertChangeRepository';
import { ALERT_CHANGES_TASK, type AlertChanges } from './alertChanges';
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

export async function pollAlerts(context: FeatureContext): Promise<{ hasChanged: boolean }> {
  const { clock, database, logger } = context;
  const { changedRows, presences, unreadableAlerts } = await fetchAlertChanges(context);
  for (const { warningId, province } of unreadableAlerts) {
    logger.error({ warningId, province }, 'Alert record is unreadable');
  }
  const hasUnreadableChanged = !isDeepStrictEqual(
    unreadableAlerts,
    await listUnreadableAlerts(database),
  );

  const now = new Date(clock.getTimeMs());
  await runInTransaction(database, async (client) => {
    for (const batch of splitIntoBatches(changedRows)) {
      await upsertAreas(client, batch, now);
    }
    await updateAreaPresences(client, presences, now);
    if (hasUnreadableChanged) {
      await replaceUnreadableAlerts(client, unreadableAlerts);
    }
    if (unreadableAlerts.length === 0) {
      await recordCompletePoll(client, 'warnings', now);
    }
    await deleteEndedAreas(client, new Date(now.getTime() - RETENTION_MS));
  });

  const hasEndedArea = presences.some(({ hasEnded }) => hasEnded);
  return { hasChanged: changedRows.length > 0 || hasEndedArea || hasUnreadableChanged };
}
