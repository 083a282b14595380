import { TransformRequestManager } from '@maplibre/maplibre-react-native';
import { fireEvent, screen } from 'expo-router/testing-library';

import {
  MOUNT_DEBOUNCE_MS,
  REWIND_FRAME_DURATION_MS,
} from '../../../state/rewind/useRewindPlayback';
import { buildAccount } from '../../builders/account';
import { buildEnvelope } from '../../builders/envelope';
import { buildObservedFrames } from '../../builders/radarFrames';
import { advanceTime, renderApp } from '../support/renderApp';
import { installSession, TEST_TOKEN } from '../support/stubAccount';
import { installStubApi } from '../support/stubApi';
import { listNativeProps, pressButton, reportHeight } from '../today/renderToday';

const FRAMES = buildObservedFrames(470);

async function renderRewind({ envelope = buildEnvelope(FRAMES), isOnline = true } = {}) {
  const api = installStubApi({ '/radar/rewind': envelope });
  await installSession(api, buildAccount({ tier: 'pro' }));
  await renderApp('/rewind', { api, isOnline });
  await advanceTime(100);
  reportHeight('rewind-header', 100);
  reportHeight('rewind-footer', 280);
  fireEvent(await screen.findByTestId('map-view'), 'layout');
  fireEvent(screen.getByTestId('map'), 'didFinishRenderingFrameFully');
  await advanceTime(MOUNT_DEBOUNCE_MS);
}

function listMountedTemplates() {
  const templates = listNativeProps('MLRNRasterSource').map(({ tiles }) => tiles[0]);
  return templates.filter((template) => template.includes('/tiles/')).sort();
}

async function rewindOneHour() {
  pressButton('One hour earlier');
  await advanceTime(MOUNT_DEBOUNCE_MS);
}

describe('radar rewind', () => {
  it('mounts only the nine frames around the selected one', async () => {
    await renderRewind();

    await rewindOneHour();

    expect(listMountedTemplates()).toEqual(
      FRAMES.slice(-15, -6).map((frame) => frame.tileTemplate),
    );
  });

  it('labels a frame as loading until it is mounted', async () => {
    await renderRewind();

    pressButton('One hour earlier');

    expect(screen.getByText(/^Loading radar…/)).toBeOnTheScreen();
  });

  it('names a gap instead of showing a neighbouring frame', async () => {
    await renderRewind({ envelope: buildEnvelope([...FRAMES.slice(0, -20), ...FRAMES.slice(-2)]) });

    await rewindOneHour();

    expect(screen.getByText('No radar recorded')).toBeOnTheScreen();
    expect(listMountedTemplates()).toEqual([]);
  });

  it('plays forward from the selected frame', async () => {
    await renderRewind();
    await rewindOneHour();

    pressButton('Play radar');
    await advanceTime(REWIND_FRAME_DURATION_MS);

    expect(screen.getByText('Today, 3:42 pm')).toBeOnTheScreen();
  });

  it('sends the session token with rewind tiles only', async () => {
    const addHeader = jest.spyOn(TransformRequestManager, 'addHeader');

    await renderRewind();

    expect(addHeader).toHaveBeenCalledWith({
      match: '/radar/rewind/',
      name: 'Authorization',
      value: `Bearer ${TEST_TOKEN}`,
    });
  });

  it('says that it is unavailable when the server has no frame', async () => {
    await renderRewind({ envelope: buildEnvelope(null, { status: 'unavailable' }) });

    expect(screen.getByText('Past radar unavailable')).toBeOnTheScreen();
  });

  it('mounts no frame offline', async () => {
    await renderRewind({ isOnline: false });

    expect(listMountedTemplates()).toEqual([]);
  });
});
