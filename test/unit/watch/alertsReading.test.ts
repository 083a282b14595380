import { expect, it } from 'vitest';

import { describeAlerts } from '../../../server/watch/alertsReading';
import { buildEnvelope } from '../../builders/envelope';
import { TEST_NOW_MS } from '../../support/fakeClock';

const TIME_ZONES = { timeZone: 'America/Vancouver', deviceTimeZone: 'America/Vancouver' };

it('limits the all-clear to weather while tsunami alerts are unavailable', () => {
  const feed = buildEnvelope([], { unavailableHazards: ['tsunami'] });

  const { current } = describeAlerts(feed, { ...TIME_ZONES, locale: 'en', nowMs: TEST_NOW_MS });

  expect(current).toMatchObject({
    headline: 'No weather alerts',
    details: ['Tsunami alerts unavailable'],
  });
});

it('shows no zero count while tsunami alerts are unavailable', () => {
  const feed = buildEnvelope([], { unavailableHazards: ['tsunami'] });

  const { current } = describeAlerts(feed, { ...TIME_ZONES, locale: 'en', nowMs: TEST_NOW_MS });

  expect(current.value).toBe('?');
});
