import { isReadingStale } from '@nordet/core/feeds/staleness';
import type { RadarFrame } from '@nordet/core/radar/radarFrame';
import { buildTimeline } from '@nordet/core/radar/radarTimeline';
import { useMemo } from 'react';

import { NOWCAST_FRAMES, RADAR_FRAMES } from '../feeds/resources';
import { useFeed, type FeedResult } from '../feeds/useFeed';
import { useIsOnline } from '../runtime/lifecycle';
import { useIsScreenActive } from '../runtime/useIsScreenActive';
import { useNowMs } from '../time/useNow';
import { useRadarPlayback, type RadarPlayback } from './useRadarPlayback';
import { useTileFailures, type TileFailures } from './useTileFailures';

const NO_FRAMES: RadarFrame[] = [];

export type RadarStatus = 'offline' | 'loading' | 'unavailable' | 'stale' | 'fresh';

export interface LiveRadar {
  status: RadarStatus;
  newestFrame: RadarFrame | null;
  /** The position of each of the playback's frames on the timeline. */
  positions: number[];
  playback: RadarPlayback;
  tileFailures: TileFailures;
}

function getFeedStatus(feed: FeedResult<RadarFrame[]>, nowMs: number): RadarStatus {
  if (feed.status === 'loading' || feed.isRevalidating) {
    return 'loading';
  }
  const newestFrame = feed.data?.at(-1);
  if (newestFrame === undefined) {
    return 'unavailable';
  }
  const isFresh = feed.status === 'fresh' && !isReadingStale('radar', newestFrame.time, nowMs);
  return isFresh ? 'fresh' : 'stale';
}

/** The last hour of radar, followed by the estimated frames if `includesNextHour`. */
export function useLiveRadar(includesNextHour: boolean): LiveRadar {
  const nowMs = useNowMs();
  const isOnline = useIsOnline();
  const isActive = useIsScreenActive();
  const observedFeed = useFeed(RADAR_FRAMES);
  const estimatedFeed = useFeed(NOWCAST_FRAMES);
  const tileFailures = useTileFailures(isActive);

  const feedStatus = isOnline ? getFeedStatus(observedFeed, nowMs) : 'offline';
  const hasFrames = feedStatus === 'fresh' || feedStatus === 'stale';
  const observedFrames = (hasFrames && observedFeed.data) || NO_FRAMES;
  const estimatedFrames =
    (hasFrames && estimatedFeed.status === 'fresh' && estimatedFeed.data) || NO_FRAMES;
  const { frames, positions } = buildTimeline(
    observedFrames,
    includesNextHour ? estimatedFrames : null,
    nowMs,
  );

  // The loop skips failed frames. If all have failed, it plays the tiles that the map still holds.
  const loopFrames = useMemo(() => {
    const loadedFrames = observedFrames.filter(
      (frame) => !tileFailures.hasFailed(frame.tileTemplate),
    );
    return loadedFrames.length > 0 ? loadedFrames : observedFrames;
  }, [observedFrames, tileFailures]);
  const hasTileFailure = observedFrames
    .flatMap((frame) => [frame.tileTemplate, frame.coverageTileTemplate])
    .some(tileFailures.hasFailed);

  return {
    status: hasTileFailure ? 'stale' : feedStatus,
    newestFrame: observedFrames.at(-1) ?? null,
    positions,
    playback: useRadarPlayback({ frames, loopFrames, isActive }),
    tileFailures,
  };
}
