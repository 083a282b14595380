import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, PropsWithChildren, ReactNode } from 'react';

import type { Services } from '../services/services';
import { ServicesContext } from '../state/runtime/runtimeContext';

// The path is relative to this file, so that every entry point finds the same routes.
const routeContext = require.context('../app', true, /\.tsx$/);

/** Starts the app on `services`. `Wrapper` is rendered around the router. */
export function registerApp(services: Services, Wrapper?: ComponentType<PropsWithChildren>): void {
  function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} wrapper={Wrapper} />
      </ServicesContext>
    );
  }
  void preventAutoHideAsync();
  registerRootComponent(App);
}
