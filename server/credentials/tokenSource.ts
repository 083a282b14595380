import type { Clock } from '../clock';

/** A cached bearer token for another service. */
export interface TokenSource {
  getToken(): Promise<string>;
  /** Discards `token` if it is still the cached one, so concurrent refusals cause one refresh. */
  invalidateToken(token: string): void;
}

interface IssuedToken {
  token: string;
  refreshAtMs: number;
}

/** Concurrent `getToken` calls share one `issueToken` call. A failure is not cached. */
export function createTokenSource(
  clock: Clock,
  issueToken: () => Promise<IssuedToken>,
): TokenSource {
  let cachedToken: IssuedToken | null = null;
  let pendingToken: Promise<string> | null = null;

  async function refreshToken(): Promise<string> {
    try {
      cachedToken = await issueToken();
      return cachedToken.token;
    } finally {
      pendingToken = null;
    }
  }

  return {
    async getToken() {
      if (cachedToken !== null && clock.getTimeMs() < cachedToken.refreshAtMs) {
        return cachedToken.token;
      }
      pendingToken ??= refreshToken();
      return pendingToken;
    },
    invalidateToken(token) {
      if (cachedToken?.token === token) {
        cachedToken = null;
      }
    },
  };
}
