import { selectionAsync } from 'expo-haptics';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTranslator } from '../../state/settings/preferences';
import { PALETTES } from '../../theme/palettes';
import { createStylesHook } from '../../theme/theme';
import { MIN_TOUCH_SIZE, SHADOWS } from '../../theme/tokens';

export const TRACK_HEIGHT = 5;
const THUMB_SIZE = 22;
const TRACK_BOTTOM = (THUMB_SIZE - TRACK_HEIGHT) / 2;
const THUMB_TRAVEL_MS = 140;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubberProps extends PropsWithChildren {
  /** The position of each frame, from 0 to 1. */
  positions: number[];
  index: number;
  /** The current frame, for screen readers. */
  valueText: string;
  isEstimate: boolean;
  onSelect(index: number): void;
}

function findNearestIndex(positions: number[], position: number): number {
  'worklet';
  const distances = positions.map((candidate) => Math.abs(candidate - position));
  return distances.indexOf(Math.min(...distances));
}

/** A slider over radar frames. `children` draw its track. */
export function Scrubber({
  positions,
  index,
  valueText,
  isEstimate,
  onSelect,
  children,
}: ScrubberProps): ReactNode {
  const t = useTranslator();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const dragX = useSharedValue<number | null>(null);
  const draggedIndex = useSharedValue<number | null>(null);
  const frameX = (positions[index] ?? 0) * width;
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: dragX.get() ?? withTiming(frameX, { duration: THUMB_TRAVEL_MS }) }],
  }));

  function selectIndex(newIndex: number): void {
    void selectionAsync();
    onSelect(newIndex);
  }

  function handleDrag({ x }: { x: number }): void {
    'worklet';
    dragX.set(clamp(x, 0, width));
    const nearestIndex = findNearestIndex(positions, x / width);
    if (nearestIndex !== draggedIndex.get()) {
      draggedIndex.set(nearestIndex);
      scheduleOnRN(selectIndex, nearestIndex);
    }
  }

  const dragGesture = Gesture.Pan()
    .minDistance(0)
    .hitSlop({ horizontal: THUMB_SIZE / 2 })
    .onBegin(handleDrag)
    .onUpdate(handleDrag)
    .onFinalize(() => {
      dragX.set(null);
      draggedIndex.set(null);
    });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const newIndex = nativeEvent.actionName === 'increment' ? index + 1 : index - 1;
    selectIndex(clamp(newIndex, 0, positions.length - 1));
  }

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('map.timeline.label')}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.scrubber}
      >
        <View style={styles.track}>{children}</View>
        {width > 0 && (
          <Animated.View
            style={[styles.thumb, isEstimate && styles.estimateThumb, thumbPosition]}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((palette) => ({
  scrubber: { height: MIN_TOUCH_SIZE, paddingBottom: TRACK_BOTTOM },
  track: { flex: 1, flexDirection: 'row', gap: 3, pointerEvents: 'none' },
  thumb: {
    position: 'absolute',
    left: -THUMB_SIZE / 2,
    bottom: 0,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 3.5,
    borderColor: palette.accent,
    backgroundColor: PALETTES.light.surface,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
  estimateThumb: { borderColor: palette.estimate },
}));
