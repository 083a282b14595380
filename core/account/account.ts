import { z } from 'zod';

import { subscriptionSchema } from '../billing/subscription';
import { applyBriefChanges, briefChangesSchema, briefSettingsSchema } from '../brief/briefSettings';
import { applyQuietHoursChanges, quietHoursChangesSchema, quietHoursSchema } from './quietHours';
import { userChangesSchema, userSchema } from './user';

/** The response of GET and PATCH /account. */
export const accountSchema = z.object({
  user: userSchema,
  /** Null until the user first sets them. */
  quietHours: quietHoursSchema.nullable(),
  /** Null until the account is first Pro. */
  morningBrief: briefSettingsSchema.nullable(),
  subscription: subscriptionSchema,
});
export type Account = z.infer<typeof accountSchema>;

export const accountChangesSchema = userChangesSchema.extend({
  quietHours: quietHoursChangesSchema.optional(),
  morningBrief: briefChangesSchema.optional(),
});
export type AccountChanges = z.infer<typeof accountChangesSchema>;

/** Returns `earlier` and `later` as one change, merged field by field. */
export function mergeAccountChanges(
  earlier: AccountChanges,
  later: AccountChanges,
): AccountChanges {
  return {
    ...earlier,
    ...later,
    ...(later.quietHours && { quietHours: { ...earlier.quietHours, ...later.quietHours } }),
    ...(later.morningBrief && { morningBrief: { ...earlier.morningBrief, ...later.morningBrief } }),
  };
}

export function applyAccountChanges(account: Account, changes: AccountChanges): Account {
  const { quietHours: quietHoursChanges, morningBrief: briefChanges, ...userChanges } = changes;
  const quietHours = quietHoursChanges
    ? applyQuietHoursChanges(account.quietHours, quietHoursChanges)
    : account.quietHours;
  const morningBrief = briefChanges
    ? applyBriefChanges(account.morningBrief, briefChanges)
    : account.morningBrief;
  return { ...account, quietHours, morningBrief, user: { ...account.user, ...userChanges } };
}
