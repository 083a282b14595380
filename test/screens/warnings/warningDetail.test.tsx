import { fireEvent, screen } from 'expo-router/testing-library';

import { buildEnvelope } from '../../builders/envelope';
import { buildObservedFrames } from '../../builders/radarFrames';
import { buildWarning } from '../../builders/warning';
import { renderApp } from '../support/renderApp';
import { installStubApi } from '../support/stubApi';

const BULLETIN_TEXT = /A severe thunderstorm is approaching/;

function renderDetail(envelope = buildEnvelope(buildWarning())) {
  return renderApp('/warning/1001', {
    api: installStubApi({ '/warnings/1001': envelope }),
    locationPermission: 'denied',
  });
}

it('opens by id alone', async () => {
  await renderDetail();

  expect(await screen.findByText(BULLETIN_TEXT)).toBeOnTheScreen();
});

it('shows a hazard period that starts after the bulletin expires', async () => {
  const warning = buildWarning({
    hazardStartsAt: '2027-07-14T06:00:00Z',
    hazardEndsAt: '2027-07-14T12:00:00Z',
  });

  await renderDetail(buildEnvelope(warning));

  expect(await screen.findByText('Tomorrow, 2:00 am to 8:00 am')).toBeOnTheScreen();
});

it('shows the radar’s time in the time zone of the area', async () => {
  const vancouverRing = [
    [-123.2, 49.2],
    [-123, 49.2],
    [-123, 49.3],
    [-123.2, 49.2],
  ];
  const warning = buildWarning({
    polygon: { type: 'MultiPolygon', coordinates: [[vancouverRing]] },
  });
  const api = installStubApi({
    '/warnings/1001': buildEnvelope(warning),
    '/radar/frames': buildEnvelope(buildObservedFrames(1)),
  });

  await renderApp('/warning/1001', { api, locationPermission: 'denied' });

  expect(await screen.findByText(/^Radar estimate · 1:36\spm/)).toBeOnTheScreen();
});

it('says on the map that radar is unavailable', async () => {
  await renderDetail();

  expect(await screen.findByText('Radar unavailable')).toBeOnTheScreen();
});

it('shares the verbatim text with an absolute time and its source', async () => {
  const { services } = await renderDetail();

  fireEvent.press(await screen.findByText('Share this alert'));

  expect(services.system.shareText).toHaveBeenCalledWith({
    title: 'Severe thunderstorm warning',
    message: [
      'Severe thunderstorm warning',
      'Orange warning · Issued July\u00a013, 4:31\u00a0pm\u00a0EDT',
      'Ottawa North - Kanata - Orléans',
      '',
      buildWarning().textEn,
      '',
      'Data Source: Environment and Climate Change Canada',
    ].join('\n'),
  });
});

it('says that an alert has ended', async () => {
  await renderDetail(buildEnvelope(buildWarning({ status: 'ended' })));

  expect(await screen.findByText('This alert has ended')).toBeOnTheScreen();
});

it('flags an alert from a stale feed', async () => {
  await renderDetail(buildEnvelope(buildWarning(), { status: 'stale' }));

  expect(await screen.findByText(/^Warnings unavailable/)).toBeOnTheScreen();
});

it('says that an unknown id is not found', async () => {
  const api = installStubApi();
  api.setHandler('/warnings/1001', () => ({ status: 404 }));

  await renderApp('/warning/1001', { api });

  expect(await screen.findByText('Alert not found')).toBeOnTheScreen();
});

it('does not present a failed request as a missing alert', async () => {
  await renderApp('/warning/1001');

  expect(await screen.findByText('Couldn’t load this alert')).toBeOnTheScreen();
});

it('shows the copy from the point response when its own request fails', async () => {
  await renderApp('/warning/1001', {
    api: installStubApi({ '/warnings': buildEnvelope([buildWarning()]) }),
  });

  expect(await screen.findByText(BULLETIN_TEXT)).toBeOnTheScreen();
});
