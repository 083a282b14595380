import { formatTimePhrase } from '@nordet/core/locale/timeFormat';
import type { Weather } from '@nordet/core/weather/weather';
import type { ReactNode } from 'react';

import type { FeedResult } from '../../state/feeds/useFeed';
import { useIsOnline } from '../../state/runtime/lifecycle';
import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { Card } from '../components/Card';
import { Notice } from '../components/Notice';
import { RetryButton } from '../components/RetryButton';
import { RetryNotice } from '../components/RetryNotice';

interface WeatherFailureCardProps {
  feed: FeedResult<Weather>;
  timeZone: string;
}

/** Says why the weather is missing, or how old the cached weather is. */
export function WeatherFailureCard({ feed, timeZone }: WeatherFailureCardProps): ReactNode {
  const t = useTranslator();
  const isOnline = useIsOnline();
  const timeFormat = useTimeFormat(timeZone);

  if (feed.status === 'not-covered') {
    return (
      <Card>
        <Notice icon="map-outline" title={t('forecast.notCovered')} />
      </Card>
    );
  }
  if (feed.data !== null && feed.fetchedAt !== null) {
    return (
      <Card>
        <RetryNotice
          icon="cloud-offline-outline"
          title={t(isOnline ? 'forecast.updateFailed' : 'common.offline')}
          message={t('forecast.updated', {
            time: formatTimePhrase(Date.parse(feed.fetchedAt), timeFormat),
          })}
        />
      </Card>
    );
  }
  return (
    <Card>
      <Notice
        icon="cloud-offline-outline"
        tone="stale"
        title={t(isOnline ? 'forecast.failed' : 'common.offline')}
        message={t(isOnline ? 'forecast.failedMessage' : 'forecast.offlineMessage')}
      />
      <RetryButton />
    </Card>
  );
}
