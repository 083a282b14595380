import type { Coordinates } from '@nordet/core/geo/coordinates';
import type { RadarFrame } from '@nordet/core/radar/radarFrame';
import { REWIND_PATH } from '@nordet/core/rewind/rewindSteps';
import { useMemo, type ReactNode } from 'react';

import { useSessionToken } from '../../state/account/useAccount';
import type { TileFailures } from '../../state/radar/useTileFailures';
import { useTranslator } from '../../state/settings/preferences';
import { BaseMap, type BaseMapProps } from '../map/BaseMap';
import { buildPositionOverlay } from '../map/positionOverlay';
import {
  buildCoverageOverlay,
  buildFrameOverlay,
  reportOverlayFailure,
} from '../map/radarOverlays';

interface RewindMapProps extends Pick<BaseMapProps, 'camera' | 'onCameraChange' | 'onRender'> {
  /** Null in a gap. */
  frame: RadarFrame | null;
  mountedFrames: RadarFrame[];
  point: Coordinates | null;
  tileFailures: TileFailures;
}

export function RewindMap({
  frame,
  mountedFrames,
  point,
  tileFailures,
  ...mapProps
}: RewindMapProps): ReactNode {
  const t = useTranslator();
  const token = useSessionToken();
  const tileAuthorization = useMemo(
    () => (token === null ? undefined : { path: `${REWIND_PATH}/`, token }),
    [token],
  );
  const positionOverlays = useMemo(() => (point ? [buildPositionOverlay(point)] : []), [point]);
  const { getRetryCount } = tileFailures;
  const visibleOverlays =
    frame && mountedFrames.includes(frame)
      ? [
          buildFrameOverlay(frame, true, getRetryCount(frame.tileTemplate)),
          buildCoverageOverlay(frame, getRetryCount(frame.coverageTileTemplate)),
        ]
      : [];
  const hiddenOverlays = mountedFrames
    .filter((mountedFrame) => mountedFrame !== frame)
    .map((hiddenFrame) =>
      buildFrameOverlay(hiddenFrame, false, getRetryCount(hiddenFrame.tileTemplate)),
    );
  return (
    <BaseMap
      {...mapProps}
      // Tiles are requested in this order.
      overlays={[...positionOverlays, ...visibleOverlays, ...hiddenOverlays]}
      tileAuthorization={tileAuthorization}
      accessibilityLabel={t('rewind.map')}
      hasAttribution={false}
      onTileError={(overlayId) => reportOverlayFailure(overlayId, mountedFrames, tileFailures)}
    />
  );
}
