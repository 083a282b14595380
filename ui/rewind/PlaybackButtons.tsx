import type { RewindStep } from '@nordet/core/rewind/rewindSteps';
import { HOUR_MS } from '@nordet/core/time/durations';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { RewindPlayback } from '../../state/rewind/useRewindPlayback';
import { useTranslator } from '../../state/settings/preferences';
import { createStylesHook } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Touchable } from '../components/Touchable';

interface PlaybackButtonsProps {
  steps: RewindStep[];
  playback: RewindPlayback;
  /** The time of the selected step. */
  timeMs: number;
}

type SeekButtonProps = PropsWithChildren<{ label: string; isDisabled: boolean; onPress(): void }>;

function SeekButton({ label, isDisabled, onPress, children }: SeekButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={useStyles().button}
    >
      {children}
    </Touchable>
  );
}

export function PlaybackButtons({ steps, playback, timeMs }: PlaybackButtonsProps): ReactNode {
  const t = useTranslator();
  const { index, isPlaying, togglePlayback, selectTime } = playback;
  const previousTimeMs = steps[index - 1]?.timeMs ?? timeMs;
  const nextTimeMs = steps[index + 1]?.timeMs ?? timeMs;
  const isFirst = index === 0;
  const isLast = index === steps.length - 1;
  return (
    <View style={useStyles().row}>
      <SeekButton
        label={t('rewind.hourEarlier.label')}
        isDisabled={isFirst}
        onPress={() => selectTime(timeMs - HOUR_MS)}
      >
        <AppText variant="label" maxScale={1.2}>
          {t('rewind.hourEarlier.text')}
        </AppText>
      </SeekButton>
      <SeekButton
        label={t('rewind.previousFrame')}
        isDisabled={isFirst}
        onPress={() => selectTime(previousTimeMs)}
      >
        <Icon name="chevron-back" />
      </SeekButton>
      <IconButton
        variant="primary"
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'map.timeline.pause' : 'map.timeline.play')}
        onPress={togglePlayback}
      />
      <SeekButton
        label={t('rewind.nextFrame')}
        isDisabled={isLast}
        onPress={() => selectTime(nextTimeMs)}
      >
        <Icon name="chevron-forward" />
      </SeekButton>
      <SeekButton
        label={t('rewind.hourLater.label')}
        isDisabled={isLast}
        onPress={() => selectTime(timeMs + HOUR_MS)}
      >
        <AppText variant="label" maxScale={1.2}>
          {t('rewind.hourLater.text')}
        </AppText>
      </SeekButton>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row', gap: SPACING.small, marginTop: SPACING.tiny },
  button: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.surfaceInset,
  },
}));
