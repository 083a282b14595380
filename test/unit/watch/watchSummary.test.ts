import { describe, expect, it } from 'vitest';

import { WATCH_COLORS } from '../../../server/watch/readingDisplay';
import { buildAqhiPeriod, buildAqhiReading } from '../../builders/aqhi';
import { buildEnvelope } from '../../builders/envelope';
import { buildStormCell, getPointWestOfOttawa } from '../../builders/hazards';
import { buildNowcast } from '../../builders/nowcast';
import { buildWarning } from '../../builders/warning';
import { buildWatchSummary } from '../../builders/watchSummary';
import { buildObservation, buildWeather } from '../../builders/weather';

describe('temperature', () => {
  function getReading(observation = {}, envelope = {}) {
    const weather = buildWeather({ observation: buildObservation(observation) });
    return buildWatchSummary({ weather: buildEnvelope(weather, envelope) }).temperature;
  }

  it('turns stale 90 minutes after the observation', () => {
    expect(getReading({ observedAt: '2027-07-13T20:00:00Z' }).staleAt).toBe('2027-07-13T21:30:00Z');
  });

  it('is grey when the observation is 91 minutes old (acceptance check 7)', () => {
    expect(getReading({ observedAt: '2027-07-13T19:11:00Z' }).current).toMatchObject({
      style: 'stale',
      textColor: WATCH_COLORS.grey,
    });
  });

  it('is stale at any age when the feed has failed', () => {
    expect(getReading({}, { status: 'stale' }).current.style).toBe('stale');
  });

  it('names the date once stale', () => {
    expect(getReading().stale.caption).toMatch(/^Stale · Jul\s13, 4:00\spm$/);
  });

  it('shows a missing value as a dash', () => {
    expect(getReading({ tempC: null }).current).toMatchObject({ style: 'unknown', value: '–' });
  });

  it('takes the coldest color below the range of the ramp', () => {
    expect(getReading({ tempC: -48 }).current.color).toBe('#8A4FC7');
  });
});

describe('AQHI', () => {
  const FORECAST_ONLY = { value: null, observedAt: null };

  function getReading(overrides = {}) {
    return buildWatchSummary({ aqhi: buildEnvelope(buildAqhiReading(overrides)) }).aqhi;
  }

  it('turns stale 90 minutes after the observation', () => {
    expect(getReading({ observedAt: '2027-07-13T20:00:00Z' }).staleAt).toBe('2027-07-13T21:30:00Z');
  });

  it('labels a forecast as one', () => {
    expect(getReading(FORECAST_ONLY).current.rowText).toMatch(/^Forecast AQHI\s3$/);
  });

  it('turns a forecast stale when its period ends', () => {
    const forecast = [buildAqhiPeriod({ end: '2027-07-13T22:00:00Z' })];

    expect(getReading({ ...FORECAST_ONLY, forecast }).staleAt).toBe('2027-07-13T22:00:00Z');
  });

  it('shows a value above 10 as 10+', () => {
    expect(getReading({ value: 14 }).current.value).toBe('10+');
  });

  it.each([
    ['not-covered', 'Not reported for this area.'],
    ['unavailable', 'Unavailable'],
  ])('words the status %s as "%s"', (status, headline) => {
    const { aqhi } = buildWatchSummary({ aqhi: buildEnvelope(null, { status }) });

    expect(aqhi.current.headline).toBe(headline);
  });
});

describe('alerts', () => {
  const HEAT_WARNING = buildWarning({ id: '2', event: 'heat warning', severityColour: 'yellow' });

  function getReading(warnings, envelope = {}, locale = 'en') {
    return buildWatchSummary({ warnings: buildEnvelope(warnings, envelope) }, locale).alerts;
  }

  it('counts and names every alert', () => {
    expect(getReading([buildWarning(), HEAT_WARNING]).current).toMatchObject({
      value: '2',
      headline: 'Severe thunderstorm warning',
      details: ['Heat warning'],
    });
  });

  it('names an alert in French', () => {
    const { current } = getReading([buildWarning()], {}, 'fr');

    expect(current.headline).toBe('Avertissement d’orages violents');
  });

  it('turns stale 15 minutes after the last check', () => {
    const { staleAt } = getReading([], { fetchedAt: '2027-07-13T20:40:00Z' });

    expect(staleAt).toBe('2027-07-13T20:55:00Z');
  });

  it('withdraws an all-clear once stale', () => {
    expect(getReading([]).stale).toMatchObject({ value: '?', rowText: 'Warnings unavailable' });
  });

  it('does not show zero when the feed has failed', () => {
    expect(getReading([], { status: 'unavailable' }).current.value).toBe('?');
  });

  it('keeps the last known alerts when the feed has failed', () => {
    const { current } = getReading([HEAT_WARNING], { status: 'unavailable' });

    expect(current.details).toEqual(['Last known: Heat warning', 'Check official sources.']);
  });
});

