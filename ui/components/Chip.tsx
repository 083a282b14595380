import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale, useToneColors, type Tone } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const MAX_ICON_SCALE = 1.6;

interface ChipProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  size?: 'regular' | 'small';
  /** Caps the system text size, for a chip that covers other content. */
  maxScale?: number;
}

export function Chip({
  label,
  icon,
  tone = 'neutral',
  size = 'regular',
  maxScale,
}: ChipProps): ReactNode {
  const { fill, content } = useToneColors(tone);
  const isSmall = size === 'small';
  const iconSize = (isSmall ? 12 : 14) * Math.min(useFontScale(), maxScale ?? MAX_ICON_SCALE);
  return (
    <View style={[styles.chip, styles[size], { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={iconSize} style={{ color: content }} />}
      <AppText
        variant={isSmall ? 'badge' : 'caption'}
        weight={isSmall ? 'bold' : 'semibold'}
        maxScale={maxScale}
        style={[styles.label, { color: content }]}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: RADIUS.banner,
  },
  regular: { gap: 6, paddingHorizontal: 11, paddingVertical: 6 },
  small: { gap: 4, paddingHorizontal: 9, paddingVertical: 3 },
  label: { flexShrink: 1 },
});
