import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '../../state/settings/preferences';
import { MAP_PALETTES } from '../../theme/mapPalettes';
import { useAppearance } from '../../theme/theme';
import { AppText } from '../components/AppText';

export function MapAttribution(): ReactNode {
  const t = useTranslator();
  const { mutedLabel, labelHalo } = MAP_PALETTES[useAppearance()];
  return (
    <AppText style={[styles.text, { color: mutedLabel, backgroundColor: labelHalo }]}>
      {t('map.attribution')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 10, lineHeight: 14, paddingHorizontal: 5, borderRadius: 7, overflow: 'hidden' },
});
