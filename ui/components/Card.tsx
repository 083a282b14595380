import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '../../theme/theme';
import { RADIUS, SHADOWS, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

/** A card's uppercase label. `children` are its badges. */
export function CardHeading({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <AppText variant="cardLabel" role="heading" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.badges}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    backgroundColor: palette.surface,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
    boxShadow: SHADOWS.card,
    padding: SPACING.gutter,
    gap: SPACING.gap,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  title: { flexShrink: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6 },
}));
