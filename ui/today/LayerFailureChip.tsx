import type { ReactNode } from 'react';

import {
  HAZARD_LAYER_NAMES,
  hasLayerFailed,
  type HazardLayers,
} from '../../state/radar/useHazardLayers';
import { useTranslator } from '../../state/settings/preferences';
import { MapChip } from './MapChip';

interface LayerFailureChipProps {
  layers: HazardLayers;
  onPress(): void;
}

/** Names the visible layers that have failed, so that their absence is not read as an all-clear. */
export function LayerFailureChip({ layers, onPress }: LayerFailureChipProps): ReactNode {
  const t = useTranslator();
  const failedNames = HAZARD_LAYER_NAMES.filter(
    (name) => layers[name].isVisible && hasLayerFailed(layers[name]),
  );
  const [firstName] = failedNames;
  if (firstName === undefined) {
    return null;
  }
  const name = t(`today.layers.names.${firstName}`);
  const label = t('today.layers.problem', { count: failedNames.length, name });
  return <MapChip icon="alert-circle" label={label} onPress={onPress} />;
}
