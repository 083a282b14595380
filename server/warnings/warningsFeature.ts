import type { FeedEnvelope } from '@nordet/core/feeds/envelope';
import type { Coordinates } from '@nordet/core/geo/coordinates';
import { MINUTE_MS } from '@nordet/core/time/durations';
import type { Warning } from '@nordet/core/warnings/warning';
import { hasWarningLapsed } from '@nordet/core/warnings/warningStatus';
import pLimit from 'p-limit';
import { z } from 'zod';

import { registerAlertStream } from '../alertStream/alertStreamFeature';
import type { FeatureContext } from '../feature';
import type { PointReader } from '../feeds/pointReader';
import { sendEnvelope } from '../http/envelopeResponse';
import { HttpError } from '../http/httpError';
import { parsePointQuery } from '../http/pointQuery';
import { parseInput } from '../http/requestInput';
import { pollAlerts } from './alertPoller';
import { areTsunamiAlertsUnavailable } from './tsunamiCoverage';
import { listActiveRecords, listUnreadableAlerts } from './warningRepository';
import { createWarningSnapshot, type RecordFilter } from './warningSnapshot';

const warningParamsSchema = z.object({
  id: z.string().regex(/^[!-~]{1,200}$/, 'expected 1 to 200 printable ASCII characters'),
});

export function registerWarnings(context: FeatureContext): PointReader<Warning[]> {
  const { clock, database, feeds, router } = context;
  let snapshot = createWarningSnapshot(database, [], []);

  // Both channels reload the snapshot. One load at a time keeps an older read from finishing last.
  const loadQueue = pLimit(1);
  function loadSnapshot(): Promise<void> {
    return loadQueue(async () => {
      const unreadableAlerts = await listUnreadableAlerts(database);
      const records = await listActiveRecords(database);
      snapshot = createWarningSnapshot(database, records, unreadableAlerts);
    });
  }

  feeds.addFeed({
    name: 'warnings',
    pollIntervalMs: MINUTE_MS,
    pollProvider: () => pollAlerts(context),
    loadSnapshot,
  });
  registerAlertStream(context, loadSnapshot);

  /** Warnings are never "stale": anything short of a complete, current answer is "unavailable". */
  function createEnvelope<Data>(
    hasUnreadableAlert: boolean,
    getData: (isIncluded: RecordFilter) => Data,
  ): FeedEnvelope<Data> {
    const { status, fetchedAt } = feeds.getFreshness('warnings');
    const isFresh = status === 'fresh';
    const nowMs = clock.getTimeMs();
    return {
      status: isFresh && !hasUnreadableAlert ? 'fresh' : 'unavailable',
      fetchedAt,
      // While the feed is fresh, only the issuer ends an alert, whatever its expiry.
      data:
        fetchedAt === null && snapshot.isEmpty
          ? null
          : getData(({ area }) => isFresh || !hasWarningLapsed(area, nowMs)),
    };
  }

  function createPointEnvelope<Data>(
    point: Coordinates,
    getData: (point: Coordinates, isIncluded: RecordFilter) => Data,
  ): FeedEnvelope<Data> {
    const envelope = createEnvelope(snapshot.isUnreadableAt(point), (isIncluded) =>
      getData(point, isIncluded),
    );
    return areTsunamiAlertsUnavailable(context, point)
      ? { ...envelope, unavailableHazards: ['tsunami'] }
      : envelope;
  }

  router.get('/warnings', (request, response) => {
    const point = parsePointQuery(request.query);
    sendEnvelope(response, createPointEnvelope(point, snapshot.serializeWarningsAt));
  });

  router.get('/warnings/map', (_request, response) => {
    const hasUnreadableAlert = snapshot.unreadableAlerts.length > 0;
    sendEnvelope(response, createEnvelope(hasUnreadableAlert, snapshot.serializeShapes));
  });

  router.get('/warnings/:id', async (request, response) => {
    const { id } = parseInput(warningParamsSchema, request.params);
    const warningJson = await snapshot.serializeWarning(id);
    if (warningJson === undefined) {
      throw new HttpError(404, 'NOT_FOUND', 'No warning of the last 30 days has this id');
    }
    const hasUnreadableAlert = snapshot.unreadableAlerts.some(({ warningId }) => warningId === id);
    sendEnvelope(
      response,
      createEnvelope(hasUnreadableAlert, () => warningJson),
    );
  });
  return (point) => createPointEnvelope(point, snapshot.listWarningsAt);
}
