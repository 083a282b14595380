import { z } from 'zod';

import { localeSchema } from '../locale/locale';
import { userSchema } from './user';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email('expected an email address'));

const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `expected ${CODE_LENGTH} digits`);

/** The body of POST /auth/code. */
export const codeRequestSchema = z.object({
  email: emailSchema,
  locale: localeSchema.default('en'),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

/** The body of POST /auth/verify. */
export const codeSubmissionSchema = z.object({ email: emailSchema, code: codeSchema });
export type CodeSubmission = z.infer<typeof codeSubmissionSchema>;

/** The response of POST /auth/verify. */
export const signInResultSchema = z.object({ token: z.string(), user: userSchema });
export type SignInResult = z.infer<typeof signInResultSchema>;
