import type { FeedEnvelope } from '@nordet/core/feeds/envelope';
import { createPointIndex } from '@nordet/core/geo/pointIndex';
import type { Coordinates } from '@nordet/core/geo/coordinates';
import { DAY_MS, MINUTE_MS } from '@nordet/core/time/durations';
import { formatTimestamp } from '@nordet/core/time/timestamp';
import { NEARBY_WILDFIRE_RADIUS_KM, type Wildfire } from '@nordet/core/wildfires/wildfire';

import { runInTransaction } from '../database/transaction';
import type { FeatureContext } from '../feature';
import type { PollResult } from '../feeds/feedRunner';
import { recordCompletePoll } from '../history/recordedPeriodRepository';
import type { PointReader } from '../feeds/pointReader';
import { sendComputedEnvelope, sendEnvelope } from '../http/envelopeResponse';
import { serializeJson, stringifySharedItems } from '../http/jsonText';
import { parsePointQuery } from '../http/pointQuery';
import { computeWildfireUpdates } from './wildfireChanges';
import { fetchWildfires } from './wildfireProvider';
import {
  deleteFireHistory,
  insertFireChanges,
  listActiveFires,
  listTrackedFires,
  upsertFires,
} from './wildfireRepository';

const RETENTION_MS = 30 * DAY_MS;

interface WildfireSnapshot {
  nationalJson: Buffer;
  listNearbyFires(point: Coordinates): Wildfire[];
}

function createWildfireSnapshot(fires: Wildfire[]): WildfireSnapshot {
  const index = createPointIndex(fires);
  return {
    nationalJson: serializeJson(fires),
    listNearbyFires: (point) => index.listWithinRadius(point, NEARBY_WILDFIRE_RADIUS_KM),
  };
}

async function pollWildfires(context: FeatureContext): Promise<PollResult> {
  const listing = await fetchWildfires(context);
  const now = new Date(context.clock.getTimeMs());
  await runInTransaction(context.database, async (client) => {
    const trackedFires = await listTrackedFires(client);
    const { fires, changes } = computeWildfireUpdates(listing, trackedFires, formatTimestamp(now));
    await upsertFires(client, fires, now);
    await insertFireChanges(client, changes);
    await recordCompletePoll(client, 'wildfires', now);
    await deleteFireHistory(client, new Date(now.getTime() - RETENTION_MS));
  });
  return { hasChanged: true };
}

export function registerWildfires(context: FeatureContext): PointReader<Wildfire[]> {
  const { database, feeds, router } = context;
  let snapshot = createWildfireSnapshot([]);

  feeds.addFeed({
    name: 'wildfires',
    pollIntervalMs: 15 * MINUTE_MS,
    pollProvider: () => pollWildfires(context),
    async loadSnapshot() {
      snapshot = createWildfireSnapshot(await listActiveFires(database));
    },
  });

  function createEnvelope<Data>(data: Data): FeedEnvelope<Data> {
    const { status, fetchedAt } = feeds.getFreshness('wildfires');
    return { status, fetchedAt, data: fetchedAt === null ? null : data };
  }

  function createPointEnvelope(point: Coordinates): FeedEnvelope<Wildfire[]> {
    return createEnvelope(snapshot.listNearbyFires(point));
  }

  router.get('/wildfires', ({ query }, response) => {
    if (query.lat === undefined && query.lon === undefined) {
      sendEnvelope(response, createEnvelope(snapshot.nationalJson));
    } else {
      const envelope = createPointEnvelope(parsePointQuery(query));
      sendComputedEnvelope(response, envelope, stringifySharedItems);
    }
  });
  return createPointEnvelope;
}
