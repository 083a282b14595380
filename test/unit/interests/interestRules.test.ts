import { interestProfileSchema, type Interest } from '@nordet/core/interests/interest';
import {
  findInterestMatches,
  listInterests,
  type InterestInput,
} from '@nordet/core/interests/interestRules';
import { formatInterestMatch } from '@nordet/core/interests/interestText';
import type { TimeFormatContext } from '@nordet/core/locale/timeFormat';
import type { HourlyPeriod } from '@nordet/core/weather/weather';
import { describe, expect, it } from 'vitest';

import { buildAqhiPeriod, buildAqhiReading } from '../../builders/aqhi';
import {
  buildDailyPeriod,
  buildHourlyPeriod,
  buildHourlyPeriods,
  buildObservation,
  buildWeather,
} from '../../builders/weather';
import { TEST_NOW_MS } from '../../support/fakeClock';

const TIME_ZONE = 'America/Toronto';
const EIGHT_AM_INDEX = 15;
const LIKELY_RAIN = { popPct: 60, conditionCode: '12' };

/** Returns the text of the match for `interest` with plain spaces, or null if there is none. */
function getChipText(
  interest: Interest,
  input: Partial<InterestInput>,
  format: Partial<TimeFormatContext> = {},
) {
  const context = { timeZone: TIME_ZONE, nowMs: input.nowMs ?? TEST_NOW_MS };
  const match = findInterestMatches({
    weather: null,
    aqhi: null,
    profile: null,
    placeInterests: [interest],
    ...context,
    ...input,
  }).find((candidate) => candidate.interest === interest);
  const timeFormat: TimeFormatContext = {
    ...context,
    locale: 'en',
    deviceTimeZone: TIME_ZONE,
    ...format,
  };
  return match ? formatInterestMatch(match, timeFormat).replaceAll('\u00a0', ' ') : null;
}

/** Index 1 is 6 pm on Tuesday. */
function buildHourInput(hour: Partial<HourlyPeriod>, index = 1) {
  return { weather: buildWeather({ hourly: buildHourlyPeriods({ [index]: hour }) }) };
}

function buildWind(speedKmh: number, gustKmh: number | null = null) {
  return { wind: { speedKmh, gustKmh, direction: 'W' } };
}

function buildNightInput(highC: number | null, lowC: number | null) {
  const daily = [
    buildDailyPeriod({ tempC: highC }),
    buildDailyPeriod({ isNight: true, tempC: lowC }),
  ];
  return { weather: buildWeather({ observation: null, hourly: [], daily }) };
}

it.each<[Interest, string]>([
  ['frost', 'gardeners'],
  ['heat', 'parents gardeners cyclists seniors outdoor-workers'],
  ['cold', 'parents cyclists seniors outdoor-workers'],
  ['air-quality', 'parents gardeners cyclists seniors outdoor-workers'],
  ['wind', 'drivers gardeners cyclists outdoor-workers'],
  ['precipitation', 'parents drivers gardeners cyclists seniors outdoor-workers'],
  ['slippery-roads', 'parents drivers cyclists seniors'],
  ['school-drop-off', 'parents'],
])('applies %s to %s', (interest, expectedProfiles) => {
  const profiles = interestProfileSchema.options.filter((profile) =>
    listInterests(profile).includes(interest),
  );

  expect(profiles.join(' ')).toBe(expectedProfiles);
});

it.each<[Interest, Partial<HourlyPeriod>, string | null]>([
  ['heat', { tempC: 30 }, 'Hot at 6 pm, 30°'],
  ['heat', { humidex: 36 }, 'Hot at 6 pm, humidex 36'],
  ['heat', { tempC: 29, humidex: 35 }, null],
  ['cold', { tempC: -25 }, 'Very cold at 6 pm, −25°'],
  ['cold', { windChill: -25 }, 'Very cold at 6 pm, wind chill −25'],
  ['cold', { tempC: -24, windChill: -24 }, null],
  ['wind', buildWind(40), 'Wind 40 km/h at 6 pm'],
  ['wind', buildWind(30, 60), 'Gusts to 60 km/h at 6 pm'],
  ['wind', buildWind(39, 59), null],
  ['precipitation', LIKELY_RAIN, '60% chance of rain at 6 pm'],
  ['precipitation', { popPct: 59 }, null],
  ['slippery-roads', { conditionCode: '16' }, 'Slippery roads: snow at 6 pm'],
  ['slippery-roads', { conditionCode: '14' }, 'Slippery roads: freezing precipitation at 6 pm'],
  ['slippery-roads', LIKELY_RAIN, null],
  ['frost', { tempC: null }, null],
])('describes %s with %j as %s', (interest, hour, expectedText) => {
  expect(getChipText(interest, buildHourInput(hour))).toBe(expectedText);
});

