import { z } from 'zod';

import { userSchema } from '../account/user';
import { storeSchema } from './products';
import { subscriptionSchema } from './subscription';

const MAX_TOKEN_LENGTH = 16_384;

/** The body of POST /purchases/restore. */
export const receiptSchema = z.object({
  store: storeSchema,
  /** The App Store's signed transaction, or Google Play's purchase token. */
  token: z
    .string()
    .max(MAX_TOKEN_LENGTH)
    .regex(/^[\w-][\w.-]*$/, 'expected a signed transaction or a purchase token'),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** The response of POST /purchases/restore. */
export const receiptResultSchema = z.object({ user: userSchema, subscription: subscriptionSchema });
export type ReceiptResult = z.infer<typeof receiptResultSchema>;
