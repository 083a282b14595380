import axios from 'axios';
import { pino } from 'pino';
import { afterAll, onTestFinished } from 'vitest';

import { createFakePushSender, type FakePushSender } from '../../dev/server/fakePushSender';
import { startLoopbackListener } from '../../dev/server/loopback';
import { startMailInbox, type MailInbox } from '../../dev/server/mailInbox';
import { createFakeReceiptVerifier } from '../../dev/store/fakeReceiptVerifier';
import { parseConfig } from '../../server/config';
import { createServer, type ServerOptions } from '../../server/server';
import { createWorkerPool } from '../../server/workers/workerPool';
import { createFakeClock, type FakeClock } from './fakeClock';
import { startStubProvider, type StubProvider } from './stubProvider';
import { TEST_DATABASE_URL } from './testDatabase';

const workers = createWorkerPool();
afterAll(workers.destroyWorkers);

export interface TestServerOptions extends Partial<ServerOptions> {
  clock?: FakeClock;
  provider?: StubProvider;
  inbox?: MailInbox;
  pushSender?: FakePushSender;
  environment?: Record<string, string>;
}

async function startTestInbox() {
  const inbox = await startMailInbox();
  onTestFinished(inbox.closeInbox);
  return inbox;
}

/**
 * Starts the real server for the current test, with no timer: call `feeds.pollFeed(name)` or
 * `feeds.runTick()`. Servers of one test share a database, as processes of a deployment do.
 */
export async function createTestServer(options: TestServerOptions = {}) {
  const {
    clock = createFakeClock(),
    provider = await startStubProvider(),
    inbox = await startTestInbox(),
    pushSender = createFakePushSender(),
    environment,
    ...overrides
  } = options;
  const logLines: string[] = [];
  const server = await createServer({
    config: parseConfig({
      DATABASE_URL: TEST_DATABASE_URL,
      ...provider.environment,
      ...inbox.environment,
      ...environment,
    }),
    clock,
    logger: pino({}, { write: (line) => logLines.push(line) }),
    workers,
    pushSender,
    receiptVerifier: createFakeReceiptVerifier(),
    providerRetryDelayMs: 0,
    ...overrides,
  });
  const listener = await startLoopbackListener(server.app, 0);
  onTestFinished(async () => {
    await listener.closeListener();
    await server.stopServer();
  });

  const origin = listener.url;
  const api = axios.create({ baseURL: origin, validateStatus: null });
  const { feeds, database } = server.context;
  return {
    api,
    origin,
    clock,
    provider,
    inbox,
    pushSender,
    feeds,
    database,
    logLines,
    context: server.context,
  };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
