import { decideDelivery, isNewOrUpgraded } from '@nordet/core/notifications/delivery';
import { SECOND_MS } from '@nordet/core/time/durations';

import type { Queryable } from '../database/connection';
import type { FeatureContext } from '../feature';
import type { UserPush } from '../push/pushRepository';
import { insertLogs, type NotificationLog } from './logRepository';
import { insertDeferredChecks, type DeferredCheck } from './userCheckRepository';
import { findWarningMatches, type MatchScope, type WarningMatch } from './warningMatches';
import { createWarningPayload } from './warningPayload';

const UNCONFIRMED_RECHECK_DELAY_MS = 30 * SECOND_MS;

function createLog({ recipient, warning }: WarningMatch, overrodeQuiet: boolean): NotificationLog {
  return {
    userId: recipient.userId,
    placeId: recipient.placeId,
    warningId: warning.id,
    upgradeCount: recipient.notifiedLevels.length,
    type: warning.type,
    severityColour: warning.severityColour,
    overrodeQuiet,
  };
}

/**
 * Logs and queues each notification that the places in `scope` are owed, in the transaction of
 * `client`. It is idempotent, so any change can safely cause another call.
 */
export async function notifyPlaces(
  context: FeatureContext,
  client: Queryable,
  scope: MatchScope,
): Promise<void> {
  const nowMs = context.clock.getTimeMs();
  const matches = (await findWarningMatches(context, client, scope)).filter(
    ({ warning, recipient }) => isNewOrUpgraded(warning, recipient.notifiedLevels),
  );

  const logs: NotificationLog[] = [];
  const pushes: UserPush[] = [];
  const deferredChecks: DeferredCheck[] = [];
  for (const match of matches) {
    const { warning, recipient, isConfirmed } = match;
    const { userId, quietHours } = recipient;
    const decision = decideDelivery(warning, quietHours, nowMs);
    if (decision.action === 'defer') {
      deferredChecks.push({ userId, dueAt: new Date(decision.untilMs) });
    } else if (!isConfirmed) {
      deferredChecks.push({ userId, dueAt: new Date(nowMs + UNCONFIRMED_RECHECK_DELAY_MS) });
    } else {
      logs.push(createLog(match, decision.overrodeQuiet));
      pushes.push({ userId, payload: createWarningPayload(warning, recipient) });
    }
  }

  // Users are locked before devices, in the same order as account deletion.
  await insertDeferredChecks(client, deferredChecks);
  await insertLogs(client, logs, nowMs);
  await context.pushQueue.enqueuePushes(client, pushes);
}
