import type { Coordinates } from '@nordet/core/geo/coordinates';
import { fireEvent, screen } from 'expo-router/testing-library';

import { buildEnvelope } from '../../builders/envelope';
import { buildLightningCell, buildStormCell, buildWildfire } from '../../builders/hazards';
import { buildNowcast } from '../../builders/nowcast';
import { buildEstimatedFrames, buildObservedFrames } from '../../builders/radarFrames';
import { buildWarning } from '../../builders/warning';
import { buildWeather } from '../../builders/weather';
import { mapModuleMocks } from '../support/mapModuleMocks';
import { advanceTime, renderApp } from '../support/renderApp';
import { installStubApi } from '../support/stubApi';

export function installTodayApi(bodiesByPath: Record<string, unknown> = {}) {
  return installStubApi({
    '/radar/frames': buildEnvelope(buildObservedFrames(3)),
    '/nowcast/frames': buildEnvelope(buildEstimatedFrames(3)),
    '/nowcast': buildEnvelope(buildNowcast([{ startMinute: 20 }])),
    '/warnings': buildEnvelope([buildWarning()]),
    '/warnings/map': buildEnvelope([buildWarning()]),
    '/storms': buildEnvelope([buildStormCell()]),
    '/lightning': buildEnvelope([buildLightningCell()]),
    '/wildfires': buildEnvelope([buildWildfire()]),
    '/weather': buildEnvelope(buildWeather()),
    ...bodiesByPath,
  });
}

export function reportHeight(testId: string, height: number) {
  fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout: { height } } });
}

/** Renders Today, and sends the native events that bring its map to a fully drawn state. */
export async function renderToday(options: Parameters<typeof renderApp>[1] = {}) {
  const app = await renderApp('/', { ...options, api: options.api ?? installTodayApi() });
  await screen.findByTestId('map-area');
  await advanceTime(10);
  reportHeight('today-header', 180);
  reportHeight('today-footer', 300);
  fireEvent(await screen.findByTestId('map-view'), 'layout');
  fireEvent(screen.getByTestId('map'), 'didFinishLoadingStyle');
  fireEvent(screen.getByTestId('map'), 'didFinishRenderingFrameFully');
  await advanceTime(10);
  return app;
}

/** Returns the props of each mounted native view of MapLibre that is named `viewName`. */
export function listNativeProps(viewName: string) {
  return screen.UNSAFE_root.findAll((node) => node.type === viewName).map((node) => node.props);
}

export function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Presses the map where it has drawn features with `featureProperties`. */
export async function pressMap({ lat, lon }: Coordinates, ...featureProperties: object[]) {
  const features = featureProperties.map((properties) => ({ properties }));
  mapModuleMocks.queryRenderedFeaturesWithBounds.mockResolvedValue(features);
  fireEvent(screen.getByTestId('map'), 'press', {
    nativeEvent: { lngLat: [lon, lat], point: [100, 300] },
  });
  await advanceTime(10);
}
