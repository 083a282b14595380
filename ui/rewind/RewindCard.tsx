import { capitalizeFirst } from '@nordet/core/locale/textFormat';
import { formatDayAndTime, formatDuration } from '@nordet/core/locale/timeFormat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Rewind } from '../../state/rewind/useRewind';
import type { RewindPlayback } from '../../state/rewind/useRewindPlayback';
import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { MIN_TOUCH_SIZE, SHADOWS, SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { BadgeRow } from '../components/BadgeRow';
import { StaleBadge } from '../components/Badges';
import { Card } from '../components/Card';
import { joinDetails } from '../components/joinDetails';
import { RetryNotice } from '../components/RetryNotice';
import { Skeleton } from '../components/Skeleton';
import { FRAME_STATE_LABELS, type FrameState } from './frameState';
import { PlaybackButtons } from './PlaybackButtons';
import { RewindTimeline } from './RewindTimeline';

interface RewindCardProps {
  rewind: Rewind;
  playback: RewindPlayback;
  frameState: FrameState;
  timeZone?: string;
}

export function RewindCard({
  rewind: { status, steps },
  playback,
  frameState,
  timeZone,
}: RewindCardProps): ReactNode {
  const t = useTranslator();
  const timeFormat = useTimeFormat(timeZone);
  const step = steps[playback.index];
  if (status === 'loading') {
    return (
      <Card style={styles.card}>
        <Skeleton height={26} width="55%" />
        <AppText variant="caption">{t('map.timeline.loading')}</AppText>
        <Skeleton height={54} />
        <Skeleton height={MIN_TOUCH_SIZE} />
      </Card>
    );
  }
  if (step === undefined) {
    const reason = status === 'offline' ? 'offline' : 'unavailable';
    return (
      <Card style={styles.card}>
        <RetryNotice title={t(`rewind.${reason}.title`)} message={t(`rewind.${reason}.message`)} />
      </Card>
    );
  }

  const time = capitalizeFirst(formatDayAndTime(step.timeMs, timeFormat));
  const age = formatDuration(timeFormat.nowMs - step.timeMs, timeFormat.locale);
  const stateLabel = t(FRAME_STATE_LABELS[frameState]);
  const newestFrame = steps.flatMap(({ frame }) => frame ?? []).at(-1);
  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="headline" testID="rewind-time" maxScale={1.4}>
          {time}
        </AppText>
        <AppText variant="caption" maxScale={1.6}>
          {joinDetails(stateLabel, t('rewind.age', { age }))}
        </AppText>
      </View>
      {status === 'stale' && newestFrame && (
        <BadgeRow caption={t('rewind.stopped')}>
          <StaleBadge time={newestFrame.time} />
        </BadgeRow>
      )}
      <RewindTimeline
        steps={steps}
        playback={playback}
        timeZone={timeFormat.timeZone}
        valueText={`${time}, ${stateLabel}`}
      />
      <PlaybackButtons steps={steps} playback={playback} timeMs={step.timeMs} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small, paddingVertical: 14, boxShadow: SHADOWS.floating },
});
