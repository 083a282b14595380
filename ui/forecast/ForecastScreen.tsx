import type { ReactNode } from 'react';

import { useTranslator } from '../../state/settings/preferences';
import { AppText } from '../components/AppText';
import { ScrollScreen } from '../components/ScrollScreen';

export function ForecastScreen(): ReactNode {
  const t = useTranslator();
  return (
    <ScrollScreen hasTabBar>
      <AppText variant="title" role="heading">
        {t('common.tabs.forecast')}
      </AppText>
    </ScrollScreen>
  );
}
