import { feedNameSchema } from '@nordet/core/feeds/feedName';
import type { ReactNode } from 'react';

import { useFeedRefresh } from '../../state/feeds/useFeedRefresh';
import { useSourceHealth } from '../../state/health/useSourceHealth';
import { useTranslator } from '../../state/settings/preferences';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { ListGroup } from '../components/ListGroup';
import { Notice } from '../components/Notice';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScrollScreen } from '../components/ScrollScreen';
import { CreditGroup } from './CreditGroup';
import { SourceRow } from './SourceRow';

export function SourcesScreen(): ReactNode {
  const t = useTranslator();
  const { status, sources } = useSourceHealth();
  const { isRefreshing, refreshFeeds } = useFeedRefresh();
  return (
    <ScrollScreen isRefreshable header={<ScreenHeader title={t('settings.sources.title')} />}>
      {status === 'offline' || status === 'unreachable' ? (
        <Card>
          <Notice
            icon="cloud-offline"
            tone="stale"
            title={t(`settings.sources.summary.${status}`)}
            message={t('settings.sources.unknown')}
          />
          <Button
            variant="secondary"
            label={t('common.retry')}
            isBusy={isRefreshing}
            onPress={refreshFeeds}
          />
        </Card>
      ) : (
        <ListGroup title={t('settings.sources.status')}>
          {feedNameSchema.options.map((feedName) => (
            <SourceRow
              key={feedName}
              feedName={feedName}
              source={sources.find((source) => source.feedName === feedName)}
            />
          ))}
        </ListGroup>
      )}
      <CreditGroup group="data" />
      <CreditGroup group="map" />
      <CreditGroup group="design" />
    </ScrollScreen>
  );
}
