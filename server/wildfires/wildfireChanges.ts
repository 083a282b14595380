import { isReadingStale } from '@nordet/core/feeds/staleness';
import { getAgeMs, type Timestamp } from '@nordet/core/time/timestamp';
import type { Wildfire } from '@nordet/core/wildfires/wildfire';

import { matchFires, type TrackedFire } from './wildfireMatching';
import { MAX_UPDATE_AGE_MS, type WildfireListing } from './wildfireProvider';

export interface WildfireChange extends Pick<Wildfire, 'hectares' | 'stage'> {
  fireId: string;
  kind: 'reported' | 'updated' | 'ended';
  changedAt: Timestamp;
}

export interface WildfireUpdates {
  /** The fires that the listing has, ends or unlists. */
  fires: TrackedFire[];
  changes: WildfireChange[];
}

function buildChange(
  { id, hectares, stage }: Wildfire,
  kind: WildfireChange['kind'],
  changedAt: Timestamp,
): WildfireChange {
  return { fireId: id, kind, hectares, stage, changedAt };
}

function hasSameReport(left: Wildfire, right: Wildfire): boolean {
  return left.hectares === right.hectares && left.stage === right.stage;
}

/** A status date in the future is an agency's error: use the time that the report was first seen. */
function resolveUpdatedAt(
  listed: Wildfire,
  tracked: TrackedFire | undefined,
  now: Timestamp,
): Timestamp {
  if (listed.updatedAt <= now) {
    return listed.updatedAt;
  }
  return tracked && hasSameReport(listed, tracked) ? tracked.updatedAt : now;
}

function applyReport(
  listed: Wildfire,
  tracked: TrackedFire | undefined,
  now: Timestamp,
): TrackedFire {
  const updatedAt = resolveUpdatedAt(listed, tracked, now);
  return {
    ...listed,
    id: tracked?.id ?? listed.id,
    sourceFireId: listed.id,
    status: 'active',
    updatedAt,
    newestReportAt:
      tracked && tracked.newestReportAt > updatedAt ? tracked.newestReportAt : updatedAt,
  };
}

/** The sources lag one another, so the other source's report counts only if it is newer. */
function isLagging(fire: TrackedFire, tracked: TrackedFire): boolean {
  return fire.source !== tracked.source && fire.updatedAt <= tracked.newestReportAt;
}

function hasProgressed(fire: TrackedFire, tracked: TrackedFire): boolean {
  return !isLagging(fire, tracked) && (tracked.status === 'ended' || !hasSameReport(fire, tracked));
}

/** A record without an id can be any fire. It keeps a missing one only until that one is stale. */
function isPossiblyUnreadable(
  { id, sourceFireId, updatedAt }: TrackedFire,
  unreadableIds: Set<string | null>,
  nowMs: number,
): boolean {
  if (unreadableIds.has(id) || unreadableIds.has(sourceFireId)) {
    return getAgeMs(updatedAt, nowMs) <= MAX_UPDATE_AGE_MS;
  }
  return unreadableIds.has(null) && !isReadingStale('wildfire', updatedAt, nowMs);
}

/** Compares a complete listing with the tracked fires. A switch of source is not itself a change. */
export function computeWildfireUpdates(
  listing: WildfireListing,
  trackedFires: TrackedFire[],
  now: Timestamp,
): WildfireUpdates {
  const matches = matchFires(listing.fires, trackedFires);
  const previousSourceUpdatedAt = trackedFires
    .filter(({ status, source }) => status === 'active' && source !== listing.source)
    .map(({ updatedAt }) => updatedAt)
    .sort()
    .at(-1);
  const updates: WildfireUpdates = { fires: [], changes: [] };

  for (const listed of listing.fires) {
    const tracked = matches.get(listed);
    const fire = applyReport(listed, tracked, now);
    if (tracked?.status === 'ended' && isLagging(fire, tracked)) {
      continue;
    }
    updates.fires.push(fire);
    if (tracked && hasProgressed(fire, tracked)) {
      updates.changes.push(buildChange(fire, 'updated', now));
    }
    // At a switch, an unknown fire is new only if it is later than all of the previous listing.
    if (!tracked && (!previousSourceUpdatedAt || previousSourceUpdatedAt < fire.updatedAt)) {
      updates.changes.push(buildChange(fire, 'reported', fire.updatedAt));
    }
  }

  const unreadableIds = new Set(listing.unreadableIds);
  const matchedFires = new Set(matches.values());
  for (const tracked of trackedFires.filter((fire) => !matchedFires.has(fire))) {
    if (
      tracked.status !== 'ended' &&
      isPossiblyUnreadable(tracked, unreadableIds, Date.parse(now))
    ) {
      updates.fires.push(tracked);
    } else if (tracked.source === listing.source && tracked.status !== 'ended') {
      updates.fires.push({ ...tracked, status: 'ended' });
      updates.changes.push(buildChange(tracked, 'ended', now));
    } else if (tracked.status === 'active') {
      updates.fires.push({ ...tracked, status: 'unlisted' });
    }
  }
  return updates;
}
