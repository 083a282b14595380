import type { RadarFrame } from '@nordet/core/radar/radarFrame';

import type { TileFailures } from '../../state/radar/useTileFailures';

export const FRAME_STATE_LABELS = {
  gap: 'rewind.gap',
  failed: 'map.timeline.failed',
  loading: 'map.timeline.loading',
  observed: 'map.timeline.observed',
} as const;
export type FrameState = keyof typeof FRAME_STATE_LABELS;

interface TileState {
  mountedFrames: RadarFrame[];
  tileFailures: TileFailures;
  areTilesSlow: boolean;
}

export function getFrameState(
  frame: RadarFrame | null,
  { mountedFrames, tileFailures, areTilesSlow }: TileState,
): FrameState {
  if (frame === null) {
    return 'gap';
  }
  if ([frame.tileTemplate, frame.coverageTileTemplate].some(tileFailures.hasFailed)) {
    return 'failed';
  }
  return areTilesSlow || !mountedFrames.includes(frame) ? 'loading' : 'observed';
}
