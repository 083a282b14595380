import { summarizeAqhi } from '@nordet/core/aqhi/aqhiSummary';
import type { ReactNode } from 'react';

import { AQHI } from '../../state/feeds/resources';
import { useFeed } from '../../state/feeds/useFeed';
import type { SelectablePlace } from '../../state/places/usePlaceSelection';
import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { Card, CardHeading } from '../components/Card';
import { Notice } from '../components/Notice';
import { RetryNotice } from '../components/RetryNotice';
import { AqhiReadingCard } from './AqhiReadingCard';
import { AqhiSkeleton } from './ForecastSkeletons';

export function AqhiCard({ place }: { place: SelectablePlace }): ReactNode {
  const t = useTranslator();
  const timeFormat = useTimeFormat(place.timeZone);
  const feed = useFeed(AQHI, place.point);
  const summary = feed.data && summarizeAqhi(feed.data, feed, timeFormat.nowMs);

  if (feed.data && summary) {
    return (
      <AqhiReadingCard reading={feed.data} summary={summary} feed={feed} timeFormat={timeFormat} />
    );
  }
  if (feed.status === 'loading' || feed.isRevalidating) {
    return <AqhiSkeleton />;
  }
  return (
    <Card>
      <CardHeading title={t('forecast.aqhi.title')} />
      {feed.status === 'not-covered' ? (
        <Notice icon="leaf-outline" title={t('forecast.aqhi.notReported')} />
      ) : (
        <RetryNotice icon="cloud-offline-outline" title={t('forecast.aqhi.failed')} />
      )}
    </Card>
  );
}
