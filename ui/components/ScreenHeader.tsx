import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../state/settings/preferences';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { navigateBack } from '../navigation/navigateBack';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The back button and title of a screen pushed onto the stack. */
export function ScreenHeader({ title }: { title?: string }): ReactNode {
  const t = useTranslator();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={navigateBack} />
      {title !== undefined && (
        <AppText variant="label" role="heading" maxScale={1.5} style={styles.title}>
          {title}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.tiny,
  },
  title: {
    flex: 1,
    marginRight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.small,
    textAlign: 'center',
  },
});
