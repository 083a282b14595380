import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '../../state/settings/preferences';
import { FloatingSurface } from '../components/FloatingSurface';
import { IconButton } from '../components/IconButton';
import { useIsCompactLayout } from './useIsCompactLayout';

interface MapButtonGroupProps {
  hasRewind: boolean;
  /** In the national view, a column of buttons would cover the Atlantic provinces. */
  isNationalView: boolean;
  onRecenter(): void;
}

/** The buttons at the map's lower corner. The compact layout recenters from its toolbar instead. */
export function MapButtonGroup({
  hasRewind,
  isNationalView,
  onRecenter,
}: MapButtonGroupProps): ReactNode {
  const t = useTranslator();
  const isCompact = useIsCompactLayout();
  return (
    <FloatingSurface style={(isCompact || isNationalView) && styles.row}>
      {hasRewind && (
        <IconButton
          variant="plain"
          icon="play-back-outline"
          label={t('rewind.entry')}
          onPress={() => router.push('/rewind')}
        />
      )}
      <IconButton
        variant="plain"
        icon="compass-outline"
        label={t('compass.title')}
        onPress={() => router.push('/compass')}
      />
      {!isCompact && (
        <IconButton
          variant="plain"
          icon="locate-outline"
          label={t('today.recenter')}
          onPress={onRecenter}
        />
      )}
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
