import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

type EmptyStateProps = PropsWithChildren<{ icon: IconName; title: string; message: string }>;

/** The card of a screen that has no content. `children` are its next actions. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Card>
      <View style={styles.content}>
        <IconTile icon={icon} size={72} />
        <AppText variant="headline" role="heading" style={styles.title}>
          {title}
        </AppText>
        <AppText style={styles.message}>{message}</AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    gap: 6,
    paddingTop: SPACING.gutter,
    paddingBottom: SPACING.small,
  },
  title: { marginTop: 10, textAlign: 'center' },
  message: { textAlign: 'center' },
});
