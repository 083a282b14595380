import type { FeedStatus } from '@nordet/core/feeds/envelope';
import type { FeedName } from '@nordet/core/feeds/feedName';
import { isFeedStale } from '@nordet/core/feeds/staleness';
import { MINUTE_MS } from '@nordet/core/time/durations';
import { formatTimestamp, type Timestamp } from '@nordet/core/time/timestamp';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Clock } from '../clock';
import { runWithAdvisoryLock } from '../database/transaction';
import { createFailureLog } from '../failureLog';
import {
  findFeedState,
  recordPollOutcome,
  recordPollStart,
  type StoredFeedState,
  type PollOutcome,
} from './feedStateRepository';
import type { ProviderClient } from './providerClient';

const MAX_RETRY_INTERVAL_MS = 2 * MINUTE_MS;

export interface PollResult {
  hasChanged: boolean;
  /** True if the poll ran to its end but found that the provider's data is incomplete. */
  hasFailed?: boolean;
}

export interface Feed {
  name: FeedName;
  pollIntervalMs: number;
  /**
   * Fetches, parses and stores, in one process at a time. Throws if the fetch is incomplete.
   * A long poll calls `publishProgress` to serve what it has stored so far as a complete fetch.
   */
  pollProvider(publishProgress: () => Promise<void>): Promise<PollResult>;
  /** Rebuilds this process's in-memory snapshot from PostgreSQL. */
  loadSnapshot(): Promise<void>;
  /** Returns true if the snapshot's newest reading is too old, even though polls succeed. */
  isSnapshotStale?(nowMs: number): boolean;
}

export interface FeedFreshness {
  /** "unavailable" before the first fetch; "stale" if the last poll failed or the data is old. */
  status: Exclude<FeedStatus, 'not-covered'>;
  fetchedAt: Timestamp | null;
}

export interface FeedRunnerContext {
  database: Pool;
  clock: Clock;
  logger: Logger;
  provider: ProviderClient;
}

export interface FeedRunner {
  /** Polls if the feed is due or `isForced`, and reloads the snapshot if it is outdated. */
  runCycle(options: { isForced: boolean }): Promise<void>;
  /** Describes the snapshot that this process holds, which is never newer than its data. */
  getFreshness(): FeedFreshness;
}

export function createFeedRunner(
  feed: Feed,
  { database, clock, logger, provider }: FeedRunnerContext,
): FeedRunner {
  const failureLog = createFailureLog(logger.child({ feed: feed.name }), 'warn', 'Feed poll');
  let loadedState: StoredFeedState | null = null;
  let fetchedAt: Timestamp | null = null;

  function isPollDue(state: StoredFeedState | null): boolean {
    if (state === null) {
      return true;
    }
    const retryIntervalMs = Math.min(feed.pollIntervalMs / 4, MAX_RETRY_INTERVAL_MS);
    const intervalMs = state.hasFailed ? retryIntervalMs : feed.pollIntervalMs;
    // The absolute value keeps polls running after the clock is set back.
    return Math.abs(clock.getTimeMs() - state.attemptedAt.getTime()) >= intervalMs;
  }

  async function attemptPoll(): Promise<PollOutcome> {
    const attemptedAt = new Date(clock.getTimeMs());
    async function publishProgress(): Promise<void> {
      const outcome = { attemptedAt, hasFailed: false, hasChanged: true };
      await recordPollOutcome(database, feed.name, outcome);
      await recordPollStart(database, feed.name);
      await reloadSnapshot();
    }
    try {
      const { hasChanged, hasFailed = false } = await feed.pollProvider(publishProgress);
      failureLog.recordSuccess();
      return { attemptedAt, hasFailed, hasChanged };
    } catch (error) {
      failureLog.recordFailure(error);
      // A poll can store complete items, such as radar frames, before it fails.
      return { attemptedAt, hasFailed: true, hasChanged: true };
    }
  }

  async function runPoll(previousState: StoredFeedState | null): Promise<void> {
    await recordPollStart(database, feed.name);
    const outcome = await attemptPoll();
    // One process's shutdown must not make the feed stale in the others, which poll it at once.
    if (outcome.hasFailed && provider.isAborted()) {
      return;
    }
    // What an interrupted poll stored is unchanged for this poll, but is in no snapshot yet.
    const hasChanged = outcome.hasChanged || previousState?.isPolling === true;
    await recordPollOutcome(database, feed.name, { ...outcome, hasChanged });
  }

  async function reloadSnapshot(): Promise<void> {
    const state = await findFeedState(database, feed.name);
    if (state?.revision !== loadedState?.revision) {
      await feed.loadSnapshot();
    }
    loadedState = state;
    fetchedAt = state?.fetchedAt ? formatTimestamp(state.fetchedAt) : null;
  }

  return {
    async runCycle({ isForced }) {
      await reloadSnapshot();
      if (!isForced && !isPollDue(loadedState)) {
        return;
      }
      await runWithAdvisoryLock(database, `feed:${feed.name}`, async () => {
        // Another process may have polled between the first check and the lock.
        const state = await findFeedState(database, feed.name);
        if (isForced || isPollDue(state)) {
          await runPoll(state);
        }
      });
      await reloadSnapshot();
    },

    getFreshness() {
      if (loadedState === null || fetchedAt === null) {
        return { status: 'unavailable', fetchedAt: null };
      }
      const nowMs = clock.getTimeMs();
      const isStale =
        loadedState.hasFailed ||
        isFeedStale(feed.name, fetchedAt, nowMs) ||
        feed.isSnapshotStale?.(nowMs);
      return { status: isStale ? 'stale' : 'fresh', fetchedAt };
    },
  };
}
