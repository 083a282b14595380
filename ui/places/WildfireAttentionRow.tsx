import { isReadingStale } from '@nordet/core/feeds/staleness';
import { formatNumber } from '@nordet/core/locale/numberFormat';
import { formatRecentTime } from '@nordet/core/locale/timeFormat';
import type { AttentionItemOf } from '@nordet/core/places/attention';
import { getPlaceName } from '@nordet/core/places/placeCommunity';
import type { ReactNode } from 'react';

import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { ListRow } from '../components/ListRow';
import { joinDetails } from './joinDetails';

export function WildfireAttentionRow({ item }: { item: AttentionItemOf<'wildfire'> }): ReactNode {
  const { summary, wildfire } = item;
  const { updatedAt } = wildfire.item;
  const t = useTranslator();
  const timeFormat = useTimeFormat(summary.community.timeZone);
  const isStale =
    summary.checks.wildfires === 'unavailable' ||
    isReadingStale('wildfire', updatedAt, timeFormat.nowMs);
  return (
    <ListRow
      icon="flame"
      title={t('places.attention.wildfire', {
        distance: formatNumber(wildfire.distanceKm, timeFormat.locale),
      })}
      subtitle={joinDetails(
        getPlaceName(summary.place, timeFormat.locale),
        t('places.attention.outOfControl'),
        formatRecentTime(Date.parse(updatedAt), timeFormat),
        isStale && t('common.stale'),
      )}
    />
  );
}
