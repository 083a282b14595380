import { pushPayloadSchema } from '@nordet/core/notifications/pushPayload';
import { savedPlaceSchema } from '@nordet/core/places/savedPlace';
import { z } from 'zod';

/** The dev server lists recent pushes at this path of the API's origin, which a phone can reach. */
export const SENT_PUSHES_PATH = '/dev/pushes';

export const sentPushSchema = z.object({
  id: z.string(),
  token: z.string(),
  payload: pushPayloadSchema,
});
export type SentPush = z.infer<typeof sentPushSchema>;

export const syncedPlaceSchema = savedPlaceSchema.pick({
  id: true,
  name: true,
  lat: true,
  lon: true,
});
