import fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseAlerts } from '../../../server/warnings/alertParser';
import { buildAlertFeature } from '../../builders/provider/alertFeature';
import { buildCollectionBody } from '../../builders/provider/featureCollection';
import { buildSquare } from '../../builders/warning';

const POLYGON = { type: 'Polygon', coordinates: buildSquare().coordinates[0] };
const POINT = { type: 'Point', coordinates: [-75.7, 45.4] };

function parseFeature(overrides: Record<string, unknown>) {
  return parseAlerts(buildCollectionBody([buildAlertFeature(overrides)]));
}

function parseRecord(overrides: Record<string, unknown> = {}) {
  const [{ identity, area }] = parseFeature(overrides).records;
  return { ...identity, ...area };
}

it('keeps every digit of a long alert id', () => {
  const alertId = '987654321098765432202707130501';

  expect(parseRecord({ alertId }).id).toBe(alertId);
});

it('keeps the text verbatim', () => {
  const text = ' Gusts to <100> km/h. \n\nSecure "loose" objects.\n';

  expect(parseRecord({ alert_text_en: text }).textEn).toBe(text);
});

it('keeps the hazard period apart from the bulletin’s expiry', () => {
  expect(parseRecord()).toMatchObject({
    issuedAt: '2027-07-13T20:31:12Z',
    expiresAt: '2027-07-13T22:30:00Z',
    hazardStartsAt: '2027-07-13T20:30:00Z',
    hazardEndsAt: '2027-07-13T22:00:00Z',
  });
});

it.each([
  ['issued', 'active'],
  ['continued', 'active'],
  ['amended', 'active'],
  [null, 'active'],
  ['ended', 'ended'],
  [' Cancelled ', 'ended'],
])('reads the status %j as %s', (status, expected) => {
  expect(parseRecord({ status_en: status }).status).toBe(expected);
});

it.each([
  ['frost advisory', 'advisory'],
  ['volcanic ash', 'warning'],
])('reads "%s" of an unknown type as the type %s', (name, expected) => {
  expect(parseRecord({ alert_type: 'notice', alert_name_en: name }).type).toBe(expected);
});

it.each([null, '', 'purple'])('reads the colour %j as no colour', (color) => {
  expect(parseRecord({ risk_colour_en: color }).severityColour).toBeNull();
});

it('falls back to English where French is missing', () => {
  const record = parseRecord({ alert_name_fr: null, alert_text_fr: '' });

  expect(record).toMatchObject({ eventFr: record.event, textFr: record.textEn });
});

it.each([POLYGON, { type: 'GeometryCollection', geometries: [POINT, POLYGON] }])(
  'reads a $type as a MultiPolygon',
  (geometry) => {
    expect(parseRecord({ geometry }).polygon).toEqual(buildSquare());
  },
);

it.each([
  ['missing', null],
  ['a point', POINT],
  ['empty', { type: 'MultiPolygon', coordinates: [] }],
  ['in metres', buildSquare({ lat: 841_800, lon: 2_720_403 })],
])('reports the province of a record whose geometry is %s', (_description, geometry) => {
  expect(parseFeature({ geometry }).unreadableAlerts).toEqual([
    { warningId: '1001', province: 'ON', polygon: null },
  ]);
});

it('rejects a collection with fewer features than it matched', () => {
  expect(() => parseAlerts(buildCollectionBody([buildAlertFeature()], 2))).toThrow(
    'expected numberMatched=2',
  );
});

it('never drops a record silently, whatever one of its fields holds', () => {
  const fieldNames = ['geometry', ...Object.keys(buildAlertFeature().properties)];
  const property = fc.property(fc.constantFrom(...fieldNames), fc.jsonValue(), (name, value) => {
    const { records, unreadableAlerts } = parseFeature({ [name]: value });

    expect(records.length + unreadableAlerts.length).toBe(1);
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});
