import { z } from 'zod';

/** The body of `POST /devices`: the address that the operating system gave this installation. */
export const deviceTokenSchema = z.object({
  token: z
    .string()
    .regex(/^[\w:-]{1,1024}$/, 'expected 1 to 1024 letters, digits, "_", "-" or ":"'),
  platform: z.enum(['ios', 'android']),
  /** The APNs environment that issued an iOS token. Android has only "production". */
  environment: z.enum(['development', 'production']).default('production'),
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;
