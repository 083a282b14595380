import { MINUTE_MS } from '@nordet/core/time/durations';
import { hasWarningLapsed } from '@nordet/core/warnings/warningStatus';
import type { Response } from 'express';
import { z } from 'zod';

import type { FeatureContext } from '../feature';
import { sendEnvelope } from '../http/envelopeResponse';
import { HttpError } from '../http/httpError';
import { parsePointQuery } from '../http/pointQuery';
import { parseInput } from '../http/requestInput';
import { pollAlerts } from './alertPoller';
import { listActiveRecords, listUnreadableAlerts } from './warningRepository';
import { createWarningSnapshot, type RecordFilter } from './warningSnapshot';

const warningParamsSchema = z.object({
  id: z.string().regex(/^[!-~]{1,200}$/, 'expected 1 to 200 printable ASCII characters'),
});

export function registerWarnings(context: FeatureContext): void {
  const { clock, database, feeds, router } = context;
  let snapshot = createWarningSnapshot(database, [], []);

  feeds.addFeed({
    name: 'warnings',
    pollIntervalMs: MINUTE_MS,
    pollProvider: () => pollAlerts(context),
    async loadSnapshot() {
      const unreadableAlerts = await listUnreadableAlerts(database);
      const records = await listActiveRecords(database);
      snapshot = createWarningSnapshot(database, records, unreadableAlerts);
    },
  });

  /** Warnings are never "stale": anything short of a complete, current answer is "unavailable". */
  function sendWarnings(
    response: Response,
    hasUnreadableAlert: boolean,
    serializeData: (isIncluded: RecordFilter) => Buffer,
  ): void {
    const { status, fetchedAt } = feeds.getFreshness('warnings');
    const isFresh = status === 'fresh';
    const nowMs = clock.getTimeMs();
    sendEnvelope(response, {
      status: isFresh && !hasUnreadableAlert ? 'fresh' : 'unavailable',
      fetchedAt,
      // While the feed is fresh, only the issuer ends an alert, whatever its expiry.
      data:
        fetchedAt === null
          ? null
          : serializeData(({ area }) => isFresh || !hasWarningLapsed(area, nowMs)),
    });
  }

  router.get('/warnings', (request, response) => {
    const point = parsePointQuery(request.query);
    sendWarnings(response, snapshot.isUnreadableAt(point), (isIncluded) =>
      snapshot.serializeWarningsAt(point, isIncluded),
    );
  });

  router.get('/warnings/map', (_request, response) => {
    sendWarnings(response, snapshot.unreadableAlerts.length > 0, snapshot.serializeShapes);
  });

  router.get('/warnings/:id', async (request, response) => {
    const { id } = parseInput(warningParamsSchema, request.params);
    const warningJson = await snapshot.serializeWarning(id);
    if (warningJson === undefined) {
      throw new HttpError(404, 'NOT_FOUND', 'No warning of the last 30 days has this id');
    }
    const hasUnreadableAlert = snapshot.unreadableAlerts.some(({ warningId }) => warningId === id);
    sendWarnings(response, hasUnreadableAlert, () => warningJson);
  });
}
