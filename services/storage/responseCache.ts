import { listNearbyItems } from '@nordet/core/geo/bearing';
import {
  coordinatesSchema,
  roundCoordinates,
  type Coordinates,
} from '@nordet/core/geo/coordinates';
import { z } from 'zod';

import type { SqlDatabase } from './sqlDatabase';
import { parseStoredJson } from './storedJson';

/** The responses of saved places do not count, so that travel cannot evict them. */
export const MAX_EVICTABLE_RESPONSE_COUNT = 100;

const rowSchema = z.object({ key: z.string(), body: z.string() });
const requestSchema = z.object({ path: z.string(), point: coordinatesSchema.optional() });

/** `point` is rounded to its grid cell. */
type CachedRequest = z.infer<typeof requestSchema>;

/** The last response to each request, for a first render with data and for offline use. */
export interface ResponseCache {
  readResponse<Body>(request: CachedRequest, schema: z.ZodType<Body>): Body | undefined;
  /** Returns the responses to `path` within `radiusKm` of `point`, nearest first. */
  listNearbyResponses<Body>(
    request: Required<CachedRequest>,
    radiusKm: number,
    schema: z.ZodType<Body>,
  ): Body[];
  writeResponse(request: CachedRequest, body: unknown): Promise<void>;
}

interface CacheEntry extends Partial<CachedRequest> {
  key: string;
  body: string;
}

function formatKey({ path, point }: CachedRequest): string {
  return JSON.stringify({ path, point });
}

/** Returns the entries, least recently written first. A replaced row gets a new rowid. */
async function listEntries(database: SqlDatabase): Promise<CacheEntry[]> {
  const rows = await database.getAllAsync(
    'SELECT key, body FROM cached_responses ORDER BY rowid',
    [],
  );
  return rows
    .flatMap((row) => rowSchema.safeParse(row).data ?? [])
    .map((row) => ({ ...row, ...parseStoredJson(row.key, requestSchema) }));
}

export async function loadResponseCache(
  database: SqlDatabase,
  listSavedPlaces: () => Coordinates[],
): Promise<ResponseCache> {
  let entries = await listEntries(database);

  function isForSavedPlace({ point }: CacheEntry): boolean {
    return listSavedPlaces()
      .map(roundCoordinates)
      .some(({ lat, lon }) => lat === point?.lat && lon === point.lon);
  }

  async function storeEntry({ key, body }: CacheEntry, evictedKeys: string[]): Promise<void> {
    await database.runAsync('INSERT OR REPLACE INTO cached_responses (key, body) VALUES (?, ?)', [
      key,
      body,
    ]);
    for (const evictedKey of evictedKeys) {
      await database.runAsync('DELETE FROM cached_responses WHERE key = ?', [evictedKey]);
    }
  }

  return {
    readResponse(request, schema) {
      const key = formatKey(request);
      return parseStoredJson(entries.find((entry) => entry.key === key)?.body, schema);
    },

    listNearbyResponses(request, radiusKm, schema) {
      const candidates = entries.flatMap(({ path, point, body }) =>
        path === request.path && point ? { ...point, body } : [],
      );
      return listNearbyItems(candidates, request.point, radiusKm)
        .map(({ item }) => parseStoredJson(item.body, schema))
        .filter((body) => body !== undefined);
    },

    async writeResponse(request, body) {
      const entry = { ...request, key: formatKey(request), body: JSON.stringify(body) };
      const updatedEntries = [...entries.filter(({ key }) => key !== entry.key), entry];
      const evictedKeys = updatedEntries
        .filter((candidate) => !isForSavedPlace(candidate))
        .slice(0, -MAX_EVICTABLE_RESPONSE_COUNT)
        .map(({ key }) => key);
      entries = updatedEntries.filter(({ key }) => !evictedKeys.includes(key));
      try {
        await storeEntry(entry, evictedKeys);
      } catch (error) {
        // A full disk must not turn a successful fetch into a failed one.
        console.warn('Failed to write to cached_responses', error);
      }
    },
  };
}
