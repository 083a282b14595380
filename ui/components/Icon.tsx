import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import type { ColorName } from '../../theme/palettes';
import { usePalette } from '../../theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** A decorative glyph. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'textPrimary', style }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} style={style} />;
}
