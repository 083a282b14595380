/** A start-up failure that the operator can correct. Entries print its message without a stack. */
export class StartupError extends Error {}

export function exitOnStartupError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
