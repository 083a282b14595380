import { z } from 'zod';

import type { Timestamp } from '../time/timestamp';

export const tierSchema = z.enum(['free', 'pro']);
export type Tier = z.infer<typeof tierSchema>;

export function getTier(proExpiresAt: Timestamp | null, nowMs: number): Tier {
  return proExpiresAt !== null && Date.parse(proExpiresAt) > nowMs ? 'pro' : 'free';
}
