import { resolveNowcastView } from '@nordet/core/nowcast/nowcastView';
import { useState, type ReactNode } from 'react';

import { NOWCAST } from '../../state/feeds/resources';
import { useFeed } from '../../state/feeds/useFeed';
import { usePlaceSelection } from '../../state/places/usePlaceSelection';
import { useHazardLayers } from '../../state/radar/useHazardLayers';
import { useLiveRadar } from '../../state/radar/useLiveRadar';
import { useTranslator } from '../../state/settings/preferences';
import { useNowMs } from '../../state/time/useNow';
import { IconButton } from '../components/IconButton';
import { useMeasuredPadding } from '../map/useMeasuredPadding';
import { usePlaceCamera } from '../map/usePlaceCamera';
import { WarningBanner } from '../warnings/WarningBanner';
import { LayerFailureChip } from './LayerFailureChip';
import { LayersSheet } from './LayersSheet';
import { LocationChip } from './LocationChip';
import { MapButtonGroup } from './MapButtonGroup';
import { TodayCard } from './TodayCard';
import { TodayLayout } from './TodayLayout';
import { TodayMap } from './TodayMap';
import { useIsCompactLayout } from './useIsCompactLayout';

export function TodayScreen(): ReactNode {
  const t = useTranslator();
  const { selectedPlace: place } = usePlaceSelection();
  const point = place?.point ?? null;
  const nowcastView = resolveNowcastView(useFeed(NOWCAST, point), useNowMs());
  const radar = useLiveRadar(nowcastView.status === 'ready');
  const layers = useHazardLayers(point);
  const measuredPadding = useMeasuredPadding();
  const placeCamera = usePlaceCamera(place, measuredPadding.padding);
  const [isLayersSheetOpen, setIsLayersSheetOpen] = useState(false);
  const isOnline = radar.status !== 'offline';
  const isCompact = useIsCompactLayout();
  const isRewindOnCard = !isCompact && nowcastView.status === 'ready' && radar.newestFrame !== null;

  function openLayersSheet(): void {
    setIsLayersSheetOpen(true);
  }

  return (
    <>
      <TodayLayout
        map={
          measuredPadding.isMeasured && (
            <TodayMap place={place} radar={radar} layers={layers} placeCamera={placeCamera} />
          )
        }
        banner={<WarningBanner place={place} />}
        layersButton={
          <IconButton
            icon="layers-outline"
            label={t('today.layers.title')}
            onPress={openLayersSheet}
          />
        }
        recenterButton={
          <IconButton
            icon="locate-outline"
            label={t('today.recenter')}
            onPress={placeCamera.recenterMap}
          />
        }
        mapButtons={
          <MapButtonGroup
            hasRewind={isOnline && !isRewindOnCard}
            isNationalView={place === null}
            onRecenter={placeCamera.recenterMap}
          />
        }
        mapChips={
          <>
            {place && <LocationChip />}
            {isOnline && <LayerFailureChip layers={layers} onPress={openLayersSheet} />}
          </>
        }
        card={
          <TodayCard
            place={place}
            radar={radar}
            nowcastView={nowcastView}
            lightningCells={layers.lightning.items}
          />
        }
        hasLegend={isOnline}
        measuredPadding={measuredPadding}
      />
      {isLayersSheetOpen && (
        <LayersSheet layers={layers} place={place} onClose={() => setIsLayersSheetOpen(false)} />
      )}
    </>
  );
}
