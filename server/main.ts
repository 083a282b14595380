import { pino } from 'pino';

import { createAmqpSource } from './alertStream/amqpSource';
import { createStoreVerifier } from './billing/stores/storeVerifier';
import { systemClock } from './clock';
import { parseConfig } from './config';
import { CREDENTIAL_GROUPS, listMissingCredentials } from './credentials/credentialGroups';
import { startListener } from './http/httpListener';
import { createPlatformSender } from './push/platformSender';
import { createServer } from './server';
import { exitOnStartupError } from './startupError';
import { createWorkerPool } from './workers/workerPool';

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = pino();
  for (const group of listMissingCredentials(config)) {
    logger.warn({ group, settings: CREDENTIAL_GROUPS[group] }, 'Credential group is missing');
  }
  const workers = createWorkerPool();
  const pushSender = createPlatformSender(config, systemClock);
  const receiptVerifier = createStoreVerifier(config, systemClock);
  const server = await createServer({
    config,
    clock: systemClock,
    logger,
    workers,
    pushSender,
    announcementSource: createAmqpSource(config, logger),
    receiptVerifier,
  });
  const listener = await startListener(server.app, config.PORT);
  server.startBackgroundWork();
  logger.info({ port: listener.port }, 'Server listening');

  async function handleShutdown(signal: NodeJS.Signals): Promise<void> {
    logger.info({ signal }, 'Server stopping');
    await listener.closeListener();
    await server.stopServer();
    await workers.destroyWorkers();
  }
  process.once('SIGINT', handleShutdown);
  process.once('SIGTERM', handleShutdown);
}

await runServer().catch(exitOnStartupError);
