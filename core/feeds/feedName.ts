import { z } from 'zod';

export const feedNameSchema = z.enum([
  'warnings',
  'alertStream',
  'weather',
  'aqhi',
  'radar',
  'nowcast',
  'storms',
  'lightning',
  'wildfires',
]);
export type FeedName = z.infer<typeof feedNameSchema>;
