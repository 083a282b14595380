import { analyticsBatchSchema } from '@nordet/core/account/analyticsEvent';
import { DAY_MS, HOUR_MS } from '@nordet/core/time/durations';

import { enforceRateLimit } from '../auth/rateLimit';
import type { FeatureContext } from '../feature';
import { HttpError } from '../http/httpError';
import { parseJsonBody } from '../http/jsonBody';
import { parseInput } from '../http/requestInput';
import { deleteEventsBefore, deleteOldestEvents, insertConsentedEvents } from './eventRepository';

/** The privacy policy states this period. */
const RETENTION_MS = 90 * DAY_MS;
export const MAX_EVENTS_PER_USER = 5000;
const BATCH_LIMIT = { name: 'analytics batches', maxRequestCount: 300, windowMs: HOUR_MS };

export function registerAnalytics(context: FeatureContext): void {
  const { router, database, clock, tasks, authenticate } = context;

  router.post('/analytics/events', parseJsonBody, async (request, response) => {
    const { user } = await authenticate(request);
    const { events } = parseInput(analyticsBatchSchema, request.body);
    await enforceRateLimit(context, BATCH_LIMIT, user.id);
    if (!(await insertConsentedEvents(database, user.id, events, clock.getTimeMs()))) {
      throw new HttpError(403, 'CONSENT_REQUIRED', 'The account has analyticsConsent=false');
    }
    await deleteOldestEvents(database, user.id, MAX_EVENTS_PER_USER);
    response.sendStatus(204);
  });

  tasks.addTask({
    name: 'analytics-retention',
    intervalMs: HOUR_MS,
    runTask: () => deleteEventsBefore(database, clock.getTimeMs() - RETENTION_MS),
  });
}
