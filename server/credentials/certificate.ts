import { X509Certificate } from 'node:crypto';

import { z } from 'zod';

/** Converts a certificate from PEM to DER. */
export const certificateSchema = z.string().transform((pem, context) => {
  try {
    return new X509Certificate(pem).raw;
  } catch {
    context.addIssue('expected a certificate in PEM format');
    return z.NEVER;
  }
});
