import { z } from 'zod';

/** One line of text. PostgreSQL refuses NUL, and its JSON types refuse unpaired surrogates. */
export const plainTextSchema = z
  .string()
  .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'expected text without control characters');
