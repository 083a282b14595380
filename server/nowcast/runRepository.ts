import { formatTimestamp, type Timestamp } from '@nordet/core/time/timestamp';

import type { Queryable } from '../database/connection';
import type { StoredFrame } from '../radar/frameRepository';
import type { PixelWindow } from '../wms/pixelWindow';
import { createMotionField, type MotionField } from './numerics/motionField';

/** The newest input frame of a run, which every forecast extrapolates. */
export type AnalysisFrame = Pick<
  StoredFrame,
  'time' | 'rasterId' | 'coverageId' | 'coveragePolarity'
>;

export interface NowcastRun {
  id: string;
  frame: AnalysisFrame;
  generatedAt: Timestamp;
  grid: PixelWindow;
  motion: MotionField;
}

interface RunRow extends Omit<AnalysisFrame, 'time'> {
  time: Date;
  generatedAt: Date;
  grid: PixelWindow;
  motionX: Buffer;
  motionY: Buffer;
}

export async function findRun(database: Queryable, id: string): Promise<NowcastRun | null> {
  const { rows } = await database.query<RunRow>(
    `SELECT time, raster_id AS "rasterId", coverage_id AS "coverageId",
            coverage_polarity AS "coveragePolarity", generated_at AS "generatedAt", grid,
            motion_x AS "motionX", motion_y AS "motionY"
     FROM nowcast_runs
     JOIN radar_frames USING (raster_id)
     WHERE id = $1`,
    [id],
  );
  if (rows.length === 0) {
    return null;
  }
  const { time, generatedAt, grid, motionX, motionY, ...frame } = rows[0];
  const motion = createMotionField(grid);
  motionX.copy(new Uint8Array(motion.x.values.buffer));
  motionY.copy(new Uint8Array(motion.y.values.buffer));
  return {
    id,
    frame: { ...frame, time: formatTimestamp(time) },
    generatedAt: formatTimestamp(generatedAt),
    grid,
    motion,
  };
}

export async function findLatestRunId(database: Queryable): Promise<string | null> {
  const { rows } = await database.query<{ id: string }>(
    `SELECT id
     FROM nowcast_runs
     ORDER BY run_number DESC
     LIMIT 1`,
  );
  return rows.at(0)?.id ?? null;
}

export async function findLatestRun(database: Queryable): Promise<NowcastRun | null> {
  const id = await findLatestRunId(database);
  return id === null ? null : findRun(database, id);
}

export async function insertRun(
  database: Queryable,
  { id, frame, generatedAt, grid, motion }: NowcastRun,
): Promise<void> {
  const components = [motion.x, motion.y].map(({ values }) => Buffer.from(values.buffer));
  await database.query(
    `INSERT INTO nowcast_runs (id, raster_id, generated_at, grid, motion_x, motion_y)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [id, frame.rasterId, generatedAt, grid, ...components],
  );
}

/** Deletes all but the latest `retainedCount` runs. */
export async function deleteOldRuns(database: Queryable, retainedCount: number): Promise<void> {
  await database.query(
    `DELETE FROM nowcast_runs
     WHERE id IN (SELECT id FROM nowcast_runs ORDER BY run_number DESC OFFSET $1)`,
    [retainedCount],
  );
}
