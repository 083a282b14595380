import express, { type Express, type Router } from 'express';
import type { Logger } from 'pino';

import { createErrorHandler } from '../../server/http/httpError';

/** Creates the HTTP app behind the dev page and the test fixtures. Serve it on loopback only. */
export function createControlApp(routers: Router[], logger: Logger): Express {
  const app = express();
  app.use(express.json(), ...routers);
  app.use(createErrorHandler(logger));
  return app;
}
