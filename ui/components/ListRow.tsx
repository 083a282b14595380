import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText, type Tone } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends PropsWithChildren<
  Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label'>
> {
  title: string;
  /** Caps the text size of a title that has no place to wrap, such as an email address. */
  titleMaxScale?: number;
  subtitle?: string;
  icon?: IconName;
  iconTone?: Tone;
  onPress?(): void;
  /** A pressable row shows a chevron by default; null shows nothing. */
  trailingIcon?: IconName | null;
  trailingIconSize?: number;
}

/** A row of a ListGroup. `children` is its value or control, which wraps below when it cannot fit. */
export function ListRow({
  title,
  titleMaxScale,
  subtitle,
  icon,
  iconTone,
  onPress,
  trailingIcon = onPress ? 'chevron-forward' : null,
  trailingIconSize,
  children,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText && <IconTile icon={icon} tone={iconTone} />}
      <View style={styles.content}>
        <View style={[styles.text, isLargeText && styles.largeText]}>
          <AppText variant="label" maxScale={titleMaxScale}>
            {title}
          </AppText>
          {subtitle !== undefined && <AppText variant="caption">{subtitle}</AppText>}
        </View>
        {children}
      </View>
      {trailingIcon && (
        <Icon
          name={trailingIcon}
          size={trailingIconSize}
          color={trailingIcon === 'chevron-forward' ? 'textSecondary' : 'accent'}
        />
      )}
    </>
  );
  if (onPress === undefined) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: 58,
    paddingVertical: SPACING.gap,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.small,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
  // Leaves room for a toggle on a regular phone. Anything wider wraps below.
  largeText: { flexBasis: 250 },
});
