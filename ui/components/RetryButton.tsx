import type { ReactNode } from 'react';

import { useFeedRefresh } from '../../state/feeds/useFeedRefresh';
import { useTranslator } from '../../state/settings/preferences';
import { Button } from './Button';

/** Fetches the feeds again. */
export function RetryButton(): ReactNode {
  const t = useTranslator();
  const { isRefreshing, refreshFeeds } = useFeedRefresh();
  return <Button label={t('common.retry')} isBusy={isRefreshing} onPress={refreshFeeds} />;
}
