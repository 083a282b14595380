import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

/** A form's error, also announced to screen readers. Renders nothing without a `message`. */
export function ErrorText({ message }: { message?: string | null }): ReactNode {
  useAnnouncement(message);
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
