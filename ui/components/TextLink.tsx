import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress(): void;
  role?: 'link' | 'button';
  isDisabled?: boolean;
}

/** A small action in a screen's footer. */
export function TextLink({ label, onPress, role = 'link', isDisabled }: TextLinkProps): ReactNode {
  return (
    <Touchable role={role} disabled={isDisabled} onPress={() => onPress()} style={styles.link}>
      <AppText variant="caption" color="accent" weight="semibold">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
});
