import { listNearbyItems, type Located } from '@nordet/core/geo/bearing';
import type { Coordinates } from '@nordet/core/geo/coordinates';
import type { LightningCell } from '@nordet/core/lightning/lightningCell';
import { selectRecentLightning } from '@nordet/core/lightning/nearbyLightning';
import { selectCurrentCells } from '@nordet/core/storms/stormArrival';
import { NEARBY_STORM_RADIUS_KM, type StormCell } from '@nordet/core/storms/stormCell';
import type { Timestamp } from '@nordet/core/time/timestamp';
import type { WarningShape } from '@nordet/core/warnings/warning';
import { hasWarningLapsed } from '@nordet/core/warnings/warningStatus';
import { NEARBY_WILDFIRE_RADIUS_KM, type Wildfire } from '@nordet/core/wildfires/wildfire';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { LIGHTNING, STORMS, WARNING_SHAPES, WILDFIRES } from '../feeds/resources';
import { useFeed, type FeedResult } from '../feeds/useFeed';
import { useIsOnline } from '../runtime/lifecycle';
import { useRuntime } from '../runtime/runtimeContext';
import { useSetting } from '../settings/useSetting';

type LayerStatus = FeedResult<unknown>['status'] | 'needs-place';

export interface HazardLayer<Item> {
  /** The items that are recent enough to draw. The array changes only when they do. */
  items: Item[];
  status: LayerStatus;
  fetchedAt: Timestamp | null;
  isVisible: boolean;
  setIsVisible(isVisible: boolean): void;
}

export interface HazardLayers {
  warnings: HazardLayer<WarningShape>;
  wildfires: HazardLayer<Wildfire>;
  storms: HazardLayer<StormCell>;
  lightning: HazardLayer<LightningCell>;
}

export type HazardLayerName = keyof HazardLayers;
export const HAZARD_LAYER_NAMES: HazardLayerName[] = [
  'warnings',
  'storms',
  'lightning',
  'wildfires',
];

export interface NearbyHazards {
  storms: Located<StormCell>[];
  wildfires: Located<Wildfire>[];
}

function useHazardLayer<Item>(
  settingName: `is${'Warning' | 'Wildfire' | 'Storm' | 'Lightning'}LayerVisible`,
  { data, status, fetchedAt, isRevalidating }: FeedResult<Item[]>,
  selectItems: (items: Item[], nowMs: number) => Item[],
): HazardLayer<Item> {
  const [isVisible, setIsVisible] = useSetting(settingName);
  const items = useStore(
    useRuntime().clockStore,
    useShallow(({ nowMs }) => selectItems(data ?? [], nowMs)),
  );
  return { items, status: isRevalidating ? 'loading' : status, fetchedAt, isVisible, setIsVisible };
}

/** Warnings and wildfires are national. Storm cells and lightning are those around `point`. */
export function useHazardLayers(point: Coordinates | null): HazardLayers {
  const isOnline = useIsOnline();
  const warningFeed = useFeed(WARNING_SHAPES);
  const warnings = useHazardLayer('isWarningLayerVisible', warningFeed, (shapes, nowMs) =>
    shapes.filter((shape) => warningFeed.status === 'fresh' || !hasWarningLapsed(shape, nowMs)),
  );
  const wildfires = useHazardLayer('isWildfireLayerVisible', useFeed(WILDFIRES), (fires) => fires);
  // Cells come from the radar, which is disabled offline.
  const storms = useHazardLayer('isStormLayerVisible', useFeed(STORMS, point), (cells, nowMs) =>
    isOnline ? selectCurrentCells(cells, nowMs) : [],
  );
  const lightningFeed = useFeed(LIGHTNING, point);
  const lightning = useHazardLayer('isLightningLayerVisible', lightningFeed, selectRecentLightning);
  return {
    warnings,
    wildfires,
    storms: point ? storms : { ...storms, status: 'needs-place' },
    lightning: point ? lightning : { ...lightning, status: 'needs-place' },
  };
}

export function listNearbyHazards(layers: HazardLayers, point: Coordinates): NearbyHazards {
  return {
    storms: listNearbyItems(layers.storms.items, point, NEARBY_STORM_RADIUS_KM),
    wildfires: listNearbyItems(layers.wildfires.items, point, NEARBY_WILDFIRE_RADIUS_KM),
  };
}

export function hasLayerFailed({ status }: HazardLayer<unknown>): boolean {
  return status === 'stale' || status === 'unavailable';
}
