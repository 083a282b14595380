import {
  getRelativePeriod,
  getTemperatureRange,
  groupUpcomingDays,
  selectUpcomingHours,
} from '@nordet/core/weather/upcomingPeriods';
import { describe, expect, it } from 'vitest';

import { buildDailyPeriods, buildHourlyPeriods } from '../../builders/weather';
import { TEST_NOW_MS } from '../../support/fakeClock';

const TIME_ZONE = 'America/Toronto';

describe('selectUpcomingHours', () => {
  it('starts with the hour in progress', () => {
    const hours = selectUpcomingHours(buildHourlyPeriods(), Date.parse('2027-07-13T23:30:00Z'));

    expect(hours[0]?.start).toBe('2027-07-13T23:00:00Z');
  });
});

describe('groupUpcomingDays', () => {
  it('pairs each day with the night that follows it', () => {
    const days = groupUpcomingDays(buildDailyPeriods(), TIME_ZONE, TEST_NOW_MS);

    expect(days.map(({ periods }) => periods.length)).toEqual([2, 2, 2, 2, 2, 2, 1]);
  });

  it('gives the first row of an evening forecast no high', () => {
    const [firstDay] = groupUpcomingDays(buildDailyPeriods().slice(1), TIME_ZONE, TEST_NOW_MS);

    expect(firstDay).toMatchObject({ date: '2027-07-13', highC: null, lowC: 16 });
  });

  it.each([
    ['2027-07-13T17:59-04:00', 'today'],
    ['2027-07-13T18:00-04:00', 'tonight'],
    ['2027-07-13T23:59-04:00', 'tonight'],
    ['2027-07-14T00:00-04:00', 'overnight'],
    ['2027-07-14T06:00-04:00', 'today'],
  ])('at %s opens with %s', (time, expected) => {
    const nowMs = Date.parse(time);

    const [firstDay] = groupUpcomingDays(buildDailyPeriods(), TIME_ZONE, nowMs);

    expect(firstDay && getRelativePeriod(firstDay.leadingPeriod, TIME_ZONE, nowMs)).toBe(expected);
  });
});

describe('getTemperatureRange', () => {
  it('does not count a missing temperature as zero', () => {
    expect(getTemperatureRange([{ tempC: 12 }, { tempC: null }, { tempC: 20 }])).toEqual({
      minC: 12,
      maxC: 20,
    });
  });

  it('spans one degree when all temperatures are equal', () => {
    expect(getTemperatureRange([{ tempC: -5 }, { tempC: -5 }])).toEqual({ minC: -5, maxC: -4 });
  });
});
