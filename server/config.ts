import { APPLICATION_ID } from '@nordet/core/billing/products';
import { z } from 'zod';

import { certificateSchema } from './credentials/certificate';
import { serviceAccountSchema } from './credentials/googleServiceAccount';
import { privateKeySchema } from './credentials/privateKey';
import { StartupError } from './startupError';

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  /** The origin that clients reach. Tile URLs use the request's own origin when it is unset. */
  PUBLIC_URL: httpUrlSchema.optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  /** The sender of sign-in codes, such as "Nordet <hello@example.com>". */
  MAIL_FROM: z.string().includes('@', { error: 'expected an email address' }),
  /** Keys the hashes of codes and addresses. Changing it invalidates only pending codes. */
  AUTH_SECRET: z.string().min(16),
  ECCC_API_URL: httpUrlSchema.default('https://api.weather.gc.ca'),
  ECCC_WMS_URL: httpUrlSchema.default('https://geo.weather.gc.ca/geomet'),
  ECCC_DATAMART_URL: httpUrlSchema.default('https://dd.weather.gc.ca'),
  ECCC_AMQP_URL: z
    .url({ protocol: /^amqps?$/, error: 'expected an amqp:// or amqps:// URL' })
    .default('amqps://anonymous:anonymous@dd.weather.gc.ca'),
  /** Unique to a deployment, because the consumers of one queue divide its messages. */
  ECCC_AMQP_QUEUE: z.string().min(1).max(255).optional(),
  CIFFC_WFS_URL: httpUrlSchema.default('https://geoserver.ciffc.net/geoserver/ows'),
  CWFIF_WFS_URL: httpUrlSchema.default('https://geoserver.cwfif.nrcan.gc.ca/geoserver/wfs'),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(6000),
  /** The number of reverse proxies in front of the server. */
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  APNS_KEY_ID: z.string().length(10).optional(),
  APNS_TEAM_ID: z.string().length(10).optional(),
  /** The text of the .p8 file. */
  APNS_PRIVATE_KEY: privateKeySchema.optional(),
  /** The iOS app's bundle id. */
  APNS_TOPIC: z.string().default(APPLICATION_ID),
  FCM_SERVICE_ACCOUNT: serviceAccountSchema.optional(),
  APP_STORE_KEY_ID: z.string().length(10).optional(),
  APP_STORE_ISSUER_ID: z.guid().optional(),
  /** The text of the In-App Purchase key's .p8 file. */
  APP_STORE_PRIVATE_KEY: privateKeySchema.optional(),
  /** The app's numeric Apple ID. */
  APP_STORE_APP_ID: z.coerce.number().int().positive().optional(),
  /** Apple Root CA - G3, in PEM format. */
  APP_STORE_ROOT_CERTIFICATE: certificateSchema.optional(),
  GOOGLE_PLAY_SERVICE_ACCOUNT: serviceAccountSchema.optional(),
});
export type Config = z.infer<typeof configSchema>;

export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `${path.join('.')}: ${message}`,
    );
    throw new StartupError(`Invalid settings. ${problems.join('; ')}`);
  }
  return result.data;
}
