import { roundCoordinates, type Coordinates } from '@nordet/core/geo/coordinates';
import { SECOND_MS } from '@nordet/core/time/durations';
import axios from 'axios';
import { z } from 'zod';

import { convertToApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** Matches only a response without a body, so a captive portal's page never confirms a request. */
export const emptyBodySchema = z.literal('').nullish();

interface ApiRequest<Body> {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** Sent as `lat` and `lon`, always rounded to 0.01°. */
  point?: Coordinates;
  body?: unknown;
  /** Sent as the bearer token. */
  token?: string;
  responseSchema: z.ZodType<Body>;
  /** A status outside 2xx whose body also matches `responseSchema`. */
  acceptedErrorStatus?: number;
}

export interface ApiClient {
  /** Rejects with an ApiError. */
  sendRequest<Body>(request: ApiRequest<Body>): Promise<Body>;
}

interface ApiClientOptions {
  baseUrl: string;
  onServerTime(serverTimeMs: number): void;
  onUnauthorized(token: string): void;
}

export function createApiClient({
  baseUrl,
  onServerTime,
  onUnauthorized,
}: ApiClientOptions): ApiClient {
  return {
    async sendRequest({ method, path, point, body, token, responseSchema, acceptedErrorStatus }) {
      const deadlineMs = Date.now() + REQUEST_TIMEOUT_MS;
      try {
        const response = await axios.request({
          baseURL: baseUrl,
          url: path,
          method,
          params: point && roundCoordinates(point),
          data: body,
          headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
          timeout: REQUEST_TIMEOUT_MS,
          validateStatus: (status) =>
            (status >= 200 && status < 300) || status === acceptedErrorStatus,
        });
        const responseBody = responseSchema.parse(response.data);
        const serverTimeMs = Date.parse(String(response.headers.date));
        // A suspended app receives its response late, when the Date header is no longer the time.
        if (!Number.isNaN(serverTimeMs) && Date.now() <= deadlineMs) {
          onServerTime(serverTimeMs);
        }
        return responseBody;
      } catch (error) {
        const apiError = convertToApiError(error);
        if (apiError.statusCode === 401 && token !== undefined) {
          onUnauthorized(token);
        }
        throw apiError;
      }
    },
  };
}
