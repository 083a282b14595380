import { z } from 'zod';

export const interestProfileSchema = z.enum([
  'parents',
  'drivers',
  'gardeners',
  'cyclists',
  'seniors',
  'outdoor-workers',
]);
export type InterestProfile = z.infer<typeof interestProfileSchema>;

/** In the order in which matches are listed, the most hazardous first. */
export const interestSchema = z.enum([
  'cold',
  'heat',
  'air-quality',
  'slippery-roads',
  'wind',
  'school-drop-off',
  'frost',
  'precipitation',
]);
export type Interest = z.infer<typeof interestSchema>;

/** The interests that a place can add to those of the profile. */
export const placeInterestSchema = interestSchema.extract([
  'frost',
  'heat',
  'air-quality',
  'wind',
  'precipitation',
  'school-drop-off',
]);
export type PlaceInterest = z.infer<typeof placeInterestSchema>;

export const DEFAULT_DROP_OFF_TIME = '08:00';
