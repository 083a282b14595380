import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { usePalette } from '../../theme/theme';

const PIN_OUTLINE = 'M20 46C15 38 5 29 5 18a15 15 0 0 1 30 0c0 11-10 20-15 28Z';

/** A pin whose tip marks the center of its parent. */
export function CenterPin({ color = 'accent' }: { color?: 'accent' | 'danger' }): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Svg width={40} height={92}>
        <Ellipse cx={20} cy={46} rx={6} ry={2.5} fill={palette.scrim} />
        <Path
          d={PIN_OUTLINE}
          fill={palette[color]}
          stroke={palette.surface}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={20} cy={18} r={5.5} fill={palette.surface} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
