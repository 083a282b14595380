import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { NAVY_GRADIENT, NAVY_SHEEN } from '../../theme/palettes';
import { AppearanceContext, createStylesHook } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';

/** A feature panel. Its content uses the dark palette in both appearances. */
export function NavyPanel({ style, children, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <LinearGradient
      colors={NAVY_GRADIENT}
      start={[0.3, 0]}
      end={[0.7, 1]}
      style={[styles.panel, style]}
      {...viewProps}
    >
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.sheen]}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Polygon points="12,0 100,0 100,72" fill={NAVY_SHEEN} />
        </Svg>
      </View>
      <AppearanceContext value="dark">{children}</AppearanceContext>
    </LinearGradient>
  );
}

const useStyles = createStylesHook((palette) => ({
  panel: {
    overflow: 'hidden',
    padding: SPACING.gutter,
    borderRadius: RADIUS.card,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: palette.hairline,
  },
  sheen: { pointerEvents: 'none' },
}));
