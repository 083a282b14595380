import { z } from 'zod';

export const pageConfigSchema = z.object({
  isLive: z.boolean(),
  apiUrl: z.url(),
  previewUrl: z.url(),
});
export type PageConfig = z.infer<typeof pageConfigSchema>;
