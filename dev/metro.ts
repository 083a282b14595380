import concurrently from 'concurrently';

import type { DevPorts } from './ports';
import { getLoopbackUrl } from './server/loopback';

/** Keeps the Expo CLI from using the network. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/**
 * Runs Metro for the preview and, if `hasDevice`, for a phone. Resolves once every Metro has
 * exited, which follows SIGINT, SIGTERM, SIGHUP or the exit of either one.
 */
export async function runMetro(ports: DevPorts, hasDevice: boolean): Promise<void> {
  const previewCommand = {
    name: 'preview',
    command: `expo start dev/preview --localhost --port ${ports.preview}`,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: getLoopbackUrl(ports.api) },
  };
  const deviceCommand = {
    name: 'device',
    command: `expo start dev/device --dev-client --scheme nordet --port ${ports.device}`,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: ports.api },
  };
  const commands = hasDevice ? [previewCommand, deviceCommand] : [previewCommand];
  const { result } = concurrently(commands, { killOthersOn: ['failure', 'success'] });
  await Promise.allSettled([result]);
}
