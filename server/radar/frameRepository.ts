import { formatTimestamp, type Timestamp } from '@nordet/core/time/timestamp';

import type { Queryable } from '../database/connection';
import type { PixelWindow } from '../wms/pixelWindow';
import type { CoveragePolarity } from './ingestion/coverage';
import type { Block } from './raster/blocks';
import { listBlocks } from './raster/rasterRepository';

export interface StoredFrame {
  time: Timestamp;
  /** Changes when the frame is stored again with a nearer type or coverage step. */
  rasterId: string;
  coverageId: string;
  /** The steps of the type and coverage layers that were used. Null if a layer was unavailable. */
  typeTime: Timestamp | null;
  coverageTime: Timestamp | null;
  coveragePolarity: CoveragePolarity | null;
  /** True once a later version of the same frame is stored. */
  isReplaced: boolean;
}

interface FrameRow extends Omit<StoredFrame, 'time' | 'typeTime' | 'coverageTime'> {
  time: Date;
  typeTime: Date | null;
  coverageTime: Date | null;
}

/** Returns every version of the frames at most `durationMs` before the newest, oldest first. */
export async function listFrameVersions(
  database: Queryable,
  durationMs: number,
): Promise<StoredFrame[]> {
  const { rows } = await database.query<FrameRow>(
    `SELECT time, raster_id AS "rasterId", coverage_id AS "coverageId", type_time AS "typeTime",
            coverage_time AS "coverageTime", coverage_polarity AS "coveragePolarity",
            is_replaced AS "isReplaced"
     FROM radar_frames
     WHERE time >= (SELECT max(time) FROM radar_frames) - $1 * interval '1 millisecond'
     ORDER BY time`,
    [durationMs],
  );
  return rows.map((row) => ({
    ...row,
    time: formatTimestamp(row.time),
    typeTime: row.typeTime && formatTimestamp(row.typeTime),
    coverageTime: row.coverageTime && formatTimestamp(row.coverageTime),
  }));
}

/** Returns the frames at most `durationMs` before the newest, oldest first. */
export async function listRecentFrames(
  database: Queryable,
  durationMs: number,
): Promise<StoredFrame[]> {
  const versions = await listFrameVersions(database, durationMs);
  return versions.filter(({ isReplaced }) => !isReplaced);
}

/** Returns the blocks that `decodeBlocks` turns into a frame's dry, echo and no-data pixels. */
export async function listFrameBlocks(
  database: Queryable,
  { coverageId, rasterId }: Pick<StoredFrame, 'coverageId' | 'rasterId'>,
  window: PixelWindow,
): Promise<Block[]> {
  const coverageBlocks = await listBlocks(database, coverageId, window);
  const echoBlocks = await listBlocks(database, rasterId, window);
  // An echo block overwrites every pixel of the coverage block at its address.
  const echoAddresses = new Set(echoBlocks.map(({ x, y }) => `${x}/${y}`));
  return [...coverageBlocks.filter(({ x, y }) => !echoAddresses.has(`${x}/${y}`)), ...echoBlocks];
}

/** Replaces any frame of the same time. Call it in the transaction that inserts its rasters. */
export async function insertFrame(
  database: Queryable,
  frame: Omit<StoredFrame, 'isReplaced'>,
): Promise<void> {
  await database.query(
    `UPDATE radar_frames
     SET is_replaced = true
     WHERE time = $1`,
    [frame.time],
  );
  await database.query(
    `INSERT INTO radar_frames
       (time, raster_id, coverage_id, type_time, coverage_time, coverage_polarity)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [
      frame.time,
      frame.rasterId,
      frame.coverageId,
      frame.typeTime,
      frame.coverageTime,
      frame.coveragePolarity,
    ],
  );
}

/** Deletes frames and replaced versions older than their cutoffs, and coverage left unused. */
export async function deleteExpiredFrames(
  database: Queryable,
  cutoffs: { frame: Date; replacedVersion: Date },
): Promise<void> {
  await database.query(
    `DELETE FROM radar_rasters
     WHERE id IN (SELECT raster_id FROM radar_frames WHERE time < $1 OR (is_replaced AND time < $2))`,
    [cutoffs.frame, cutoffs.replacedVersion],
  );
  await database.query(
    `DELETE FROM radar_rasters
     WHERE kind = 'coverage' AND id NOT IN (SELECT coverage_id FROM radar_frames)`,
  );
}
