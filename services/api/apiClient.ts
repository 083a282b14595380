import { roundCoordinates, type Coordinates } from '@nordet/core/geo/coordinates';
import { SECOND_MS } from '@nordet/core/time/durations';
import axios from 'axios';
import type { z } from 'zod';

import { convertToApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export interface ApiRequest<Body> {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** Sent as `lat` and `lon`, always rounded to 0.01°. */
  point?: Coordinates;
  body?: unknown;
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
}

export function createApiClient({ baseUrl, onServerTime }: ApiClientOptions): ApiClient {
  return {
    async sendRequest({ method, path, point, body, responseSchema, acceptedErrorStatus }) {
      try {
        const response = await axios.request({
          baseURL: baseUrl,
          url: path,
          method,
          params: point && roundCoordinates(point),
          data: body,
          timeout: REQUEST_TIMEOUT_MS,
          validateStatus: (status) =>
            (status >= 200 && status < 300) || status === acceptedErrorStatus,
        });
        const responseBody = responseSchema.parse(response.data);
        const serverTimeMs = Date.parse(String(response.headers.date));
        if (!Number.isNaN(serverTimeMs)) {
          onServerTime(serverTimeMs);
        }
        return responseBody;
      } catch (error) {
        throw convertToApiError(error);
      }
    },
  };
}
