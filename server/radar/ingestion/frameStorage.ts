import type { Timestamp } from '@nordet/core/time/timestamp';

import { runInTransaction } from '../../database/transaction';
import type { FeatureContext } from '../../feature';
import { insertFrame, listRecentFrames, type StoredFrame } from '../frameRepository';
import { RETENTION_MS } from '../radarDurations';
import { getRadarGrid } from '../raster/raster';
import { insertRaster, listBlocks } from '../raster/rasterRepository';
import { ENCODE_FRAME_TASK } from './frameEncoder';
import { findNearestTime, isImprovement, MAX_TYPE_OFFSET_MS, type FramePlan } from './framePlan';
import type { FrameImages } from './radarProvider';

function findNearestTypedFrame(frames: StoredFrame[], time: Timestamp): StoredFrame | undefined {
  const typedFrames = frames.filter(({ typeTime }) => typeTime !== null);
  const times = typedFrames.map((frame) => frame.time);
  const nearestTime = findNearestTime(times, time, MAX_TYPE_OFFSET_MS);
  return typedFrames.find((frame) => frame.time === nearestTime);
}

/** Stores the layers that were received. Returns false if they do not improve the stored frame. */
export async function storeFrame(
  { database, workers, radarExtent }: FeatureContext,
  plan: FramePlan,
  images: FrameImages,
): Promise<boolean> {
  const receivedSteps = {
    time: plan.time,
    typeTime: images.typeImages ? plan.typeTime : null,
    coverageTime: images.coverageImages ? plan.coverageTime : null,
  };
  const storedFrames = await listRecentFrames(database, RETENTION_MS);
  if (!isImprovement(receivedSteps, storedFrames)) {
    return false;
  }

  const grid = getRadarGrid(radarExtent);
  const typedFrame = images.typeImages ? undefined : findNearestTypedFrame(storedFrames, plan.time);
  const polarities = storedFrames.map((frame) => frame.coveragePolarity);
  const { echoes, coverage, coveragePolarity } = await workers.runTask(ENCODE_FRAME_TASK, {
    ...images,
    grid,
    fallbackTypeBlocks: typedFrame ? await listBlocks(database, typedFrame.rasterId, grid) : [],
    fallbackPolarity: polarities.findLast((polarity) => polarity !== null) ?? null,
  });

  await runInTransaction(database, async (client) => {
    await insertRaster(client, echoes);
    await insertRaster(client, coverage);
    await insertFrame(client, {
      ...receivedSteps,
      rasterId: echoes.id,
      coverageId: coverage.id,
      coveragePolarity,
    });
  });
  return true;
}
