import { parseArgs } from 'node:util';

import { pino } from 'pino';

import { systemClock } from '../server/clock';
import { startListener } from '../server/http/httpListener';
import { exitOnStartupError } from '../server/startupError';
import { runMetro } from './metro';
import { parseDevPorts, type DevPorts } from './ports';
import { createControlApp } from './server/controlApp';
import { createDatabase, DEV_DATABASE_NAME } from './server/databases';
import { createDevServer, type DevServer } from './server/devServer';
import { getLoopbackUrl, startLoopbackListener } from './server/loopback';
import { createBriefRoutes } from './server/routes/briefRoutes';
import { createInboxRoutes } from './server/routes/inboxRoutes';
import { createPageRoutes } from './server/routes/pageRoutes';
import { createSampleRoutes } from './server/routes/sampleRoutes';
import { createSyncedPlaceRoutes } from './server/routes/syncedPlaceRoutes';
import { OTTAWA_REGION_EXTENT, widenRadarExtent } from './server/sample/radarExtents';
import { createSampleServer, type SampleServer } from './server/sample/sampleServer';

const logger = pino({ level: 'warn', base: null });

const { values: flags } = parseArgs({
  options: {
    live: { type: 'boolean', default: false },
    device: { type: 'boolean', default: true },
  },
  allowNegative: true,
});

async function startLiveServer(): Promise<DevServer> {
  // A separate database keeps sample weather apart from real data.
  const databaseUrl = await createDatabase(`${DEV_DATABASE_NAME}_live`);
  const environment = { ...process.env, DATABASE_URL: databaseUrl };
  const server = await createDevServer({ environment, clock: systemClock, logger });
  server.startBackgroundWork();
  return server;
}

async function startSampleServer(ports: DevPorts): Promise<SampleServer> {
  const server: SampleServer = await createSampleServer({
    environment: { ...process.env, DATABASE_URL: await createDatabase(DEV_DATABASE_NAME) },
    providerPort: ports.provider,
    clock: systemClock,
    logger,
    radarExtent: OTTAWA_REGION_EXTENT,
    async onScenarioLoaded(loadedServer) {
      await widenRadarExtent(loadedServer);
      loadedServer.startBackgroundWork();
      // These queue behind the scenario, so the current weather never waits for them.
      Promise.all([server.controls.seedHistory(), server.controls.seedRewind()]).catch((error) =>
        logger.error({ reason: String(error) }, 'Seeding past weather failed'),
      );
    },
  });
  server.controls
    .startScenario('summer')
    .then(() => console.log('Sample weather is ready.'), exitOnStartupError);
  return server;
}

function printAddresses(ports: DevPorts): void {
  console.log(`Nordet is running on ${flags.live ? 'live' : 'sample'} weather. Ctrl-C stops it.`);
  console.log(`  Dev page        http://localhost:${ports.page}`);
  console.log(`  Preview alone   http://localhost:${ports.preview}`);
  console.log(`  API             ${getLoopbackUrl(ports.api)} (also on the local network)`);
  if (flags.device) {
    console.log(`  Metro (phone)   ${getLoopbackUrl(ports.device)} (also on the local network)`);
  }
}

async function runDevStack(): Promise<void> {
  const ports = parseDevPorts(process.env.DEV_PORT);
  const sampleServer = flags.live ? null : await startSampleServer(ports);
  const server = sampleServer ?? (await startLiveServer());
  const routers = [
    createPageRoutes({
      isLive: flags.live,
      apiUrl: getLoopbackUrl(ports.api),
      previewUrl: `http://localhost:${ports.preview}`,
    }),
    createInboxRoutes(server.inbox),
    createSyncedPlaceRoutes(server),
    createBriefRoutes(server),
  ];
  if (sampleServer) {
    routers.push(createSampleRoutes(sampleServer.controls));
  }
  await startListener(server.app, ports.api);
  await startLoopbackListener(createControlApp(routers, logger), ports.page);
  printAddresses(ports);

  // Metro exits on its own only if it fails.
  process.exitCode = 1;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      process.exitCode = 0;
    });
  }
  await runMetro(ports, flags.device);
  // Everything else runs in this process, and PostgreSQL rolls back an interrupted poll.
  process.exit();
}

await runDevStack().catch(exitOnStartupError);
