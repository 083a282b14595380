import type { FeedEnvelope } from '@nordet/core/feeds/envelope';
import { HISTORY_DAY_COUNT, type PlaceHistory } from '@nordet/core/history/placeHistory';
import { DAY_MS } from '@nordet/core/time/durations';
import { formatTimestamp } from '@nordet/core/time/timestamp';
import { z } from 'zod';

import { authenticatePro } from '../billing/proGuard';
import type { FeatureContext } from '../feature';
import { sendComputedEnvelope } from '../http/envelopeResponse';
import { HttpError } from '../http/httpError';
import { parseInput } from '../http/requestInput';
import { listPlaces } from '../places/placeRepository';
import { loadPlaceHistory } from './placeHistory';
import { deletePeriodsBefore } from './recordedPeriodRepository';

const placeParamsSchema = z.object({ id: z.uuid().toLowerCase() });

export function registerHistory(context: FeatureContext): void {
  const { clock, database, router, tasks } = context;

  function getHistoryStart(): Date {
    return new Date(clock.getTimeMs() - HISTORY_DAY_COUNT * DAY_MS);
  }

  router.get('/places/:id/history', async (request, response) => {
    const { user } = await authenticatePro(context, request);
    const { id } = parseInput(placeParamsSchema, request.params);
    const place = (await listPlaces(database, user.id)).find((candidate) => candidate.id === id);
    if (place === undefined) {
      throw new HttpError(404, 'NOT_FOUND', `The account has no place with id="${id}"`);
    }
    // A feed's outage shows in `recordedPeriods`, so the response itself is always current.
    const envelope: FeedEnvelope<PlaceHistory> = {
      status: 'fresh',
      fetchedAt: formatTimestamp(clock.getTimeMs()),
      data: await loadPlaceHistory(database, place, getHistoryStart()),
    };
    sendComputedEnvelope(response, envelope, JSON.stringify);
  });

  tasks.addTask({
    name: 'recorded-period-retention',
    intervalMs: DAY_MS,
    runTask: () => deletePeriodsBefore(database, getHistoryStart()),
  });
}
