import type { RadarFrame } from '@nordet/core/radar/radarFrame';
import { getNewestObservedIndex, selectMountedFrames } from '@nordet/core/radar/radarTimeline';
import type { ReactNode } from 'react';

import type { OverlayComponent } from '../../services/map/mapRenderer';
import { useFrameIndex, type RadarPlayback } from '../../state/radar/useRadarPlayback';
import type { TileFailures } from '../../state/radar/useTileFailures';
import { buildCoverageOverlay, buildFrameOverlay } from './radarOverlays';

const PRELOADED_ESTIMATE_COUNT = 2;

interface RadarLayersProps {
  Overlay: OverlayComponent;
  playback: RadarPlayback;
  tileFailures: TileFailures;
}

/** Returns the frames whose tiles the map should hold while it shows `frameIndex`. */
function selectLoadedFrames(
  { frames, isPlaying, isPausedByUser }: RadarPlayback,
  frameIndex: number,
): RadarFrame[] {
  // Under Reduce Motion, no other frame is shown until the user plays or scrubs.
  if (!isPlaying && !isPausedByUser) {
    return frames.slice(frameIndex, frameIndex + 1);
  }
  // The loop never shows estimated frames, so they load just ahead of the user's scrubbing.
  const lastEstimateIndex = isPausedByUser ? frameIndex + PRELOADED_ESTIMATE_COUNT : -1;
  return selectMountedFrames(frames, frameIndex).filter(
    (frame) => frame.kind === 'observed' || frames.indexOf(frame) <= lastEstimateIndex,
  );
}

/** The coverage shading and one source for each frame. A step changes only their opacities. */
export function RadarLayers({ Overlay, playback, tileFailures }: RadarLayersProps): ReactNode {
  const { frames } = playback;
  const { getRetryCount } = tileFailures;
  const frameIndex = useFrameIndex(playback);
  const newestFrame = frames[getNewestObservedIndex(frames)];
  if (newestFrame === undefined) {
    return null;
  }
  const frameOverlays = selectLoadedFrames(playback, frameIndex).map((frame) =>
    buildFrameOverlay(frame, frame === frames[frameIndex], getRetryCount(frame.tileTemplate)),
  );
  const overlays = [
    buildCoverageOverlay(newestFrame, getRetryCount(newestFrame.coverageTileTemplate)),
    // The newest frame is shown first, so its tiles are requested first.
    ...frameOverlays.reverse(),
  ];
  return overlays.map((overlay) => <Overlay key={overlay.id} {...overlay} />);
}
