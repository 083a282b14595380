import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../state/settings/preferences';
import { SPACING } from '../../theme/tokens';
import { Card, CardHeading } from '../components/Card';
import { Skeleton } from '../components/Skeleton';

function SkeletonCard({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const t = useTranslator();
  return (
    <Card accessible aria-busy aria-label={`${title}, ${t('common.loading')}`}>
      <CardHeading title={title} />
      {children}
    </Card>
  );
}

function SkeletonColumns({ count, height }: { count: number; height: number }): ReactNode {
  return (
    <View style={styles.row}>
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} height={height} style={styles.column} />
      ))}
    </View>
  );
}

export function CurrentConditionsSkeleton(): ReactNode {
  const t = useTranslator();
  return (
    <SkeletonCard title={t('forecast.current.title')}>
      <View style={styles.row}>
        <Skeleton height={72} width={150} />
        <Skeleton height={72} width={84} />
      </View>
      <Skeleton height={44} width="75%" />
      <SkeletonColumns count={3} height={56} />
    </SkeletonCard>
  );
}

export function AqhiSkeleton(): ReactNode {
  const t = useTranslator();
  return (
    <SkeletonCard title={t('forecast.aqhi.title')}>
      <Skeleton height={34} width="55%" />
      <SkeletonColumns count={11} height={8} />
      <Skeleton height={64} />
    </SkeletonCard>
  );
}

export function PeriodsSkeleton(): ReactNode {
  const t = useTranslator();
  return (
    <>
      <SkeletonCard title={t('forecast.hourly.title')}>
        <SkeletonColumns count={6} height={150} />
      </SkeletonCard>
      <SkeletonCard title={t('forecast.daily.title')}>
        {Array.from({ length: 7 }, (_, index) => (
          <Skeleton key={index} height={38} />
        ))}
      </SkeletonCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.small },
  column: { flex: 1 },
});
