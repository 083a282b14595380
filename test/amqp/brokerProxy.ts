import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { onTestFinished } from 'vitest';

/** Starts a TCP proxy to the broker on loopback `brokerPort`, for the current test. */
export async function startBrokerProxy(brokerPort: number) {
  const sockets = new Set<Socket>();
  let isBlocked = false;
  let refusedCount = 0;

  const server = createServer((socket) => {
    if (isBlocked) {
      refusedCount++;
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect(brokerPort, '127.0.0.1'), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
  });

  return {
    port: (server.address() as AddressInfo).port,
    getRefusedCount: () => refusedCount,
    /** Drops the open connections, and refuses new ones. */
    blockConnections() {
      isBlocked = true;
      sockets.forEach((socket) => socket.destroy());
    },
    allowConnections() {
      isBlocked = false;
    },
  };
}
