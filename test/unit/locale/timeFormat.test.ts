import {
  formatClockTime,
  formatDuration,
  formatTime,
  formatTimePhrase,
  type TimeFormatContext,
} from '@nordet/core/locale/timeFormat';
import { MINUTE_MS } from '@nordet/core/time/durations';
import { expect, it } from 'vitest';

import { TEST_NOW_MS } from '../../support/fakeClock';

const CONTEXT: TimeFormatContext = {
  locale: 'en',
  nowMs: TEST_NOW_MS,
  timeZone: 'America/Toronto',
  deviceTimeZone: 'America/Toronto',
};

function normalizeSpaces(text: string) {
  return text.replaceAll('\u00a0', ' ');
}

it.each([
  ['00:05', 'en', '12:05 am'],
  ['12:00', 'en', '12:00 pm'],
  ['16:30', 'fr', '16 h 30'],
] as const)('formats %s in %s as %s', (time, locale, expected) => {
  expect(normalizeSpaces(formatClockTime(time, locale))).toBe(expected);
});

it.each([
  ['en', '5:42 pm ADT'],
  ['fr', '17 h 42 HAA'],
] as const)('names a zone that differs from the phone’s in %s', (locale, expected) => {
  const text = formatTime(TEST_NOW_MS, { ...CONTEXT, locale, timeZone: 'America/Halifax' });

  expect(normalizeSpaces(text)).toBe(expected);
});

it.each([
  ['America/Vancouver', '1:42 pm PT'],
  ['America/Edmonton', '2:42 pm local'],
])('does not label %s with the zone to its east', (timeZone, expected) => {
  expect(normalizeSpaces(formatTime(TEST_NOW_MS, { ...CONTEXT, timeZone }))).toBe(expected);
});

it.each([
  ['2027-07-13T19:30:00Z', 'en', '3:30 pm'],
  ['2027-07-12T19:30:00Z', 'en', 'yesterday, 3:30 pm'],
  ['2027-07-13T19:30:00Z', 'fr', 'à 15 h 30'],
  ['2027-07-12T19:30:00Z', 'fr', 'hier à 15 h 30'],
  ['2027-07-01T19:30:00Z', 'fr', 'le 1er juill. à 15 h 30'],
] as const)('phrases %s in %s as "%s"', (timestamp, locale, expected) => {
  expect(normalizeSpaces(formatTimePhrase(Date.parse(timestamp), { ...CONTEXT, locale }))).toBe(
    expected,
  );
});

it.each([
  [95, '95 min'],
  [150, '2 h'],
  [4400, '3 days'],
])('formats %i minutes as %s', (minuteCount, expected) => {
  expect(normalizeSpaces(formatDuration(minuteCount * MINUTE_MS, 'en'))).toBe(expected);
});
