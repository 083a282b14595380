import { locateItem } from '@nordet/core/geo/bearing';
import type { LightningCell } from '@nordet/core/lightning/lightningCell';
import { findStormLightningTime } from '@nordet/core/lightning/nearbyLightning';
import { capitalizeFirst } from '@nordet/core/locale/textFormat';
import { formatTimePhrase } from '@nordet/core/locale/timeFormat';
import { estimateArrival } from '@nordet/core/storms/stormArrival';
import type { StormCell } from '@nordet/core/storms/stormCell';
import { formatStormTitle } from '@nordet/core/storms/stormTitle';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { SelectablePlace } from '../../state/places/usePlaceSelection';
import type { HazardLayer } from '../../state/radar/useHazardLayers';
import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { AppText } from '../components/AppText';
import { BadgeRow } from '../components/BadgeRow';
import { EstimateBadge } from '../components/Badges';
import { Card } from '../components/Card';
import { ListGroup } from '../components/ListGroup';
import { Sheet } from '../components/Sheet';
import { FactRow } from './FactRow';
import {
  formatPeakRate,
  formatPosition,
  formatStormArrival,
  formatStormMotion,
} from './hazardText';

interface StormSheetProps {
  cell: StormCell;
  place: SelectablePlace;
  lightning: HazardLayer<LightningCell>;
  onClose(): void;
}

export function StormSheet({ cell, place, lightning, onClose }: StormSheetProps): ReactNode {
  const t = useTranslator();
  const timeFormat = useTimeFormat(place.timeZone);
  const { locale, nowMs } = timeFormat;
  const radarTime = formatTimePhrase(Date.parse(cell.time), timeFormat);

  function describeLightning(): string {
    const detectedAt = findStormLightningTime(lightning.items, cell);
    if (detectedAt !== null) {
      const time = formatTimePhrase(Date.parse(detectedAt), timeFormat);
      return t('hazards.storm.lightningDetected', { time });
    }
    return lightning.status === 'fresh'
      ? t('hazards.storm.lightningNone')
      : t('hazards.storm.lightningUnknown');
  }

  return (
    <Sheet title={formatStormTitle(cell, locale)} onClose={onClose}>
      <Card style={styles.arrival}>
        <AppText variant="cardLabel">{t('hazards.storm.forPlace', { place: place.name })}</AppText>
        <AppText variant="headline">
          {formatStormArrival(estimateArrival(cell, place.point, nowMs), locale)}
        </AppText>
        <BadgeRow caption={t('hazards.storm.time', { time: radarTime })}>
          <EstimateBadge />
        </BadgeRow>
      </Card>
      <ListGroup>
        <FactRow
          icon="navigate-outline"
          title={t('hazards.distance')}
          value={capitalizeFirst(formatPosition(locateItem(cell, place.point), locale))}
        />
        <FactRow
          icon="compass-outline"
          title={t('hazards.storm.heading')}
          value={formatStormMotion(cell, locale)}
        />
        <FactRow
          icon="water-outline"
          title={t('hazards.storm.peakRate')}
          value={formatPeakRate(cell, locale)}
        />
        <FactRow
          icon="flash-outline"
          title={t('hazards.storm.lightning')}
          value={describeLightning()}
        />
      </ListGroup>
      <AppText variant="caption" style={styles.note}>
        {t('hazards.storm.note')}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  arrival: { gap: 6 },
  note: { marginHorizontal: 6 },
});
