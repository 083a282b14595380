import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { FloatingSurface } from './FloatingSurface';
import { Icon, type IconName } from './Icon';
import { PrimaryFill } from './PrimaryFill';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  variant?: 'floating' | 'primary' | 'plain';
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'floating',
}: IconButtonProps): ReactNode {
  const button = (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.circle}>
      {variant === 'primary' ? (
        <PrimaryFill style={styles.circle}>
          <Icon name={icon} size={22} color="onAccent" />
        </PrimaryFill>
      ) : (
        <Icon name={icon} size={22} />
      )}
    </Touchable>
  );
  return variant === 'floating' ? (
    <FloatingSurface style={styles.circle}>{button}</FloatingSurface>
  ) : (
    button
  );
}

const styles = StyleSheet.create({
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
