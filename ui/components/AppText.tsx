import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '../../theme/palettes';
import { useFontScale, usePalette } from '../../theme/theme';
import { FONT_FAMILIES, TYPE_STYLES, type FontWeight, type TextVariant } from '../../theme/tokens';

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: 'textBody',
  caption: 'textSecondary',
  cardLabel: 'textSecondary',
};

export interface TextStyleOptions {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  /** Caps the system text size, for text in a control of fixed size. */
  maxScale?: number;
}

/** Returns a variant's style at the system text size. Use it with `allowFontScaling={false}`. */
export function useTextStyle({
  variant = 'body',
  color,
  weight,
  maxScale,
}: TextStyleOptions): TextStyle {
  const typeStyle = TYPE_STYLES[variant];
  const scale = Math.min(useFontScale(), maxScale ?? typeStyle.maxScale);
  const palette = usePalette();
  return {
    color: palette[color ?? DEFAULT_COLORS[variant] ?? 'textPrimary'],
    fontFamily: FONT_FAMILIES[weight ?? typeStyle.weight],
    fontSize: typeStyle.fontSize * scale,
    lineHeight: typeStyle.lineHeight * scale,
    letterSpacing: typeStyle.letterSpacing,
    textTransform: typeStyle.textTransform,
    fontVariant: ['tabular-nums'],
  };
}

/** As `useTextStyle`, without the line height, which moves a TextInput's text off center on iOS. */
export function useInputTextStyle(options: TextStyleOptions): TextStyle {
  return { ...useTextStyle(options), lineHeight: undefined };
}

export function AppText({
  variant,
  color,
  weight,
  maxScale,
  style,
  ...textProps
}: TextProps & TextStyleOptions): ReactNode {
  const textStyle = useTextStyle({ variant, color, weight, maxScale });
  return <Text allowFontScaling={false} style={[textStyle, style]} {...textProps} />;
}
