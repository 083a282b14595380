import type { ReactNode } from 'react';

import { useTranslator } from '../../state/settings/preferences';
import { Card, CardHeading } from '../components/Card';
import { Skeleton } from '../components/Skeleton';
import { ListSkeleton } from '../pro/ListSkeleton';

export function HistorySkeleton(): ReactNode {
  const t = useTranslator();
  return (
    <>
      <Card>
        <CardHeading title={t('history.overview')} />
        <Skeleton height={56} />
      </Card>
      <ListSkeleton />
    </>
  );
}
