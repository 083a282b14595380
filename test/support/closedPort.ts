import { startLoopbackListener } from '../../dev/server/loopback';

/** Returns a loopback port that refuses connections. */
export async function findClosedPort() {
  const listener = await startLoopbackListener(() => undefined, 0);
  await listener.closeListener();
  return listener.port;
}
