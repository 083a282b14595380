import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '../../state/settings/preferences';
import { AppText } from './AppText';

export function Disclaimer(): ReactNode {
  const t = useTranslator();
  return (
    <AppText variant="caption" style={styles.text}>
      {t('common.disclaimer')}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { textAlign: 'center' } });
