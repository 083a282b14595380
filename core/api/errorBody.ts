import { z } from 'zod';

/** The body of every error response. `code` is stable; `message` is for developers. */
export const errorBodySchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
