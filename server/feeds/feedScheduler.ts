import type { FeedName } from '@nordet/core/feeds/feedName';
import { SECOND_MS } from '@nordet/core/time/durations';
import pLimit, { type LimitFunction } from 'p-limit';

import { createFailureLog, type FailureLog } from '../failureLog';
import {
  createFeedRunner,
  type Feed,
  type FeedFreshness,
  type FeedRunner,
  type FeedRunnerContext,
} from './feedRunner';

const TICK_INTERVAL_MS = SECOND_MS;

export interface FeedScheduler {
  addFeed(feed: Feed): void;
  listFeedNames(): FeedName[];
  getFreshness(name: FeedName): FeedFreshness;
  /** Polls `name` whether or not it is due, and resolves once this process serves the result. */
  pollFeed(name: FeedName): Promise<void>;
  /** Polls each idle feed that is due and reloads each outdated snapshot. */
  runTick(): Promise<void>;
  startTimer(): void;
  /** Resolves once running cycles have finished. */
  stopTimer(): Promise<void>;
}

interface ScheduledFeed {
  runner: FeedRunner;
  /** Runs one cycle of the feed at a time. Feeds do not wait for one another. */
  queue: LimitFunction;
  failureLog: FailureLog;
}

export function createFeedScheduler(context: FeedRunnerContext): FeedScheduler {
  const feedsByName = new Map<FeedName, ScheduledFeed>();
  let timer: NodeJS.Timeout | undefined;

  function getScheduledFeed(name: FeedName): ScheduledFeed {
    const scheduledFeed = feedsByName.get(name);
    if (scheduledFeed === undefined) {
      throw new Error(`No feed is registered with name="${name}"`);
    }
    return scheduledFeed;
  }

  function listFeedNames(): FeedName[] {
    return [...feedsByName.keys()];
  }

  async function enqueueCycle(name: FeedName, options: { isForced: boolean }): Promise<void> {
    const { runner, queue, failureLog } = getScheduledFeed(name);
    await queue(() => runner.runCycle(options)).then(
      failureLog.recordSuccess,
      failureLog.recordFailure,
    );
  }

  async function runTick(): Promise<void> {
    const idleNames = listFeedNames().filter(
      (name) => getScheduledFeed(name).queue.activeCount === 0,
    );
    await Promise.all(idleNames.map((name) => enqueueCycle(name, { isForced: false })));
  }

  return {
    listFeedNames,
    runTick,
    addFeed(feed) {
      feedsByName.set(feed.name, {
        runner: createFeedRunner(feed, context),
        queue: pLimit(1),
        failureLog: createFailureLog(
          context.logger.child({ feed: feed.name }),
          'error',
          'Feed cycle',
        ),
      });
    },
    getFreshness: (name) => getScheduledFeed(name).runner.getFreshness(),
    pollFeed: (name) => enqueueCycle(name, { isForced: true }),
    startTimer() {
      timer = setInterval(runTick, TICK_INTERVAL_MS);
      void runTick();
    },
    async stopTimer() {
      clearInterval(timer);
      await Promise.all([...feedsByName.values()].map(({ queue }) => queue(() => undefined)));
    },
  };
}
