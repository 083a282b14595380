import type { Logger } from 'pino';
import { createStore } from 'zustand/vanilla';

import type { Clock } from '../../server/clock';
import type { Extent } from '../../server/wms/extent';
import { createProviderApp, getProviderEnvironment } from '../provider/providerApp';
import { createSampleState } from '../provider/sampleState';
import { createBackdatingClock } from './backdatingClock';
import { createDevServer, type DevServer } from './devServer';
import { startLoopbackListener } from './loopback';
import { createSampleControls, type SampleControls } from './sampleControls';

interface SampleServerOptions {
  /** Server settings. The providers' URLs are replaced. */
  environment: Record<string, string | undefined>;
  providerPort: number;
  clock: Clock;
  logger: Logger;
  radarExtent: Extent;
  hasBackgroundWork: boolean;
}

export interface SampleServer extends DevServer {
  controls: SampleControls;
}

/** Creates the real server on a sample provider. It polls nothing before `startScenario`. */
export async function createSampleServer(options: SampleServerOptions): Promise<SampleServer> {
  const { environment, providerPort, hasBackgroundWork, ...serverOptions } = options;
  const store = createStore(() => createSampleState('summer', options.clock.getTimeMs()));
  const providerApp = createProviderApp(store.getState, options.clock);
  const provider = await startLoopbackListener(providerApp, providerPort);

  const clock = createBackdatingClock(options.clock);
  const server = await createDevServer({
    ...serverOptions,
    environment: { ...environment, ...getProviderEnvironment(provider.url) },
    clock,
    providerRetryDelayMs: 0,
  });

  return {
    ...server,
    controls: createSampleControls({ server, store, clock, hasBackgroundWork }),
    async stopServer() {
      await server.stopServer();
      await provider.closeListener();
    },
  };
}
