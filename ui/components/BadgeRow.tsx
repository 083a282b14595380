import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';

/** A reading's badges (`children`), followed by the `caption` that gives its time. */
export function BadgeRow({ caption, children }: PropsWithChildren<{ caption: string }>): ReactNode {
  return (
    <View style={styles.row}>
      {children}
      <AppText variant="caption" style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
    rowGap: SPACING.tiny,
  },
  caption: { flexShrink: 1 },
});