describe('rain', () => {
  function getReading(nowcast, envelope = {}) {
    return buildWatchSummary({ nowcast: buildEnvelope(nowcast, envelope) }).rain;
  }

  it.each([
    [[], 'Dry for 1 h'],
    [[{ startMinute: 20 }], 'Rain in ~20 min'],
    [[{ startMinute: 0, endMinute: 20, type: 'snow' }], 'Snow now'],
    [[{ startMinute: 0, isFreezingRain: true }], 'Freezing rain now'],
  ])('words %j as "%s"', (wetPeriods, expected) => {
    const { current } = getReading(buildNowcast(wetPeriods));

    expect(current.rowText.replaceAll('\u00a0', ' ')).toBe(expected);
  });

  it('is not dry without radar coverage', () => {
    expect(getReading(null, { status: 'not-covered' }).current.rowText).toBe('No radar');
  });

  it('is not dry when radar covers only part of the hour', () => {
    const nowcast = buildNowcast([], { minuteCount: 20 });

    expect(getReading(nowcast).current.rowText).toBe('Next hour unknown');
  });

  it('is not dry when the feed has failed', () => {
    expect(getReading(buildNowcast(), { status: 'stale' }).current.rowText).toBe(
      'Next hour unknown',
    );
  });

  it('keeps coming rain, marked stale, when the feed has failed', () => {
    const nowcast = buildNowcast([{ startMinute: 20 }]);

    expect(getReading(nowcast, { status: 'stale' }).current.style).toBe('stale');
  });

  it('turns stale 5 minutes after the request', () => {
    expect(getReading(buildNowcast()).staleAt).toBe('2027-07-13T20:47:00Z');
  });

  it('turns stale sooner if the radar reaches 20 minutes of age', () => {
    const nowcast = buildNowcast([], { radarTime: '2027-07-13T20:24:00Z' });

    expect(getReading(nowcast).staleAt).toBe('2027-07-13T20:44:00Z');
  });
});

describe('storm', () => {
  function getReading(cells, envelope = {}, locale = 'en') {
    return buildWatchSummary({ storms: buildEnvelope(cells, envelope) }, locale).storm;
  }

  it('locates the nearest cell', () => {
    const cells = [buildStormCell(getPointWestOfOttawa(90)), buildStormCell()];

    expect(getReading(cells).current.headline).toMatch(/^37\skm W$/);
  });

  it('abbreviates the direction in French', () => {
    expect(getReading([buildStormCell()], {}, 'fr').current.headline).toMatch(/^37\skm O$/);
  });

  it('gives the arrival as a clock time', () => {
    const { details } = getReading([buildStormCell()]).current;

    expect(details.at(-1)).toMatch(/^Could arrive around 5:12\spm$/);
  });

  it('ignores a cell beyond 150 km', () => {
    const cells = [buildStormCell(getPointWestOfOttawa(160))];

    expect(getReading(cells).current.headline).toMatch(/^None within 150\skm$/);
  });

  it.each(['not-covered', 'stale', 'unavailable'])('is unknown when the feed is %s', (status) => {
    expect(getReading(null, { status }).current.value).toBe('?');
  });

  it('turns stale 20 minutes after the radar frame', () => {
    const cells = [buildStormCell({ time: '2027-07-13T20:36:00Z' })];

    expect(getReading(cells).staleAt).toBe('2027-07-13T20:56:00Z');
  });
});
