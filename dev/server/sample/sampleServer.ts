import type { Logger } from 'pino';
import { createStore } from 'zustand/vanilla';

import type { Clock } from '../../../server/clock';
import type { Extent } from '../../../server/wms/extent';
import { createProviderApp } from '../../provider/providerApp';
import { getProviderEnvironment } from '../../provider/providerEnvironment';
import { createSampleState } from '../../provider/sampleState';
import { createDevServer, type DevServer } from '../devServer';
import { startLoopbackListener } from '../loopback';
import { createBackdatingClock } from './backdatingClock';
import { createSampleControls, type SampleControls } from './sampleControls';
import { createSampleStream } from './sampleStream';

interface SampleServerOptions {
  /** Server settings. The providers' URLs are replaced. */
  environment: Record<string, string | undefined>;
  providerPort: number;
  clock: Clock;
  logger: Logger;
  radarExtent: Extent;
  onScenarioLoaded?(server: DevServer): Promise<void>;
}

export interface SampleServer extends DevServer {
  controls: SampleControls;
}

/** Creates the real server on a sample provider. Only its controls poll the provider. */
export async function createSampleServer(options: SampleServerOptions): Promise<SampleServer> {
  const { environment, providerPort, logger, radarExtent, onScenarioLoaded } = options;
  const store = createStore(() => createSampleState('summer', options.clock.getTimeMs()));
  const providerApp = createProviderApp(store.getState, options.clock);
  const provider = await startLoopbackListener(providerApp, providerPort);

  const clock = createBackdatingClock(options.clock);
  const stream = createSampleStream(store.getState);
  const server = await createDevServer({
    environment: { ...environment, ...getProviderEnvironment(provider.url) },
    clock,
    logger,
    radarExtent,
    announcementSource: stream.source,
    providerRetryDelayMs: 0,
  });

  return {
    ...server,
    controls: createSampleControls({ server, store, stream, clock, radarExtent, onScenarioLoaded }),
    async stopServer() {
      await server.stopServer();
      await provider.closeListener();
    },
  };
}
