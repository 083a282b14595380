import type { z } from 'zod';

/** Returns undefined for a missing or corrupt value, so that it never takes other values with it. */
export function parseStoredJson<Value>(
  text: string | null | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}
