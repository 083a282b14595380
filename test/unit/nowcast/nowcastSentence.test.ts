import { classifyNowcast } from '@nordet/core/nowcast/nowcastOutlook';
import { formatOutlook } from '@nordet/core/nowcast/nowcastSentence';
import { MINUTE_MS } from '@nordet/core/time/durations';
import { expect, it } from 'vitest';

import { buildNowcast } from '../../builders/nowcast';
import { TEST_NOW_MS } from '../../support/fakeClock';

function formatSentence(nowcast, { locale = 'en', elapsedMinutes = 0 } = {}) {
  const outlook = classifyNowcast(nowcast, TEST_NOW_MS + elapsedMinutes * MINUTE_MS);
  return formatOutlook(outlook, locale).replaceAll('\u00a0', ' ');
}

const SENTENCES = [
  { wetPeriods: [], en: 'Dry for the next hour', fr: 'Temps sec pour l’heure à venir' },
  {
    wetPeriods: [{ startMinute: 19, type: 'snow', intensity: 'light' }],
    en: 'Light snow starting in ~20 min',
    fr: 'Faible neige dans ~20 min',
  },
  {
    wetPeriods: [{ startMinute: 0, endMinute: 26 }],
    en: 'Rain stopping in ~25 min',
    fr: 'Pluie cessant dans ~25 min',
  },
  {
    wetPeriods: [{ startMinute: 0, intensity: 'heavy' }],
    en: 'Heavy rain for the next hour',
    fr: 'Forte pluie pour l’heure à venir',
  },
  {
    wetPeriods: [{ startMinute: 0, endMinute: 10 }, { startMinute: 30 }],
    en: 'Rain on and off for the next hour',
    fr: 'Pluie par moments dans l’heure à venir',
  },
  {
    wetPeriods: [{ startMinute: 10, endMinute: 20 }, { startMinute: 40 }],
    en: 'Rain on and off, starting in ~10 min',
    fr: 'Pluie par moments, débutant dans ~10 min',
  },
];

it.each(SENTENCES)('says $en', ({ wetPeriods, en }) => {
  expect(formatSentence(buildNowcast(wetPeriods))).toBe(en);
});

it.each(SENTENCES)('says $fr in French', ({ wetPeriods, fr }) => {
  expect(formatSentence(buildNowcast(wetPeriods), { locale: 'fr' })).toBe(fr);
});

it('counts down as time passes', () => {
  const nowcast = buildNowcast([{ startMinute: 20 }]);

  expect(formatSentence(nowcast, { elapsedMinutes: 10 })).toBe('Rain starting in ~10 min');
});

it('does not round an imminent start to zero', () => {
  expect(formatSentence(buildNowcast([{ startMinute: 2 }]))).toBe('Rain starting in ~2 min');
});

it('names freezing rain even if it is only part of the period', () => {
  const nowcast = buildNowcast([
    { startMinute: 0, endMinute: 50 },
    { startMinute: 50, type: 'mix', isFreezingRain: true },
  ]);

  expect(formatSentence(nowcast)).toBe('Freezing rain for the next hour');
});

it('does not guess a type that the radar does not tell', () => {
  const nowcast = buildNowcast([{ startMinute: 0, type: null }]);

  expect(formatSentence(nowcast)).toBe('Precipitation for the next hour');
});

it('ignores a pause shorter than a radar step', () => {
  const nowcast = buildNowcast([{ startMinute: 0, endMinute: 20 }, { startMinute: 23 }]);

  expect(formatSentence(nowcast)).toBe('Rain for the next hour');
});

it('does not present the end of the data as the end of the rain', () => {
  const nowcast = buildNowcast([{ startMinute: 0 }], { minuteCount: 34 });

  expect(formatSentence(nowcast)).toBe('Rain for at least 30 min');
});

it.each([0, 40])('does not say dry from only %i known minutes', (minuteCount) => {
  const nowcast = buildNowcast([], { minuteCount });

  expect(formatSentence(nowcast)).toBe('Radar can’t see the whole hour ahead');
});

it('does not say dry from radar older than 20 minutes', () => {
  const nowcast = buildNowcast([], { radarTime: '2027-07-13T20:21:00Z' });

  expect(formatSentence(nowcast)).toBe('Radar is too old for an estimate');
});
