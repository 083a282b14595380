import { EventEmitter, once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

import pg from 'pg';
import { onTestFinished } from 'vitest';
import { z } from 'zod';

import { TEST_DATABASE_URL } from '../../support/testDatabase';
import { createNotificationServer } from '../notifications/notificationServer';

/** "drop" closes every connection and each new one. "hang" leaves them open and forwards nothing. */
type Fault = 'drop' | 'hang';

/** Starts a loopback TCP proxy to the test file's own database. */
async function startDatabaseProxy() {
  const { host, port } = new pg.Client(TEST_DATABASE_URL);
  const events = new EventEmitter();
  const clientSockets: Socket[] = [];
  const backendExits: Promise<unknown>[] = [];
  let activeFault: Fault | null = null;
  let trigger: { statement: string; fault: Fault } | null = null;

  function startFault(fault: Fault) {
    activeFault = fault;
    trigger = null;
    if (fault === 'drop') {
      clientSockets.forEach((socket) => socket.destroy());
    }
    events.emit('fault');
  }

  const listener = createServer({ noDelay: true }, (clientSocket) => {
    if (activeFault === 'drop') {
      clientSocket.destroy();
      return;
    }
    const backendSocket = connect({ host, port, noDelay: true });
    clientSockets.push(clientSocket);
    backendExits.push(new Promise((resolve) => backendSocket.on('close', resolve)));
    clientSocket.on('data', (chunk) => {
      if (trigger !== null && chunk.includes(trigger.statement)) {
        startFault(trigger.fault);
      }
      if (activeFault === null) {
        backendSocket.write(chunk);
      }
    });
    backendSocket.on('data', (chunk) => activeFault === null && clientSocket.write(chunk));
    backendSocket.on('close', () => activeFault === null && clientSocket.end());
    clientSocket.on('close', () => backendSocket.end());
    clientSocket.on('error', () => undefined);
    backendSocket.on('error', () => undefined);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void listener.close());

  return {
    host: `127.0.0.1:${z.object({ port: z.number() }).parse(listener.address()).port}`,
    startFault,

    /** Starts `fault` in place of the next query that contains `statement`, and then resolves. */
    startFaultAt(statement: string, fault: Fault) {
      trigger = { statement, fault };
      return once(events, 'fault');
    },

    /** Waits for PostgreSQL to release the locks of dropped connections. */
    async endFault() {
      if (activeFault === 'drop') {
        await Promise.all(backendExits);
      }
      activeFault = null;
    },
  };
}

/** Starts a server that reaches PostgreSQL through `proxy`, with `parameters` in DATABASE_URL. */
export async function createProxiedServer(parameters: Record<string, string> = {}) {
  const proxy = await startDatabaseProxy();
  const url = new URL(TEST_DATABASE_URL);
  url.host = proxy.host;
  url.search = new URLSearchParams(parameters).toString();
  const server = await createNotificationServer({ environment: { DATABASE_URL: url.href } });
  // This runs before the server stops, which would wait for a hanging query.
  onTestFinished(() => proxy.startFault('drop'));
  return { ...server, proxy };
}
