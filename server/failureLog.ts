import type { Logger } from 'pino';

/** Logs the outcomes of a repeated operation only when they change, so an outage is two lines. */
export interface FailureLog {
  recordFailure(error: unknown): void;
  recordSuccess(): void;
}

/** The messages are "{operationName} failed" and "{operationName} recovered". */
export function createFailureLog(
  logger: Logger,
  level: 'warn' | 'error',
  operationName: string,
): FailureLog {
  let lastReason: string | null = null;

  return {
    recordFailure(error) {
      const reason = String(error);
      if (reason !== lastReason) {
        logger[level]({ reason }, `${operationName} failed`);
      }
      lastReason = reason;
    },
    recordSuccess() {
      if (lastReason !== null) {
        logger.info(`${operationName} recovered`);
      }
      lastReason = null;
    },
  };
}
