// The channels divide an alert into different areas, so only one of them holds its active rows:
// the one with the newest issue time. The stream wins a tie, because it has the storm polygon.
import type { Timestamp } from '@nordet/core/time/timestamp';

import { splitIntoBatches } from '../database/batches';
import type { Queryable } from '../database/connection';
import { acquireTransactionLock } from '../database/transaction';
import { updateAreaPresences, upsertAreas } from './alertChangeRepository';
import type { AlertChanges } from './alertChanges';
import type { AlertRecord } from './alertParser';
import { indexRecords, serializeAreaRow, type AlertChannel } from './areaRows';
import { endAreas, endLapsedStreamAreas, listIssueTimes } from './channelRepository';

const LOCK_NAME = 'warning-areas';
const ALL_CHANNELS: AlertChannel[] = ['collection', 'stream'];

interface StreamBulletin {
  warningId: string;
  issuedAt: Timestamp;
  records: AlertRecord[];
}

/** Replaces an alert's active areas with the bulletin's, unless a newer bulletin is stored. */
export async function mergeStreamBulletin(
  client: Queryable,
  { warningId, issuedAt, records }: StreamBulletin,
  now: Date,
): Promise<void> {
  await acquireTransactionLock(client, LOCK_NAME);
  const storedTimes = await listIssueTimes(client, [warningId], ALL_CHANNELS);
  if (storedTimes.some((stored) => stored.issuedAt.getTime() > Date.parse(issuedAt))) {
    return;
  }
  const rows = [...indexRecords(records).values()].map((record) =>
    serializeAreaRow(record, 'stream'),
  );
  await endAreas(client, { warningIds: [warningId], channels: ALL_CHANNELS }, now);
  await upsertAreas(client, rows, now);
  // A bulletin from a backlog may have lapsed already, and must not cause a push.
  await endLapsedStreamAreas(client, now);
}

/** Stores a poll, except the alerts that the stream holds. Returns true if any area changed. */
export async function mergeCollectionChanges(
  client: Queryable,
  { changedRows, presences, issueTimesMsById }: AlertChanges,
  now: Date,
): Promise<boolean> {
  await acquireTransactionLock(client, LOCK_NAME);
  const streamTimes = await listIssueTimes(client, [...issueTimesMsById.keys()], ['stream']);
  const currentStreamIds = streamTimes
    .filter(
      ({ warningId, issuedAt }) => issuedAt.getTime() >= (issueTimesMsById.get(warningId) ?? 0),
    )
    .map(({ warningId }) => warningId);
  const outdatedStreamIds = streamTimes
    .map(({ warningId }) => warningId)
    .filter((warningId) => !currentStreamIds.includes(warningId));

  const rows = changedRows.filter(({ warningId }) => !currentStreamIds.includes(warningId));
  for (const batch of splitIntoBatches(rows)) {
    await upsertAreas(client, batch, now);
  }
  await updateAreaPresences(client, presences, now);
  const endedCount = await endAreas(
    client,
    { warningIds: outdatedStreamIds, channels: ['stream'] },
    now,
  );
  return rows.length > 0 || endedCount > 0 || presences.some(({ hasEnded }) => hasEnded);
}
