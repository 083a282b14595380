import { getNewestObservedIndex, selectMountedFrames } from '@nordet/core/radar/radarTimeline';
import type { ReactNode } from 'react';

import type { MapOverlay } from '../../services/map/mapRenderer';
import { useFrameIndex, type RadarPlayback } from '../../state/radar/useRadarPlayback';
import type { TileFailures } from '../../state/radar/useTileFailures';
import { BaseMap, type BaseMapProps } from './BaseMap';
import { buildCoverageOverlay, buildFrameOverlay, getTileOverlayId } from './radarOverlays';

const PRELOADED_ESTIMATE_COUNT = 2;

interface RadarMapProps extends Omit<BaseMapProps, 'onRender' | 'onTileError'> {
  playback: RadarPlayback;
  tileFailures: TileFailures;
}

function buildRadarOverlays(
  { frames, isPausedByUser }: RadarPlayback,
  frameIndex: number,
  { getRetryCount }: TileFailures,
): MapOverlay[] {
  const newestFrame = frames[getNewestObservedIndex(frames)];
  if (newestFrame === undefined) {
    return [];
  }
  // The loop never shows estimated frames, so they load just ahead of the user's scrubbing.
  const lastEstimateIndex = isPausedByUser ? frameIndex + PRELOADED_ESTIMATE_COUNT : -1;
  const frameOverlays = selectMountedFrames(frames, frameIndex)
    .filter((frame) => frame.kind === 'observed' || frames.indexOf(frame) <= lastEstimateIndex)
    .map((frame) =>
      buildFrameOverlay(frame, frame === frames[frameIndex], getRetryCount(frame.tileTemplate)),
    );
  return [
    buildCoverageOverlay(newestFrame, getRetryCount(newestFrame.coverageTileTemplate)),
    // The newest frame is shown first, so its tiles are requested first.
    ...frameOverlays.reverse(),
  ];
}

/** A BaseMap that shows the current frame of `playback`. A step changes only opacities. */
export function RadarMap({
  playback,
  tileFailures,
  overlays = [],
  ...mapProps
}: RadarMapProps): ReactNode {
  const frameIndex = useFrameIndex(playback);

  function handleTileError(overlayId: string): void {
    const failedTemplate = playback.frames
      .flatMap((frame) => [frame.tileTemplate, frame.coverageTileTemplate])
      .find(
        (template) =>
          getTileOverlayId(template, tileFailures.getRetryCount(template)) === overlayId,
      );
    if (failedTemplate !== undefined) {
      tileFailures.reportFailure(failedTemplate);
    }
  }

  return (
    <BaseMap
      {...mapProps}
      overlays={[...overlays, ...buildRadarOverlays(playback, frameIndex, tileFailures)]}
      onRender={(areTilesLoading) => playback.store.setState({ areTilesLoading })}
      onTileError={handleTileError}
    />
  );
}
