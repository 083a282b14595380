import { isReadingStale } from '@nordet/core/feeds/staleness';
import { formatRecentTime } from '@nordet/core/locale/timeFormat';
import type { AttentionItemOf } from '@nordet/core/places/attention';
import { getPlaceName } from '@nordet/core/places/placeCommunity';
import { useState, type ReactNode } from 'react';

import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { joinDetails } from '../components/joinDetails';
import { ListRow } from '../components/ListRow';
import { formatPosition } from '../hazards/hazardText';
import { WildfireSheet } from '../hazards/WildfireSheet';

export function WildfireAttentionRow({ item }: { item: AttentionItemOf<'wildfire'> }): ReactNode {
  const { summary, wildfire } = item;
  const { stage, updatedAt } = wildfire.item;
  const t = useTranslator();
  const timeFormat = useTimeFormat(summary.community.timeZone);
  const { locale, nowMs } = timeFormat;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isStale =
    summary.checks.wildfires === 'unavailable' || isReadingStale('wildfire', updatedAt, nowMs);
  return (
    <>
      <ListRow
        icon="flame"
        title={t('places.attention.wildfire', { position: formatPosition(wildfire, locale) })}
        subtitle={joinDetails(
          getPlaceName(summary.place, locale),
          t(`hazards.wildfire.stages.${stage}`),
          t('common.official'),
          formatRecentTime(Date.parse(updatedAt), timeFormat),
          isStale && t('common.stale'),
        )}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <WildfireSheet
          wildfire={wildfire.item}
          point={summary.place}
          timeZone={summary.community.timeZone}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
