import { decideDelivery } from '@nordet/core/notifications/delivery';
import type { PushPayload } from '@nordet/core/notifications/pushPayload';

import type { Queryable } from '../database/connection';
import type { FeatureContext } from '../feature';
import type { PushAction } from '../push/pushBatch';
import { listPositionsById } from './recipientRepository';
import { findWarningMatches, formatMatchKey } from './warningMatches';

/**
 * Cancels a queued push if its warning has ended at the place, the place no longer notifies, or an
 * upgrade has replaced it. Postpones it if quiet hours have begun.
 */
export async function validateWarningPushes(
  context: FeatureContext,
  client: Queryable,
  payloads: PushPayload[],
): Promise<PushAction[]> {
  const pushes = payloads.map(({ data }) => data).filter((data) => data.kind === 'warning');
  const placeIds = pushes.map(({ placeId }) => placeId);
  const matches = await findWarningMatches(context, client, {
    places: await listPositionsById(client, placeIds),
    warningIds: [...new Set(pushes.map(({ warningId }) => warningId))],
  });
  const matchesByKey = new Map(matches.map((match) => [formatMatchKey(match.recipient), match]));

  const nowMs = context.clock.getTimeMs();
  return pushes.map((push) => {
    const match = matchesByKey.get(formatMatchKey(push));
    if (match === undefined) {
      return 'cancel';
    }
    const { notifiedLevels, quietHours } = match.recipient;
    const isSuperseded = notifiedLevels.length > push.upgradeCount + 1;
    if (isSuperseded) {
      return 'cancel';
    }
    return decideDelivery(match.warning, quietHours, nowMs).action === 'send' ? 'send' : 'postpone';
  });
}
