import { capitalizeFirst } from '@nordet/core/locale/textFormat';
import { formatHour, formatWeekday } from '@nordet/core/locale/timeFormat';
import { listHourMarks } from '@nordet/core/rewind/hourMarks';
import {
  getTimeSpan,
  listRecordedSpans,
  type RewindStep,
  type TimeSpan,
} from '@nordet/core/rewind/rewindSteps';
import { memo, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { RewindPlayback } from '../../state/rewind/useRewindPlayback';
import { useLocale } from '../../state/settings/preferences';
import { createStylesHook } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Scrubber, TRACK_HEIGHT } from '../map/Scrubber';

const LABEL_WIDTH = 64;

interface AxisProps {
  steps: RewindStep[];
  timeZone: string;
}

function getPosition(timeMs: number, { startMs, endMs }: TimeSpan): number {
  return (timeMs - startMs) / (endMs - startMs);
}

function formatPercent(fraction: number): `${number}%` {
  return `${fraction * 100}%`;
}

/** Hour marks over a track that is solid where radar was recorded and hollow in gaps. */
const Track = memo(function Track({ steps, timeZone }: AxisProps): ReactNode {
  const styles = useStyles();
  const timeline = getTimeSpan(steps);
  return (
    <View style={styles.track}>
      {listHourMarks(timeline, timeZone).map(({ timeMs, hour }) => (
        <View
          key={timeMs}
          style={[
            styles.hourMark,
            hour % 6 === 0 && styles.sixHourMark,
            hour === 0 && styles.dayMark,
            { left: formatPercent(getPosition(timeMs, timeline)) },
          ]}
        />
      ))}
      <View style={styles.gapLine} />
      {listRecordedSpans(steps).map(({ startMs, endMs }) => (
        <View
          key={startMs}
          testID="recorded-span"
          style={[
            styles.recordedSpan,
            {
              left: formatPercent(getPosition(startMs, timeline)),
              right: formatPercent(1 - getPosition(endMs, timeline)),
            },
          ]}
        />
      ))}
    </View>
  );
});

/** Names each day at its midnight, and each noon. */
const AxisLabels = memo(function AxisLabels({ steps, timeZone }: AxisProps): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const timeline = getTimeSpan(steps);
  const marks = listHourMarks(timeline, timeZone).filter(({ hour }) => hour % 12 === 0);
  return (
    <View aria-hidden style={styles.axis}>
      {marks.map(({ timeMs, date, hour }) => (
        <AppText
          key={timeMs}
          variant="badge"
          weight={hour === 0 ? 'bold' : 'regular'}
          color={hour === 0 ? 'textPrimary' : 'textSecondary'}
          maxScale={1.3}
          style={[styles.label, { left: formatPercent(getPosition(timeMs, timeline)) }]}
        >
          {hour === 0
            ? capitalizeFirst(formatWeekday(date, locale, 'short'))
            : formatHour(hour, locale)}
        </AppText>
      ))}
    </View>
  );
});

export function RewindTimeline({
  steps,
  timeZone,
  playback,
  valueText,
}: AxisProps & { playback: RewindPlayback; valueText: string }): ReactNode {
  const positions = useMemo(
    () => steps.map(({ timeMs }) => getPosition(timeMs, getTimeSpan(steps))),
    [steps],
  );

  function selectStep(index: number): void {
    const step = steps[index];
    if (step) {
      playback.selectTime(step.timeMs);
    }
  }

  return (
    <View style={useStyles().timeline}>
      <Scrubber
        positions={positions}
        index={playback.index}
        valueText={valueText}
        isEstimate={false}
        onSelect={selectStep}
      >
        <Track steps={steps} timeZone={timeZone} />
      </Scrubber>
      <AxisLabels steps={steps} timeZone={timeZone} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  timeline: { marginHorizontal: 6, marginTop: -6 },
  track: { flex: 1, justifyContent: 'flex-end' },
  hourMark: {
    position: 'absolute',
    bottom: TRACK_HEIGHT + 4,
    width: 1,
    height: 5,
    backgroundColor: palette.track,
  },
  sixHourMark: { height: 10, backgroundColor: palette.textSecondary },
  dayMark: { width: 2, height: 18, backgroundColor: palette.textPrimary },
  gapLine: {
    height: TRACK_HEIGHT,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.textSecondary,
  },
  recordedSpan: {
    position: 'absolute',
    bottom: 0,
    height: TRACK_HEIGHT,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accent,
  },
  axis: { height: 21 },
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    textAlign: 'center',
  },
}));
