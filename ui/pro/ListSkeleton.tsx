import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../state/settings/preferences';
import { SPACING } from '../../theme/tokens';
import { ListGroup } from '../components/ListGroup';
import { Skeleton } from '../components/Skeleton';

const TITLE_WIDTHS = ['70%', '55%', '62%'] as const;

/** A ListGroup whose rows, each with an icon and a subtitle, are loading. */
export function ListSkeleton(): ReactNode {
  const t = useTranslator();
  return (
    <View accessible aria-busy aria-label={t('common.loading')}>
      <ListGroup>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <Skeleton height={36} width={36} />
            <View style={styles.text}>
              <Skeleton height={16} width={width} />
              <Skeleton height={12} width="85%" />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.gap,
  },
  text: { flex: 1, gap: 6 },
});
