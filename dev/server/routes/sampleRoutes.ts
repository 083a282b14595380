import { Router } from 'express';
import { z } from 'zod';

import { parseInput } from '../../../server/http/requestInput';
import {
  alertRequestSchema,
  feedConditionSchema,
  providerFeedNameSchema,
  scenarioNameSchema,
} from '../../controls/weatherControls';
import type { SampleControls } from '../sample/sampleControls';

const scenarioRequestSchema = z.object({ name: scenarioNameSchema });

export function createSampleRoutes(controls: SampleControls): Router {
  const router = Router();
  router.get('/sample', (_request, response) => {
    response.json(controls.getStatus());
  });
  router.put('/sample/scenario', async (request, response) => {
    await controls.startScenario(parseInput(scenarioRequestSchema, request.body).name);
    response.sendStatus(204);
  });
  router.put('/sample/feeds/:name', async (request, response) => {
    const name = parseInput(providerFeedNameSchema, request.params.name);
    await controls.setFeedCondition(name, parseInput(feedConditionSchema, request.body));
    response.sendStatus(204);
  });
  router.post('/sample/alerts', async (request, response) => {
    const id = await controls.issueAlert(parseInput(alertRequestSchema, request.body));
    response.status(201).json({ id });
  });
  router.delete('/sample/alerts/:id', async (request, response) => {
    await controls.endAlert(request.params.id);
    response.sendStatus(204);
  });
  router.post('/sample/rewind', async (_request, response) => {
    await controls.seedRewind();
    response.sendStatus(204);
  });
  router.post('/sample/history', async (_request, response) => {
    await controls.seedHistory();
    response.sendStatus(204);
  });
  return router;
}
