import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';

import { createStylesHook, useAppearance } from '../../theme/theme';
import { RADIUS, SHADOWS } from '../../theme/tokens';

function useIsGlassEnabled(): boolean {
  const [isTransparencyReduced, setIsTransparencyReduced] = useState(false);
  useEffect(() => {
    if (!isLiquidGlassAvailable()) {
      return undefined;
    }
    void AccessibilityInfo.isReduceTransparencyEnabled().then(setIsTransparencyReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceTransparencyChanged',
      setIsTransparencyReduced,
    );
    return () => subscription.remove();
  }, []);
  return isLiquidGlassAvailable() && !isTransparencyReduced;
}

/** The pill behind a floating control: glass where the system offers it, and opaque elsewhere. */
export function FloatingSurface({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  const appearance = useAppearance();
  if (useIsGlassEnabled()) {
    return <GlassView colorScheme={appearance} style={[styles.glass, style]} {...viewProps} />;
  }
  return <View style={[styles.opaque, style]} {...viewProps} />;
}

const useStyles = createStylesHook((palette) => ({
  glass: { borderRadius: RADIUS.pill },
  opaque: {
    borderRadius: RADIUS.pill,
    backgroundColor: palette.surface,
    boxShadow: `inset 0 0 0 1px ${palette.hairline}, ${SHADOWS.floating}`,
  },
}));
