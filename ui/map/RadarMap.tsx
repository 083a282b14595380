import type { ReactNode } from 'react';

import type { RadarPlayback } from '../../state/radar/useRadarPlayback';
import type { TileFailures } from '../../state/radar/useTileFailures';
import { BaseMap, type BaseMapProps } from './BaseMap';
import { RadarLayers } from './RadarLayers';
import { reportOverlayFailure } from './radarOverlays';

interface RadarMapProps extends Omit<BaseMapProps, 'renderOverlays' | 'onRender' | 'onTileError'> {
  playback: RadarPlayback;
  tileFailures: TileFailures;
}

/** A BaseMap that shows the current frame of `playback`. A step renders only RadarLayers. */
export function RadarMap({ playback, tileFailures, ...mapProps }: RadarMapProps): ReactNode {
  return (
    <BaseMap
      {...mapProps}
      renderOverlays={(Overlay) => (
        <RadarLayers Overlay={Overlay} playback={playback} tileFailures={tileFailures} />
      )}
      onRender={(areTilesLoading) => playback.store.setState({ areTilesLoading })}
      onTileError={(overlayId) => reportOverlayFailure(overlayId, playback.frames, tileFailures)}
    />
  );
}
