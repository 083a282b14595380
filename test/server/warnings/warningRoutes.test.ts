import { warningSchema } from '@nordet/core/warnings/warning';
import { expect, it } from 'vitest';

import { MONTREAL, SEATTLE } from '../../builders/points';
import { buildAlertFeature } from '../../builders/provider/alertFeature';
import { buildSquare } from '../../builders/warning';
import { TEST_NOW } from '../../support/fakeClock';
import { createWarningServer } from './warningServer';

const MONTREAL_AREA = { feature_id: 'fea1-2000', geometry: buildSquare(MONTREAL) };

it('serves a warning at the point with its full-precision polygon', async () => {
  const server = await createWarningServer();
  const geometry = buildSquare({ lat: 45.42153791, lon: -75.69719312 });
  await server.pollAlerts([buildAlertFeature({ geometry })]);

  const { data } = await server.getWarnings();

  expect(warningSchema.array().parse(data)).toMatchObject([{ id: '1001', polygon: geometry }]);
});

it('confirms that a point outside every area has no warning', async () => {
  const server = await createWarningServer();
  await server.pollAlerts([buildAlertFeature()]);

  expect(await server.getWarnings(MONTREAL)).toMatchObject({
    status: 'fresh',
    fetchedAt: TEST_NOW,
    data: [],
  });
});

it('serves one warning for an alert that reaches the point through two records', async () => {
  const server = await createWarningServer();
  await server.pollAlerts([buildAlertFeature(), buildAlertFeature({ feature_id: 'fea1-1001' })]);

  expect((await server.getWarnings()).data).toMatchObject([
    { zoneIds: ['fea1-1000', 'fea1-1001'] },
  ]);
});

it('serves the newer of two records for one area', async () => {
  const server = await createWarningServer();
  const newer = { publication_datetime: '2027-07-13T20:40:00Z', alert_text_en: 'Newer.' };
  await server.pollAlerts([buildAlertFeature(newer), buildAlertFeature()]);

  expect((await server.getWarnings()).data).toMatchObject([{ textEn: 'Newer.' }]);
});

it('serves the text and colour of the area at the point', async () => {
  const server = await createWarningServer();
  await server.pollAlerts([
    buildAlertFeature({ risk_colour_en: 'red' }),
    buildAlertFeature({ ...MONTREAL_AREA, alert_text_en: 'For Montréal.' }),
  ]);

  const { data } = await server.getWarnings(MONTREAL);

  expect(data).toMatchObject([{ textEn: 'For Montréal.', severityColour: 'yellow' }]);
});

it('lists the most severe warning first', async () => {
  const server = await createWarningServer();
  await server.pollAlerts([
    buildAlertFeature(),
    buildAlertFeature({ alertId: '1002', alert_code: 'TRW' }),
  ]);

  expect((await server.getWarnings()).data).toMatchObject([{ id: '1002' }, { id: '1001' }]);
});

it('serves a warning whose hazard starts later', async () => {
  const server = await createWarningServer();
  await server.pollAlerts([buildAlertFeature({ validity_datetime: '2027-07-13T21:45:00Z' })]);

  expect((await server.getWarnings()).data).toMatchObject([{ status: 'active' }]);
});

it('stores a text with a character that PostgreSQL rejects', async () => {
  const server = await createWarningServer();
  await server.pollAlerts([buildAlertFeature({ alert_text_en: 'Take\0 cover.' })]);

  expect((await server.getWarnings()).data).toMatchObject([{ textEn: 'Take cover.' }]);
});

it('refuses a point outside Canada', async () => {
  const server = await createWarningServer();

  expect(await server.getWarnings(SEATTLE)).toMatchObject({ error: { code: 'OUTSIDE_CANADA' } });
});

it('maps one shape for each colour of an alert’s active areas', async () => {
  const server = await createWarningServer();
  await server.pollAlerts([
    buildAlertFeature(),
    buildAlertFeature({ ...MONTREAL_AREA, risk_colour_en: 'orange' }),
    buildAlertFeature({ feature_id: 'fea1-3000', risk_colour_en: 'red', status_en: 'ended' }),
  ]);

  const { data } = await server.getBody('/warnings/map');

  expect(data).toMatchObject([{ severityColour: 'orange' }, { severityColour: 'yellow' }]);
});

it('simplifies the outlines of the map', async () => {
  const server = await createWarningServer();
  const geometry = buildSquare({ lat: 45.5, lon: -75.5 }, 0.5);
  geometry.coordinates[0][0].splice(1, 0, [-75.5, 45.0001]);
  await server.pollAlerts([buildAlertFeature({ geometry })]);

  const { data } = await server.getBody('/warnings/map');

  expect(data[0].polygon).toEqual(buildSquare({ lat: 45.5, lon: -75.5 }, 0.5));
});

it('serves every area of a warning by its id', async () => {
  const server = await createWarningServer();
  await server.pollAlerts([
    buildAlertFeature(),
    buildAlertFeature({ ...MONTREAL_AREA, status_en: 'ended' }),
  ]);

  const { data } = await server.getBody('/warnings/1001');

  expect(data.areas).toMatchObject([{ status: 'active' }, { status: 'ended' }]);
});

it.each([
  ['9999', 404],
  ['%00', 400],
])('answers the warning id %s with %d', async (id, expectedStatus) => {
  const server = await createWarningServer();

  expect((await server.api.get(`/warnings/${id}`)).status).toBe(expectedStatus);
});
