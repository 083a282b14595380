import { z } from 'zod';

import { interestProfileSchema } from '../interests/interest';
import { localeSchema } from '../locale/locale';
import { timestampSchema } from '../time/timestamp';
import { tierSchema } from './tier';

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  /** The language of the user's notifications. */
  locale: localeSchema,
  /** `getTier(proExpiresAt, nowMs)` at the time of the response. */
  tier: tierSchema,
  proExpiresAt: timestampSchema.nullable(),
  interestProfile: interestProfileSchema.nullable(),
  analyticsConsent: z.boolean(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

/** The body of PATCH /account. */
export const userChangesSchema = userSchema
  .pick({ locale: true, interestProfile: true, analyticsConsent: true })
  .partial();
export type UserChanges = z.infer<typeof userChangesSchema>;
