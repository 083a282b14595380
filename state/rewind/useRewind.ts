import { radarFrameSchema } from '@nordet/core/radar/radarFrame';
import { buildRewindSteps, REWIND_PATH, type RewindStep } from '@nordet/core/rewind/rewindSteps';
import { useMemo } from 'react';

import { defineResource, SLOW_REFETCH_INTERVAL_MS } from '../feeds/resources';
import { useProFeed } from '../feeds/useProFeed';
import type { RadarStatus } from '../radar/useLiveRadar';
import { useIsOnline } from '../runtime/lifecycle';
import { useNowMs } from '../time/useNow';

const REWIND_FRAMES = defineResource(
  'radar',
  REWIND_PATH,
  radarFrameSchema.array(),
  SLOW_REFETCH_INTERVAL_MS,
);

export interface Rewind {
  status: RadarStatus;
  /** Empty unless `status` is "fresh" or "stale". */
  steps: RewindStep[];
}

export function useRewind(): Rewind {
  const nowMs = useNowMs();
  const isOnline = useIsOnline();
  const { data: frames, status, isRevalidating } = useProFeed(REWIND_FRAMES);
  const isLoading = status === 'loading' || isRevalidating;
  const steps = useMemo(
    () => (isOnline && !isLoading ? buildRewindSteps(frames ?? [], nowMs) : []),
    [isOnline, isLoading, frames, nowMs],
  );
  if (!isOnline) {
    return { status: 'offline', steps };
  }
  if (steps.length === 0) {
    return { status: isLoading ? 'loading' : 'unavailable', steps };
  }
  return { status: status === 'fresh' ? 'fresh' : 'stale', steps };
}
