import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../state/settings/preferences';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Card } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { Touchable } from '../components/Touchable';
import { BaseMap } from '../map/BaseMap';
import { CenterPin } from './CenterPin';
import { useInitialPinCamera } from './useInitialPinCamera';

export function DropPinCard(): ReactNode {
  const t = useTranslator();
  const params = useLocalSearchParams();
  const camera = useInitialPinCamera();
  return (
    <Touchable
      aria-label={t('search.dropPin')}
      onPress={() => router.navigate({ pathname: '/pin', params })}
    >
      <Card style={styles.card}>
        <View aria-hidden style={styles.map}>
          <BaseMap camera={camera} isInteractive={false} accessibilityLabel={t('search.dropPin')} />
          <CenterPin />
        </View>
        <View style={styles.row}>
          <ListRow
            title={t('search.dropPin')}
            subtitle={t('search.dropPinHint')}
            trailingIcon="chevron-forward"
          />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.tiny, gap: 0 },
  map: { height: 128, overflow: 'hidden', borderRadius: RADIUS.card - SPACING.tiny },
  row: { paddingHorizontal: SPACING.gap },
});
