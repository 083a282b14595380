import { z } from 'zod';

import { timestampSchema } from '../time/timestamp';

/** FCM carries the body twice in 4096 bytes, and JSON escapes can double its size. */
export const MAX_PUSH_BODY_BYTES = 600;

/** The Android channel ids. A "critical" push is also time-sensitive on iOS and has its own queue. */
export const pushChannelSchema = z.enum(['critical', 'warnings', 'brief']);
export type PushChannel = z.infer<typeof pushChannelSchema>;

/** Tells the app what a tap opens. */
export const pushDataSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('warning'),
    placeId: z.string(),
    warningId: z.string(),
    /** The number of earlier notifications of this warning for this place. */
    upgradeCount: z.int(),
  }),
  z.object({ kind: z.literal('brief') }),
  z.object({ kind: z.literal('test') }),
]);
export type PushData = z.infer<typeof pushDataSchema>;

export const pushPayloadSchema = z.object({
  title: z.string(),
  body: z.string(),
  data: pushDataSchema,
  channel: pushChannelSchema,
  /** A push replaces a displayed one that has the same id. At most 64 bytes. */
  collapseId: z.string(),
  /** APNs and FCM keep the push for an offline device until this time. */
  expiresAt: timestampSchema,
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;
