import type { z } from 'zod';

import { HttpError } from './httpError';

/** Parses a query, path parameters or a body, and answers 400 with the first problem. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new HttpError(400, 'INVALID_INPUT', `${path.join('.') || 'input'}: ${message}`);
  }
  return result.data;
}
