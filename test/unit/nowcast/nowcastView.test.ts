import { listNowcastBars } from '@nordet/core/nowcast/nowcastBars';
import { resolveNowcastView } from '@nordet/core/nowcast/nowcastView';
import { expect, it } from 'vitest';

import { buildEnvelope } from '../../builders/envelope';
import { buildNowcast } from '../../builders/nowcast';
import { TEST_NOW_MS } from '../../support/fakeClock';

it('withdraws a dry estimate when its feed fails', () => {
  const feed = buildEnvelope(buildNowcast(), { status: 'stale' });

  expect(resolveNowcastView(feed, TEST_NOW_MS)).toEqual({ status: 'unavailable' });
});

it('keeps an estimate of rain, flagged stale, when its feed fails', () => {
  const feed = buildEnvelope(buildNowcast([{ startMinute: 20 }]), { status: 'stale' });

  expect(resolveNowcastView(feed, TEST_NOW_MS)).toMatchObject({ status: 'ready', isStale: true });
});

it('reports old radar when the server withholds a stale estimate', () => {
  const feed = buildEnvelope(null, { status: 'stale' });

  expect(resolveNowcastView(feed, TEST_NOW_MS)).toEqual({ status: 'outdated' });
});

it('charts the wettest minute of each bar', () => {
  const nowcast = buildNowcast([{ startMinute: 7, endMinute: 8, rateMmPerHour: 30 }]);

  expect(listNowcastBars(nowcast, TEST_NOW_MS)[1]?.rateMmPerHour).toBe(30);
});

it('charts the minutes after the end of the data as unknown', () => {
  const bars = listNowcastBars(buildNowcast([], { minuteCount: 50 }), TEST_NOW_MS);

  expect(bars.slice(9)).toEqual([expect.objectContaining({ intensity: 'none' }), null, null]);
});
