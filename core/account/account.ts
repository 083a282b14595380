import { z } from 'zod';

import { quietHoursSchema } from './quietHours';
import { subscriptionSchema } from './subscription';
import { userSchema } from './user';

/** The response of GET and PATCH /account. */
export const accountSchema = z.object({
  user: userSchema,
  /** Null until the user first sets them. */
  quietHours: quietHoursSchema.nullable(),
  subscription: subscriptionSchema,
});
export type Account = z.infer<typeof accountSchema>;
