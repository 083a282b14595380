import { MINUTE_MS } from '@nordet/core/time/durations';
import { fireEvent, screen } from 'expo-router/testing-library';

import { buildEnvelope } from '../../builders/envelope';
import { buildWarning } from '../../builders/warning';
import { advanceTime, renderApp } from '../support/renderApp';
import { installStubApi } from '../support/stubApi';

const FOG_ADVISORY = buildWarning({
  id: '2002',
  code: 'FGA',
  type: 'advisory',
  event: 'fog advisory',
  severityColour: 'yellow',
});

function renderTwoAlerts() {
  return renderApp('/', {
    api: installStubApi({ '/warnings': buildEnvelope([FOG_ADVISORY, buildWarning()]) }),
  });
}

it('leads with the most severe alert and counts the others', async () => {
  await renderTwoAlerts();

  expect(await screen.findByText('Severe thunderstorm warning')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 more alert')).toBeOnTheScreen();
});

it('opens a less severe alert from the banner’s list', async () => {
  const { getPathname } = await renderTwoAlerts();

  fireEvent.press(await screen.findByText('Severe thunderstorm warning'));
  fireEvent.press(screen.getByText('Fog advisory'));
  await advanceTime(0);

  expect(getPathname()).toBe('/warning/2002');
});

it('says that tsunami alerts are unavailable when there is no alert', async () => {
  const envelope = buildEnvelope([], { unavailableHazards: ['tsunami'] });

  await renderApp('/', { api: installStubApi({ '/warnings': envelope }) });

  expect(await screen.findByText('Tsunami alerts unavailable')).toBeOnTheScreen();
});

it('keeps the list closed after its alerts have ended', async () => {
  const { api } = await renderTwoAlerts();
  fireEvent.press(await screen.findByText('Severe thunderstorm warning'));
  api.setBody('/warnings', buildEnvelope([]));
  await advanceTime(2 * MINUTE_MS);

  api.failPath('/warnings');
  await advanceTime(2 * MINUTE_MS);

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});
