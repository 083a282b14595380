import type { Warning } from '@nordet/core/warnings/warning';
import { hasWarningLapsed } from '@nordet/core/warnings/warningStatus';

import type { Queryable } from '../database/connection';
import type { FeatureContext } from '../feature';
import { createAreaIndex } from '../warnings/areaIndex';
import { composeWarnings } from '../warnings/warningComposition';
import { listActiveRecordsNear } from '../warnings/warningRepository';
import { listActiveWarnings } from './activeWarningRepository';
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
  /** False if the alert has lapsed and no fresh poll shows that the issuer keeps it active. */
  isConfirmed: boolean;
}

export interface MatchScope {
  places: PlacePosition[];
  /** Null for every active warning. */
  warningIds: string[] | null;
}

export function formatMatchKey({ placeId, warningId }: PlaceWarningKey): string {
  return `${placeId}_${warningId}`;
}

/** Returns those of `warningIds` that a fresh poll lists. */
async function findListedIds(
  { feeds }: FeatureContext,
  client: Queryable,
  warningIds: string[],
): Promise<Set<string>> {
  if (feeds.getFreshness('warnings').status !== 'fresh') {
    return new Set();
  }
  const warnings = await listActiveWarnings(client, warningIds);
  return new Set(warnings.filter(({ isListed }) => isListed).map(({ id }) => id));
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
  const records = await listActiveRecordsNear(client, places, warningIds);
  const nearbyIds = records.map(({ identity }) => identity.id);
  const listedIds = await findListedIds(context, client, nearbyIds);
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
    const isConfirmed = listedIds.has(warning.id) || !hasWarningLapsed(warning, nowMs);
    return recipient ? { recipient, warning, isConfirmed } : [];
  });
}
