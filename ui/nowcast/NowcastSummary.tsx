import { formatTimePhrase } from '@nordet/core/locale/timeFormat';
import { formatOutlook } from '@nordet/core/nowcast/nowcastSentence';
import type { NowcastView } from '@nordet/core/nowcast/nowcastView';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SelectablePlace } from '../../state/places/usePlaceSelection';
import { useLocale, useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { AppText } from '../components/AppText';
import { BadgeRow } from '../components/BadgeRow';
import { EstimateBadge, StaleBadge } from '../components/Badges';
import { Notice } from '../components/Notice';
import { RetryNotice } from '../components/RetryNotice';
import { Skeleton } from '../components/Skeleton';
import { OfficialHours } from './OfficialHours';

// The chart with its axis, so that the map does not move when the nowcast arrives.
const CHART_SKELETON_HEIGHT = 66;

interface NowcastSummaryProps {
  view: NowcastView;
  place: SelectablePlace;
  titleVariant: 'label' | 'headline';
}

export function NowcastSummary({ view, place, titleVariant }: NowcastSummaryProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const timeFormat = useTimeFormat(place.timeZone);
  switch (view.status) {
    case 'loading':
      return (
        <View accessible aria-busy aria-label={t('nowcast.loading')} style={styles.summary}>
          <Skeleton height={26} width="80%" />
          <Skeleton height={22} width="55%" />
          <Skeleton height={CHART_SKELETON_HEIGHT} />
        </View>
      );
    case 'not-covered':
      return (
        <>
          <Notice
            icon="radio-outline"
            title={t('nowcast.notCovered.title')}
            message={t('nowcast.notCovered.message')}
          />
          <OfficialHours place={place} />
        </>
      );
    case 'unavailable':
      return <RetryNotice title={t('nowcast.unavailable')} message={t('nowcast.uncertain')} />;
    case 'outdated':
      return (
        <RetryNotice
          title={formatOutlook({ trend: 'outdated' }, locale)}
          message={t('nowcast.uncertain')}
        />
      );
    case 'ready': {
      const { generatedAt } = view.nowcast;
      const time = formatTimePhrase(Date.parse(generatedAt), timeFormat);
      return (
        <View accessible style={styles.summary}>
          <AppText variant={titleVariant} weight="bold">
            {formatOutlook(view.outlook, locale)}
          </AppText>
          <BadgeRow caption={t('nowcast.generated', { time })}>
            <EstimateBadge />
            {view.isStale && <StaleBadge time={generatedAt} />}
          </BadgeRow>
        </View>
      );
    }
  }
}

const styles = StyleSheet.create({ summary: { gap: 5 } });
