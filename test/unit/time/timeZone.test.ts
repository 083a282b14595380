import { addDays, getLocalTime, resolveLocalTime } from '@nordet/core/time/timeZone';
import { expect, it } from 'vitest';

it.each([
  ['America/Vancouver', '07:00'],
  ['America/Edmonton', '08:00'],
  ['America/Yellowknife', '08:00'],
  ['America/Toronto', '09:00'],
  ['America/St_Johns', '10:30'],
])('reads 2027-01-08T14:00Z in %s as %s', (timeZone, expectedTime) => {
  expect(getLocalTime(Date.parse('2027-01-08T14:00:00Z'), timeZone).time).toBe(expectedTime);
});

it('moves a local time that a clock change skips forward', () => {
  expect(resolveLocalTime('2027-03-14', '02:30', 'America/Toronto')).toBe(
    Date.parse('2027-03-14T07:30:00Z'),
  );
});

it('adds days across the end of a year', () => {
  expect(addDays('2026-12-31', 1)).toBe('2027-01-01');
});

it('rejects an unknown time zone', () => {
  expect(() => getLocalTime(0, 'America/Ottawa')).toThrow('timeZone="America/Ottawa"');
});
