import type { IconColorName } from '../../../theme/forecastColors';
import PATHS from './meteoconPaths.json';

/** A shape on a 64-unit canvas. It is stroked if it has a `strokeWidth`, and filled otherwise. */
export interface IconLayer {
  path: string;
  color: IconColorName;
  strokeWidth?: number;
  transform?: string;
}

/** Scales `layers` about the canvas center, then moves that center to (`x`, `y`). */
function moveLayers(layers: IconLayer[], x: number, y: number, scale = 1): IconLayer[] {
  return layers.map((layer) => ({
    ...layer,
    transform:
      `translate(${x} ${y}) scale(${scale}) translate(-32 -32) ${layer.transform ?? ''}`.trim(),
  }));
}

const SUN: IconLayer[] = [
  { path: PATHS.sun, color: 'sun' },
  { path: PATHS.sunRays, color: 'sun', strokeWidth: 3 },
];
const MOON: IconLayer[] = [{ path: PATHS.moon, color: 'moon' }];
const CLOUD: IconLayer[] = [{ path: PATHS.cloud, color: 'cloud' }];
const DARK_CLOUD: IconLayer[] = [{ path: PATHS.cloud, color: 'darkCloud' }];
const BACK_CLOUD = moveLayers(DARK_CLOUD, 44, 27, 0.58);
const OVERCAST = [...BACK_CLOUD, ...CLOUD];
const WIND: IconLayer = { path: PATHS.wind, color: 'air', strokeWidth: 3 };
const FOG: IconLayer = { path: PATHS.fog, color: 'air', strokeWidth: 3 };
const TORNADO = moveLayers([{ path: PATHS.tornado, color: 'air', strokeWidth: 3 }], 32, 32, 1.25);

// Meteocons' own precipitation is legible only when animated, so these marks are drawn larger.
const DROP = moveLayers([{ path: PATHS.raindrop, color: 'rain' }], 32, 32, 0.36);
const DROPLET = moveLayers(DROP, 32, 30, 0.6);
const FROZEN_DROP = moveLayers([{ path: PATHS.raindrop, color: 'ice' }], 32, 32, 0.36);
const PELLET = moveLayers([{ path: PATHS.sun, color: 'ice' }], 32, 31, 0.28);
const FLAKE: IconLayer[] = [
  { path: 'M32,27.4v9.2M28,29.7l8,4.6M36,29.7l-8,4.6', color: 'snow', strokeWidth: 1.7 },
];
const BOLT = moveLayers([{ path: PATHS.bolt, color: 'sun' }], 32, 13);
const MARK_SPACING = 11;

/** Raises `sky` and centers a row of `marks` below it. */
function addMarks(sky: IconLayer[], ...marks: IconLayer[][]): IconLayer[] {
  const firstX = 32 - ((marks.length - 1) * MARK_SPACING) / 2;
  return [
    ...moveLayers(sky, 32, 27),
    ...marks.flatMap((mark, index) => moveLayers(mark, firstX + index * MARK_SPACING, 48.5)),
  ];
}

/** Returns the icons of codes 0 to 9 for the sun, or of codes 30 to 39 for the moon. */
function buildSkyIcons(body: IconLayer[]): IconLayer[][] {
  const mainlyClear = [...moveLayers(body, 30, 30, 0.92), ...moveLayers(CLOUD, 42, 42, 0.6)];
  const partlyCloudy = [...moveLayers(body, 22, 26, 0.58), ...moveLayers(CLOUD, 33, 33)];
  const mostlyCloudy = [...BACK_CLOUD, ...partlyCloudy];
  return [
    body,
    mainlyClear,
    partlyCloudy,
    mostlyCloudy,
    mostlyCloudy,
    partlyCloudy,
    addMarks(partlyCloudy, DROP, DROP),
    addMarks(partlyCloudy, DROP, FLAKE),
    addMarks(partlyCloudy, FLAKE, FLAKE),
    addMarks(partlyCloudy, DROP, BOLT, DROP),
  ];
}

const DAY_ICONS = buildSkyIcons(SUN);
const NIGHT_ICONS = buildSkyIcons(MOON);
const FIRST_NIGHT_CODE = 30;
const FOG_ICON = moveLayers([...CLOUD, FOG], 32, 26);

const ALL_DAY_ICONS: Partial<Record<number, IconLayer[]>> = {
  10: OVERCAST,
  11: addMarks(OVERCAST, DROP, FLAKE),
  12: addMarks(CLOUD, DROP, DROP),
  13: addMarks(OVERCAST, DROP, DROP, DROP),
  14: addMarks(CLOUD, FROZEN_DROP, FROZEN_DROP, FROZEN_DROP),
  15: addMarks(CLOUD, DROP, FLAKE, DROP),
  16: addMarks(CLOUD, FLAKE, FLAKE),
  17: addMarks(CLOUD, FLAKE, FLAKE, FLAKE),
  18: addMarks(OVERCAST, FLAKE, FLAKE, FLAKE, FLAKE),
  19: addMarks(OVERCAST, DROP, BOLT, DROP),
  22: DAY_ICONS[2],
  23: [...moveLayers(SUN, 32, 25, 0.72), ...moveLayers([FOG], 32, 27)],
  24: FOG_ICON,
  25: [WIND, ...moveLayers(FLAKE, 22, 19)],
  26: moveLayers(FLAKE, 32, 32, 2.6),
  27: addMarks(CLOUD, PELLET, PELLET, PELLET),
  28: addMarks(CLOUD, DROPLET, DROPLET, DROPLET),
  40: [WIND, ...moveLayers(FLAKE, 22, 19), ...moveLayers(FLAKE, 48, 41)],
  41: TORNADO,
  42: TORNADO,
  43: [WIND],
  44: moveLayers(
    [
      { path: PATHS.cloud, color: 'smoke' },
      { ...FOG, color: 'smoke' },
    ],
    32,
    26,
  ),
  45: [{ ...WIND, color: 'smoke' }],
  46: addMarks(OVERCAST, PELLET, BOLT, PELLET),
  47: addMarks([{ path: PATHS.cloud, color: 'smoke' }], BOLT),
  48: TORNADO,
};

/** Returns no layers for code 29 ("not available") and for an unknown or null code. */
export function getConditionLayers(conditionCode: string | null): IconLayer[] {
  if (conditionCode === null) {
    return [];
  }
  const code = Number(conditionCode);
  return DAY_ICONS[code] ?? NIGHT_ICONS[code - FIRST_NIGHT_CODE] ?? ALL_DAY_ICONS[code] ?? [];
}
