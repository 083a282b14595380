import type { Router } from 'express';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { AlertStream } from './alertStream/alertStream';
import type { Authenticate } from './auth/authentication';
import type { ReceiptVerifier } from './billing/receiptVerifier';
import type { Clock } from './clock';
import type { Config } from './config';
import type { FeedScheduler } from './feeds/feedScheduler';
import type { ProviderClient } from './feeds/providerClient';
import type { JobQueues } from './jobs/jobQueues';
import type { PeriodicTasks } from './jobs/periodicTasks';
import type { WorkLoops } from './jobs/workLoops';
import type { PushQueue } from './push/pushQueue';
import type { PushSender } from './push/pushSender';
import type { Extent } from './wms/extent';
import type { WorkerPool } from './workers/workerPool';

/** What a feature receives to register its feeds and routes. */
export interface FeatureContext {
  config: Config;
  clock: Clock;
  logger: Logger;
  database: Pool;
  provider: ProviderClient;
  alertStream: AlertStream;
  workers: WorkerPool;
  feeds: FeedScheduler;
  tasks: PeriodicTasks;
  loops: WorkLoops;
  jobs: JobQueues;
  pushSender: PushSender;
  pushQueue: PushQueue;
  receiptVerifier: ReceiptVerifier;
  router: Router;
  authenticate: Authenticate;
  /** The area for which radar and lightning are ingested. */
  radarExtent: Extent;
}
