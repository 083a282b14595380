import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { ColorName } from '../../theme/palettes';
import { createStylesHook, usePalette } from '../../theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PrimaryFill } from './PrimaryFill';
import { Touchable } from './Touchable';

const BUTTON_HEIGHT = 52;

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'accent',
  destructive: 'danger',
  plain: 'accent',
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const color = CONTENT_COLORS[variant];
  const Fill = variant === 'primary' ? PrimaryFill : View;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
    >
      <Fill style={[styles.fill, variant !== 'primary' && styles[variant]]}>
        {isBusy && <ActivityIndicator color={palette[color]} />}
        {icon && !isBusy && <Icon name={icon} color={color} />}
        <AppText variant="label" weight="bold" color={color} style={styles.label}>
          {label}
        </AppText>
      </Fill>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  fill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
    borderRadius: BUTTON_HEIGHT / 2,
  },
  secondary: { backgroundColor: palette.accentSurface },
  destructive: { backgroundColor: palette.dangerSurface },
  plain: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1, textAlign: 'center' },
}));