describe('time range', () => {
  it('ignores precipitation after 12 hours', () => {
    expect(getChipText('precipitation', buildHourInput(LIKELY_RAIN, 12))).toBeNull();
  });

  it('reports heat in the 24th hour', () => {
    expect(getChipText('heat', buildHourInput({ tempC: 31 }, 23))).toBe(
      'Hot tomorrow at 4 pm, 31°',
    );
  });

  it('ignores an hour that has passed', () => {
    const input = { ...buildHourInput({ tempC: 33 }), nowMs: Date.parse('2027-07-13T23:00:00Z') };

    expect(getChipText('heat', input)).toBeNull();
  });

  it('ignores a stale observation', () => {
    const observation = buildObservation({ tempC: 33, observedAt: '2027-07-13T18:00:00Z' });

    expect(getChipText('heat', { weather: buildWeather({ observation }) })).toBeNull();
  });

  it('names the zone of the place for a reader in another', () => {
    const text = getChipText('heat', buildHourInput({ tempC: 30 }), {
      deviceTimeZone: 'America/Vancouver',
    });

    expect(text).toBe('Hot at 6 pm EDT, 30°');
  });
});

describe('frost', () => {
  it.each([
    [6, 3, 'Frost risk tonight, low 3°'],
    [6, 4, null],
    [5, -10, null],
    [null, 1, null],
    [12, null, null],
  ])('describes a high of %s and a low of %s as %s', (highC, lowC, expectedText) => {
    expect(getChipText('frost', buildNightInput(highC, lowC))).toBe(expectedText);
  });

  it('takes the mild day from the observation when the forecast opens with the night', () => {
    const weather = buildWeather({
      observation: buildObservation({ tempC: 9 }),
      hourly: [],
      daily: [buildDailyPeriod({ isNight: true, tempC: 1 })],
    });

    expect(getChipText('frost', { weather })).toBe('Frost risk tonight, low 1°');
  });

  it.each([
    [9, 'Frost risk tonight, low 1°'],
    [5, null],
  ])('describes a cold evening after a past high of %i as %s', (highC, expectedText) => {
    const weather = buildWeather({
      observation: buildObservation({ tempC: 4 }),
      hourly: [],
      daily: [buildDailyPeriod({ isNight: true, tempC: 1 })],
      recentTempsC: { '2027-07-13T16:00:00Z': highC },
    });

    expect(getChipText('frost', { weather })).toBe(expectedText);
  });

  it('is worded in French', () => {
    const text = getChipText('frost', buildNightInput(12, 1), { locale: 'fr' });

    expect(text).toBe('Risque de gel cette nuit, minimum de 1°');
  });
});

describe('air quality', () => {
  it.each([
    ['cyclists', 7, true],
    ['cyclists', 6, false],
    ['parents', 4, true],
    ['seniors', 4, true],
    ['seniors', 3, false],
  ] as const)('for %s at AQHI %i matches: %s', (profile, value, isExpected) => {
    const text = getChipText('air-quality', { profile, aqhi: buildAqhiReading({ value }) });

    expect(text !== null).toBe(isExpected);
  });

  it.each([
    [9, 'Air quality risk (AQHI 8) now'],
    [11, 'Air quality risk (AQHI 10+) tonight'],
  ])('describes an observed 8 with a forecast of %i as %s', (value, expectedText) => {
    const aqhi = buildAqhiReading({ value: 8, forecast: [buildAqhiPeriod({ value })] });

    expect(getChipText('air-quality', { aqhi })).toBe(expectedText);
  });

  it('reads the forecast where there is no observation', () => {
    const aqhi = buildAqhiReading({
      value: null,
      observedAt: null,
      forecast: [buildAqhiPeriod({ value: 11 })],
    });

    expect(getChipText('air-quality', { aqhi })).toBe('Air quality risk (AQHI 10+) tonight');
  });
});

describe('school drop-off', () => {
  it('reports rain at 8 am by default', () => {
    const text = getChipText('school-drop-off', buildHourInput(LIKELY_RAIN, EIGHT_AM_INDEX));

    expect(text).toBe('Drop-off tomorrow at 8 am: 60% chance of rain');
  });

  it('ignores rain in another hour', () => {
    expect(
      getChipText('school-drop-off', buildHourInput(LIKELY_RAIN, EIGHT_AM_INDEX - 1)),
    ).toBeNull();
  });

  it('reads the hour that contains dropOffTime', () => {
    const input = {
      ...buildHourInput({ windChill: -30 }, EIGHT_AM_INDEX - 1),
      dropOffTime: '07:45',
    };

    expect(getChipText('school-drop-off', input)).toBe(
      'Drop-off tomorrow at 7:45 am: wind chill −30',
    );
  });

  it('ignores a Saturday', () => {
    const hourly = [buildHourlyPeriod({ ...LIKELY_RAIN, start: '2027-07-17T12:00:00Z' })];
    const input = { weather: buildWeather({ hourly }), nowMs: Date.parse('2027-07-16T20:00:00Z') };

    expect(getChipText('school-drop-off', input)).toBeNull();
  });
});

it.each(interestProfileSchema.options)('finds no match for %s without data', (profile) => {
  const input = { weather: null, aqhi: null, profile, timeZone: TIME_ZONE, nowMs: TEST_NOW_MS };

  expect(findInterestMatches(input)).toEqual([]);
});
