import type { FeedEnvelope } from '@nordet/core/feeds/envelope';
import { isReadingStale } from '@nordet/core/feeds/staleness';
import type { Coordinates } from '@nordet/core/geo/coordinates';
import type { Nowcast } from '@nordet/core/nowcast/nowcast';
import { SECOND_MS } from '@nordet/core/time/durations';

import type { Queryable } from '../database/connection';
import type { FeatureContext } from '../feature';
import type { PointReader } from '../feeds/pointReader';
import { sendComputedEnvelope } from '../http/envelopeResponse';
import { stringifySharedItems, stringifyWithProperties } from '../http/jsonText';
import { parsePointQuery } from '../http/pointQuery';
import { getPublicUrl } from '../http/publicUrl';
import { getNoDataStatus, loadAnalysis, type Analysis } from './analysis';
import { listEstimatedFrames } from './frames/estimatedFrames';
import { addEstimatedTileRoute } from './frames/estimatedTileRoute';
import { createPointForecaster, type PointForecaster } from './pointNowcast';
import { findLatestRunId, findRun, type NowcastRun } from './runRepository';
import { updateRun } from './runUpdate';

/** A poll reads only PostgreSQL, and computes only when the radar frames have changed. */
const POLL_INTERVAL_MS = 20 * SECOND_MS;

interface NowcastSnapshot {
  run: NowcastRun;
  analysis: Analysis;
  forecastPoint: PointForecaster;
}

async function readSnapshot(database: Queryable, run: NowcastRun): Promise<NowcastSnapshot> {
  const analysis = await loadAnalysis(database, run.frame, run.grid);
  return { run, analysis, forecastPoint: createPointForecaster(run, analysis.raster) };
}

function stringifyNowcast({ minutes, ...metadata }: Nowcast): string {
  return stringifyWithProperties(metadata, { minutes: stringifySharedItems(minutes) });
}

export function registerNowcast(context: FeatureContext): PointReader<Nowcast> {
  const { clock, config, database, feeds, router } = context;
  let snapshot: NowcastSnapshot | null = null;

  /** Stale radar gives no data, because an extrapolation of it could wrongly show a dry hour. */
  function createEnvelope<Data>(
    createData: (snapshot: NowcastSnapshot, nowMs: number) => Data,
  ): FeedEnvelope<Data> {
    const { status, fetchedAt } = feeds.getFreshness('nowcast');
    const nowMs = clock.getTimeMs();
    if (snapshot === null) {
      return { status: 'unavailable', fetchedAt, data: null };
    }
    if (isReadingStale('radar', snapshot.run.frame.time, nowMs)) {
      return { status: 'stale', fetchedAt, data: null };
    }
    return { status, fetchedAt, data: createData(snapshot, nowMs) };
  }

  function createPointEnvelope(point: Coordinates): FeedEnvelope<Nowcast> {
    const noDataStatus = snapshot && getNoDataStatus(snapshot.analysis, point);
    if (noDataStatus !== null) {
      return { ...feeds.getFreshness('nowcast'), status: noDataStatus, data: null };
    }
    return createEnvelope(({ forecastPoint }, nowMs) => forecastPoint(point, nowMs));
  }

  feeds.addFeed({
    name: 'nowcast',
    pollIntervalMs: POLL_INTERVAL_MS,
    pollProvider: () => updateRun(context),
    async loadSnapshot() {
      // Each failed poll also causes a reload, which must not decode the same frame again.
      const runId = await findLatestRunId(database);
      if (runId !== snapshot?.run.id) {
        const run = runId === null ? null : await findRun(database, runId);
        snapshot = run && (await readSnapshot(database, run));
      }
    },
  });

  router.get('/nowcast', (request, response) => {
    const envelope = createPointEnvelope(parsePointQuery(request.query));
    sendComputedEnvelope(response, envelope, stringifyNowcast);
  });
  router.get('/nowcast/frames', (request, response) => {
    const publicUrl = getPublicUrl(config, request);
    response.json(createEnvelope(({ run }, nowMs) => listEstimatedFrames(run, nowMs, publicUrl)));
  });
  addEstimatedTileRoute(context);
  return createPointEnvelope;
}
