import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { PALETTES } from '../../theme/palettes';
import { createStylesHook } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/tokens';
import { Touchable } from './Touchable';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;
const TRANSITION_MS = 160;

interface ToggleProps {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

export function Toggle({ label, isOn, onChange, isDisabled }: ToggleProps): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TRANSITION_MS }) }],
  }));

  function handlePress(): void {
    void selectionAsync();
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  target: { height: MIN_TOUCH_SIZE, marginVertical: -6, justifyContent: 'center' },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.track,
  },
  activeTrack: { backgroundColor: palette.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: PALETTES.light.surface,
  },
}));
