import axios from 'axios';
import pRetry from 'p-retry';

import packageJson from '../package.json';
import { FeedError } from './feedError';

const DEFAULT_RETRY_COUNT = 2;

interface ProviderRequest<Result> {
  url: string;
  query: Record<string, string | number>;
  /** The limit for one attempt, body included. */
  timeoutMs: number;
  /** The limit for the decompressed body. */
  maxBytes: number;
  maxRedirects?: number;
  /** The number of attempts after the first. */
  retryCount?: number;
  /** Throws if the body is truncated or malformed, which is retried like a network error. */
  parseBody(body: Buffer): Result | Promise<Result>;
}

export interface ProviderClient {
  fetchDocument<Result>(request: ProviderRequest<Result>): Promise<Result>;
  /** Fails every running and later request, so that shutdown does not wait for a provider. */
  abortRequests(): void;
  isAborted(): boolean;
}

interface ProviderClientOptions {
  publicUrl: string | undefined;
  /** The delay before the first retry. It doubles for the next. */
  retryDelayMs: number;
}

export function createProviderClient({
  publicUrl,
  retryDelayMs,
}: ProviderClientOptions): ProviderClient {
  const product = `Nordet/${packageJson.version}`;
  const userAgent = publicUrl === undefined ? product : `${product} (+${publicUrl})`;
  const shutdown = new AbortController();

  async function fetchOnce<Result>(request: ProviderRequest<Result>): Promise<Result> {
    const timeout = AbortSignal.timeout(request.timeoutMs);
    try {
      const response = await axios.get<Buffer>(request.url, {
        params: request.query,
        headers: { 'User-Agent': userAgent },
        responseType: 'arraybuffer',
        maxContentLength: request.maxBytes,
        maxRedirects: request.maxRedirects,
        signal: AbortSignal.any([timeout, shutdown.signal]),
      });
      return await request.parseBody(response.data);
    } catch (error) {
      const hasTimedOut = axios.isCancel(error) && timeout.aborted;
      const reason = hasTimedOut ? `exceeded timeoutMs=${request.timeoutMs}` : String(error);
      throw new FeedError(`GET ${request.url} failed: ${reason}`, { cause: error });
    }
  }

  return {
    fetchDocument: (request) =>
      pRetry(() => fetchOnce(request), {
        retries: request.retryCount ?? DEFAULT_RETRY_COUNT,
        minTimeout: retryDelayMs,
        signal: AbortSignal.any([shutdown.signal]),
      }),
    abortRequests: () => shutdown.abort(),
    isAborted: () => shutdown.signal.aborted,
  };
}
