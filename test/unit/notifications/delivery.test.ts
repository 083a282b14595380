import type { QuietHours } from '@nordet/core/account/quietHours';
import { decideDelivery, isNewOrUpgraded } from '@nordet/core/notifications/delivery';
import { describe, expect, it } from 'vitest';

import { buildWarning } from '../../builders/warning';

const OVERNIGHT = { enabled: true, start: '22:00', end: '07:00', timezone: 'America/Toronto' };
const ADVISORY = buildWarning({ code: 'FGA', type: 'advisory', event: 'fog advisory' });
const NIGHT_MS = Date.parse('2027-07-13T23:00-04:00');

function decideAdvisory(time: string, overrides: Partial<QuietHours> = {}) {
  return decideDelivery(ADVISORY, { ...OVERNIGHT, ...overrides }, Date.parse(time));
}

describe('decideDelivery', () => {
  const CRITICAL_HAZARDS = ['tornado', 'severe thunderstorm', 'hurricane', 'tsunami'];

  it.each(CRITICAL_HAZARDS)('sends a %s warning during quiet hours', (hazard) => {
    const warning = buildWarning({ code: 'XXW', event: `${hazard} warning` });

    expect(decideDelivery(warning, OVERNIGHT, NIGHT_MS)).toEqual({
      action: 'send',
      overrodeQuiet: true,
    });
  });

  it.each(CRITICAL_HAZARDS)('defers a %s watch during quiet hours', (hazard) => {
    const watch = buildWarning({ code: 'XXV', type: 'watch', event: `${hazard} watch` });

    expect(decideDelivery(watch, OVERNIGHT, NIGHT_MS).action).toBe('defer');
  });

  it.each([
    ['before the start', '2027-07-13T21:59:59-04:00', {}],
    ['at the end', '2027-07-14T07:00-04:00', {}],
    ['when they are off', '2027-07-13T23:00-04:00', { enabled: false }],
    ['when start equals end', '2027-07-13T22:00-04:00', { end: '22:00' }],
  ])('sends without an override %s', (_title, time, overrides) => {
    expect(decideAdvisory(time, overrides)).toEqual({ action: 'send', overrodeQuiet: false });
  });

  it.each([
    ['from the start', '2027-07-13T22:00-04:00', {}, '2027-07-14T07:00-04:00'],
    ['from after midnight', '2027-07-14T06:59:30-04:00', {}, '2027-07-14T07:00-04:00'],
    [
      'within one day',
      '2027-07-13T13:10-04:00',
      { start: '13:00', end: '15:45' },
      '2027-07-13T15:45-04:00',
    ],
    ['across the spring change', '2027-03-13T23:00-05:00', {}, '2027-03-14T07:00-04:00'],
    ['across the autumn change', '2027-11-06T23:00-04:00', {}, '2027-11-07T07:00-05:00'],
    [
      'when the end is skipped',
      '2027-03-14T01:00-05:00',
      { end: '02:30' },
      '2027-03-14T03:00-04:00',
    ],
    ['when the end repeats', '2027-11-07T01:15-05:00', { end: '01:30' }, '2027-11-07T01:30-05:00'],
    [
      'in Newfoundland',
      '2027-07-13T22:10-02:30',
      { timezone: 'America/St_Johns' },
      '2027-07-14T07:00-02:30',
    ],
    [
      'in Vancouver’s winter',
      '2027-01-07T23:00-07:00',
      { timezone: 'America/Vancouver' },
      '2027-01-08T14:00Z',
    ],
  ])('defers to the end of quiet hours %s', (_title, time, overrides, expectedEnd) => {
    expect(decideAdvisory(time, overrides)).toEqual({
      action: 'defer',
      untilMs: Date.parse(expectedEnd),
    });
  });
});

describe('isNewOrUpgraded', () => {
  const YELLOW_WATCH = { type: 'watch', severityColour: 'yellow' } as const;
  const YELLOW_WARNING = { type: 'warning', severityColour: 'yellow' } as const;
  const RED_WARNING = { type: 'warning', severityColour: 'red' } as const;

  it.each([
    ['a first notification', YELLOW_WATCH, []],
    ['a higher type', YELLOW_WARNING, [YELLOW_WATCH]],
    ['a higher color', RED_WARNING, [YELLOW_WARNING]],
  ])('accepts %s', (_title, level, notifiedLevels) => {
    expect(isNewOrUpgraded(level, notifiedLevels)).toBe(true);
  });

  it.each([
    ['the same level', YELLOW_WARNING, [YELLOW_WARNING]],
    ['a downgrade', YELLOW_WARNING, [RED_WARNING]],
    ['a return to a notified level', RED_WARNING, [YELLOW_WATCH, RED_WARNING]],
  ])('refuses %s', (_title, level, notifiedLevels) => {
    expect(isNewOrUpgraded(level, notifiedLevels)).toBe(false);
  });
});
