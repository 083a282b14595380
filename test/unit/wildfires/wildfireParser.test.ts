import { expect, it } from 'vitest';

import { parseWildfirePage, type WildfireSource } from '../../../server/wildfires/wildfireParser';
import { buildCollectionBody } from '../../builders/provider/featureCollection';
import { buildCiffcFeature, buildNrcanFeature } from '../../builders/provider/fireFeature';
import { TEST_NOW_MS } from '../../support/fakeClock';

function parsePage(source: WildfireSource, ...features: unknown[]) {
  return parseWildfirePage({ body: buildCollectionBody(features), source, nowMs: TEST_NOW_MS });
}

it('reads a CIFFC fire', () => {
  expect(parsePage('ciffc', buildCiffcFeature()).fires).toEqual([
    {
      id: '2027_QC_101',
      lat: 45.92,
      lon: -75.7,
      hectares: 120.5,
      stage: 'out-of-control',
      agencyCode: 'QC',
      source: 'ciffc',
      updatedAt: '2027-07-13T15:00:00Z',
    },
  ]);
});

it.each([
  { field_stage_of_control_status: 'OUT' },
  { field_stage_of_control_status: 'EX' },
  { field_fire_was_prescribed: 1 },
])('drops a fire with %j', (overrides) => {
  expect(parsePage('ciffc', buildCiffcFeature(overrides)).fires).toEqual([]);
});

it('reads a size of -1 as unknown', () => {
  const { fires } = parsePage('ciffc', buildCiffcFeature({ field_fire_size: -1 }));

  expect(fires).toMatchObject([{ hectares: null }]);
});

it('counts a fire outside Canada as unreadable and keeps the rest', () => {
  const page = parsePage(
    'ciffc',
    buildCiffcFeature({ field_longitude: 75.7 }),
    buildCiffcFeature(),
  );

  expect(page).toMatchObject({ fires: [{ lon: -75.7 }], unreadableIds: ['2027_QC_101'] });
});

it('drops a superseded version of an NRCan record', () => {
  const superseded = buildNrcanFeature({ fire_size: 5, record_end: '2027-07-13T16:00:00Z' });

  expect(parsePage('nrcan', superseded, buildNrcanFeature()).fires).toMatchObject([
    { hectares: 120.5 },
  ]);
});
