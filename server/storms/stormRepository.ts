import type { StormCell } from '@nordet/core/storms/stormCell';
import { formatTimestamp, type Timestamp } from '@nordet/core/time/timestamp';

import type { Queryable } from '../database/connection';

/** The cells of one radar frame. */
export interface StormFrame {
  time: Timestamp;
  cells: StormCell[];
}

export async function findStormFrame(database: Queryable): Promise<StormFrame | null> {
  const { rows } = await database.query<{ time: Date; cells: StormCell[] }>(
    `SELECT time, cells
     FROM storm_frames`,
  );
  return rows.length === 0 ? null : { ...rows[0], time: formatTimestamp(rows[0].time) };
}

/** `time` must differ from that of the stored frame. */
export async function replaceStormFrame(
  database: Queryable,
  { time, cells }: StormFrame,
): Promise<void> {
  await database.query(
    `WITH deleted AS (DELETE FROM storm_frames)
     INSERT INTO storm_frames (time, cells)
     VALUES ($1, $2)`,
    [time, JSON.stringify(cells)],
  );
}
