import { DAY_MS, MINUTE_MS } from '@nordet/core/time/durations';

import type { FeatureContext } from '../feature';
import type { AlertChanges } from './alertChanges';
import { deleteUnlistedAlerts, listOverdueAlertIds } from './unlistedAlertRepository';

const MAX_LISTING_DELAY_MS = 15 * MINUTE_MS;
/** One missing alert can be a fault in that record. A second one indicates a stalled collection. */
const MIN_OVERDUE_ALERT_COUNT = 2;
const RETENTION_MS = 7 * DAY_MS;

/** Compares a complete poll with the stream. Returns true if the collection has stalled. */
export async function detectStall(
  { clock, database, logger }: FeatureContext,
  { issueTimesMsById, unreadableAlerts }: AlertChanges,
): Promise<boolean> {
  const nowMs = clock.getTimeMs();
  const unreadableIds = unreadableAlerts.flatMap(({ warningId }) => warningId ?? []);
  await deleteUnlistedAlerts(database, {
    listedIds: [...issueTimesMsById.keys(), ...unreadableIds],
    issuedBefore: new Date(nowMs - RETENTION_MS),
  });
  const overdueIds = await listOverdueAlertIds(database, {
    announcedBy: new Date(nowMs - MAX_LISTING_DELAY_MS),
    now: new Date(nowMs),
  });
  const isStalled = overdueIds.length >= MIN_OVERDUE_ALERT_COUNT;
  if (isStalled) {
    logger.error({ overdueIds }, 'Alert collection lacks alerts that the stream announced');
  }
  return isStalled;
}
