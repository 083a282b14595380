import { getDestination } from '@nordet/core/geo/bearing';
import {
  collapseAttentionItems,
  isChecking,
  listAttentionItems,
} from '@nordet/core/places/attention';
import type { Wildfire } from '@nordet/core/wildfires/wildfire';
import { expect, it } from 'vitest';

import { buildAqhiReading } from '../../builders/aqhi';
import { buildEnvelope } from '../../builders/envelope';
import { buildSummary, FAILED_FEED } from '../../builders/placeSummary';
import { buildSavedPlace, HOME, WORK } from '../../builders/savedPlace';
import { buildSquare, buildWarning } from '../../builders/warning';
import { buildHourlyPeriods, buildWeather } from '../../builders/weather';
import { TEST_NOW } from '../../support/fakeClock';

function buildFire(distanceKm: number, overrides: Partial<Wildfire> = {}, origin = HOME): Wildfire {
  return {
    ...getDestination(origin, distanceKm, 0),
    id: `fire-${distanceKm}`,
    hectares: 100,
    stage: 'out-of-control',
    agencyCode: 'QC',
    source: 'ciffc',
    updatedAt: TEST_NOW,
    ...overrides,
  };
}

it('lists nothing in calm weather', () => {
  expect(listAttentionItems([buildSummary()])).toEqual([]);
});

it('lists unavailable tsunami alerts', () => {
  const warnings = buildEnvelope([], { unavailableHazards: ['tsunami'] });

  expect(listAttentionItems([buildSummary({ warnings })])).toMatchObject([{ check: 'tsunamis' }]);
});

it('orders alerts, failures, fires, then interests', () => {
  const summaries = [
    buildSummary(
      { aqhi: buildEnvelope(buildAqhiReading({ value: 8 })), warnings: FAILED_FEED },
      WORK,
    ),
    buildSummary({
      wildfires: buildEnvelope([buildFire(30)]),
      warnings: buildEnvelope([buildWarning()]),
    }),
  ];

  const kinds = listAttentionItems(summaries).map(({ kind }) => kind);

  expect(kinds).toEqual(['warning', 'failure', 'wildfire', 'interest']);
});

it('puts the most severe alert first across places', () => {
  const advisory = buildWarning({
    code: 'FGA',
    type: 'advisory',
    event: 'fog advisory',
    severityColour: 'yellow',
  });
  const warning = buildWarning({ polygon: buildSquare(WORK) });

  const items = listAttentionItems([
    buildSummary({ warnings: buildEnvelope([advisory]) }),
    buildSummary({ warnings: buildEnvelope([warning]) }, WORK),
  ]);

  expect(items).toMatchObject([{ summary: { place: WORK } }, { summary: { place: HOME } }]);
});

it('lists only out-of-control fires within 50 km', () => {
  const fires = [buildFire(49), buildFire(51), buildFire(10, { stage: 'being-held' })];

  const items = listAttentionItems([buildSummary({ wildfires: buildEnvelope(fires) })]);

  expect(items).toMatchObject([{ wildfire: { item: { id: 'fire-49' } } }]);
});

it.each([
  ['warnings', 'warnings'],
  ['wildfires', 'wildfires'],
  ['weather', 'interests'],
  ['aqhi', 'interests'],
])('reports a failed %s feed as a failed %s check', (feedName, check) => {
  const items = listAttentionItems([buildSummary({ [feedName]: FAILED_FEED })]);

  expect(items).toMatchObject([{ kind: 'failure', check }]);
});

it('reports a stale empty wildfire list as a failure', () => {
  const summary = buildSummary({ wildfires: buildEnvelope([], { status: 'stale' }) });

  expect(listAttentionItems([summary])).toMatchObject([{ kind: 'failure' }]);
});

it('does not report an area without AQHI as a failure', () => {
  const summary = buildSummary({ aqhi: { ...FAILED_FEED, status: 'not-covered' } });

  expect(listAttentionItems([summary])).toEqual([]);
});

it('is checking while one feed of one place is loading', () => {
  const loadingSummary = buildSummary({ wildfires: { ...FAILED_FEED, status: 'loading' } }, WORK);

  expect(isChecking([buildSummary(), loadingSummary])).toBe(true);
});

it('keeps the nearest fire of each place when collapsed', () => {
  const items = listAttentionItems([
    buildSummary({
      wildfires: buildEnvelope([1, 2, 3, 4].map((distanceKm) => buildFire(distanceKm))),
    }),
    buildSummary({ wildfires: buildEnvelope([buildFire(40, {}, WORK)]) }, WORK),
  ]);

  expect(collapseAttentionItems(items)).toEqual([items[0], items[1], items[2], items[4]]);
});

it.each([
  ['pro', ['heat', 'frost']],
  ['free', ['heat']],
] as const)('applies a place’s own interests by tier: %s gets %j', (tier, expectedInterests) => {
  const hourly = buildHourlyPeriods({ 1: { tempC: 31 }, 12: { tempC: 1 } });
  const place = buildSavedPlace({ interests: ['frost'] });

  const { matches } = buildSummary(
    { weather: buildEnvelope(buildWeather({ hourly })) },
    place,
    tier,
  );

  expect(matches.map(({ interest }) => interest)).toEqual(expectedInterests);
});
