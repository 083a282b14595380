import { HOUR_MS, MINUTE_MS } from '@nordet/core/time/durations';
import { expect, it, vi } from 'vitest';

import { createFeedScheduler } from '../../../server/feeds/feedScheduler';
import { createFakeClock, TEST_NOW } from '../../support/fakeClock';
import { createTestServer } from '../../support/testServer';

const POLL_INTERVAL_MS = 15 * MINUTE_MS;

async function createScheduledFeed(clock = createFakeClock()) {
  const { context } = await createTestServer({ clock });
  const feed = {
    pollProvider: vi.fn(async () => ({ hasChanged: true })),
    loadSnapshot: vi.fn(async () => undefined),
  };
  const scheduler = createFeedScheduler(context);
  scheduler.addFeed({ name: 'weather', pollIntervalMs: POLL_INTERVAL_MS, ...feed });
  return { clock, feed, scheduler };
}

it('is unavailable before the first fetch', async () => {
  const { scheduler } = await createScheduledFeed();

  expect(scheduler.getFreshness('weather')).toEqual({ status: 'unavailable', fetchedAt: null });
});

it('does not poll again before the interval', async () => {
  const { scheduler, feed, clock } = await createScheduledFeed();
  await scheduler.runTick();

  clock.advanceTime(POLL_INTERVAL_MS - 1);
  await scheduler.runTick();

  expect(feed.pollProvider).toHaveBeenCalledTimes(1);
});

it('polls again after the interval', async () => {
  const { scheduler, feed, clock } = await createScheduledFeed();
  await scheduler.runTick();

  clock.advanceTime(POLL_INTERVAL_MS);
  await scheduler.runTick();

  expect(feed.pollProvider).toHaveBeenCalledTimes(2);
});

it('keeps the time of the last complete fetch after a failed poll', async () => {
  const { scheduler, feed, clock } = await createScheduledFeed();
  await scheduler.runTick();
  feed.pollProvider.mockRejectedValue(new Error('HTTP 503'));

  clock.advanceTime(POLL_INTERVAL_MS);
  await scheduler.runTick();

  expect(scheduler.getFreshness('weather')).toEqual({ status: 'stale', fetchedAt: TEST_NOW });
});

it('retries a failed poll before the interval', async () => {
  const { scheduler, feed, clock } = await createScheduledFeed();
  feed.pollProvider.mockRejectedValueOnce(new Error('HTTP 503'));
  await scheduler.runTick();

  clock.advanceTime(2 * MINUTE_MS);
  await scheduler.runTick();

  expect(scheduler.getFreshness('weather').status).toBe('fresh');
});

it('becomes stale as time passes without a poll', async () => {
  const { scheduler, clock } = await createScheduledFeed();
  await scheduler.runTick();

  clock.advanceTime(HOUR_MS);

  expect(scheduler.getFreshness('weather').status).toBe('stale');
});

it('does not report a fetch whose snapshot failed to load', async () => {
  const { scheduler, feed } = await createScheduledFeed();
  feed.loadSnapshot.mockRejectedValue(new Error('Connection terminated'));

  await scheduler.runTick();

  expect(scheduler.getFreshness('weather').status).toBe('unavailable');
});

it('loads what another process fetched instead of polling', async () => {
  const first = await createScheduledFeed();
  const second = await createScheduledFeed(first.clock);
  await first.scheduler.runTick();

  await second.scheduler.runTick();

  expect(second.feed.pollProvider).not.toHaveBeenCalled();
  expect(second.feed.loadSnapshot).toHaveBeenCalledTimes(1);
});

it('does not poll while another process is polling', async () => {
  const first = await createScheduledFeed();
  const second = await createScheduledFeed(first.clock);
  first.feed.pollProvider.mockImplementation(async () => {
    await second.scheduler.runTick();
    return { hasChanged: true };
  });

  await first.scheduler.runTick();

  expect(second.feed.pollProvider).not.toHaveBeenCalled();
});
