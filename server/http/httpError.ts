import type { ErrorBody } from '@nordet/core/api/errorBody';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';

export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

/** Express raises these for an undecodable path or body. */
const expressClientErrorSchema = z.object({ status: z.int().min(400).max(499) });

export function convertToHttpError(error: unknown, logger: Logger): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  const clientError = expressClientErrorSchema.safeParse(error);
  if (clientError.data?.status === 413) {
    return new HttpError(413, 'PAYLOAD_TOO_LARGE', 'The request body exceeds the size limit');
  }
  if (clientError.success) {
    return new HttpError(400, 'INVALID_INPUT', 'The request path or body cannot be decoded');
  }
  // Log only the stack: other properties of a database error can hold users' values.
  logger.error({ reason: error instanceof Error ? error.stack : String(error) }, 'Request failed');
  return new HttpError(500, 'INTERNAL_ERROR', 'The server failed to handle the request');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { statusCode, code, message, headers } = convertToHttpError(error, logger);
    const body: ErrorBody = { error: { code, message } };
    response
      .status(statusCode)
      .set({ ...headers, 'Cache-Control': 'no-store' })
      .json(body);
  };
}
