import { setImmediate } from 'node:timers/promises';

import { PLACE_LIMITS } from '@nordet/core/places/placeLimits';

import { splitIntoBatches } from '../database/batches';
import { runInTransaction } from '../database/transaction';
import type { FeatureContext } from '../feature';
import { listPlacesByUser } from '../places/placeRepository';
import type { UserPush } from '../push/pushRepository';
import { createBriefPayload, type BriefReaders } from './briefPayload';
import { claimDueBriefs, saveSchedules, type DueBrief, type UserSchedule } from './briefRepository';
import { MAX_BRIEF_DELAY_MS, scheduleNextBrief } from './briefSchedule';

const BRIEFS_PER_STEP = 500;
/** Requests and warnings get the event loop after this many briefs. */
const BRIEFS_PER_YIELD = 20;

function advanceSchedule(brief: DueBrief, isSent: boolean, nowMs: number): UserSchedule {
  const lastSentDate = isSent ? brief.dueDate : brief.lastSentDate;
  // After an outage, this skips every brief that has expired.
  const afterMs = Math.max(brief.dueAt.getTime(), nowMs - MAX_BRIEF_DELAY_MS);
  return { userId: brief.userId, ...scheduleNextBrief(brief, lastSentDate, afterMs) };
}

/**
 * Queues a batch of due briefs and advances their schedules in one transaction, so that each is
 * queued once whichever process runs or fails. Resolves with false if none was due.
 */
export function runBriefStep(
  { database, clock, pushQueue }: FeatureContext,
  readers: BriefReaders,
): Promise<boolean> {
  return runInTransaction(database, async (client) => {
    const nowMs = clock.getTimeMs();
    const briefs = await claimDueBriefs(client, nowMs, BRIEFS_PER_STEP);
    if (briefs.length === 0) {
      return false;
    }
    const userIds = briefs.map(({ userId }) => userId);
    const placesByUser = await listPlacesByUser(client, userIds);

    const pushes: UserPush[] = [];
    const schedules: UserSchedule[] = [];
    for (const batch of splitIntoBatches(briefs, BRIEFS_PER_YIELD)) {
      for (const brief of batch) {
        const places = placesByUser.get(brief.userId)?.slice(0, PLACE_LIMITS.pro) ?? [];
        const payload = createBriefPayload(readers, brief, places, nowMs);
        if (payload !== null) {
          pushes.push({ userId: brief.userId, payload });
        }
        schedules.push(advanceSchedule(brief, payload !== null, nowMs));
      }
      await setImmediate();
    }
    await pushQueue.enqueuePushes(client, pushes);
    await saveSchedules(client, schedules);
    return true;
  });
}
