import { z } from 'zod';

import { timestampSchema } from '../time/timestamp';

export const planSchema = z.enum(['monthly', 'yearly']);

/** `plan` and `expiresAt` are null when `status` is "none". */
export const subscriptionSchema = z.object({
  status: z.enum(['active', 'grace', 'expired', 'none']),
  plan: planSchema.nullable(),
  expiresAt: timestampSchema.nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const NO_SUBSCRIPTION: Subscription = { status: 'none', plan: null, expiresAt: null };
