import { z } from 'zod';

import { plainTextSchema } from '../api/plainText';
import { placeInterestSchema } from '../interests/interest';
import { placeNameSchema, savedPlaceSchema } from './savedPlace';

/** More than any tier's limit, so that a merge or a lapse deletes nothing. */
export const MAX_STORED_PLACE_COUNT = 20;

const revisionSchema = z.int32().min(0);

/** The response of GET and PUT /places. */
export const placeListSchema = z.object({
  revision: revisionSchema,
  places: z.array(savedPlaceSchema.extend({ readOnly: z.boolean() })),
});
export type PlaceList = z.infer<typeof placeListSchema>;

/** The server sets `userId` from the session and `sortOrder` from the index in the array. */
const placeInputSchema = savedPlaceSchema.omit({ userId: true, sortOrder: true }).extend({
  id: z.uuid().toLowerCase(),
  name: plainTextSchema.pipe(placeNameSchema),
  communityCode: plainTextSchema.max(32).nullable().default(null),
  interests: z.array(placeInterestSchema).max(placeInterestSchema.options.length).default([]),
  createdAt: z.iso
    .datetime({ offset: true })
    .regex(/^(19|2\d)/, 'expected a year from 1900 to 2999')
    .optional(),
});

/** The body of PUT /places. `revision` is that of the list which `places` replaces. */
export const placeListInputSchema = z.object({
  revision: revisionSchema,
  places: z
    .array(placeInputSchema)
    .max(MAX_STORED_PLACE_COUNT)
    .refine(
      (places) => new Set(places.map(({ id }) => id)).size === places.length,
      'expected a different id for each place',
    ),
});
export type PlaceListInput = z.infer<typeof placeListInputSchema>;
