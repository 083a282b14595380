import type { WatchGateway } from '../../../services/watch/watchGateway';
import { deviceStore } from './deviceStore';

/** Delivers the config to the dev page's Watch card. */
export const fakeWatchGateway: WatchGateway = {
  sendConfig: async (watchConfig) => deviceStore.setState({ watchConfig }),
};
