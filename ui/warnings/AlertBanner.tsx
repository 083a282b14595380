import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText, useToneColors, type Tone } from '../../theme/theme';
import { RADIUS, SHADOWS, SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';

const OUTLINE_INSET = 4;
// "Avertissement" must fit on one line of a 320-point screen.
const MAX_TEXT_SCALE = 1.7;

interface AlertBannerProps extends PropsWithChildren {
  tone: Tone;
  icon: IconName;
  title: string;
  caption: string;
  /** A link leaves the app. */
  role?: 'button' | 'link';
  hasDashedOutline?: boolean;
  onPress(): void;
}

/** A pressable banner in an alert color. `children` replace its trailing icon. */
export function AlertBanner({
  tone,
  icon,
  title,
  caption,
  role = 'button',
  hasDashedOutline,
  onPress,
  children,
}: AlertBannerProps): ReactNode {
  const { fill, content } = useToneColors(tone);
  const isLargeText = useIsLargeText();
  const contentStyle = { color: content };
  return (
    <Touchable
      role={role}
      onPress={() => onPress()}
      style={[styles.banner, { backgroundColor: fill }]}
    >
      {hasDashedOutline && <View style={[styles.outline, { borderColor: content }]} />}
      {!isLargeText && <Icon name={icon} size={22} style={contentStyle} />}
      <View style={styles.text}>
        <AppText variant="label" weight="bold" maxScale={MAX_TEXT_SCALE} style={contentStyle}>
          {title}
        </AppText>
        <AppText variant="caption" maxScale={MAX_TEXT_SCALE} style={contentStyle}>
          {caption}
        </AppText>
      </View>
      {children || (
        <Icon name={role === 'link' ? 'open-outline' : 'chevron-forward'} style={contentStyle} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    minHeight: 60,
    paddingLeft: 14,
    paddingRight: SPACING.gap,
    paddingVertical: 11,
    borderRadius: RADIUS.banner,
    borderCurve: 'continuous',
    boxShadow: SHADOWS.card,
  },
  outline: {
    position: 'absolute',
    inset: OUTLINE_INSET,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADIUS.banner - OUTLINE_INSET,
    opacity: 0.75,
  },
  text: { flex: 1, gap: 1 },
});
