import type { Coordinates } from '@nordet/core/geo/coordinates';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getNetworkStateAsync } from 'expo-network';
import { act, renderRouter } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import { createFakePushGateway } from '../../../dev/fakes/fakePushGateway';
import { fakeTokenStore } from '../../../dev/fakes/fakeTokenStore';
import { NativeMapRenderer } from '../../../services/map/NativeMapRenderer';
import type { Services } from '../../../services/services';
import type { SqlDatabase } from '../../../services/storage/sqlDatabase';
import type { PermissionStatus } from '../../../services/system/permissionStatus';
import type { SystemPreferences } from '../../../services/system/systemService';
import { deviceTimePicker } from '../../../services/timePicker/deviceTimePicker';
import { ServicesContext } from '../../../state/runtime/runtimeContext';
import { OTTAWA } from '../../builders/points';
import { TEST_NOW_MS } from '../../support/fakeClock';
import { createMemoryDatabase } from '../../support/memoryDatabase';
import { installStubApi, type StubApi } from './stubApi';
import { createStubBillingGateway } from './stubBilling';

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW_MS });
  return AsyncStorage.clear();
});

interface RenderOptions extends Partial<SystemPreferences> {
  api?: StubApi;
  /** Pass the database of an earlier render to simulate a restart. */
  database?: SqlDatabase;
  position?: Coordinates;
  locationPermission?: PermissionStatus;
  isOnline?: boolean;
  services?: Partial<Services>;
}

function createTestServices(options: RenderOptions, database: SqlDatabase): Services {
  const { locale = 'en', timeZone = 'America/Toronto', fontScale = 1, position = OTTAWA } = options;
  let permission = options.locationPermission ?? 'granted';
  return {
    apiUrl: 'http://127.0.0.1',
    billing: createStubBillingGateway(),
    location: {
      getPermission: async () => permission,
      async requestPermission() {
        permission = permission === 'undetermined' ? 'granted' : permission;
        return permission;
      },
      getPosition: async () => position,
      watchHeading: jest.fn().mockResolvedValue(() => undefined),
    },
    push: createFakePushGateway(),
    system: {
      usePreferences: () => ({ locale, timeZone, fontScale }),
      setAppearance: jest.fn(),
      openSettings: jest.fn().mockResolvedValue(undefined),
      openUrl: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
    },
    timePicker: deviceTimePicker,
    tokenStore: fakeTokenStore,
    watch: { sendConfig: jest.fn().mockResolvedValue(undefined) },
    MapRenderer: NativeMapRenderer,
    openDatabase: async () => database,
    ...options.services,
  };
}

/** Advances the fake clock, running the timers and promises that fall due. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAppState(status: AppStateStatus) {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => subscriptions.forEach(([, listener]) => listener(status)));
}

/** Renders the whole app at `initialUrl`, in Ottawa at TEST_NOW, on fake timers. */
export async function renderApp(initialUrl: string, options: RenderOptions = {}) {
  const { api = installStubApi(), database = createMemoryDatabase(), isOnline = true } = options;
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: isOnline });
  const services = createTestServices(options, database);

  // renderRouter installs new fake timers, which resets the fake time.
  const nowMs = Date.now();
  const view = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  jest.setSystemTime(nowMs);
  await advanceTime(0);
  return {
    api,
    database,
    services,
    getPathname: () => view.getPathname(),
    unmountApp: view.unmount,
  };
}
