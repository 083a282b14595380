import type { Coordinates } from '@nordet/core/geo/coordinates';
import { useMemo } from 'react';

import type { MapOverlay } from '../../services/map/mapRenderer';
import { HAZARD_LAYER_NAMES, type HazardLayers } from '../../state/radar/useHazardLayers';
import { useNowMs } from '../../state/time/useNow';
import { buildLightningOverlay } from '../map/lightningOverlay';
import { buildPositionOverlay } from '../map/positionOverlay';
import { buildStormOverlay } from '../map/stormOverlay';
import { buildWarningOverlay } from '../map/warningOverlay';
import { buildWildfireOverlay } from '../map/wildfireOverlay';

/** Returns the overlays of the visible layers. Each keeps its identity until its data changes. */
export function useTodayOverlays(layers: HazardLayers, point: Coordinates | null): MapOverlay[] {
  const nowMs = useNowMs();
  const { warnings, storms, lightning, wildfires } = layers;
  const overlaysByName = {
    warnings: useMemo(() => buildWarningOverlay(warnings.items), [warnings.items]),
    storms: useMemo(() => buildStormOverlay(storms.items), [storms.items]),
    lightning: useMemo(
      () => buildLightningOverlay(lightning.items, nowMs),
      [lightning.items, nowMs],
    ),
    wildfires: useMemo(() => buildWildfireOverlay(wildfires.items), [wildfires.items]),
  };
  const positionOverlays = useMemo(() => (point ? [buildPositionOverlay(point)] : []), [point]);
  const visibleNames = HAZARD_LAYER_NAMES.filter((name) => layers[name].isVisible);
  return [...visibleNames.map((name) => overlaysByName[name]), ...positionOverlays];
}
