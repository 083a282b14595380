import { isReadingStale } from '@nordet/core/feeds/staleness';
import { MINUTE_MS } from '@nordet/core/time/durations';

import type { FeatureContext } from '../feature';
import { FeedError } from '../feeds/feedError';
import type { PollResult } from '../feeds/feedRunner';
import { findLatestRun } from '../nowcast/runRepository';
import { listRecentFrames } from '../radar/frameRepository';
import { listBlocks } from '../radar/raster/rasterRepository';
import { findStormFrame, replaceStormFrame } from './stormRepository';
import { TRACKING_TASK } from './trackingTask';

/** How far back tracking starts on a new database or after an outage. */
const MAX_BACKFILL_MS = 30 * MINUTE_MS;

/** Tracks cells through each untracked radar frame, up to that of the latest nowcast run. */
export async function updateStorms({
  clock,
  database,
  workers,
}: FeatureContext): Promise<PollResult> {
  const run = await findLatestRun(database);
  if (run === null || isReadingStale('radar', run.frame.time, clock.getTimeMs())) {
    throw new FeedError('No nowcast run holds the motion of a current radar frame');
  }
  const stored = await findStormFrame(database);
  const untrackedFrames = (await listRecentFrames(database, MAX_BACKFILL_MS)).filter(
    ({ time }) => time <= run.frame.time && (stored === null || time > stored.time),
  );
  if (untrackedFrames.length === 0) {
    return { hasChanged: false };
  }

  const { grid, motion } = run;
  let cells = stored?.cells ?? [];
  for (const { time, rasterId } of untrackedFrames) {
    const blocks = await listBlocks(database, rasterId, grid);
    const input = { time, grid, blocks, motion, previousCells: cells };
    cells = await workers.runTask(TRACKING_TASK, input);
  }
  await replaceStormFrame(database, { time: run.frame.time, cells });
  return { hasChanged: true };
}
