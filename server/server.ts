import { SECOND_MS } from '@nordet/core/time/durations';
import { Router, type Express } from 'express';
import type { Logger } from 'pino';

import { createAlertStream } from './alertStream/alertStream';
import type { AnnouncementSource } from './alertStream/announcementSource';
import { createAuthenticator } from './auth/authentication';
import type { ReceiptVerifier } from './billing/receiptVerifier';
import type { Clock } from './clock';
import type { Config } from './config';
import { connectDatabase } from './database/connection';
import { applyMigrations } from './database/migrations';
import type { FeatureContext } from './feature';
import { registerFeatures } from './features';
import { createFeedScheduler } from './feeds/feedScheduler';
import { createProviderClient } from './feeds/providerClient';
import { createHttpApp } from './http/httpApp';
import { createJobQueues } from './jobs/jobQueues';
import { createPeriodicTasks } from './jobs/periodicTasks';
import { createWorkLoops } from './jobs/workLoops';
import { createPushQueue } from './push/pushQueue';
import type { PushSender } from './push/pushSender';
import { NATIONAL_EXTENT, type Extent } from './wms/extent';
import type { WorkerPool } from './workers/workerPool';

/** What an entry point hands in. */
export interface ServerOptions {
  config: Config;
  clock: Clock;
  logger: Logger;
  workers: WorkerPool;
  pushSender: PushSender;
  receiptVerifier: ReceiptVerifier;
  /** Without one, alerts come only from the collection. */
  announcementSource?: AnnouncementSource;
  providerRetryDelayMs?: number;
  /** The area of radar and lightning, widened to whole zoom-7 tiles. The default is national. */
  radarExtent?: Extent;
}

export interface NordetServer {
  app: Express;
  context: FeatureContext;
  startBackgroundWork(): void;
  /** Stops background work and closes the database connections. */
  stopServer(): Promise<void>;
}

/** Connects to PostgreSQL, applies migrations and registers every feature. It does not listen. */
export async function createServer(options: ServerOptions): Promise<NordetServer> {
  const { config, clock, logger, workers, pushSender, providerRetryDelayMs = SECOND_MS } = options;
  const database = await connectDatabase(config.DATABASE_URL, logger);
  await applyMigrations(config.DATABASE_URL, logger);

  const provider = createProviderClient({
    publicUrl: config.PUBLIC_URL,
    retryDelayMs: providerRetryDelayMs,
  });
  const alertStream = createAlertStream(options.announcementSource, { database, clock, logger });
  const feeds = createFeedScheduler({ database, clock, logger, provider });
  const tasks = createPeriodicTasks(database, logger);
  const loops = createWorkLoops(logger);
  const jobs = createJobQueues(database, loops);
  const context = {
    config,
    clock,
    logger,
    workers,
    database,
    provider,
    alertStream,
    feeds,
    tasks,
    loops,
    jobs,
    pushSender,
    pushQueue: createPushQueue({ database, jobs, loops, pushSender, clock, logger }),
    receiptVerifier: options.receiptVerifier,
    router: Router(),
    authenticate: createAuthenticator(database, clock),
    radarExtent: options.radarExtent ?? NATIONAL_EXTENT,
  };
  registerFeatures(context);

  return {
    app: createHttpApp(context),
    context,
    startBackgroundWork() {
      alertStream.startConsumer();
      feeds.startTimer();
      tasks.startTimers();
      loops.startTimers();
    },
    async stopServer() {
      await alertStream.stopConsumer();
      provider.abortRequests();
      await Promise.all([feeds.stopTimer(), tasks.stopTimers(), loops.stopTimers()]);
      await database.end();
    },
  };
}
