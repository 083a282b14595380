import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useTranslator } from '../../state/settings/preferences';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScrollScreen } from '../components/ScrollScreen';

export function NotFoundScreen(): ReactNode {
  const t = useTranslator();
  return (
    <ScrollScreen header={<ScreenHeader />}>
      <EmptyState
        icon="compass"
        title={t('settings.notFound.title')}
        message={t('settings.notFound.message')}
      >
        <Button label={t('settings.notFound.action')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </ScrollScreen>
  );
}
