import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AQHI_COLORS } from '../../theme/forecastColors';
import { createStylesHook } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';

/** The official 11-step scale, with the step of `value` outlined. */
export function AqhiScale({ value, isDimmed }: { value: number; isDimmed: boolean }): ReactNode {
  const styles = useStyles();
  const selectedIndex = Math.min(value, AQHI_COLORS.length) - 1;
  return (
    <View aria-hidden style={[styles.scale, isDimmed && styles.dimmed]}>
      {AQHI_COLORS.map((backgroundColor, index) => (
        <View
          key={backgroundColor}
          style={[styles.step, index === selectedIndex && styles.selectedStep, { backgroundColor }]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  scale: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  dimmed: { opacity: 0.45 },
  step: { flex: 1, height: 8, borderRadius: RADIUS.pill },
  selectedStep: { height: 17, borderWidth: 2, borderColor: palette.textPrimary },
}));
