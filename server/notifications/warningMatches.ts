import type { Warning } from '@nordet/core/warnings/warning';
import { isPointInArea } from '@nordet/core/warnings/warningAreas';
import { hasWarningLapsed } from '@nordet/core/warnings/warningStatus';

import type { Queryable } from '../database/connection';
import type { FeatureContext } from '../feature';
import { createAreaIndex } from '../warnings/areaIndex';
import { composeWarnings } from '../warnings/warningComposition';
import { listActiveRecordsNear } from '../warnings/warningRepository';
import {
  listRecipients,
  type PlacePosition,
  type PlaceWarningKey,
  type Recipient,
} from './recipientRepository';

export interface WarningMatch {
  recipient: Recipient;
  /** The alert as it applies at the recipient's place. */
  warning: Warning;
}

export interface MatchScope {
  places: PlacePosition[];
  /** Null for every active warning. */
  warningIds: string[] | null;
}

export function formatMatchKey({ placeId, warningId }: PlaceWarningKey): string {
  return `${placeId}_${warningId}`;
}

/** While this is true, only the issuer ends an alert. Otherwise it also ends when it lapses. */
export function isWarningFeedFresh({ feeds }: FeatureContext): boolean {
  return feeds.getFreshness('warnings').status === 'fresh';
}

/**
 * Returns each active warning at each of `places` that notifies. It reads PostgreSQL, because this
 * process's snapshot can be behind that of the process that stored the warning.
 */
export async function findWarningMatches(
  context: FeatureContext,
  client: Queryable,
  { places, warningIds }: MatchScope,
): Promise<WarningMatch[]> {
  const nowMs = context.clock.getTimeMs();
  const isFresh = isWarningFeedFresh(context);
  const records = (await listActiveRecordsNear(client, places, warningIds)).filter(
    ({ area }) => isFresh || !hasWarningLapsed(area, nowMs),
  );
  const areaIndex = createAreaIndex(records.map(({ area }) => area.polygon));

  const placeWarnings = places.flatMap((place) =>
    composeWarnings(areaIndex.searchPoint(place).map((index) => records[index])).map((warning) => ({
      placeId: place.id,
      warningId: warning.id,
      warning,
    })),
  );
  const recipients = await listRecipients(client, placeWarnings, nowMs);
  const recipientsByKey = new Map(
    recipients.map((recipient) => [formatMatchKey(recipient), recipient]),
  );
  return placeWarnings.flatMap(({ warning, ...key }) => {
    const recipient = recipientsByKey.get(formatMatchKey(key));
    return recipient ? { recipient, warning } : [];
  });
}
