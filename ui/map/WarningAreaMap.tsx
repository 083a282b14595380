import { isReadingStale } from '@nordet/core/feeds/staleness';
import { getPolygonBounds } from '@nordet/core/geo/polygonBounds';
import { formatTime } from '@nordet/core/locale/timeFormat';
import type { RadarFrame } from '@nordet/core/radar/radarFrame';
import type { Warning } from '@nordet/core/warnings/warning';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADAR_FRAMES } from '../../state/feeds/resources';
import { useFeed } from '../../state/feeds/useFeed';
import { useCurrentLocation } from '../../state/location/useCurrentLocation';
import { useTranslator } from '../../state/settings/preferences';
import { useNowMs, useTimeFormat } from '../../state/time/useNow';
import { SPACING } from '../../theme/tokens';
import { Chip } from '../components/Chip';
import { BaseMap } from './BaseMap';
import { CANADA_BOUNDS } from './cameras';
import { buildPositionOverlay } from './positionOverlay';
import { buildCoverageOverlay, buildFrameOverlay } from './radarOverlays';
import { buildWarningOverlay } from './warningOverlay';

const MAP_HEIGHT = 190;
const AREA_PADDING = { top: 36, right: 24, bottom: 22, left: 24 };

interface WarningAreaMapProps {
  warning: Warning;
  timeZone: string;
}

/** `frame` is the newest radar frame, or null if it is not current. */
function useCurrentFrame(): { frame: RadarFrame | null; isLoading: boolean } {
  const { status, data, isRevalidating } = useFeed(RADAR_FRAMES);
  const nowMs = useNowMs();
  const frame = data?.at(-1);
  const isCurrent = status === 'fresh' && frame && !isReadingStale('radar', frame.time, nowMs);
  return { frame: isCurrent ? frame : null, isLoading: status === 'loading' || isRevalidating };
}

/** A static map of a warning's area, with the newest radar frame and the user's position. */
export function WarningAreaMap({ warning, timeZone }: WarningAreaMapProps): ReactNode {
  const t = useTranslator();
  const timeFormat = useTimeFormat(timeZone);
  const { point } = useCurrentLocation();
  const { frame: currentFrame, isLoading } = useCurrentFrame();
  const [failedFrame, setFailedFrame] = useState<RadarFrame | null>(null);
  const frame = currentFrame === failedFrame ? null : currentFrame;
  const overlays = useMemo(
    () => [
      buildWarningOverlay([warning]),
      ...(frame ? [buildCoverageOverlay(frame), buildFrameOverlay(frame, true)] : []),
      ...(point ? [buildPositionOverlay(point)] : []),
    ],
    [warning, frame, point],
  );
  const hasArea = warning.polygon.coordinates.length > 0;
  const bounds = hasArea ? getPolygonBounds(warning.polygon) : CANADA_BOUNDS;
  return (
    <View style={styles.container}>
      <BaseMap
        isInteractive={false}
        camera={{ bounds, padding: AREA_PADDING }}
        overlays={overlays}
        accessibilityLabel={t('map.warningArea')}
        onTileError={() => setFailedFrame(currentFrame)}
      />
      {frame ? (
        <Chip
          maxScale={1.3}
          size="small"
          tone="estimate"
          icon="pulse"
          label={t('map.radarEstimateAt', { time: formatTime(Date.parse(frame.time), timeFormat) })}
        />
      ) : (
        <Chip
          size="small"
          tone={isLoading ? 'neutral' : 'stale'}
          icon="pulse"
          label={t(isLoading ? 'map.timeline.loading' : 'map.unavailable.title')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: MAP_HEIGHT, alignItems: 'flex-start', padding: SPACING.gap },
});
