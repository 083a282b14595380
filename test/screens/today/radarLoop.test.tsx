import { MINUTE_MS } from '@nordet/core/time/durations';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import {
  FRAME_DURATION_MS,
  LOADING_FRAME_DURATION_MS,
} from '../../../state/radar/useRadarPlayback';
import { TILE_RETRY_INTERVAL_MS } from '../../../state/radar/useTileFailures';
import { buildObservedFrames } from '../../builders/radarFrames';
import { mapModuleMocks } from '../support/mapModuleMocks';
import { advanceTime } from '../support/renderApp';
import { installTodayApi, listNativeProps, pressButton, renderToday } from './renderToday';

const [OLDEST_FRAME, MIDDLE_FRAME, NEWEST_FRAME] = buildObservedFrames(3);

function getSourceId(frame) {
  return listNativeProps('MLRNRasterSource').find(({ tiles }) => tiles[0] === frame.tileTemplate)
    .id;
}

function listVisibleSourceIds() {
  return listNativeProps('MLRNLayer')
    .filter(({ beforeId }) => beforeId === 'anchor-radar')
    .filter(({ reactStyle }) => reactStyle.rasterOpacity.stylevalue.value > 0)
    .map(({ source }) => source);
}

function failTile(frame) {
  const [handleLog] = mapModuleMocks.onLog.mock.lastCall;
  const message = `Failed to load tile 8/74/91=>8 for source ${getSourceId(frame)}: HTTP status code 503`;
  act(() => handleLog({ level: 'error', tag: 'Mbgl', message }));
}

function listNativeViews(root) {
  return root.findAll((node) => typeof node.type === 'string');
}

afterEach(() => focusManager.setFocused(undefined));

it('shows the newest frame first, with its time', async () => {
  await renderToday();

  expect(listVisibleSourceIds()).toEqual([getSourceId(NEWEST_FRAME)]);
  expect(screen.getByTestId('frame-time')).toHaveTextContent('4:36 pm');
});

it('steps to the next frame without replacing a source', async () => {
  await renderToday();
  const sourceIds = listNativeProps('MLRNRasterSource').map(({ id }) => id);

  await advanceTime(LOADING_FRAME_DURATION_MS);

  expect(listVisibleSourceIds()).toEqual([getSourceId(OLDEST_FRAME)]);
  expect(listNativeProps('MLRNRasterSource').map(({ id }) => id)).toEqual(sourceIds);
});

it('re-renders only the radar layers and the timeline at a step', async () => {
  await renderToday();
  // React gives a view a new props object whenever its parent renders.
  const previousProps = new Set(listNativeViews(screen.UNSAFE_root).map(({ props }) => props));

  await advanceTime(LOADING_FRAME_DURATION_MS);

  const radarSources = screen.UNSAFE_root.findAllByType('MLRNRasterSource');
  const expectedViews = [...radarSources, screen.getByTestId('radar-timeline')].flatMap(
    listNativeViews,
  );
  const otherRenderedViews = listNativeViews(screen.UNSAFE_root).filter(
    (view) => !previousProps.has(view.props) && !expectedViews.includes(view),
  );
  expect(listVisibleSourceIds()).toEqual([getSourceId(OLDEST_FRAME)]);
  expect(otherRenderedViews.map(({ type }) => type)).toEqual([]);
});

it.each([
  ['it is paused', () => pressButton('Pause radar')],
  ['the app is in the background', () => act(() => focusManager.setFocused(false))],
  ['another tab is open', () => fireEvent.press(screen.getByRole('tab', { name: 'Settings' }))],
])('stops the loop while %s', async (_condition, applyCondition) => {
  await renderToday();

  applyCondition();
  await advanceTime(LOADING_FRAME_DURATION_MS);

  expect(listVisibleSourceIds()).toEqual([getSourceId(NEWEST_FRAME)]);
});

describe('under Reduce Motion', () => {
  const readSetting = jest.mocked(AccessibilityInfo.isReduceMotionEnabled);
  beforeEach(() => void readSetting.mockResolvedValue(true));
  afterEach(() => void readSetting.mockResolvedValue(false));

  it('starts paused', async () => {
    await renderToday();

    expect(screen.getByRole('button', { name: 'Play radar' })).toBeOnTheScreen();
  });

  it('loads only the newest frame at first', async () => {
    await renderToday();

    const tileTemplates = listNativeProps('MLRNRasterSource').flatMap(({ tiles }) => tiles);
    expect(tileTemplates).toEqual([NEWEST_FRAME.coverageTileTemplate, NEWEST_FRAME.tileTemplate]);
  });

  it('plays from the oldest frame on request', async () => {
    await renderToday();

    pressButton('Play radar');

    expect(listVisibleSourceIds()).toEqual([getSourceId(OLDEST_FRAME)]);
  });
});

it('lets a screen reader step to an estimated frame', async () => {
  await renderToday();
  const scrubber = screen.getByRole('adjustable', { name: 'Radar time' });

  fireEvent(scrubber, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(scrubber).toHaveAccessibilityValue({ text: /4:48\spm, Estimated radar/ });
});

it('says that radar is loading while tiles are slow', async () => {
  await renderToday();

  fireEvent(screen.getByTestId('map'), 'didFinishRenderingFrame');
  await advanceTime(1000);

  expect(screen.getByText('Loading radar…')).toBeOnTheScreen();
});

it('skips a frame whose tiles failed, and keeps playing', async () => {
  await renderToday();

  failTile(MIDDLE_FRAME);
  pressButton('Pause radar');
  pressButton('Play radar');
  await advanceTime(FRAME_DURATION_MS);

  expect(listVisibleSourceIds()).toEqual([getSourceId(NEWEST_FRAME)]);
});

it('retries failed tiles through a new source', async () => {
  await renderToday();
  const failedSourceId = getSourceId(MIDDLE_FRAME);

  failTile(MIDDLE_FRAME);
  await advanceTime(TILE_RETRY_INTERVAL_MS);

  expect(getSourceId(MIDDLE_FRAME)).not.toBe(failedSourceId);
});

it('flags failed tiles stale until a retry succeeds', async () => {
  await renderToday();
  failTile(MIDDLE_FRAME);
  await advanceTime(TILE_RETRY_INTERVAL_MS);
  const staleFlag = screen.getByText(/^Stale/);

  await advanceTime(TILE_RETRY_INTERVAL_MS);

  expect(staleFlag).not.toBeOnTheScreen();
});

it('keeps the last frames, flagged, when the frame list fails', async () => {
  const { api } = await renderToday();
  pressButton('Pause radar');

  api.failPath('/radar/frames');
  await advanceTime(MINUTE_MS);

  expect(await screen.findByText('Last images received')).toBeOnTheScreen();
  expect(listVisibleSourceIds()).toEqual([getSourceId(NEWEST_FRAME)]);
});

it('says that an empty map is not dry weather when there are no frames', async () => {
  const api = installTodayApi();
  api.failPath('/radar/frames');

  await renderToday({ api });

  expect(screen.getByText('An empty map doesn’t mean dry weather.')).toBeOnTheScreen();
});

it('mounts no cached radar frame offline', async () => {
  const { database, unmountApp } = await renderToday();
  unmountApp();

  await renderToday({ database, isOnline: false });

  expect(listNativeProps('MLRNRasterSource')).toEqual([]);
});

it('offers no radar legend or rewind offline', async () => {
  await renderToday({ isOnline: false });

  expect(screen.queryAllByRole('button', { name: /^(Legend|Rewind)/ })).toEqual([]);
});
