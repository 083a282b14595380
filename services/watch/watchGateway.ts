import type { WatchConfig } from '@nordet/core/watch/watchConfig';

export interface WatchGateway {
  /** Replaces any config that is not delivered yet. The system delivers it when a watch connects. */
  sendConfig(config: WatchConfig): Promise<void>;
}
