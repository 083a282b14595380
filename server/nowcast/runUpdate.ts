import { hash } from 'node:crypto';

import { isReadingStale } from '@nordet/core/feeds/staleness';
import { MINUTE_MS } from '@nordet/core/time/durations';
import { formatTimestamp } from '@nordet/core/time/timestamp';

import type { FeatureContext } from '../feature';
import { FeedError } from '../feeds/feedError';
import type { PollResult } from '../feeds/feedRunner';
import { listFrameBlocks, listRecentFrames, type StoredFrame } from '../radar/frameRepository';
import { getRadarGrid } from '../radar/raster/raster';
import { MOTION_TASK } from './motionTask';
import { deleteOldRuns, findLatestRunId, insertRun } from './runRepository';

/** One pair is not enough: a radar that skips a scan repeats its image, which shows no motion. */
const MIN_INPUT_COUNT = 3;
const MAX_INPUT_COUNT = 4;
const MAX_INPUT_SPAN_MS = 30 * MINUTE_MS;

/** Earlier runs keep serving tiles to clients that hold an older frame list. */
export const RETAINED_RUN_COUNT = 8;

async function listInputFrames({ database, clock }: FeatureContext): Promise<StoredFrame[]> {
  const frames = (await listRecentFrames(database, MAX_INPUT_SPAN_MS)).slice(-MAX_INPUT_COUNT);
  if (frames.length < MIN_INPUT_COUNT) {
    throw new FeedError(
      `Found ${frames.length} recent radar frames, expected at least ${MIN_INPUT_COUNT}`,
    );
  }
  const { time } = frames[frames.length - 1];
  if (isReadingStale('radar', time, clock.getTimeMs())) {
    throw new FeedError(`The newest radar frame, time=${time}, is stale`);
  }
  return frames;
}

/** Estimates and stores the motion of the newest radar frames, unless it is already stored. */
export async function updateRun(context: FeatureContext): Promise<PollResult> {
  const { clock, database, radarExtent, workers } = context;
  const inputFrames = await listInputFrames(context);
  const id = hash('sha256', inputFrames.map(({ rasterId }) => rasterId).join()).slice(0, 32);
  if (id === (await findLatestRunId(database))) {
    return { hasChanged: false };
  }

  const grid = getRadarGrid(radarExtent);
  const frames = [];
  for (const frame of inputFrames) {
    frames.push({ time: frame.time, blocks: await listFrameBlocks(database, frame, grid) });
  }
  const motion = await workers.runTask(MOTION_TASK, { grid, frames });

  const frame = inputFrames[inputFrames.length - 1];
  const generatedAt = formatTimestamp(clock.getTimeMs());
  await insertRun(database, { id, frame, generatedAt, grid, motion });
  await deleteOldRuns(database, RETAINED_RUN_COUNT);
  return { hasChanged: true };
}
