import type { QuietHours } from '@nordet/core/account/quietHours';
import { decideDelivery } from '@nordet/core/notifications/delivery';
import { DAY_MS, MINUTE_MS } from '@nordet/core/time/durations';
import { getLocalTime } from '@nordet/core/time/timeZone';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildWarning } from '../../builders/warning';

const MINUTES_PER_DAY = DAY_MS / MINUTE_MS;

const localTimes = fc
  .nat(MINUTES_PER_DAY - 1)
  .map((minutes) => new Date(minutes * MINUTE_MS).toISOString().slice(11, 16));

const quietHoursArbitrary = fc.record({
  enabled: fc.constant(true),
  start: localTimes,
  end: localTimes,
  timezone: fc.constantFrom('America/Toronto', 'America/St_Johns', 'America/Vancouver'),
});

/** The 24 hours that end just after each clock change of 2027. */
const instantsMs = fc
  .tuple(fc.constantFrom('2027-03-13T09:00:00Z', '2027-11-06T09:00:00Z'), fc.noBias(fc.nat(DAY_MS)))
  .map(([start, offsetMs]) => Date.parse(start) + offsetMs);

function countMinutesBetween(fromTime: string, toTime: string) {
  const differenceMs = Date.parse(`2000-01-02T${toTime}Z`) - Date.parse(`2000-01-01T${fromTime}Z`);
  return (differenceMs / MINUTE_MS) % MINUTES_PER_DAY;
}

/** The reference implementation, which tests every minute. */
function findFirstAllowedMs({ start, end, timezone }: QuietHours, nowMs: number) {
  let timeMs = nowMs;
  while (
    countMinutesBetween(start, getLocalTime(timeMs, timezone).time) <
    countMinutesBetween(start, end)
  ) {
    timeMs += MINUTE_MS - (timeMs % MINUTE_MS);
  }
  return timeMs;
}

it('delivers an advisory at the first minute outside any quiet hours', () => {
  const advisory = buildWarning({ code: 'FGA', type: 'advisory', event: 'fog advisory' });
  const property = fc.property(quietHoursArbitrary, instantsMs, (quietHours, nowMs) => {
    const decision = decideDelivery(advisory, quietHours, nowMs);

    const deliveryMs = decision.action === 'send' ? nowMs : decision.untilMs;
    expect(deliveryMs).toBe(findFirstAllowedMs(quietHours, nowMs));
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});

it('delivers a tornado warning at once in any quiet hours', () => {
  const warning = buildWarning({ code: 'TRW', type: 'warning', event: 'tornado warning' });
  const property = fc.property(quietHoursArbitrary, instantsMs, (quietHours, nowMs) => {
    expect(decideDelivery(warning, quietHours, nowMs).action).toBe('send');
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});
