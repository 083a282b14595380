import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';

export function Introduction({
  heading,
  message,
}: {
  heading: string;
  message: string;
}): ReactNode {
  return (
    <View style={styles.introduction}>
      <AppText variant="title" role="heading">
        {heading}
      </AppText>
      <AppText>{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.tiny, marginBottom: SPACING.tiny },
});
