import { splitIntoBatches } from '../../database/batches';
import type { Queryable } from '../../database/connection';
import type { PixelWindow } from '../../wms/pixelWindow';
import { getBlockRange, type Block, type TileAddress } from './blocks';

// Serializing a batch blocks the event loop, so batches are small.
const INSERT_BATCH_SIZE = 32;

export interface EncodedRaster {
  /** Names immutable content, and appears in tile URLs. */
  id: string;
  kind: 'observed' | 'coverage';
  blocks: Block[];
}

/** Does nothing if `id` is already stored. Call it inside a transaction. */
export async function insertRaster(
  database: Queryable,
  { id, kind, blocks }: EncodedRaster,
): Promise<void> {
  const { rowCount } = await database.query(
    `INSERT INTO radar_rasters (id, kind)
     VALUES ($1, $2)
     ON CONFLICT (id) DO NOTHING`,
    [id, kind],
  );
  if (rowCount === 0) {
    return;
  }
  for (const batch of splitIntoBatches(blocks, INSERT_BATCH_SIZE)) {
    await database.query(
      `INSERT INTO radar_blocks (raster_id, zoom, x, y, data)
       SELECT $1, * FROM unnest($2::smallint[], $3::smallint[], $4::smallint[], $5::bytea[])`,
      [
        id,
        batch.map(({ zoom }) => zoom),
        batch.map(({ x }) => x),
        batch.map(({ y }) => y),
        batch.map(({ data }) => Buffer.from(data)),
      ],
    );
  }
}

export async function hasRaster(
  database: Queryable,
  id: string,
  kind: EncodedRaster['kind'],
): Promise<boolean> {
  const { rows } = await database.query(
    `SELECT FROM radar_rasters
     WHERE id = $1 AND kind = $2`,
    [id, kind],
  );
  return rows.length > 0;
}

export async function findBlock(
  database: Queryable,
  rasterId: string,
  { zoom, x, y }: TileAddress,
): Promise<Block | null> {
  const { rows } = await database.query<Block>(
    `SELECT zoom, x, y, data
     FROM radar_blocks
     WHERE raster_id = $1 AND zoom = $2 AND x = $3 AND y = $4`,
    [rasterId, zoom, x, y],
  );
  return rows[0] ?? null;
}

/** Returns the stored blocks of a raster that overlap `window`, at the window's zoom. */
export async function listBlocks(
  database: Queryable,
  rasterId: string,
  window: PixelWindow,
): Promise<Block[]> {
  const { minX, maxX, minY, maxY } = getBlockRange(window);
  const { rows } = await database.query<Block>(
    `SELECT zoom, x, y, data
     FROM radar_blocks
     WHERE raster_id = $1 AND zoom = $2 AND x BETWEEN $3 AND $4 AND y BETWEEN $5 AND $6`,
    [rasterId, window.zoom, minX, maxX, minY, maxY],
  );
  return rows;
}
