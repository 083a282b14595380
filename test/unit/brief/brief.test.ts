import { composeBrief } from '@nordet/core/brief/brief';
import type { Locale } from '@nordet/core/locale/locale';
import { MAX_PUSH_BODY_BYTES } from '@nordet/core/notifications/pushPayload';
import type { PlaceFeeds, PlaceSummary } from '@nordet/core/places/placeSummary';
import { describe, expect, it } from 'vitest';

import { buildEnvelope } from '../../builders/envelope';
import { buildWildfire, getPointWestOfOttawa } from '../../builders/hazards';
import { buildSummary, FAILED_FEED } from '../../builders/placeSummary';
import { buildSavedPlace, WORK } from '../../builders/savedPlace';
import { buildWarning } from '../../builders/warning';
import { buildHourlyPeriods, buildWeather } from '../../builders/weather';
import { TEST_NOW_MS } from '../../support/fakeClock';

const SOURCE_LINE = 'Official forecast issued 3:30 pm';
const STORM_WARNINGS = buildEnvelope([buildWarning()]);
const HOT_WEATHER = buildEnvelope(
  buildWeather({ hourly: buildHourlyPeriods({ 1: { tempC: 31 } }) }),
);

function buildBrief(summaries: PlaceSummary[], locale: Locale = 'en') {
  const brief = composeBrief(summaries, {
    locale,
    nowMs: TEST_NOW_MS,
    deviceTimeZone: 'America/Toronto',
  });
  return { ...brief, lines: brief.body.replaceAll('\u00a0', ' ').split('\n') };
}

it('gives the forecast of every place on a calm day', () => {
  expect(buildBrief([buildSummary(), buildSummary({}, WORK)]).lines).toEqual([
    'Home: Mostly cloudy, high 28°',
    'Work: Mostly cloudy, high 28°',
    'No alerts as of 4:42 pm',
    SOURCE_LINE,
  ]);
});

it('is not needed on a calm day', () => {
  expect(buildBrief([buildSummary()]).isNeeded).toBe(false);
});

it('leads with the place that has an alert', () => {
  const summaries = [
    buildSummary({ weather: HOT_WEATHER }, WORK),
    buildSummary({ warnings: STORM_WARNINGS }),
  ];

  expect(buildBrief(summaries).lines).toEqual([
    'Home: Severe thunderstorm warning (orange) · Mostly cloudy, high 28°',
    'Work: Hot at 6 pm, 31° · Mostly cloudy, high 28°',
    SOURCE_LINE,
  ]);
});

it('is worded in French', () => {
  expect(buildBrief([buildSummary({ weather: HOT_WEATHER })], 'fr')).toMatchObject({
    title: 'Résumé du matin',
    lines: [
      'Home : Temps chaud à 18 h, 31° · Généralement nuageux, maximum de 28°',
      'Aucune alerte à 16 h 42',
      'Prévisions officielles émises à 15 h 30',
    ],
  });
});

it('names only the nearest fire of a place', () => {
  const fires = [40, 20].map((distanceKm) => buildWildfire(getPointWestOfOttawa(distanceKm)));

  const { lines } = buildBrief([buildSummary({ wildfires: buildEnvelope(fires) })]);

  expect(lines[0]).toBe('Home: Out-of-control wildfire 20 km away · Mostly cloudy, high 28°');
});

describe('failed checks', () => {
  it('gives no all-clear while tsunami alerts are unavailable', () => {
    const warnings = buildEnvelope([], { unavailableHazards: ['tsunami'] });

    expect(buildBrief([buildSummary({ warnings })]).lines).toEqual([
      'Tsunami alerts unavailable',
      'Home: Mostly cloudy, high 28°',
      SOURCE_LINE,
    ]);
  });

  it.each(['warnings', 'weather', 'aqhi', 'wildfires'])('is needed without the %s feed', (name) => {
    expect(buildBrief([buildSummary({ [name]: FAILED_FEED })]).isNeeded).toBe(true);
  });

  it('leads with unavailable warnings and gives no all-clear', () => {
    expect(buildBrief([buildSummary({ warnings: FAILED_FEED })])).toMatchObject({
      title: 'Morning brief · Warnings unavailable',
      lines: [
        'Warnings unavailable — check official sources',
        'Home: Mostly cloudy, high 28°',
        SOURCE_LINE,
      ],
    });
  });

  it('names the one place whose warnings are unavailable', () => {
    expect(
      buildBrief([buildSummary(), buildSummary({ warnings: FAILED_FEED }, WORK)]).lines,
    ).toEqual([
      'Work: Warnings unavailable — check official sources · Mostly cloudy, high 28°',
      'Home: Mostly cloudy, high 28°',
      SOURCE_LINE,
    ]);
  });

  it('reports a forecast that a fresh feed lacks', () => {
    const weather = buildEnvelope(buildWeather({ hourly: [], daily: [] }));

    expect(buildBrief([buildSummary({ weather })]).body).toContain('Forecast unavailable');
  });

  it('dates the values of a stale feed', () => {
    const { lines } = buildBrief([buildSummary({ weather: { ...HOT_WEATHER, status: 'stale' } })]);

    expect(lines[0]).toBe(
      'Home: Hot at 6 pm, 31° (as of 3:30 pm) · Mostly cloudy, high 28° (as of 3:30 pm)',
    );
  });
});

describe('ten places with long names', () => {
  function buildLongBrief(lastPlaceFeeds: Partial<PlaceFeeds>, locale?: Locale) {
    const summaries = Array.from({ length: 9 }, () =>
      buildSummary({ weather: HOT_WEATHER }, buildSavedPlace({ name: 'ᐃ'.repeat(30) })),
    );
    return buildBrief([...summaries, buildSummary(lastPlaceFeeds)], locale);
  }

  it.each(['en', 'fr'] as const)('fit in a push in %s', (locale) => {
    expect(Buffer.byteLength(buildLongBrief({}, locale).body)).toBeLessThanOrEqual(
      MAX_PUSH_BODY_BYTES,
    );
  });

  it('keep the alert of the last place', () => {
    expect(buildLongBrief({ warnings: STORM_WARNINGS }).lines[0]).toBe(
      'Home: Severe thunderstorm warning (orange)',
    );
  });

  it('count the omitted entries', () => {
    expect(buildLongBrief({}).lines.at(-1)).toBe('16 more in Nordet');
  });
});
