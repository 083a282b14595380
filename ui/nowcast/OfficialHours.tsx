import { getReadingFreshness } from '@nordet/core/feeds/readingFreshness';
import { formatTimePhrase } from '@nordet/core/locale/timeFormat';
import { selectUpcomingHours } from '@nordet/core/weather/upcomingPeriods';
import type { ReactNode } from 'react';

import { WEATHER } from '../../state/feeds/resources';
import { useFeed } from '../../state/feeds/useFeed';
import type { SelectablePlace } from '../../state/places/usePlaceSelection';
import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { AppText } from '../components/AppText';
import { BadgeRow } from '../components/BadgeRow';
import { OfficialBadge, StaleBadge } from '../components/Badges';
import { Skeleton } from '../components/Skeleton';
import { HourlyStrip } from '../forecast/HourlyStrip';

const HOUR_COUNT = 8;
const SKELETON_HEIGHT = 160;

/** The next official forecast hours, for a place that has no nowcast. */
export function OfficialHours({ place }: { place: SelectablePlace }): ReactNode {
  const t = useTranslator();
  const timeFormat = useTimeFormat(place.timeZone);
  const feed = useFeed(WEATHER, place.point);
  const hours = selectUpcomingHours(feed.data?.hourly ?? [], timeFormat.nowMs).slice(0, HOUR_COUNT);
  const issuedAt = hours[0]?.issuedAt;
  if (feed.status === 'loading') {
    return <Skeleton height={SKELETON_HEIGHT} />;
  }
  if (issuedAt === undefined) {
    return <AppText>{t('nowcast.officialHours.unavailable')}</AppText>;
  }
  const time = formatTimePhrase(Date.parse(issuedAt), timeFormat);
  const freshness = getReadingFreshness('forecast', issuedAt, feed, timeFormat.nowMs);
  return (
    <>
      <BadgeRow caption={t('nowcast.officialHours.issued', { time })}>
        <OfficialBadge />
        {freshness !== 'current' && <StaleBadge time={issuedAt} />}
      </BadgeRow>
      <HourlyStrip hours={hours} timeZone={place.timeZone} />
    </>
  );
}
