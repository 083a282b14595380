// The server, sample provider and controls of one Playwright run. globalSetup.ts forks this file.
import { Router } from 'express';
import { pino } from 'pino';

import { createControlApp } from '../../../dev/server/controlApp';
import { startLoopbackListener } from '../../../dev/server/loopback';
import { createInboxRoutes } from '../../../dev/server/routes/inboxRoutes';
import { createSampleRoutes } from '../../../dev/server/routes/sampleRoutes';
import { OTTAWA_REGION_EXTENT } from '../../../dev/server/sample/radarExtents';
import { createSampleServer } from '../../../dev/server/sample/sampleServer';
import { createFakeClock, TEST_NOW } from '../../support/fakeClock';

process.on('disconnect', () => process.exit());

const clock = createFakeClock();
const logger = pino({ level: 'error', base: null });
const { app, getContext, controls, inbox } = await createSampleServer({
  environment: { DATABASE_URL: process.env.DATABASE_URL, RATE_LIMIT_PER_MINUTE: '1000000' },
  providerPort: 0,
  clock,
  logger,
  radarExtent: OTTAWA_REGION_EXTENT,
});

const testRoutes = Router();
testRoutes.post('/reset', async (request, response) => {
  clock.setTime(TEST_NOW);
  await getContext().database.query('DELETE FROM users; DELETE FROM rate_limits');
  await controls.startScenario(request.body.scenario);
  response.sendStatus(204);
});
testRoutes.post('/clock/advance', async (request, response) => {
  clock.advanceTime(request.body.durationMs);
  await controls.pollFeeds();
  response.sendStatus(204);
});
testRoutes.post('/loops/drain', async (_request, response) => {
  await getContext().loops.drainLoops();
  response.sendStatus(204);
});

const controlApp = createControlApp(
  [createSampleRoutes(controls), createInboxRoutes(inbox), testRoutes],
  logger,
);
const apiListener = await startLoopbackListener(app, 0);
const controlListener = await startLoopbackListener(controlApp, 0);
await controls.startScenario('summer');
process.send?.({ apiUrl: apiListener.url, controlUrl: controlListener.url });
