import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../state/settings/preferences';
import { SPACING } from '../../theme/tokens';
import { Card, CardHeading } from '../components/Card';
import { Skeleton } from '../components/Skeleton';

const TITLE_WIDTHS = ['70%', '55%', '62%'] as const;

export function HistorySkeleton(): ReactNode {
  const t = useTranslator();
  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={styles.cards}>
      <Card>
        <CardHeading title={t('history.overview')} />
        <Skeleton height={56} />
      </Card>
      {TITLE_WIDTHS.map((width) => (
        <Card key={width} style={styles.row}>
          <Skeleton height={36} width={36} />
          <View style={styles.text}>
            <Skeleton height={16} width={width} />
            <Skeleton height={12} width="85%" />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.large },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 6 },
});
