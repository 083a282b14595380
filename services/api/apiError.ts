import { errorBodySchema } from '@nordet/core/api/errorBody';
import { SECOND_MS } from '@nordet/core/time/durations';
import { AxiosError, isAxiosError } from 'axios';

export class ApiError extends Error {
  /** `code` is the server's error code, or "TIMEOUT", "NETWORK" or "INVALID_RESPONSE". */
  constructor(
    readonly code: string,
    readonly statusCode: number | null,
    message: string,
    readonly retryAfterMs: number | null = null,
  ) {
    super(message);
  }
}

export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) {
    return new ApiError('INVALID_RESPONSE', null, String(error));
  }
  if (error.response === undefined) {
    const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
    return new ApiError(isTimeout ? 'TIMEOUT' : 'NETWORK', null, error.message);
  }
  const body = errorBodySchema.safeParse(error.response.data).data?.error;
  return new ApiError(
    body?.code ?? 'INVALID_RESPONSE',
    error.response.status,
    body?.message ?? error.message,
    Number(error.response.headers['retry-after']) * SECOND_MS || null,
  );
}

export function hasStatusCode(error: unknown, statusCode: number): boolean {
  return error instanceof ApiError && error.statusCode === statusCode;
}
