import type { TextStyle } from 'react-native';

export const SPACING = { tiny: 4, small: 8, gap: 12, gutter: 16, large: 24 };
export const RADIUS = { tile: 12, banner: 20, card: 24, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 62;

export const SHADOWS = {
  card: '0 14px 28px -16px rgba(13, 36, 70, 0.22)',
  floating: '0 4px 14px rgba(8, 21, 45, 0.16)',
};

export const FONT_FAMILIES = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  extrabold: 'Figtree_800ExtraBold',
};
export type FontWeight = keyof typeof FONT_FAMILIES;

export interface TypeStyle extends Pick<TextStyle, 'letterSpacing' | 'textTransform'> {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  /** Large styles grow less than body text, as they do in both platforms' own type scales. */
  maxScale: number;
}

export type TextVariant =
  | 'reading'
  | 'smallReading'
  | 'title'
  | 'headline'
  | 'label'
  | 'body'
  | 'caption'
  | 'badge'
  | 'cardLabel';

export const TYPE_STYLES: Record<TextVariant, TypeStyle> = {
  reading: { fontSize: 68, lineHeight: 76, weight: 'extrabold', maxScale: 1.2, letterSpacing: -2 },
  smallReading: {
    fontSize: 36,
    lineHeight: 42,
    weight: 'extrabold',
    maxScale: 1.4,
    letterSpacing: -1,
  },
  title: { fontSize: 28, lineHeight: 34, weight: 'bold', maxScale: 1.4, letterSpacing: -0.4 },
  headline: { fontSize: 21, lineHeight: 26, weight: 'bold', maxScale: 1.6, letterSpacing: -0.2 },
  label: { fontSize: 16, lineHeight: 21, weight: 'semibold', maxScale: 2 },
  body: { fontSize: 15, lineHeight: 21, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 17, weight: 'regular', maxScale: 2 },
  badge: { fontSize: 12, lineHeight: 16, weight: 'bold', maxScale: 2 },
  cardLabel: {
    fontSize: 12,
    lineHeight: 16,
    weight: 'bold',
    maxScale: 2,
    letterSpacing: 1.44,
    textTransform: 'uppercase',
  },
};
