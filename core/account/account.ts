import { z } from 'zod';

import { applyQuietHoursChanges, quietHoursChangesSchema, quietHoursSchema } from './quietHours';
import { subscriptionSchema } from './subscription';
import { userChangesSchema, userSchema } from './user';

/** The response of GET and PATCH /account. */
export const accountSchema = z.object({
  user: userSchema,
  /** Null until the user first sets them. */
  quietHours: quietHoursSchema.nullable(),
  subscription: subscriptionSchema,
});
export type Account = z.infer<typeof accountSchema>;

export const accountChangesSchema = userChangesSchema.extend({
  quietHours: quietHoursChangesSchema.optional(),
});
export type AccountChanges = z.infer<typeof accountChangesSchema>;

export function applyAccountChanges(account: Account, changes: AccountChanges): Account {
  const { quietHours: quietHoursChanges, ...userChanges } = changes;
  const quietHours = quietHoursChanges
    ? applyQuietHoursChanges(account.quietHours, quietHoursChanges)
    : account.quietHours;
  return { ...account, quietHours, user: { ...account.user, ...userChanges } };
}
