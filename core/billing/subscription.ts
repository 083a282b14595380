import { z } from 'zod';

import { timestampSchema } from '../time/timestamp';
import { planSchema, storeSchema } from './products';

/** `plan`, `store` and `expiresAt` are null when `status` is "none". */
export const subscriptionSchema = z.object({
  status: z.enum(['active', 'grace', 'expired', 'none']),
  plan: planSchema.nullable(),
  store: storeSchema.nullable(),
  expiresAt: timestampSchema.nullable(),
  willRenew: z.boolean(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const NO_SUBSCRIPTION: Subscription = {
  status: 'none',
  plan: null,
  store: null,
  expiresAt: null,
  willRenew: false,
};
