import { z } from 'zod';

import { coordinatesSchema } from '../geo/coordinates';

export const provinceSchema = z.enum([
  'AB',
  'BC',
  'MB',
  'NB',
  'NL',
  'NS',
  'NT',
  'NU',
  'ON',
  'PE',
  'QC',
  'SK',
  'YT',
]);
export type Province = z.infer<typeof provinceSchema>;

/** A location for which the provider issues an official forecast. */
export const communitySchema = coordinatesSchema.extend({
  /** The provider's city code, such as "on-118". */
  code: z.string(),
  nameEn: z.string(),
  nameFr: z.string(),
  province: provinceSchema,
  timeZone: z.string(),
});
export type Community = z.infer<typeof communitySchema>;
