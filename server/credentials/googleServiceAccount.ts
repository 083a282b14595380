import { z } from 'zod';

import { privateKeySchema } from './privateKey';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The SyntaxError quotes the text, which is a secret.
    return null;
  }
}

/** The text of a Google service account's JSON key file. */
export const serviceAccountSchema = z
  .string()
  .transform(parseJson)
  .pipe(
    z.object(
      {
        project_id: z.string(),
        client_email: z.string(),
        private_key: privateKeySchema,
        token_uri: z.url(),
      },
      'expected the JSON key of a service account',
    ),
  );
export type ServiceAccount = z.infer<typeof serviceAccountSchema>;
