import { pino } from 'pino';

import { systemClock } from './clock';
import { parseConfig } from './config';
import { startListener } from './http/httpListener';
import { createServer } from './server';
import { exitOnStartupError } from './startupError';
import { createWorkerPool } from './workers/workerPool';

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = pino();
  const workers = createWorkerPool();
  const server = await createServer({ config, clock: systemClock, logger, workers });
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
