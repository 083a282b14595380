import type { FeedStatus } from '@nordet/core/feeds/envelope';
import type { FeedName } from '@nordet/core/feeds/feedName';
import { isFeedStale } from '@nordet/core/feeds/staleness';
import { MINUTE_MS } from '@nordet/core/time/durations';
import { formatTimestamp, type Timestamp } from '@nordet/core/time/timestamp';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Clock } from '../clock';
import { runWithAdvisoryLock } from '../database/transaction';
import {
  findFeedState,
  recordPollOutcome,
  type FeedState,
  type PollOutcome,
} from './feedStateRepository';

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
}

export interface FeedFreshness {
  /** "unavailable" before the first fetch; "stale" if the last poll failed or is too old. */
  status: Exclude<FeedStatus, 'not-covered'>;
  fetchedAt: Timestamp | null;
}

export interface FeedRunnerContext {
  database: Pool;
  clock: Clock;
  logger: Logger;
}

export interface FeedRunner {
  /** Polls if the feed is due or `isForced`, and reloads the snapshot if it is outdated. */
  runCycle(options: { isForced: boolean }): Promise<void>;
  /** Describes the snapshot that this process holds, which is never newer than its data. */
  getFreshness(): FeedFreshness;
}

export function createFeedRunner(
  feed: Feed,
  { database, clock, logger }: FeedRunnerContext,
): FeedRunner {
  let loadedState: FeedState | null = null;

  function isPollDue(state: FeedState | null): boolean {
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
      await reloadSnapshot();
    }
    try {
      const { hasChanged, hasFailed = false } = await feed.pollProvider(publishProgress);
      return { attemptedAt, hasFailed, hasChanged };
    } catch (error) {
      logger.warn({ feed: feed.name, reason: String(error) }, 'Feed poll failed');
      // A poll can store complete items, such as radar frames, before it fails.
      return { attemptedAt, hasFailed: true, hasChanged: true };
    }
  }

  async function reloadSnapshot(): Promise<void> {
    const state = await findFeedState(database, feed.name);
    if (state?.revision !== loadedState?.revision) {
      await feed.loadSnapshot();
    }
    loadedState = state;
  }

  return {
    async runCycle({ isForced }) {
      await reloadSnapshot();
      if (!isForced && !isPollDue(loadedState)) {
        return;
      }
      await runWithAdvisoryLock(database, `feed:${feed.name}`, async () => {
        // Another process may have polled between the first check and the lock.
        if (isForced || isPollDue(await findFeedState(database, feed.name))) {
          await recordPollOutcome(database, feed.name, await attemptPoll());
        }
      });
      await reloadSnapshot();
    },

    getFreshness() {
      if (!loadedState?.fetchedAt) {
        return { status: 'unavailable', fetchedAt: null };
      }
      const fetchedAt = formatTimestamp(loadedState.fetchedAt);
      const isStale = loadedState.hasFailed || isFeedStale(feed.name, fetchedAt, clock.getTimeMs());
      return { status: isStale ? 'stale' : 'fresh', fetchedAt };
    },
  };
}
