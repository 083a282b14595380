import { z } from 'zod';

import { quietHoursSchema } from './quietHours';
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
  quietHours: quietHoursSchema.optional(),
});
export type AccountChanges = z.infer<typeof accountChangesSchema>;

export function applyAccountChanges(account: Account, changes: AccountChanges): Account {
  const { quietHours = account.quietHours, ...userChanges } = changes;
  return { ...account, quietHours, user: { ...account.user, ...userChanges } };
}
