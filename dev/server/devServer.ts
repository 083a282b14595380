import cors from 'cors';
import express, { type Express } from 'express';
import onHeaders from 'on-headers';
import { createStore } from 'zustand/vanilla';

import { createAmqpSource } from '../../server/alertStream/amqpSource';
import { parseConfig } from '../../server/config';
import type { FeatureContext } from '../../server/feature';
import { createErrorHandler } from '../../server/http/httpError';
import { createServer, type ServerOptions } from '../../server/server';
import { createWorkerPool } from '../../server/workers/workerPool';
import { SENT_PUSHES_PATH } from '../controls/pushControls';
import { INITIAL_STORE_STATE, TEST_STORE_PATH } from '../controls/storeControls';
import { createFakeReceiptVerifier } from '../store/fakeReceiptVerifier';
import { createStoreRoutes } from '../store/storeRoutes';
import { loadTestPurchases } from '../store/testPurchases';
import { createFakePushSender } from './fakePushSender';
import { startMailInbox, type MailInbox } from './mailInbox';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;
const LISTED_PUSH_COUNT = 50;

export interface DevServerOptions extends Omit<
  ServerOptions,
  'config' | 'workers' | 'pushSender' | 'receiptVerifier'
> {
  /** Server settings. The mail settings are replaced by those of a local inbox. */
  environment: Record<string, string | undefined>;
}

interface RestartOptions extends Pick<ServerOptions, 'radarExtent'> {
  /** If true, the new server takes requests only once it has loaded its snapshots. */
  shouldPreload?: boolean;
}

export interface DevServer {
  app: Express;
  inbox: MailInbox;
  getContext(): FeatureContext;
  startBackgroundWork(): void;
  /** Replaces the server behind `app`, aborting its polls. Background work does not resume. */
  restartServer(options: RestartOptions): Promise<void>;
  stopServer(): Promise<void>;
}

/** Wraps the production server, so that the browser preview can call it from another origin. */
export async function createDevServer({
  environment,
  ...options
}: DevServerOptions): Promise<DevServer> {
  const inbox = await startMailInbox();
  const config = parseConfig({ ...environment, ...inbox.environment });
  const workers = createWorkerPool();
  const pushSender = createFakePushSender();
  const testStore = createStore(() => INITIAL_STORE_STATE);
  const receiptVerifier = createFakeReceiptVerifier(testStore.getState);
  const { announcementSource = createAmqpSource(config, options.logger) } = options;
  const serverOptions = {
    ...options,
    announcementSource,
    config,
    workers,
    pushSender,
    receiptVerifier,
  };
  let server = await createServer(serverOptions);
  testStore.setState({ purchases: await loadTestPurchases(server.context.database) });

  const app = express();
  app.use(cors({ origin: LOOPBACK_ORIGIN_PATTERN, exposedHeaders: ['Date', 'Retry-After'] }));
  app.get(SENT_PUSHES_PATH, (_request, response) => {
    response.json(pushSender.sentPushes.slice(-LISTED_PUSH_COUNT));
  });
  app.use(
    TEST_STORE_PATH,
    createStoreRoutes(testStore, () => server.context),
    createErrorHandler(options.logger),
  );
  app.use((request, response) => {
    onHeaders(response, () => {
      response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin');
    });
    server.app(request, response);
  });

  return {
    app,
    inbox,
    getContext: () => server.context,
    startBackgroundWork: () => server.startBackgroundWork(),
    async restartServer({ radarExtent, shouldPreload }) {
      const previousServer = server;
      const nextServer = await createServer({ ...serverOptions, radarExtent });
      if (shouldPreload) {
        await nextServer.context.feeds.runTick();
      }
      server = nextServer;
      await previousServer.stopServer();
    },
    async stopServer() {
      await server.stopServer();
      await workers.destroyWorkers();
      await inbox.closeInbox();
    },
  };
}
