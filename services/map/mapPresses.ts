import type { MapOverlay } from './mapRenderer';

// With the smallest marker, this makes a target of 44 points.
const PRESS_RADIUS = 14;

type ScreenPoint = [x: number, y: number];

export function buildPressBox(x: number, y: number): [ScreenPoint, ScreenPoint] {
  return [
    [x - PRESS_RADIUS, y - PRESS_RADIUS],
    [x + PRESS_RADIUS, y + PRESS_RADIUS],
  ];
}

export function getPressableLayerIds(overlays: MapOverlay[]): string[] {
  return overlays
    .flatMap((overlay) => overlay.layers)
    .filter((layer) => layer.isPressable)
    .map((layer) => layer.specification.id);
}
