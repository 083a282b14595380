import { requireNativeModule } from 'expo';

import type { WatchGateway } from './watchGateway';

interface WatchSyncModule {
  sendConfig(configJson: string): Promise<void>;
}

export const deviceWatchGateway: WatchGateway = {
  sendConfig: async (config) =>
    requireNativeModule<WatchSyncModule>('WatchSync').sendConfig(JSON.stringify(config)),
};
