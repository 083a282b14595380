import { MINUTE_MS, SECOND_MS } from '@nordet/core/time/durations';
import express, { type Express } from 'express';
import { rateLimit } from 'express-rate-limit';
import helmet, { type HelmetOptions } from 'helmet';

import type { FeatureContext } from '../feature';
import { createErrorHandler, HttpError } from './httpError';
import { refuseOversizedBody } from './jsonBody';

/** Headers are a large part of a read's cost, so those that only affect HTML documents are off. */
const SECURITY_HEADERS: HelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

export function createHttpApp({ config, clock, logger, router }: FeatureContext): Express {
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY);
  app.set('etag', false);
  app.use(helmet(SECURITY_HEADERS));
  app.use((_request, response, next) => {
    // A cache must never replay a feed's status. Routes with immutable bodies override this.
    response.setHeader('Cache-Control', 'no-store');
    // The app corrects a wrong phone clock from this header.
    response.setHeader('Date', new Date(clock.getTimeMs()).toUTCString());
    next();
  });
  app.use(
    rateLimit({
      windowMs: MINUTE_MS,
      limit: config.RATE_LIMIT_PER_MINUTE,
      legacyHeaders: false,
      handler: (_request, response, next) => {
        response.setHeader('Retry-After', MINUTE_MS / SECOND_MS);
        const message = `More than ${config.RATE_LIMIT_PER_MINUTE} requests in one minute`;
        next(new HttpError(429, 'RATE_LIMITED', message));
      },
    }),
  );
  app.use(refuseOversizedBody);
  app.use(router);
  app.use(() => {
    throw new HttpError(404, 'NOT_FOUND', 'No route matches the request method and path');
  });
  app.use(createErrorHandler(logger));
  return app;
}
