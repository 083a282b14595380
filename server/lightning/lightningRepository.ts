import type { Coordinates } from '@nordet/core/geo/coordinates';
import { formatTimestamp, type Timestamp } from '@nordet/core/time/timestamp';

import type { Queryable } from '../database/connection';

export interface LightningStep {
  time: Timestamp;
  cells: Coordinates[];
}

/** Returns the stored steps, oldest first. */
export async function listLightningSteps(database: Queryable): Promise<LightningStep[]> {
  const { rows } = await database.query<{ time: Date; cells: Coordinates[] }>(
    `SELECT time, cells
     FROM lightning_steps
     ORDER BY time`,
  );
  return rows.map(({ time, cells }) => ({ time: formatTimestamp(time), cells }));
}

/** Stores a step, and deletes the steps that are `retentionMs` or more before it. */
export async function insertLightningStep(
  database: Queryable,
  { time, cells }: LightningStep,
  retentionMs: number,
): Promise<void> {
  await database.query(
    `WITH expired AS (DELETE FROM lightning_steps WHERE time <= $3)
     INSERT INTO lightning_steps (time, cells)
     VALUES ($1, $2)`,
    [time, JSON.stringify(cells), new Date(Date.parse(time) - retentionMs)],
  );
}
