import { z } from 'zod';

import { timestampSchema, type Timestamp } from '../time/timestamp';

export const feedStatusSchema = z.enum(['fresh', 'stale', 'unavailable', 'not-covered']);
export type FeedStatus = z.infer<typeof feedStatusSchema>;

/** The body of every feed response. */
export interface FeedEnvelope<Data> {
  status: FeedStatus;
  /** The last complete fetch from the provider, or null if there has been none. */
  fetchedAt: Timestamp | null;
  /** Null is unknown; an empty list is confirmed empty. */
  data: Data | null;
  /** Only in `GET /warnings`: the hazards whose alerts `data` may lack, such as "tsunami". */
  unavailableHazards?: string[];
}

export function createEnvelopeSchema<Data>(
  dataSchema: z.ZodType<Data>,
): z.ZodType<FeedEnvelope<Data>> {
  return z.object({
    status: feedStatusSchema,
    fetchedAt: timestampSchema.nullable(),
    data: dataSchema.nullable(),
    unavailableHazards: z.array(z.string()).optional(),
  });
}
