import { compareSeverity, isCriticalWarning } from '@nordet/core/warnings/severity';

import type { Queryable } from '../database/connection';
import { acquireTransactionLock, runInTransaction } from '../database/transaction';
import type { FeatureContext } from '../feature';
import { notifyPlaces } from './placeNotification';
import { listPositionsByUser } from './recipientRepository';
import {
  advanceScan,
  listNextPlaces,
  listPendingScans,
  synchronizeScans,
  type AreaScan,
} from './scanRepository';
import { takeUserChecks } from './userCheckRepository';

export const SCAN_CHUNK_SIZE = 2000;
const CHECK_CHUNK_SIZE = 500;

async function findMostSevereScan(client: Queryable): Promise<AreaScan | undefined> {
  await synchronizeScans(client);
  return (await listPendingScans(client)).sort(compareSeverity).at(0);
}

async function scanNextPlaces(
  context: FeatureContext,
  client: Queryable,
  scan: AreaScan,
): Promise<void> {
  const places = await listNextPlaces(client, scan, SCAN_CHUNK_SIZE);
  if (places.length > 0) {
    await notifyPlaces(context, client, { places, warningIds: [scan.warningId] });
  }
  await advanceScan(client, scan, { places, isComplete: places.length < SCAN_CHUNK_SIZE });
}

/** Returns false if no check was waiting. */
async function checkNextUsers(
  context: FeatureContext,
  client: Queryable,
  { includesDeferred }: { includesDeferred: boolean },
): Promise<boolean> {
  const dueBy = includesDeferred ? new Date(context.clock.getTimeMs()) : null;
  const userIds = await takeUserChecks(client, dueBy, CHECK_CHUNK_SIZE);
  if (userIds.length > 0) {
    const places = await listPositionsByUser(client, userIds);
    await notifyPlaces(context, client, { places, warningIds: null });
  }
  return userIds.length > 0;
}

/**
 * Commits one chunk of the most severe unscanned area and one of the user checks, with their log
 * rows and jobs. Each step chooses again, so a critical warning overtakes a fan-out in progress.
 * Returns false if there was no work.
 */
export function runFanOutStep(context: FeatureContext): Promise<boolean> {
  return runInTransaction(context.database, async (client) => {
    // Steps run one at a time across processes, so each sees every earlier log row.
    await acquireTransactionLock(client, 'fan-out');
    const scan = await findMostSevereScan(client);
    if (scan === undefined) {
      return checkNextUsers(context, client, { includesDeferred: true });
    }
    await scanNextPlaces(context, client, scan);
    await checkNextUsers(context, client, { includesDeferred: !isCriticalWarning(scan) });
    return true;
  });
}
