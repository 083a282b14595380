import { z } from 'zod';

import type { SqlDatabase } from './sqlDatabase';
import { parseStoredJson } from './storedJson';

const MAX_ROW_COUNT = 150;
const rowSchema = z.object({ key: z.string(), body: z.string() });

/** The last response to each request, for a first render with data and for offline use. */
export interface ResponseCache {
  readResponse<Body>(key: string, schema: z.ZodType<Body>): Body | undefined;
  writeResponse(key: string, body: unknown): Promise<void>;
}

export async function loadResponseCache(database: SqlDatabase): Promise<ResponseCache> {
  const rows = await database.getAllAsync('SELECT key, body FROM cached_responses', []);
  const bodiesByKey = new Map(
    rows.flatMap((row) => rowSchema.safeParse(row).data ?? []).map(({ key, body }) => [key, body]),
  );

  async function storeRow(key: string, text: string): Promise<void> {
    await database.runAsync('INSERT OR REPLACE INTO cached_responses (key, body) VALUES (?, ?)', [
      key,
      text,
    ]);
    // A replaced row gets a new rowid, so the lowest are the least recently written.
    await database.runAsync(
      `DELETE FROM cached_responses
       WHERE rowid NOT IN (SELECT rowid FROM cached_responses ORDER BY rowid DESC LIMIT ?)`,
      [MAX_ROW_COUNT],
    );
  }

  return {
    readResponse: (key, schema) => parseStoredJson(bodiesByKey.get(key), schema),
    async writeResponse(key, body) {
      const text = JSON.stringify(body);
      bodiesByKey.set(key, text);
      try {
        await storeRow(key, text);
      } catch (error) {
        // A full disk must not turn a successful fetch into a failed one.
        console.warn('Failed to write to cached_responses', error);
      }
    },
  };
}
