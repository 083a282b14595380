import { formatInterestMatch } from '@nordet/core/interests/interestText';
import { formatRecentTime, formatTimePhrase } from '@nordet/core/locale/timeFormat';
import type { AttentionItem, AttentionItemOf } from '@nordet/core/places/attention';
import { getPlaceName } from '@nordet/core/places/placeCommunity';
import { getWarningTitle, getWarningTone } from '@nordet/core/warnings/warningDisplay';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFeedRefresh } from '../../state/feeds/useFeedRefresh';
import { useLocale, useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { SPACING } from '../../theme/tokens';
import { joinDetails } from '../components/joinDetails';
import { ListRow } from '../components/ListRow';
import { INTEREST_ICONS } from '../interests/interestIcons';
import { openWarning } from '../warnings/openWarning';
import { UnavailableBanner } from '../warnings/UnavailableBanner';
import { formatShortWarningLevel } from '../warnings/warningText';
import { usePlaceActions } from './usePlaceActions';
import { WildfireAttentionRow } from './WildfireAttentionRow';

function WarningAttentionRow({ item }: { item: AttentionItemOf<'warning'> }): ReactNode {
  const { summary, warning } = item;
  const t = useTranslator();
  const timeFormat = useTimeFormat(summary.community.timeZone);
  const subtitle = joinDetails(
    getPlaceName(summary.place, timeFormat.locale),
    formatShortWarningLevel(warning, t),
    t('common.official'),
    formatRecentTime(Date.parse(warning.issuedAt), timeFormat),
  );
  return (
    <ListRow
      icon="warning"
      iconTone={getWarningTone(warning)}
      title={getWarningTitle(warning, timeFormat.locale)}
      subtitle={subtitle}
      onPress={() => openWarning(warning.id, summary.place.id)}
    />
  );
}

function FailureAttentionRow({ item }: { item: AttentionItemOf<'failure'> }): ReactNode {
  const { summaries, check } = item;
  const t = useTranslator();
  const locale = useLocale();
  const { isRefreshing, refreshFeeds } = useFeedRefresh();
  if (check === 'warnings') {
    const [oldestCheckedAt = null] = summaries
      .flatMap(({ warningStatus }) => warningStatus.checkedAt ?? [])
      .sort();
    return (
      <View style={styles.banner}>
        <UnavailableBanner checkedAt={oldestCheckedAt} />
      </View>
    );
  }
  const title = t(`places.attention.failures.${check}`);
  const placeNames = summaries.map(({ place }) => getPlaceName(place, locale)).join(', ');
  return (
    <ListRow
      icon={check === 'wildfires' ? 'flame' : 'cloud-offline'}
      iconTone="stale"
      title={title}
      subtitle={isRefreshing ? t('places.attention.checking') : placeNames}
      aria-label={joinDetails(title, placeNames, t('common.retry'))}
      trailingIcon="refresh"
      onPress={refreshFeeds}
    />
  );
}

function InterestAttentionRow({ item }: { item: AttentionItemOf<'interest'> }): ReactNode {
  const { summary, match } = item;
  const t = useTranslator();
  const timeFormat = useTimeFormat(summary.community.timeZone);
  const { openForecast } = usePlaceActions();
  const source = t(
    match.sample.kind === 'observation'
      ? 'places.attention.observed'
      : 'places.attention.forecastIssued',
    {
      time: formatTimePhrase(Date.parse(match.sample.sourceTime), timeFormat),
    },
  );
  return (
    <ListRow
      icon={INTEREST_ICONS[match.interest]}
      title={formatInterestMatch(match, timeFormat)}
      subtitle={joinDetails(
        getPlaceName(summary.place, timeFormat.locale),
        source,
        match.isStale && t('common.stale'),
      )}
      onPress={() => openForecast(summary.place)}
    />
  );
}

export function AttentionRow({ item }: { item: AttentionItem }): ReactNode {
  switch (item.kind) {
    case 'warning':
      return <WarningAttentionRow item={item} />;
    case 'failure':
      return <FailureAttentionRow item={item} />;
    case 'wildfire':
      return <WildfireAttentionRow item={item} />;
    case 'interest':
      return <InterestAttentionRow item={item} />;
  }
}

const styles = StyleSheet.create({ banner: { paddingVertical: SPACING.gap } });
