import { briefSettingsSchema } from '@nordet/core/brief/briefSettings';
import type { FeedName } from '@nordet/core/feeds/feedName';
import { MINUTE_MS, SECOND_MS } from '@nordet/core/time/durations';

import { ACCOUNT_WRITE_LIMIT, enforceRateLimit } from '../auth/rateLimit';
import { authenticatePro } from '../billing/proGuard';
import { runInTransaction } from '../database/transaction';
import type { FeatureContext } from '../feature';
import { parseJsonBody } from '../http/jsonBody';
import { parseInput } from '../http/requestInput';
import type { BriefReaders } from './briefPayload';
import { lockBrief, saveBrief } from './briefRepository';
import { rescheduleBrief } from './briefSchedule';
import { runBriefStep } from './briefStep';

export const BRIEF_LOOP_NAME = 'morning-briefs';
/** Long enough for a process to load its snapshots, and for one retry of a failed poll. */
export const FEED_RECOVERY_TIMEOUT_MS = 3 * MINUTE_MS;
export const BRIEF_FEED_NAMES: FeedName[] = ['warnings', 'weather', 'aqhi', 'wildfires'];

export function registerBriefs(context: FeatureContext, readers: BriefReaders): void {
  const { router, database, clock, feeds, loops } = context;
  let lastFreshAtMs = clock.getTimeMs();

  function isWaitingForFeeds(): boolean {
    if (BRIEF_FEED_NAMES.every((name) => feeds.getFreshness(name).status === 'fresh')) {
      lastFreshAtMs = clock.getTimeMs();
      return false;
    }
    // The absolute value ends the wait after the clock is set back.
    return Math.abs(clock.getTimeMs() - lastFreshAtMs) < FEED_RECOVERY_TIMEOUT_MS;
  }

  loops.addLoop({
    name: BRIEF_LOOP_NAME,
    pollIntervalMs: SECOND_MS,
    // One step composes while the other waits for PostgreSQL.
    concurrency: 2,
    runStep: async () => !isWaitingForFeeds() && runBriefStep(context, readers),
  });

  router.put('/morning-brief', parseJsonBody, async (request, response) => {
    const { user } = await authenticatePro(context, request);
    const settings = parseInput(briefSettingsSchema, request.body);
    await enforceRateLimit(context, ACCOUNT_WRITE_LIMIT, user.id);
    await runInTransaction(database, async (client) => {
      const stored = await lockBrief(client, user.id);
      const schedule = rescheduleBrief(settings, stored, clock.getTimeMs());
      await saveBrief(client, user.id, { ...settings, ...schedule });
    });
    response.json(settings);
  });
}
