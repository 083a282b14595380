import { z } from 'zod';

import { timestampSchema } from '../time/timestamp';
import { feedStatusSchema } from './envelope';

const feedHealthSchema = z.object({
  status: feedStatusSchema,
  fetchedAt: timestampSchema.nullable(),
  ageSeconds: z.number().nullable(),
});
export type FeedHealth = z.infer<typeof feedHealthSchema>;

/** The body of `GET /health`, which answers 503 unless `status` is "ok". */
export const healthSchema = z.object({
  status: z.enum(['ok', 'degraded']),
  database: z.enum(['ok', 'unavailable']),
  /** Keyed by feed name. The key type is open so that a new feed does not break a client. */
  feeds: z.record(z.string(), feedHealthSchema),
  /** The optional credential groups that are not set. They do not affect `status`. */
  missingCredentials: z.array(z.string()).default([]),
});
export type Health = z.infer<typeof healthSchema>;
