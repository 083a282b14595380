import { z } from 'zod';

export const feedNameSchema = z.enum([
  'warnings',
  'weather',
  'aqhi',
  'radar',
  'nowcast',
  'storms',
  'lightning',
  'wildfires',
]);
export type FeedName = z.infer<typeof feedNameSchema>;
