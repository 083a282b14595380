import express, { type RequestHandler } from 'express';

import { HttpError } from './httpError';

const MAX_BODY_BYTES = 64 * 1024;
const MAX_NESTING_DEPTH = 8;

const readJson = express.json({ limit: MAX_BODY_BYTES });

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

/** Answers 413 from the Content-Length header. A body parser would first wait for the whole body. */
export const refuseOversizedBody: RequestHandler = (request, _response, next) => {
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) {
    throw new HttpError(413, 'PAYLOAD_TOO_LARGE', `Content-Length exceeds ${MAX_BODY_BYTES} bytes`);
  }
  next();
};

/** Sets `request.body`. Answers 413 past MAX_BODY_BYTES and 400 past MAX_NESTING_DEPTH. */
export const parseJsonBody: RequestHandler = (request, response, next) => {
  readJson(request, response, (error?: unknown) => {
    if (exceedsDepth(request.body, MAX_NESTING_DEPTH)) {
      const message = `The request body is nested more than ${MAX_NESTING_DEPTH} levels deep`;
      next(new HttpError(400, 'INVALID_INPUT', message));
    } else {
      next(error);
    }
  });
};
