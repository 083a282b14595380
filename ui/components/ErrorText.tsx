import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppText } from './AppText';

/** A form's error, also announced to screen readers. Renders nothing without a `message`. */
export function ErrorText({ message }: { message?: string | null }): ReactNode {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
  if (!message) {
    return null;
  }
  return (
    <AppText role="alert" variant="caption" color="danger" weight="semibold" style={styles.text}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { marginHorizontal: 6 } });
