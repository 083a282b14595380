import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '../../state/settings/preferences';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Chip } from '../components/Chip';
import { Touchable } from '../components/Touchable';

export function RewindButton(): ReactNode {
  const t = useTranslator();
  return (
    <Touchable onPress={() => router.push('/rewind')} style={styles.button}>
      <Chip icon="play-back" label={t('rewind.entry')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    marginLeft: 'auto',
    justifyContent: 'center',
  },
});
