import { z } from 'zod';

import { isKnownTimeZone } from './timeZone';

export const localTimeSchema = z.iso.time({ precision: -1, error: 'expected a time as HH:mm' });

export const timeZoneSchema = z
  .string()
  .regex(/^[A-Z][\w+\-/]{0,63}$/, { error: 'expected an IANA time zone', abort: true })
  .refine(isKnownTimeZone, 'expected an IANA time zone');
