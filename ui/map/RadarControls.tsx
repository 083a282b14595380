import { formatRecentTime } from '@nordet/core/locale/timeFormat';
import { getObservedSpanMinutes } from '@nordet/core/radar/radarTimeline';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAreTilesSlow } from '../../state/radar/useAreTilesSlow';
import { useFrameIndex, type RadarPlayback } from '../../state/radar/useRadarPlayback';
import type { TileFailures } from '../../state/radar/useTileFailures';
import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import type { ColorName } from '../../theme/palettes';
import { createStylesHook } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { Scrubber, TRACK_HEIGHT } from './Scrubber';

const MAX_TEXT_SCALE = 1.6;
const MAX_INLINE_TEXT_SCALE = 1.2;

const CAPTION_COLORS = {
  observed: 'textSecondary',
  estimated: 'estimate',
  loading: 'textSecondary',
  loadingEstimate: 'estimate',
  failed: 'stale',
} satisfies Record<string, ColorName>;

interface RadarControlsProps {
  playback: RadarPlayback;
  tileFailures: TileFailures;
  positions: number[];
  timeZone?: string;
  /** Fills the track to the right of "Now". */
  nextHourChart?: ReactNode;
  /** Puts the scrubber beside the time instead of above it. */
  isInline: boolean;
  /** Shown beside the time, unless the scrubber is there. */
  action?: ReactNode;
}

function HourAxis({ pastMinutes }: { pastMinutes: number }): ReactNode {
  const t = useTranslator();
  const maxScale = MAX_INLINE_TEXT_SCALE;
  return (
    <View aria-hidden style={useStyles().axis}>
      <AppText variant="caption" maxScale={maxScale}>
        {t('map.timeline.start', { minutes: pastMinutes })}
      </AppText>
      <AppText variant="caption" weight="semibold" color="textBody" maxScale={maxScale}>
        {t('map.timeline.now')}
      </AppText>
      <AppText variant="caption" maxScale={maxScale}>
        {t('map.timeline.end')}
      </AppText>
    </View>
  );
}

/** The play button, the current frame's time and the scrubber. */
export function RadarControls({
  playback,
  tileFailures,
  positions,
  timeZone,
  nextHourChart,
  isInline,
  action,
}: RadarControlsProps): ReactNode {
  const t = useTranslator();
  const styles = useStyles();
  const timeFormat = useTimeFormat(timeZone);
  const frameIndex = useFrameIndex(playback);
  const areTilesSlow = useAreTilesSlow(playback);
  const { frames, isPlaying, togglePlayback, selectFrame } = playback;
  const frame = frames[frameIndex];
  if (frame === undefined) {
    return null;
  }

  const isEstimate = frame.kind === 'estimated';
  const loadingState = isEstimate ? 'loadingEstimate' : 'loading';
  const tileState = areTilesSlow ? loadingState : frame.kind;
  const frameState = tileFailures.hasFailed(frame.tileTemplate) ? 'failed' : tileState;
  const caption = t(`map.timeline.${frameState}`);
  const time = formatRecentTime(Date.parse(frame.time), timeFormat);
  const maxScale = isInline ? MAX_INLINE_TEXT_SCALE : MAX_TEXT_SCALE;

  const scrubber = (
    <Scrubber
      positions={positions}
      index={frameIndex}
      valueText={`${time}, ${caption}`}
      isEstimate={isEstimate}
      onSelect={selectFrame}
    >
      <View style={styles.ticks}>
        {frames
          .filter(({ kind }) => kind === 'observed')
          .map((tickFrame, index) => (
            <View
              key={tickFrame.time}
              style={[styles.tick, index <= frameIndex && styles.playedTick]}
            />
          ))}
      </View>
      {nextHourChart}
    </Scrubber>
  );
  return (
    <View testID="radar-timeline">
      {!isInline && scrubber}
      {!isInline && <HourAxis pastMinutes={getObservedSpanMinutes(frames)} />}
      <View style={styles.row}>
        <IconButton
          variant="primary"
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'map.timeline.pause' : 'map.timeline.play')}
          onPress={togglePlayback}
        />
        <View style={styles.frameLabel}>
          <AppText variant="label" maxScale={maxScale} testID="frame-time">
            {time}
          </AppText>
          <AppText
            variant="caption"
            weight={isEstimate ? 'bold' : 'regular'}
            color={CAPTION_COLORS[frameState]}
            maxScale={maxScale}
          >
            {caption}
          </AppText>
        </View>
        {isInline ? (
          <View style={[styles.inlineScrubber, !nextHourChart && styles.centeredScrubber]}>
            {scrubber}
          </View>
        ) : (
          action
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: 1,
    marginBottom: SPACING.small,
  },
  ticks: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', gap: '2%' },
  tick: {
    flex: 1,
    height: TRACK_HEIGHT,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.track,
  },
  playedTick: { backgroundColor: palette.textSecondary, opacity: 0.65 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  // The minimum keeps an inline scrubber from resizing as the text changes.
  frameLabel: { flexShrink: 1, minWidth: 100 },
  inlineScrubber: { flex: 1, minWidth: 80, marginRight: SPACING.small, marginTop: -8 },
  // Centers the track on its row. A chart above that track would touch the line above.
  centeredScrubber: { marginTop: -20 },
}));
