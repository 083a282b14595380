import { formatTimePhrase } from '@nordet/core/locale/timeFormat';
import type { ReactNode } from 'react';

import { useFeedRefresh } from '../../state/feeds/useFeedRefresh';
import type { SelectablePlace } from '../../state/places/usePlaceSelection';
import {
  HAZARD_LAYER_NAMES,
  hasLayerFailed,
  type HazardLayer,
  type HazardLayerName,
  type HazardLayers,
} from '../../state/radar/useHazardLayers';
import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { Button } from '../components/Button';
import type { IconName } from '../components/Icon';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { Sheet } from '../components/Sheet';
import { Toggle } from '../components/Toggle';
import { NearbyHazardList } from '../hazards/NearbyHazardList';
import { MapLegend } from '../map/MapLegend';

const LAYER_ICONS: Record<HazardLayerName, IconName> = {
  warnings: 'warning-outline',
  storms: 'thunderstorm-outline',
  lightning: 'flash-outline',
  wildfires: 'flame-outline',
};

interface LayerRowProps {
  name: HazardLayerName;
  layer: HazardLayer<unknown>;
  timeZone?: string;
}

function LayerRow({ name, layer, timeZone }: LayerRowProps): ReactNode {
  const t = useTranslator();
  const timeFormat = useTimeFormat(timeZone);
  const { status, fetchedAt, isVisible, setIsVisible } = layer;
  const title = t(`today.layers.names.${name}`);
  const hasFailed = hasLayerFailed(layer);

  function describeStatus(): string {
    if (status === 'loading') {
      return t('common.loading');
    }
    if (status === 'needs-place') {
      return t('today.layers.needsPlace');
    }
    if (status === 'not-covered') {
      return t('today.layers.notCovered');
    }
    if (status === 'unavailable' || fetchedAt === null) {
      return t('today.layers.unavailable');
    }
    const time = formatTimePhrase(Date.parse(fetchedAt), timeFormat);
    const label = t(name === 'storms' ? 'common.estimate' : 'common.official');
    return status === 'stale'
      ? t('today.layers.stale', { time })
      : t('today.layers.updated', { label, time });
  }

  return (
    <ListRow
      title={title}
      subtitle={describeStatus()}
      icon={hasFailed ? 'alert-circle' : LAYER_ICONS[name]}
      iconTone={hasFailed ? 'stale' : 'accent'}
    >
      <Toggle label={title} isOn={isVisible} onChange={setIsVisible} />
    </ListRow>
  );
}

interface LayersSheetProps {
  layers: HazardLayers;
  place: SelectablePlace | null;
  onClose(): void;
}

export function LayersSheet({ layers, place, onClose }: LayersSheetProps): ReactNode {
  const t = useTranslator();
  const { isRefreshing, refreshFeeds } = useFeedRefresh();
  return (
    <Sheet title={t('today.layers.title')} onClose={onClose}>
      <ListGroup>
        {HAZARD_LAYER_NAMES.map((name) => (
          <LayerRow key={name} name={name} layer={layers[name]} timeZone={place?.timeZone} />
        ))}
      </ListGroup>
      {HAZARD_LAYER_NAMES.some((name) => hasLayerFailed(layers[name])) && (
        <Button
          variant="secondary"
          label={t('common.retry')}
          isBusy={isRefreshing}
          onPress={refreshFeeds}
        />
      )}
      {place && <NearbyHazardList layers={layers} place={place} />}
      <MapLegend />
    </Sheet>
  );
}
