import type { Request } from 'express';

import type { Clock } from '../clock';
import type { Queryable } from '../database/connection';
import { HttpError } from '../http/httpError';
import { findSession, type Session } from './sessionRepository';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** Returns the session of the request's bearer token, or answers 401. */
export type Authenticate = (request: Pick<Request, 'headers'>) => Promise<Session>;

export function createUnauthorizedError(): HttpError {
  const message = 'The Authorization header must hold the bearer token of a current session';
  return new HttpError(401, 'UNAUTHORIZED', message, { 'WWW-Authenticate': 'Bearer' });
}

export function createAuthenticator(database: Queryable, clock: Clock): Authenticate {
  return async (request) => {
    const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    const session = token ? await findSession(database, token, clock.getTimeMs()) : null;
    if (session === null) {
      throw createUnauthorizedError();
    }
    return session;
  };
}
