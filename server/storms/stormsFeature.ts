import type { FeedEnvelope } from '@nordet/core/feeds/envelope';
import { isReadingStale } from '@nordet/core/feeds/staleness';
import type { Coordinates } from '@nordet/core/geo/coordinates';
import { createPointIndex, type PointIndex } from '@nordet/core/geo/pointIndex';
import type { StormCell } from '@nordet/core/storms/stormCell';
import { SECOND_MS } from '@nordet/core/time/durations';
import type { Timestamp } from '@nordet/core/time/timestamp';

import type { FeatureContext } from '../feature';
import type { PointReader } from '../feeds/pointReader';
import { sendComputedEnvelope } from '../http/envelopeResponse';
import { stringifySharedItems } from '../http/jsonText';
import { parsePointQuery } from '../http/pointQuery';
import { getNoDataStatus, loadAnalysis, type Analysis } from '../nowcast/analysis';
import { listRecentFrames } from '../radar/frameRepository';
import { LOOP_DURATION_MS } from '../radar/radarDurations';
import { getRadarGrid } from '../radar/raster/raster';
import { halveWindow } from '../wms/pixelWindow';
import { findStormFrame } from './stormRepository';
import { updateStorms } from './stormUpdate';

const POLL_INTERVAL_MS = 20 * SECOND_MS;
const SEARCH_RADIUS_KM = 300;

interface StormSnapshot {
  time: Timestamp;
  cellIndex: PointIndex<StormCell>;
  /** The tracked frame at a quarter of its resolution, which is enough to tell its coverage. */
  overview: Analysis;
}

async function readSnapshot({
  database,
  radarExtent,
}: FeatureContext): Promise<StormSnapshot | null> {
  const stormFrame = await findStormFrame(database);
  const radarFrames = await listRecentFrames(database, LOOP_DURATION_MS);
  const radarFrame = radarFrames.find(({ time }) => time === stormFrame?.time);
  if (stormFrame === null || radarFrame === undefined) {
    return null;
  }
  const overviewWindow = halveWindow(halveWindow(getRadarGrid(radarExtent)));
  return {
    time: stormFrame.time,
    cellIndex: createPointIndex(stormFrame.cells),
    overview: await loadAnalysis(database, radarFrame, overviewWindow),
  };
}

export function registerStorms(context: FeatureContext): PointReader<StormCell[]> {
  const { clock, feeds, router } = context;
  let snapshot: StormSnapshot | null = null;

  function createStormsEnvelope(point: Coordinates): FeedEnvelope<StormCell[]> {
    if (snapshot === null) {
      return { status: 'unavailable', fetchedAt: null, data: null };
    }
    const { status } = feeds.getFreshness('storms');
    // An empty list has no time of its own, and must expire on a client with its radar frame.
    const fetchedAt = snapshot.time;
    const cells = snapshot.cellIndex.listWithinRadius(point, SEARCH_RADIUS_KM);
    const isStale = isReadingStale('radar', snapshot.time, clock.getTimeMs());
    if (cells.length > 0) {
      return { status: isStale ? 'stale' : status, fetchedAt, data: cells };
    }
    // An empty list confirms that there is no cell, which needs current radar at the point.
    const unknownStatus = getNoDataStatus(snapshot.overview, point) ?? (isStale ? 'stale' : null);
    return { status: unknownStatus ?? status, fetchedAt, data: unknownStatus ? null : [] };
  }

  feeds.addFeed({
    name: 'storms',
    pollIntervalMs: POLL_INTERVAL_MS,
    pollProvider: () => updateStorms(context),
    async loadSnapshot() {
      snapshot = await readSnapshot(context);
    },
  });

  router.get('/storms', (request, response) => {
    const envelope = createStormsEnvelope(parsePointQuery(request.query));
    sendComputedEnvelope(response, envelope, stringifySharedItems);
  });
  return createStormsEnvelope;
}
