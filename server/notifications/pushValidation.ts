import { decideDelivery } from '@nordet/core/notifications/delivery';
import type { PushPayload } from '@nordet/core/notifications/pushPayload';

import type { Queryable } from '../database/connection';
import type { FeatureContext } from '../feature';
import type { PushAction } from '../push/pushBatch';
import { listActiveWarnings } from './activeWarningRepository';
import { listPositionsById } from './recipientRepository';
import { findWarningMatches, formatMatchKey } from './warningMatches';

/**
 * Cancels a queued push only if its warning has ended and expired, its place is deleted or an
 * upgrade has replaced it. Any other push that does not apply now is postponed, since its log row
 * prevents a new one. A warning that ended by vanishing from the feed can return.
 */
export async function validateWarningPushes(
  context: FeatureContext,
  client: Queryable,
  payloads: PushPayload[],
): Promise<PushAction[]> {
  const pushes = payloads.flatMap(({ data, expiresAt }) =>
    data.kind === 'warning' ? { ...data, expiresAt } : [],
  );
  const placeIds = pushes.map(({ placeId }) => placeId);
  const warningIds = [...new Set(pushes.map(({ warningId }) => warningId))];
  const places = await listPositionsById(client, placeIds);
  const savedPlaceIds = new Set(places.map(({ id }) => id));
  const activeWarnings = await listActiveWarnings(client, warningIds);
  const activeWarningIds = new Set(activeWarnings.map(({ id }) => id));
  const matches = await findWarningMatches(context, client, { places, warningIds });
  const matchesByKey = new Map(matches.map((match) => [formatMatchKey(match.recipient), match]));

  const nowMs = context.clock.getTimeMs();
  return pushes.map((push) => {
    const hasLapsed = !activeWarningIds.has(push.warningId) && Date.parse(push.expiresAt) <= nowMs;
    if (hasLapsed || !savedPlaceIds.has(push.placeId)) {
      return 'cancel';
    }
    const match = matchesByKey.get(formatMatchKey(push));
    if (!match?.isConfirmed) {
      return 'postpone';
    }
    const { notifiedLevels, quietHours } = match.recipient;
    const isSuperseded = notifiedLevels.length > push.upgradeCount + 1;
    if (isSuperseded) {
      return 'cancel';
    }
    return decideDelivery(match.warning, quietHours, nowMs).action === 'send' ? 'send' : 'postpone';
  });
}
