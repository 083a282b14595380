import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TRACK_PADDING = 4;

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();

  function handleSelect(newValue: Value): void {
    void selectionAsync();
    onChange(newValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => handleSelect(option.value)}
            style={styles.target}
          >
            <View
              collapsable={false}
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <AppText
                variant="caption"
                weight="bold"
                maxScale={1.4}
                color={isSelected ? 'onAccent' : 'textPrimary'}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: {
    flexDirection: 'row',
    marginVertical: -TRACK_PADDING,
    paddingHorizontal: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.surfaceInset,
  },
  target: { minHeight: MIN_TOUCH_SIZE, paddingVertical: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gap,
    borderRadius: RADIUS.pill,
  },
  selectedSegment: { backgroundColor: palette.accent },
}));
