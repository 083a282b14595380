import type { LightningCell } from '@nordet/core/lightning/lightningCell';
import type { Nowcast } from '@nordet/core/nowcast/nowcast';
import type { NowcastView } from '@nordet/core/nowcast/nowcastView';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WEATHER } from '../../state/feeds/resources';
import { useFeed } from '../../state/feeds/useFeed';
import type { SelectablePlace } from '../../state/places/usePlaceSelection';
import type { LiveRadar } from '../../state/radar/useLiveRadar';
import { useTranslator } from '../../state/settings/preferences';
import { MIN_TOUCH_SIZE, RADIUS, SHADOWS, SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { BadgeRow } from '../components/BadgeRow';
import { StaleBadge } from '../components/Badges';
import { Card } from '../components/Card';
import { RetryButton } from '../components/RetryButton';
import { RetryNotice } from '../components/RetryNotice';
import { Skeleton } from '../components/Skeleton';
import { LightningLine } from '../hazards/LightningLine';
import { LocationPrompt } from '../location/LocationPrompt';
import { RadarControls } from '../map/RadarControls';
import { NowcastChart } from '../nowcast/NowcastChart';
import { NowcastSummary } from '../nowcast/NowcastSummary';
import { RewindButton } from '../rewind/RewindButton';
import { OfflineSummary } from './OfflineSummary';
import { useIsCompactLayout, useIsShortLayout } from './useIsCompactLayout';

interface TodayCardProps {
  place: SelectablePlace | null;
  radar: LiveRadar;
  nowcastView: NowcastView;
  lightningCells: LightningCell[];
}

interface RadarSectionProps {
  radar: LiveRadar;
  nowcast: Nowcast | null;
  timeZone?: string;
}

function RadarSection({ radar, nowcast, timeZone }: RadarSectionProps): ReactNode {
  const t = useTranslator();
  const isCompact = useIsCompactLayout();
  const isShort = useIsShortLayout();
  const { status, newestFrame, playback, tileFailures, positions } = radar;
  if (status === 'offline') {
    return <RetryButton />;
  }
  if (status === 'loading') {
    return (
      <View style={styles.loading}>
        <Skeleton height={MIN_TOUCH_SIZE} width={MIN_TOUCH_SIZE} style={styles.buttonSkeleton} />
        <AppText variant="caption">{t('map.timeline.loading')}</AppText>
      </View>
    );
  }
  return (
    newestFrame && (
      <>
        <RadarControls
          playback={playback}
          tileFailures={tileFailures}
          positions={positions}
          timeZone={timeZone}
          nextHourChart={nowcast && <NowcastChart nowcast={nowcast} />}
          isInline={isShort || nowcast === null}
          action={!isCompact && <RewindButton />}
        />
        {status === 'stale' && (
          <BadgeRow caption={t('today.lastFrames')}>
            <StaleBadge time={newestFrame.time} />
          </BadgeRow>
        )}
      </>
    )
  );
}

function CardSummary({
  place,
  radar,
  nowcastView,
}: Omit<TodayCardProps, 'lightningCells'>): ReactNode {
  const t = useTranslator();
  const titleVariant = useIsShortLayout() ? 'label' : 'headline';
  // Fetched while online too, so that the cache has it when the connection drops.
  const observation = useFeed(WEATHER, place?.point ?? null).data?.observation ?? null;
  if (radar.status === 'offline') {
    return <OfflineSummary observation={observation} timeZone={place?.timeZone} />;
  }
  const hasRadarFailed = radar.status === 'unavailable';
  const isNowcastFailureImplied = hasRadarFailed && nowcastView.status === 'unavailable';
  return (
    <>
      {hasRadarFailed && (
        <RetryNotice title={t('map.unavailable.title')} message={t('map.unavailable.message')} />
      )}
      {place === null && <LocationPrompt />}
      {place && !isNowcastFailureImplied && (
        <NowcastSummary view={nowcastView} place={place} titleVariant={titleVariant} />
      )}
    </>
  );
}

export function TodayCard({
  place,
  radar,
  nowcastView,
  lightningCells,
}: TodayCardProps): ReactNode {
  const nowcast = nowcastView.status === 'ready' ? nowcastView.nowcast : null;
  return (
    <Card style={styles.card}>
      <CardSummary place={place} radar={radar} nowcastView={nowcastView} />
      {place && <LightningLine cells={lightningCells} place={place} />}
      <RadarSection radar={radar} nowcast={nowcast} timeZone={place?.timeZone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small, paddingVertical: 14, boxShadow: SHADOWS.floating },
  loading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  buttonSkeleton: { borderRadius: RADIUS.pill },
});
