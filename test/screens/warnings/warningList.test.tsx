import { MINUTE_MS } from '@nordet/core/time/durations';
import type { Warning } from '@nordet/core/warnings/warning';
import { fireEvent, screen } from 'expo-router/testing-library';

import { buildEnvelope } from '../../builders/envelope';
import { buildWarning } from '../../builders/warning';
import { advanceTime, renderApp, setAppState } from '../support/renderApp';
import { installStubApi } from '../support/stubApi';

const ALL_CLEAR_TEXT = 'No alerts in effect';
const UNAVAILABLE_TEXT = 'Warnings unavailable — check official sources.';
const WARNING_TITLE = 'Severe thunderstorm warning';

async function renderWarnings(warnings: Warning[]) {
  const app = await renderApp('/forecast', {
    api: installStubApi({ '/warnings': buildEnvelope(warnings) }),
  });
  await screen.findByText(warnings.length > 0 ? WARNING_TITLE : ALL_CLEAR_TEXT);
  return app;
}

it('shows no all-clear while the first request is pending', async () => {
  const api = installStubApi();
  api.setHandler('/warnings', () => new Promise(() => undefined));

  await renderApp('/forecast', { api });

  expect(await screen.findByText('Checking for warnings…')).toBeOnTheScreen();
  expect(screen.queryByText(ALL_CLEAR_TEXT)).toBeNull();
});

it('shows a new warning within 60 seconds', async () => {
  const { api } = await renderWarnings([]);
  api.setBody('/warnings', buildEnvelope([buildWarning()]));

  await advanceTime(MINUTE_MS);

  expect(await screen.findByText(WARNING_TITLE)).toBeOnTheScreen();
});

it('shows a new warning on return to the foreground', async () => {
  const { api } = await renderWarnings([]);
  await setAppState('background');
  api.setBody('/warnings', buildEnvelope([buildWarning()]));

  await setAppState('active');

  expect(await screen.findByText(WARNING_TITLE)).toBeOnTheScreen();
});

it('stops polling in the background', async () => {
  const { api } = await renderWarnings([]);
  const handleRequest = jest.fn().mockReturnValue({ body: buildEnvelope([]) });
  api.setHandler('/warnings', handleRequest);

  await setAppState('background');
  await advanceTime(2 * MINUTE_MS);

  expect(handleRequest).not.toHaveBeenCalled();
});

it('withdraws the all-clear when a refetch fails', async () => {
  const { api } = await renderWarnings([]);
  api.failPath('/warnings');

  await advanceTime(MINUTE_MS);

  expect(await screen.findByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText(ALL_CLEAR_TEXT)).toBeNull();
});

it('keeps the last known warning under the unavailable banner', async () => {
  const { api } = await renderWarnings([buildWarning()]);
  api.failPath('/warnings');

  await advanceTime(MINUTE_MS);

  expect(await screen.findByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
  expect(screen.getByText(WARNING_TITLE)).toBeOnTheScreen();
});

it('links the unavailable banner to the official site', async () => {
  const { services } = await renderApp('/forecast');

  fireEvent.press(await screen.findByText(UNAVAILABLE_TEXT));

  expect(services.system.openUrl).toHaveBeenCalledWith('https://weather.gc.ca/index_e.html');
});

it('limits the all-clear to weather while tsunami alerts are unavailable', async () => {
  const envelope = buildEnvelope([], { unavailableHazards: ['tsunami'] });

  await renderApp('/forecast', { api: installStubApi({ '/warnings': envelope }) });

  expect(await screen.findByText('Tsunami alerts unavailable')).toBeOnTheScreen();
  expect(screen.getByText('No weather alerts in effect')).toBeOnTheScreen();
});
