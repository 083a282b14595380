import { z } from 'zod';

/** An instant as ISO 8601 text in UTC, such as "2027-01-08T14:00:00Z". */
export const timestampSchema = z.iso.datetime();
export type Timestamp = z.infer<typeof timestampSchema>;

/** Truncates to whole seconds, so timestamps sort as text and every ISO 8601 decoder reads them. */
export function formatTimestamp(time: number | Date): Timestamp {
  return `${new Date(time).toISOString().slice(0, 19)}Z`;
}

export function getAgeMs(timestamp: Timestamp, nowMs: number): number {
  return nowMs - Date.parse(timestamp);
}
