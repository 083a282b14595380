import { z } from 'zod';

export const receivedMailSchema = z.object({
  to: z.string(),
  subject: z.string(),
  text: z.string(),
  html: z.string(),
  /** The six-digit code in `text`, if it has one. */
  code: z.string().nullable(),
});
export type ReceivedMail = z.infer<typeof receivedMailSchema>;
