import type { ReactNode } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  style?: StyleProp<ViewStyle>;
}

/** A block that stands where content will appear once it has loaded. */
export function Skeleton({ height, width, style }: SkeletonProps): ReactNode {
  return <View aria-hidden style={[useStyles().block, { height, width }, style]} />;
}

const useStyles = createStylesHook((palette) => ({
  block: { backgroundColor: palette.surfaceInset, borderRadius: RADIUS.tile },
}));
